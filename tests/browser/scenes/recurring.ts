import { expect } from '@playwright/test';

import type { ServerClient } from '../../support/server-client';
import { postSubscription } from '../../support/subscriptions';
import { defineDataScenes, defineScene } from '../scene';

function toRecurringAddress({
  session,
  card,
}: {
  session: { token: string };
  card: { id: string };
}) {
  return { session, link: `cards/${card.id}/recurring` };
}

async function openDemoRecurring(server: ServerClient) {
  const account = await server.signInToDemoAccount();
  await server.waitForJobs();
  return toRecurringAddress(account);
}

defineDataScenes('recurring', {
  request: 'GET /recurring',
  arrangeFilled: openDemoRecurring,
  arrangeEmpty: async (server) => toRecurringAddress(await server.createAccount()),
});

defineScene('recurring-sheet', async ({ page, preview, server }) => {
  await preview.open(await openDemoRecurring(server));
  await page.getByRole('button', { name: /^Streamline/ }).click();
});

defineScene('recurring-ignored-and-blocked', async ({ page, preview, server }) => {
  const account = await server.createAccount();
  for (const name of ['Cloudbox', 'Tunewell']) {
    await postSubscription(server, account.card, { name, amountCents: 899, daysUntilNext: 3 });
  }
  await preview.open(toRecurringAddress(account));
  await page.getByRole('button', { name: /^Cloudbox/ }).click();
  await page.getByRole('button', { name: /^Block this merchant/ }).click();
  await page.getByRole('button', { name: 'Block merchant' }).click();
  await expect(page.getByRole('button', { name: /^Unblock this merchant/ })).toBeVisible();
  await page.getByRole('dialog', { name: 'Cloudbox', exact: true }).getByLabel('Close').click();
  await page.getByRole('button', { name: /^Tunewell/ }).click();
  await page.getByRole('button', { name: /^Ignore/ }).click();
  await page.getByRole('button', { name: 'Show 1' }).click();
});
