import { expect, type Page } from '@playwright/test';

import { createLimit } from '../../support/card-settings';
import type { ServerClient } from '../../support/server-client';
import { postSubscription } from '../../support/subscriptions';
import { defineDataScenes, defineScene, waitForContent } from '../scene';

async function arrangeDemoLimits(server: ServerClient) {
  const { session, card } = await server.signInToDemoAccount();
  return { session, link: `cards/${card.id}/limits` };
}

async function arrangeNewCard(server: ServerClient) {
  const account = await server.createAccount();
  return { ...account, link: `cards/${account.card.id}/limits` };
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

defineDataScenes('limits', {
  request: 'GET /limits',
  arrangeFilled: arrangeDemoLimits,
  arrangeEmpty: arrangeNewCard,
});

defineScene('limits-extremes', async ({ page, preview, server }) => {
  const account = await arrangeNewCard(server);
  const merchant = {
    id: 'mer_outfitters',
    name: 'Northgate Outfitters and Mountaineering Supply',
    mcc: '5941',
  };
  await server.postPurchase(account.card, { amountCents: 10_300 });
  await server.postPurchase(account.card, { amountCents: 8_765_432, merchant });
  await postSubscription(server, account.card, {
    name: 'Streamline',
    amountCents: 1549,
    daysUntilNext: 3,
  });
  await createLimit(account);
  await createLimit(account, {
    scopeType: 'merchant',
    scopeValue: merchant.id,
    amountCents: 10_000_000,
  });
  await createLimit(account, {
    scopeType: 'merchant',
    scopeValue: 'mer_Streamline',
    period: 'perTxn',
    amountCents: 1000,
  });
  await preview.open(account);
  await expect(page.getByText(/Will decline Streamline/)).toBeVisible();
});

defineScene('limit-form-errors', async ({ page, preview, server }) => {
  await preview.open(await arrangeDemoLimits(server));
  await pressButton(page, 'Add a limit');
  await pressButton(page, 'Save limit');
});

defineScene('limit-form-preview', async ({ page, preview, server }) => {
  await preview.open(await arrangeDemoLimits(server));
  await pressButton(page, /^Groceries/);
  await page.getByLabel('Amount').fill('250');
  await expect(page.getByText(/Would have declined \d/)).toBeVisible();
});

defineScene('limit-form-saving', async ({ page, preview, server }) => {
  await preview.holdRequests('PATCH /limits/*');
  await preview.open(await arrangeDemoLimits(server));
  await pressButton(page, /^Groceries/);
  await page.getByLabel('Amount').fill('250');
  await pressButton(page, 'Save limit');
});

defineScene('limit-form-offline', async ({ page, preview, server }) => {
  await preview.open(await arrangeDemoLimits(server));
  await pressButton(page, 'Add a limit');
  await preview.goOffline();
});

defineScene('limit-form-merchants', async ({ page, preview, server }) => {
  await preview.open(await arrangeDemoLimits(server));
  await pressButton(page, 'Add a limit');
  await page.getByRole('radio', { name: 'Merchant', exact: true }).click();
  await pressButton(page, /^Applies to/);
  await expect(page.getByLabel('Search merchants')).toBeVisible();
  await waitForContent(page);
});

defineScene('limit-form-delete', async ({ page, preview, server }) => {
  await preview.open(await arrangeDemoLimits(server));
  await pressButton(page, /^Restaurants/);
  await pressButton(page, 'Delete limit');
});
