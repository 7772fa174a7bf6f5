import { expect, type Page } from '@playwright/test';

import { changeControls } from '../../support/card-settings';
import { arrangeRestaurantLimit, declinePurchase } from '../../support/declines';
import { GAS_PURCHASE } from '../../support/merchants';
import type { ServerClient } from '../../support/server-client';
import { defineScene } from '../scene';

async function createRestrictedAccount(server: ServerClient) {
  const account = await server.createAccount();
  await changeControls(account, { blockedCategories: ['gas'], locationMode: 'region' });
  await arrangeRestaurantLimit(server, account);
  return { ...account, link: `cards/${account.card.id}/check` };
}

async function arrangeDecline(server: ServerClient, purchase: object) {
  const account = await createRestrictedAccount(server);
  return { ...account, link: await declinePurchase(server, account, purchase) };
}

async function enterPurchase(page: Page, amount: string) {
  await page.getByLabel('Amount').fill(amount);
  await page.getByRole('button', { name: /^Merchant type,/ }).click();
  await page.getByRole('radio', { name: 'Restaurants' }).click();
}

defineScene('decline-one-rule', async ({ page, preview, server }) => {
  await preview.open(await arrangeDecline(server, GAS_PURCHASE));
  await expect(page.getByRole('button', { name: 'Allow once' })).toBeVisible();
});

defineScene('decline-two-rules', async ({ page, preview, server }) => {
  const merchant = { city: 'San Francisco', region: 'CA', lat: 37.77, lng: -122.42 };
  await preview.open(await arrangeDecline(server, { merchant }));
  await expect(page.getByRole('button', { name: 'Allow once' })).toBeVisible();
});

defineScene('decline-allowed-once', async ({ page, preview, server }) => {
  await preview.open(await arrangeDecline(server, GAS_PURCHASE));
  await page.getByRole('button', { name: 'Allow once' }).click();
  await expect(page.getByText('Try again now')).toBeVisible();
});

defineScene('card-check-form', async ({ page, preview, server }) => {
  await preview.open(await createRestrictedAccount(server));
  await enterPurchase(page, '20.00');
});

defineScene('card-check-offline', async ({ page, preview, server }) => {
  await preview.open(await createRestrictedAccount(server));
  await expect(page.getByLabel('Amount')).toBeVisible();
  await preview.goOffline();
});

for (const [state, amount, expectedText] of [
  ['approved', '12', 'Nothing is in the way'],
  ['declined', '20', 'This would be declined'],
] as const) {
  defineScene(`card-check-${state}`, async ({ page, preview, server }) => {
    await preview.open(await createRestrictedAccount(server));
    await enterPurchase(page, amount);
    await page.getByRole('button', { name: 'Check', exact: true }).click();
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

defineScene('card-check-error', async ({ page, preview, server }) => {
  await preview.failRequests('POST /cards/*/check');
  await preview.open(await createRestrictedAccount(server));
  await enterPurchase(page, '20');
  await page.getByRole('button', { name: 'Check', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
