import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { findCardTile } from '../support/cards';
import { disableLiveUpdates } from '../support/idle-web-socket';
import { renderApp } from '../support/render-app';
import { postSubscription } from '../support/subscriptions';
import { getInstantDaysAgo } from '../support/time';
import { connectToServer } from '../support/worker-server';

const STREAMLINE_ROW = /^Streamline, \$15\.49, Monthly/;

async function createAccount() {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  return { server, session, card, link: `cards/${card.id}/recurring` };
}

async function openSubscription(daysUntilNext = 3) {
  const account = await createAccount();
  const { server, card } = account;
  await postSubscription(server, card, { name: 'Streamline', amountCents: 1549, daysUntilNext });
  return renderApp(account);
}

test('a subscription has its dates and badge, and counts in the summary', async () => {
  await openSubscription();

  expect(await screen.findByRole('button', { name: STREAMLINE_ROW })).toHaveAccessibleName(
    /Next .+ · last .+, Card stored$/,
  );
  expect(screen.getByText('1 subscription · 1 merchant holds your card')).toBeOnTheScreen();
});

test('a price rise is flagged and explained', async () => {
  const account = await createAccount();
  for (const [daysAgo, amountCents] of [
    [61, 1549],
    [31, 1549],
    [1, 1799],
  ] as const) {
    const occurredAt = getInstantDaysAgo(daysAgo);
    await account.server.postPurchase(account.card, { amountCents, occurredAt });
  }
  await account.server.waitForJobs();
  await renderApp(account);

  await pressButton(/^Basalt Coffee, \$17\.99, Monthly.*Up \$2\.50$/);

  expect(await screen.findByText('The price went up from $15.49 to $17.99.')).toBeOnTheScreen();
});

test('a long overdue series is listed as inactive', async () => {
  await openSubscription(-40);

  expect(await screen.findByRole('heading', { name: 'Inactive' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Coming up' })).not.toBeOnTheScreen();
});

test('a merchant that only holds the card is listed with its last charge', async () => {
  const account = await createAccount();
  await account.server.postPurchase(account.card, { amountCents: 1840, isCardOnFile: true });

  await renderApp(account);

  expect(await screen.findByRole('heading', { name: 'Also hold your card' })).toBeOnTheScreen();
  expect(screen.getByText(/^Last charge \$18\.40/)).toBeOnTheScreen();
});

test('ignoring hides a merchant and says that its charges continue, until undone', async () => {
  await openSubscription();

  await pressButton(STREAMLINE_ROW);
  await pressButton(/^Ignore/);
  await screen.findByText('Streamline is hidden. Its charges continue.');
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: STREAMLINE_ROW })).not.toBeOnTheScreen(),
  );
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: STREAMLINE_ROW })).toBeOnTheScreen();
});

test('an ignored merchant can be listed again later', async () => {
  await openSubscription();
  await pressButton(STREAMLINE_ROW);
  await pressButton(/^Ignore/);

  await pressButton('Show 1');
  await pressButton(STREAMLINE_ROW);
  await pressButton(/^Stop ignoring/);

  expect(await screen.findByRole('heading', { name: 'Coming up' })).toBeOnTheScreen();
});

test('a failed ignore is reported and leaves the merchant listed', async () => {
  const { network } = await openSubscription();
  network.failNextRequest('PATCH /recurring');

  await pressButton(STREAMLINE_ROW);
  await pressButton(/^Ignore/);

  expect(await screen.findByRole('alert', { name: /connection/ })).toBeOnTheScreen();
  expect(screen.getByText('Coming up', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('offline, a merchant cannot be ignored', async () => {
  const { network } = await openSubscription();
  await pressButton(STREAMLINE_ROW);

  network.goOffline();

  expect(await screen.findByRole('button', { name: /^Ignore/, disabled: true })).toBeOnTheScreen();
});

test('a blocked merchant moves out of the upcoming charges', async () => {
  await openSubscription();

  await pressButton(STREAMLINE_ROW);
  await pressButton(/^Block this merchant/);
  await pressButton('Block merchant');

  expect(await screen.findByText('Blocked', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText('Coming up', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a merchant’s charges open as a list with their total', async () => {
  await openSubscription();

  await pressButton(STREAMLINE_ROW);
  await pressButton('See all charges');

  expect(await screen.findByText('$46.47')).toBeOnTheScreen();
});

test('a card without recurring payments says what will appear', async () => {
  await renderApp(await createAccount());

  expect(await screen.findByText('No recurring payments yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { session, card, link } = await createAccount();
  const { network, device } = await renderApp({
    session,
    prepare(app) {
      disableLiveUpdates(app);
      // Cards loads the same data, for its freeze dialog.
      app.network.failNextRequest('GET /recurring');
    },
  });
  await findCardTile(card);
  await waitFor(() => expect(network.getRequests('GET /recurring')).toHaveLength(1));
  network.failNextRequest('GET /recurring');
  device.openLink(link);

  await pressButton('Try again');

  expect(await screen.findByText('No recurring payments yet')).toBeOnTheScreen();
});
