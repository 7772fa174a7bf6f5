import { expect, type Page } from '@playwright/test';

import type { ServerClient } from '../../support/server-client';
import { defineDataScenes, defineScene } from '../scene';

async function createWalletAccount(server: ServerClient) {
  const { session, card } = await server.createAccount();
  await session.sendRequest('PATCH', `/cards/${card.id}`, { nickname: 'Everyday' });
  return { session, card, link: `cards/${card.id}/wallet` };
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function waitForHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

defineDataScenes('wallet', { request: 'GET /cards/*/wallet', arrangeFilled: createWalletAccount });

defineScene('wallet-in-progress', async ({ page, preview, server }) => {
  await preview.holdRequests('POST /cards/*/wallet/apple');
  await preview.open(await createWalletAccount(server));
  await clickButton(page, 'Add to Apple Wallet');
  await clickButton(page, 'Add the card');
});

for (const [name, sheetButton, heading] of [
  ['added', 'Add the card', 'Added to Apple Wallet'],
  ['needs-activation', 'Add it, pending activation', 'One more step'],
  ['cancelled', 'Close the sheet', 'Card not added'],
  ['failed', 'Fail with an error', 'We couldn’t add your card'],
] as const) {
  defineScene(`wallet-${name}`, async ({ page, preview, server }) => {
    await preview.open(await createWalletAccount(server));
    await clickButton(page, 'Add to Apple Wallet');
    await clickButton(page, sheetButton);
    await waitForHeading(page, heading);
  });
}

for (const [status, heading] of [
  ['active', 'In wallet'],
  ['pending', 'Almost ready'],
  ['suspended', 'Suspended in Apple Wallet'],
] as const) {
  defineScene(`wallet-${status}`, async ({ page, preview, server }) => {
    const account = await createWalletAccount(server);
    await preview.open({ ...account, isLocked: true });
    await expect(page.getByRole('button', { name: 'Recognize me', exact: true })).toBeVisible();
    await page.evaluate(`fakeAdapters.wallet.statuses.set('${account.card.id}', '${status}')`);
    await clickButton(page, 'Recognize me');
    await waitForHeading(page, heading);
  });
}

defineScene('wallet-verification', async ({ page, preview, server }) => {
  await preview.open(await createWalletAccount(server));
  await server.setClock(new Date(Date.now() + 11 * 60_000).toISOString());
  await clickButton(page, 'Add to Apple Wallet');
  await waitForHeading(page, 'Check your email').finally(() => server.setClock(null));
});

defineScene('wallet-frozen', async ({ page, preview, server }) => {
  const account = await createWalletAccount(server);
  await account.session.sendRequest('PATCH', `/cards/${account.card.id}/freeze`, { frozen: true });
  await preview.open(account);
  await waitForHeading(page, 'This card is frozen');
});

defineScene('wallet-other-device', async ({ page, preview, server }) => {
  const account = await createWalletAccount(server);
  const token = { tokenId: 'token-1', wallet: 'apple', status: 'active' };
  await server.sendEvent(account.card, 'wallet.updated', token);
  await preview.open(account);
  await expect(page.getByText(/on another device/)).toBeVisible();
});
