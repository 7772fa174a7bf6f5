import { expect, type Page } from '@playwright/test';

import type { ServerClient } from '../../support/server-client';
import { defineDataScenes, defineScene, waitForContent } from '../scene';

async function openDemoList(server: ServerClient) {
  return { ...(await server.signInToDemoAccount()), link: 'transactions' };
}

/** Addresses the newest demo transaction that the query string `filter` selects. */
async function findDemoTransaction(server: ServerClient, filter: string) {
  const { session } = await server.signInToDemoAccount();
  const { items } = await session.sendRequest('GET', `/transactions?${filter}`);
  return { session, link: `transactions/${items[0].id}` };
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

defineDataScenes('transactions', {
  request: 'GET /transactions',
  arrangeFilled: openDemoList,
  arrangeEmpty: async (server) => ({ ...(await server.createAccount()), link: 'transactions' }),
});

defineScene('transactions-filter-sheet', async ({ page, preview, server }) => {
  await preview.open(await openDemoList(server));
  await pressButton(page, 'Filters');
  await pressButton(page, 'Groceries');
  await pressButton(page, 'Last month');
});

defineScene('transactions-date-sheet', async ({ page, preview, server }) => {
  await preview.open(await openDemoList(server));
  await pressButton(page, 'Dates');
  await pressButton(page, 'Choose dates');
  await pressButton(page, /^\w+, \w+ 1, \d{4}$/);
});

defineScene('transactions-card-sheet', async ({ page, preview, server }) => {
  await preview.open(await openDemoList(server));
  await pressButton(page, 'Card: All cards');
});

defineScene('transactions-filtered', async ({ page, preview, server }) => {
  await preview.open(await openDemoList(server));
  await pressButton(page, 'Filters');
  await pressButton(page, 'Groceries');
  await pressButton(page, 'This month');
  await pressButton(page, 'Done');
  await expect(page.getByText('Total spent')).toBeVisible();
});

defineScene('transactions-no-matches', async ({ page, preview, server }) => {
  await preview.open(await openDemoList(server));
  await page.getByLabel('Search merchants').fill('zeppelin');
  await expect(page.getByText('No matches')).toBeVisible();
});

defineScene('transactions-long-text', async ({ page, preview, server }) => {
  const { session, card } = await server.createAccount();
  const name = 'THE VERY DISTINGUISHED PORTLAND FURNITURE AND UPHOLSTERY EMPORIUM';
  await server.postPurchase(card, { amountCents: 10_000_000, merchant: { id: 'long', name } });
  await server.sendEvent(card, 'transaction.refunded', { amountCents: 3000 });
  await server.authorizePurchase(card, { transactionId: 'hold' });
  await server.sendEvent(card, 'transaction.expired', { transactionId: 'hold' });
  await preview.open({ session, link: 'transactions' });
  await waitForContent(page);
});

defineScene('transactions-of-merchant', async ({ page, preview, server }) => {
  await preview.open(await findDemoTransaction(server, 'search=northgate'));
  await pressButton(page, 'Purchases at this merchant');
  await expect(page.getByText('Total spent')).toBeVisible();
});

defineDataScenes('transaction-detail', {
  request: 'GET /transactions/*',
  arrangeFilled: (server) => findDemoTransaction(server, 'search=tidewater&status=posted'),
});

const DETAIL_FILTERS = {
  declined: 'status=declined&category=gas',
  pending: 'status=pending&category=grocery',
  foreign: 'search=andorinhas',
  online: 'search=streamline',
  unlocated: 'search=milpa',
};

for (const [name, filter] of Object.entries(DETAIL_FILTERS)) {
  defineScene(`transaction-detail-${name}`, async ({ page, preview, server }) => {
    await preview.open(await findDemoTransaction(server, filter));
    await waitForContent(page);
  });
}
