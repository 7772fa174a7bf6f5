import { expect, type Page } from '@playwright/test';

import {
  changeControls,
  createLimit,
  createTravelNotice,
  getLocalDate,
} from '../../support/card-settings';
import type { ServerClient } from '../../support/server-client';
import { defineDataScenes, defineScene } from '../scene';

async function arrangeNewCard(server: ServerClient) {
  const account = await server.createAccount();
  return { ...account, link: `cards/${account.card.id}/travel` };
}

async function arrangeTrips(server: ServerClient) {
  const account = await arrangeNewCard(server);
  await createTravelNotice(account);
  await createTravelNotice(account, {
    destinations: ['FR', 'GB', 'PT'],
    startDate: getLocalDate(8),
    endDate: getLocalDate(17),
    note: 'Spring break with Jordan, layover in London',
  });
  const { id } = await createTravelNotice(account, { destinations: ['US-NY'] });
  await account.session.sendRequest('DELETE', `/travel-notices/${id}`);
  await server.sendEvent(account.card, 'travelNotice.filed', {
    noticeId: 'notice_1',
    destinations: ['MX'],
    startDate: getLocalDate(60),
    endDate: getLocalDate(66),
  });
  return account;
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

defineDataScenes('travel', {
  request: 'GET /travel-notices',
  arrangeFilled: arrangeTrips,
  arrangeEmpty: arrangeNewCard,
});

defineScene('travel-form-errors', async ({ page, preview, server }) => {
  await preview.open(await arrangeNewCard(server));
  await pressButton(page, 'Plan a trip');
  await pressButton(page, 'Save notice');
});

defineScene('travel-form-offline', async ({ page, preview, server }) => {
  await preview.open(await arrangeNewCard(server));
  await pressButton(page, 'Plan a trip');
  await preview.goOffline();
});

defineScene('travel-form-edit', async ({ page, preview, server }) => {
  await preview.open(await arrangeTrips(server));
  await pressButton(page, /^France/);
});

defineScene('travel-form-destinations', async ({ page, preview, server }) => {
  await preview.open(await arrangeTrips(server));
  await pressButton(page, /^California/);
  await pressButton(page, 'Add a destination');
  // A click waits for the sheet to stop moving; `fill` alone would scroll it.
  await page.getByLabel('Search states and countries').click();
  await page.keyboard.type('cal');
});

defineScene('travel-form-cancel', async ({ page, preview, server }) => {
  await preview.open(await arrangeTrips(server));
  await pressButton(page, /^California/);
  await pressButton(page, 'Cancel this notice');
});

defineScene('travel-trip-check', async ({ page, preview, server }) => {
  const account = await arrangeTrips(server);
  await changeControls(account, { locationMode: 'nearPhone', blockedCategories: ['gas'] });
  await createLimit(account, { scopeValue: 'travel', period: 'perTxn', amountCents: 20_000 });
  await preview.open(account);
  await pressButton(page, /^France/);
  await pressButton(page, 'Save notice');
  await expect(page.getByText(/^Gas, /)).toBeVisible();
});
