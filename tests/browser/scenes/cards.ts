import { expect, type Page } from '@playwright/test';

import type { ServerClient } from '../../support/server-client';
import { postSubscription } from '../../support/subscriptions';
import { defineDataScenes, defineScene, waitForContent } from '../scene';

async function createCardlessSession(server: ServerClient) {
  const cardholder = await server.createCardholder();
  return { session: await server.signIn(cardholder), card: cardholder.card, link: 'cards' };
}

/** A card with a long nickname, a six-figure spend and two monthly subscriptions. */
async function createBusyAccount(server: ServerClient) {
  const { session, card } = await server.createAccount();
  await session.sendRequest('PATCH', `/cards/${card.id}`, { nickname: 'Household and renovation' });
  await server.postPurchase(card, { amountCents: 10_000_000 });
  await server.authorizePurchase(card, { amountCents: 123_456 });
  await postSubscription(server, card, { name: 'Streamline', amountCents: 1549, daysUntilNext: 3 });
  await postSubscription(server, card, {
    name: 'Peak Fitness',
    amountCents: 3500,
    daysUntilNext: 9,
  });
  return { session, card, link: `cards/${card.id}` };
}

async function freezeCard(page: Page) {
  await page.getByRole('switch', { name: /^Freeze/ }).click();
  await page.getByRole('button', { name: 'Freeze card' }).click();
}

defineDataScenes('cards', {
  request: 'GET /cards',
  arrangeFilled: async (server) => ({ ...(await server.signInToDemoAccount()), link: 'cards' }),
  arrangeEmpty: createCardlessSession,
});

defineScene('cards-freeze-confirmation', async ({ page, preview, server }) => {
  await preview.open({ ...(await createBusyAccount(server)), link: 'cards' });
  await page.getByRole('switch', { name: /^Freeze/ }).click();
  await expect(page.getByRole('dialog').getByText('Streamline')).toBeVisible();
});

defineScene('cards-freeze-failed', async ({ page, preview, server }) => {
  await preview.failRequests('PATCH /cards/*/freeze');
  await preview.open({ ...(await createBusyAccount(server)), link: 'cards' });
  await freezeCard(page);
  await expect(page.getByText('Your card may not be frozen')).toBeVisible();
});

defineScene('card-link-invalid', async ({ page, preview, server }) => {
  await preview.open({ ...(await server.createAccount()), link: 'link-card' });
  await page.getByLabel('Card number').fill('4242424242424241');
  await page.getByLabel('Expiry').fill('0829');
  await page.getByRole('button', { name: 'Link card' }).click();
  await expect(page.getByText('This number has a typo')).toBeVisible();
});

defineScene('card-link-offline', async ({ page, preview, server }) => {
  await preview.open({ ...(await server.createAccount()), link: 'link-card' });
  await expect(page.getByLabel('Card number')).toBeVisible();
  await preview.goOffline();
});

defineScene('card-link-refused', async ({ page, preview, server }) => {
  await preview.open(await createCardlessSession(server));
  await page.getByLabel('Card number').fill('4242424242424242');
  await page.getByLabel('Expiry').fill('1239');
  await page.getByLabel('CVV', { exact: true }).fill('123');
  await page.getByRole('button', { name: 'Link card' }).click();
  await expect(page.getByText('don’t match any of your cards')).toBeVisible();
});

defineDataScenes('card-detail', {
  request: 'GET /cards',
  async arrangeFilled(server) {
    const { session, card } = await server.signInToDemoAccount();
    return { session, link: `cards/${card.id}` };
  },
  arrangeEmpty: async (server) => ({ ...(await server.createAccount()), link: 'cards/unknown' }),
});

defineScene('card-detail-frozen', async ({ page, preview, server }) => {
  const account = await createBusyAccount(server);
  await account.session.sendRequest('PATCH', `/cards/${account.card.id}/freeze`, { frozen: true });
  await preview.open(account);
  await expect(page.getByText('Peak Fitness').last()).toBeVisible();
});

defineScene('card-detail-closed', async ({ page, preview, server }) => {
  const account = await createBusyAccount(server);
  await server.sendEvent(account.card, 'card.closed');
  await preview.open(account);
  await waitForContent(page);
});

defineScene('card-detail-rename', async ({ page, preview, server }) => {
  await preview.open(await createBusyAccount(server));
  await page.getByRole('button', { name: 'Rename card' }).click();
  await expect(page.getByLabel('Nickname')).toBeVisible();
});

defineScene('card-detail-discard', async ({ page, preview, server }) => {
  await preview.open(await createBusyAccount(server));
  await page.getByRole('button', { name: 'Rename card' }).click();
  await page.getByLabel('Nickname').fill('Groceries');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(2);
});

defineScene('card-detail-freeze-overdue', async ({ page, preview, server }) => {
  const { session, card } = await server.createAccount();
  await server.sendRequest('PUT', '/dev/processor', { isAvailable: false });
  try {
    await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: true });
    await server.setClock(new Date(Date.now() + 61_000).toISOString());
    await preview.open({ session, link: `cards/${card.id}` });
    await expect(page.getByText('The freeze isn’t confirmed yet').last()).toBeVisible();
    // A refetch after the processor recovers would remove the notice.
    await preview.holdRequests('GET /cards');
  } finally {
    await server.setClock(null);
    await server.sendRequest('PUT', '/dev/processor', { isAvailable: true });
  }
});
