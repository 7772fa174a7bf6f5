import { expect } from '@playwright/test';

import { defineScene, waitForContent } from '../scene';

const WORLD_CITIES = [
  { city: 'Portland', region: 'OR', country: 'US', lat: 45.52, lng: -122.68 },
  { city: 'Seattle', region: 'WA', country: 'US', lat: 47.61, lng: -122.33 },
  { city: 'Miami', region: 'FL', country: 'US', lat: 25.76, lng: -80.19 },
  { city: 'Lisbon', region: undefined, country: 'PT', lat: 38.72, lng: -9.14 },
];

defineScene('stand-in-push', async ({ page, preview, server }) => {
  const { session, card } = await server.createAccount();
  const tokenRegistration = page.waitForResponse(
    (response) =>
      response.url().endsWith('/me/push-token') && response.request().method() === 'PUT',
  );
  await preview.open({ session });
  await tokenRegistration;
  const transactionId = `txn_${card.id}`;
  await server.authorizePurchase(card, { transactionId, amountCents: 41_290 });
  await server.sendEvent(card, 'risk.flagged', { transactionId });
  await expect(page.getByTestId('push-banner').getByText('Not me')).toBeVisible();
});

defineScene('stand-in-wallet-sheet', async ({ page, preview, server }) => {
  const { session, card } = await server.createAccount();
  await preview.open({ session, link: `cards/${card.id}/wallet` });
  await page.getByRole('button', { name: 'Add to Apple Wallet' }).click();
  await expect(page.getByText('Apple Wallet sheet')).toBeVisible();
});

defineScene('stand-in-world-map', async ({ page, preview, server }) => {
  const { session, card } = await server.createAccount();
  for (const [index, place] of WORLD_CITIES.entries()) {
    const merchant = { id: `mer_${place.city}`, ...place };
    await server.postPurchase(card, { amountCents: 90_000 - index * 25_000, merchant });
  }
  await preview.open({ session, link: 'insights' });
  await page.getByRole('tab', { name: 'Location' }).click();
  await waitForContent(page);
});
