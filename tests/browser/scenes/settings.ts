import { expect, type Page } from '@playwright/test';

import type { ServerClient } from '../../support/server-client';
import { defineDataScenes, defineScene, waitForContent } from '../scene';

async function arrangeSettings(server: ServerClient, link = 'settings') {
  const { session } = await server.signInToDemoAccount();
  return { session, link };
}

async function arrangeDevices(server: ServerClient) {
  const { cardholder, session } = await server.createAccount();
  await server.signIn(cardholder, { deviceName: 'Pixel 8' });
  await server.signIn(cardholder, { deviceName: 'iPad Air (5th generation)' });
  return { session, link: 'settings/devices' };
}

async function arrangeActivity(server: ServerClient) {
  const { session, card } = await server.createAccount();
  const controlsPath = `/cards/${card.id}/controls`;
  await session.sendRequest('PUT', controlsPath, {
    ...(await session.sendRequest('GET', controlsPath)),
    blockedCategories: ['gas', 'gambling'],
    internationalAllowed: false,
  });
  await session.sendRequest('POST', '/limits', {
    cardId: card.id,
    scopeType: 'category',
    scopeValue: 'restaurants',
    amountCents: 10_000,
    period: 'monthly',
  });
  await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: true });
  await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: false });
  return { session, link: 'settings/activity' };
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

defineDataScenes('settings', { request: 'GET /me', arrangeFilled: arrangeSettings });

defineDataScenes('devices', {
  request: 'GET /sessions',
  arrangeFilled: arrangeDevices,
  arrangeEmpty: async (server) => ({ ...(await server.createAccount()), link: 'settings/devices' }),
});

defineDataScenes('security-activity', {
  request: 'GET /audit-events',
  arrangeFilled: arrangeActivity,
});

defineScene('settings-time-zone', async ({ page, preview, server }) => {
  await preview.open(await arrangeSettings(server));
  await pressButton(page, 'Time zone');
});

defineScene('settings-sign-out', async ({ page, preview, server }) => {
  await preview.open(await arrangeSettings(server));
  await pressButton(page, 'Sign out');
});

defineScene('devices-revoke', async ({ page, preview, server }) => {
  await preview.open(await arrangeDevices(server));
  await pressButton(page, 'Sign out Pixel 8');
});

defineScene('devices-freeze-offer', async ({ page, preview, server }) => {
  await preview.open(await arrangeDevices(server));
  await pressButton(page, 'Sign out Pixel 8');
  await pressButton(page, 'Sign out device');
  await expect(page.getByText('Was it lost or stolen?')).toBeVisible();
});

defineScene('change-password', async ({ page, preview, server }) => {
  await preview.open(await arrangeSettings(server, 'settings/password'));
  await waitForContent(page);
});
