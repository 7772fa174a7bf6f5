import { expect, type Page } from '@playwright/test';

import type { ServerClient } from '../../support/server-client';
import { defineDataScenes, defineScene, waitForContent } from '../scene';

async function arrangeDemoAccount(server: ServerClient) {
  return { ...(await server.signInToDemoAccount()), link: 'insights' };
}

async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
  await waitForContent(page);
}

async function stepBack(page: Page, monthCount: number) {
  for (let index = 0; index < monthCount; index += 1) {
    await page.getByRole('button', { name: 'Previous month' }).click();
  }
  await waitForContent(page);
}

defineDataScenes('insights', {
  request: 'GET /insights',
  arrangeFilled: arrangeDemoAccount,
  arrangeEmpty: async (server) => ({ ...(await server.createAccount()), link: 'insights' }),
});

defineScene('insights-location', async ({ page, preview, server }) => {
  await preview.open(await arrangeDemoAccount(server));
  await selectTab(page, 'Location');
});

defineScene('insights-location-abroad', async ({ page, preview, server }) => {
  await preview.open(await arrangeDemoAccount(server));
  await stepBack(page, 6);
  await selectTab(page, 'Location');
});

defineScene('insights-monthly', async ({ page, preview, server }) => {
  await preview.open(await arrangeDemoAccount(server));
  await selectTab(page, 'Monthly');
});

defineScene('insights-one-card', async ({ page, preview, server }) => {
  const { session, card } = await server.signInToDemoAccount();
  await preview.open({ session, link: `cards/${card.id}/insights` });
  await stepBack(page, 1);
});

defineScene('insights-extremes', async ({ page, preview, server }) => {
  const { session, card } = await server.createAccount();
  await server.postPurchase(card, { amountCents: 10_000_000, merchant: { mcc: '5311' } });
  await server.postPurchase(card, { amountCents: 150 });
  await server.sendEvent(card, 'transaction.refunded', { merchant: { mcc: '4511' } });
  await server.authorizePurchase(card, { amountCents: 10_000_000 });
  await preview.open({ session, link: 'insights' });
  await waitForContent(page);
});

defineScene('insights-drill-down', async ({ page, preview, server }) => {
  await preview.open(await arrangeDemoAccount(server));
  const firstSlice = { x: 125, y: 12 };
  await page.getByRole('img', { name: /Spending by category/ }).click({ position: firstSlice });
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await waitForContent(page);
});

defineScene('insights-no-card', async ({ page, preview, server }) => {
  const session = await server.signIn(await server.createCardholder());
  await preview.open({ session, link: 'insights' });
  await expect(page.getByRole('heading', { name: 'No card yet' })).toBeVisible();
});
