import { expect } from '@playwright/test';

import { test } from './fixtures';
import { waitForContent } from './scene';
import { enterMailedCode, submitCredentials } from './sign-in';

test('sign in, link a card, freeze it and see the next purchase declined', async ({
  page,
  preview,
  server,
  consoleProblems,
}) => {
  const cardholder = await server.createCardholder();
  const { card } = cardholder;

  await test.step('sign in', async () => {
    await preview.open();
    await submitCredentials(page, cardholder);
    await enterMailedCode(page, server, cardholder.username);
    await page.getByRole('button', { name: 'Not now' }).click();
  });

  await test.step('link the card', async () => {
    await page.getByRole('textbox', { name: 'Card number' }).fill(card.cardNumber);
    await page
      .getByRole('textbox', { name: 'Expiry' })
      .fill(`${card.expiryMonth}/${card.expiryYear}`);
    await page.getByLabel('CVV', { exact: true }).fill(card.cvv);
    await page.getByRole('button', { name: 'Link card' }).click();
    await expect(page.getByRole('switch', { name: /^Freeze/ })).toBeVisible();
  });

  await test.step('a purchase is approved and appears without a refresh', async () => {
    expect(await server.authorizePurchase(card)).toMatchObject({ approved: true });
    await expect(page.getByText('Basalt Coffee').first()).toBeVisible();
  });

  await test.step('the frozen card declines', async () => {
    await page.getByRole('switch', { name: /^Freeze/ }).click();
    await page.getByRole('button', { name: 'Freeze card' }).click();
    await expect(page.getByText('Debit card is frozen.')).toBeVisible();
    expect(await server.authorizePurchase(card)).toEqual({
      approved: false,
      declineReason: 'frozen',
    });
  });

  expect(consoleProblems).toEqual([]);
});

test('every tab opens on the demo account', async ({ page, preview, server, consoleProblems }) => {
  await preview.open(await server.signInToDemoAccount());

  for (const name of ['Transactions', 'Insights', 'Settings']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await waitForContent(page);
  }

  expect(consoleProblems).toEqual([]);
});
