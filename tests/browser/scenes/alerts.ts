import { expect } from '@playwright/test';

import { ALERT_TYPES, createAccountWithAlert, raiseAlert } from '../../support/alerts';
import type { ServerClient } from '../../support/server-client';
import { defineDataScenes, defineScene, waitForContent } from '../scene';

async function arrangeInbox(server: ServerClient) {
  const account = await createAccountWithAlert(server, 'walletAdded');
  const { session, alertId } = account;
  await session.sendRequest('POST', `/alerts/${alertId}/response`, { response: 'mine' });
  await raiseAlert(server, account, 'overLimit');
  await session.sendRequest('POST', '/alerts/read');
  await raiseAlert(server, account, 'declined');
  await raiseAlert(server, account, 'suspicious');
  return { session, link: 'alerts' };
}

async function arrangePreferences(server: ServerClient) {
  const { session } = await server.createAccount();
  const preferences = { everyPurchase: false, aboveAmountCents: 15000, declined: true };
  await session.sendRequest('PUT', '/me/alert-preferences', preferences);
  return { session, link: 'settings/alerts' };
}

defineDataScenes('alerts', {
  request: 'GET /alerts',
  arrangeFilled: arrangeInbox,
  arrangeEmpty: async (server) => ({ ...(await server.createAccount()), link: 'alerts' }),
});

defineDataScenes('alert-review', {
  request: 'GET /alerts/*',
  arrangeFilled: (server) => createAccountWithAlert(server, 'suspicious'),
});

for (const type of ALERT_TYPES.filter((alertType) => alertType !== 'suspicious')) {
  defineScene(`alert-review-${type}`, async ({ page, preview, server }) => {
    await preview.open(await createAccountWithAlert(server, type));
    await waitForContent(page);
  });
}

defineScene('alert-review-reported', async ({ page, preview, server }) => {
  const account = await createAccountWithAlert(server, 'suspicious');
  const merchant = { id: 'mer_gift', name: 'INSTANT GIFT CARDS', mcc: '5947' };
  await server.authorizePurchase(account.card, { amountCents: 100, channel: 'online', merchant });
  await server.postPurchase(account.card, { amountCents: 725 });
  await preview.open(account);
  await page.getByRole('button', { name: 'Not me' }).click();
  await expect(page.getByText('Instant Gift Cards').last()).toBeVisible();
});

defineScene('alert-review-confirmed', async ({ page, preview, server }) => {
  const account = await createAccountWithAlert(server, 'suspicious');
  await account.session.sendRequest('PATCH', `/cards/${account.card.id}/freeze`, { frozen: true });
  await preview.open(account);
  await page.getByRole('button', { name: 'This was me' }).click();
  await expect(page.getByText('Thanks for confirming')).toBeVisible();
});

defineScene('alert-review-failed', async ({ page, preview, server }) => {
  await preview.failRequests('POST /alerts/*/response');
  await preview.open(await createAccountWithAlert(server, 'suspicious'));
  await page.getByRole('button', { name: 'Not me' }).click();
  await expect(page.getByText('We couldn’t confirm the freeze')).toBeVisible();
});

defineDataScenes('alert-preferences', {
  request: 'GET /me/alert-preferences',
  arrangeFilled: arrangePreferences,
});

defineScene('alert-preferences-amount', async ({ page, preview, server }) => {
  await preview.open(await arrangePreferences(server));
  await page.getByRole('button', { name: /Alert me above/ }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
});

for (const [permission, link, title] of [
  ['denied', 'settings/alerts', 'Notifications are off'],
  ['undetermined', 'cards', 'Know the moment it happens'],
] as const) {
  defineScene(`push-${permission}`, async ({ page, preview, server }) => {
    const { session } = await createAccountWithAlert(server, 'suspicious');
    await preview.open({ session, link, isLocked: true });
    await page.waitForFunction('globalThis.fakeAdapters');
    await page.evaluate(`fakeAdapters.push.permission = '${permission}'`);
    await page.getByRole('button', { name: 'Recognize me', exact: true }).click();
    await expect(page.getByText(title).last()).toBeVisible();
  });
}
