import { expect, type Page } from '@playwright/test';

import { blockMerchant, changeControls, createTravelNotice } from '../../support/card-settings';
import type { ServerClient } from '../../support/server-client';
import { postSubscription } from '../../support/subscriptions';
import { defineDataScenes, defineScene, waitForContent } from '../scene';

async function arrangeDemoControls(server: ServerClient) {
  const { session, card } = await server.signInToDemoAccount();
  return { session, link: `cards/${card.id}/controls` };
}

async function arrangeControls(server: ServerClient, fields: Record<string, unknown> = {}) {
  const account = await server.createAccount();
  await changeControls(account, fields);
  return { ...account, link: `cards/${account.card.id}/controls` };
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

async function chooseNearPhone(page: Page, permissionAnswer: string) {
  await page.getByRole('radio', { name: 'Near my phone' }).click();
  await pressButton(page, 'Share my location');
  await pressButton(page, permissionAnswer);
}

defineDataScenes('controls', {
  request: 'GET /cards/*/controls',
  arrangeFilled: arrangeDemoControls,
});

defineScene('controls-region', async ({ page, preview, server }) => {
  const account = await arrangeControls(server, {
    locationMode: 'region',
    onlineAllowed: false,
    internationalAllowed: false,
    blockedCategories: ['gas'],
  });
  await createTravelNotice(account);
  await postSubscription(server, account.card, {
    name: 'Streamline',
    amountCents: 1549,
    daysUntilNext: 3,
  });
  await preview.open(account);
  await expect(page.getByText(/Will decline Streamline/)).toBeVisible();
});

defineScene('controls-blocked-merchants', async ({ page, preview, server }) => {
  const account = await arrangeControls(server);
  const name = 'Ironworks Athletic Club';
  await postSubscription(server, account.card, { name, amountCents: 4900, daysUntilNext: 9 });
  await server.postPurchase(account.card);
  await blockMerchant(account, 'mer_IronworksAthleticClub');
  await blockMerchant(account, 'mer_basalt_coffee');
  await preview.open(account);
  await page.getByText(/Will decline Ironworks/).scrollIntoViewIfNeeded();
});

defineScene('controls-location-consent', async ({ page, preview, server }) => {
  await preview.open(await arrangeControls(server));
  await page.getByRole('radio', { name: 'Near my phone' }).click();
  await expect(page.getByRole('button', { name: 'Share my location' })).toBeVisible();
});

defineScene('controls-location-denied', async ({ page, preview, server }) => {
  await preview.open(await arrangeControls(server));
  await chooseNearPhone(page, 'Deny location');
  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
});

defineScene('controls-near-phone', async ({ page, preview, server }) => {
  await preview.open(await arrangeControls(server));
  await chooseNearPhone(page, 'Allow approximate location');
  await expect(page.getByText(/Last position/)).toBeVisible();
});

defineScene('controls-radius', async ({ page, preview, server }) => {
  await preview.open(await arrangeControls(server, { locationMode: 'nearPhone' }));
  await pressButton(page, /Radius/);
  await pressButton(page, /^25\skm$/);
});

defineScene('controls-other-phone', async ({ page, preview, server }) => {
  const account = await arrangeControls(server);
  const session = await server.signIn(account.cardholder, { deviceName: 'Pixel 8' });
  await changeControls({ ...account, session }, { locationMode: 'nearPhone', radiusKm: 10 });
  await preview.open(account);
  await waitForContent(page);
});
