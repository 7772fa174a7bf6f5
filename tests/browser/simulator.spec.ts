import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import type { ServerClient } from '../support/server-client';

async function openSimulator(page: Page, server: ServerClient) {
  const account = await server.createAccount();
  await page.goto(`${server.url}/dev`);
  await page.getByLabel('Test login').selectOption(account.cardholder.username);
  await expect(page.getByText(account.cardholder.password)).toBeVisible();
  return account;
}

async function clickForResult(page: Page, name: string, expectedResult: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('status')).toContainText(expectedResult);
}

test('the simulator shows the newest one-time code', async ({ page, server }) => {
  const { cardholder } = await openSimulator(page, server);

  await server.sendRequest('POST', '/auth/login', cardholder);

  const code = await server.getOneTimeCode(cardholder.username);
  await expect(page.locator('#one-time-code')).toHaveText(code);
});

test('one click makes a purchase and shows the decision', async ({ page, server }) => {
  const { session, card } = await openSimulator(page, server);
  await clickForResult(page, 'Buy $24.80 of groceries', 'Approved');

  await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: true });

  await clickForResult(page, 'Buy $24.80 of groceries', 'Declined: frozen');
});

for (const [action, result, expectedRows] of [
  ['Clear with 20% tip', 'Cleared', ['posted 2400']],
  ['Clear in two parts', 'two parts', ['posted 2000']],
  ['Advice', 'Advice', ['pending 2000']],
  ['Reverse', 'Reversed', ['reversed 2000']],
  ['Expire', 'Expired', ['reversed 2000']],
  ['Decline at processor', 'by the processor', ['declined 2000']],
  ['Refund', 'Refunded', ['posted 2000', 'pending 2000']],
  ['Send duplicate', 'Duplicate sent', ['pending 2000']],
] as const) {
  test(`"${action}" changes the open transaction`, async ({ page, server }) => {
    const { session } = await openSimulator(page, server);
    await clickForResult(page, 'Dinner', 'Approved');
    await page.getByText('Approved $20.00', { exact: true }).click();

    await clickForResult(page, action, result);

    const rows: { status: string; amountCents: number }[] = (
      await session.sendRequest('GET', '/transactions')
    ).items;
    expect(rows.map((row) => `${row.status} ${row.amountCents}`)).toEqual(expectedRows);
  });
}

test('the server accepts every special case and card event', async ({ page, server }) => {
  const { session } = await openSimulator(page, server);
  page.on('dialog', (dialog) => dialog.accept());

  for (const [button, result] of [
    ['Abroad', '$130.43'],
    ['Suspicious purchase', 'Flagged as suspicious'],
    ['Recurring charge', '$15.49'],
    ['Monthly series', 'Three charges posted'],
    ['$0 verification', '$0.00'],
    ['Forced post', 'Posted with no authorization'],
    ['Processor decline', 'Declined by the processor'],
    ['Add', 'active on iPhone'],
    ['File notice', 'Travel notice filed'],
    ['Remove', 'removed on iPhone'],
    ['Flag card as suspicious', 'gets an alert'],
    ['Close card', 'Card closed'],
  ] as const) {
    await clickForResult(page, button, result);
  }

  const { items: cards } = await session.sendRequest('GET', '/cards');
  expect(cards).toMatchObject([{ status: 'closed', inWallet: false }]);
});

test('merchant text stays text', async ({ page, server }) => {
  const { card } = await openSimulator(page, server);

  await server.authorizePurchase(card, { merchant: { id: 'mer_markup', name: '<b>Bold</b>' } });

  await expect(page.getByText('<b>Bold</b>')).toBeVisible();
});
