import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, pressSheetButton, typeText } from '../support/actions';
import { changeControls } from '../support/card-settings';
import { disableLiveUpdates } from '../support/idle-web-socket';
import { GAS_STATION } from '../support/merchants';
import { renderApp } from '../support/render-app';
import { getInstantDaysAgo } from '../support/time';
import { findTransactionRow, queryTransactionRow } from '../support/transactions';
import { connectToServer } from '../support/worker-server';

/** Today a pending $48 at Ridgeline Fuel; ten days ago a posted $7.25 at Basalt Coffee. */
async function createHistory() {
  const server = await connectToServer();
  const account = await server.createAccount();
  await server.authorizePurchase(account.card, { amountCents: 4800, merchant: GAS_STATION });
  await server.postPurchase(account.card, { amountCents: 725, occurredAt: getInstantDaysAgo(10) });
  return { server, ...account };
}

async function openHistory() {
  const history = await createHistory();
  const app = await renderApp({
    session: history.session,
    link: 'transactions',
    prepare: disableLiveUpdates,
  });
  await findTransactionRow('Basalt Coffee');
  return { ...history, ...app };
}

function waitForRowRemoval(merchantName: string) {
  return waitFor(() => expect(queryTransactionRow(merchantName)).not.toBeOnTheScreen());
}

test('a day header totals its pending and posted purchases, less refunds', async () => {
  const { server, session, card } = await createHistory();
  await server.sendEvent(card, 'transaction.refunded', { amountCents: 300 });

  await renderApp({ session, link: 'transactions' });

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByText('$45.00')).toBeOnTheScreen();
});

test('a row says that a purchase is pending, declined or a refund', async () => {
  const { server, session, card } = await createHistory();
  await server.sendEvent(card, 'transaction.refunded', { amountCents: 300 });
  await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: true });
  await server.authorizePurchase(card, { amountCents: 900 });

  await renderApp({ session, link: 'transactions' });

  expect(await findTransactionRow('Ridgeline Fuel')).toHaveAccessibleName(/\$48\.00, Pending/);
  expect(screen.getByRole('button', { name: /\$9\.00, Declined · Card frozen/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /\$3\.00, Refund/ })).toHaveTextContent(/\+\$3\.00/);
});

test.each([
  ['online', 'US', 'Online is off'],
  ['inPerson', 'PT', 'International is off'],
  ['online', 'PT', 'Online or abroad is off'],
])('a declined %s purchase in %s says "%s"', async (channel, country, expectedReason) => {
  const server = await connectToServer();
  const account = await server.createAccount();
  await changeControls(account, { onlineAllowed: false, internationalAllowed: false });
  await server.authorizePurchase(account.card, { channel, merchant: { country, region: null } });

  await renderApp({ session: account.session, link: 'transactions' });

  expect(await screen.findByText(`Declined · ${expectedReason}`)).toBeOnTheScreen();
});

test('typing sends one search, for the final text', async () => {
  const { network } = await openHistory();
  const field = screen.getByLabelText('Search merchants');

  for (const text of ['r', 'rid', ' RIDGE ']) fireEvent.changeText(field, text);

  await waitForRowRemoval('Basalt Coffee');
  const searches = network
    .getRequests('GET /transactions')
    .flatMap(({ url }) => new URL(url).searchParams.getAll('search'));
  expect(new Set(searches)).toEqual(new Set(['RIDGE']));
});

test('a search without matches offers the whole list', async () => {
  await openHistory();

  await typeText('Search merchants', 'zeppelin');
  await pressButton('Show all transactions');

  expect(await findTransactionRow('Basalt Coffee')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search merchants')).toHaveDisplayValue('');
});

test.each([
  ['Category', 'Gas', 'Remove Gas'],
  ['Status', 'Pending', 'Remove Pending'],
  ['Dates', 'Last 7 days', /^Remove .* – /],
])('the %s filter narrows the list until its chip is removed', async (group, option, chip) => {
  await openHistory();

  await pressButton(group);
  await pressSheetButton(option);
  await pressButton('Done');
  await waitForRowRemoval('Basalt Coffee');
  expect(await findTransactionRow('Ridgeline Fuel')).toBeOnTheScreen();
  await pressButton(chip);

  expect(await findTransactionRow('Basalt Coffee')).toBeOnTheScreen();
});

test('one pressed calendar day selects that day', async () => {
  await openHistory();
  const today = new Date().toLocaleDateString('en-US', {
    dateStyle: 'full',
    timeZone: 'America/Los_Angeles',
  });

  await pressButton('Dates');
  await pressButton('Choose dates');
  await pressButton(today);

  await waitForRowRemoval('Basalt Coffee');
  expect(await findTransactionRow('Ridgeline Fuel')).toBeOnTheScreen();
});

test('a filtered list shows its spend, with the pending amount apart', async () => {
  await openHistory();

  await pressButton('Filters');
  await pressButton('Last 90 days');

  expect(await screen.findByText('+ $48.00 pending')).toBeOnTheScreen();
  expect(screen.getByTestId('filter-totals')).toHaveTextContent(/^Total spent\$7\.25/);
});

test('the card selector shows one card alone', async () => {
  const { server, session, cardholder } = await createHistory();
  const issuedCard = await server.sendRequest(
    'POST',
    `/dev/cardholders/${cardholder.username}/cards`,
    { last4: '0937' },
  );
  await server.postPurchase(await server.linkCard(session, issuedCard));
  await renderApp({ session, link: 'transactions' });
  await findTransactionRow('Ridgeline Fuel');

  await pressButton('Card: All cards');
  await pressControl('radio', /0937/);

  await waitForRowRemoval('Ridgeline Fuel');
  expect(await findTransactionRow('Basalt Coffee')).toHaveAccessibleName(/\$20\.00/);
});

test('a card without transactions says so', async () => {
  const server = await connectToServer();
  const { session } = await server.createAccount();

  await renderApp({ session, link: 'transactions' });

  expect(await screen.findByRole('heading', { name: 'No transactions yet' })).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const { network } = await openHistory();
  network.failNextRequest('GET /transactions');

  await typeText('Search merchants', 'ridge');
  await pressButton('Try again');

  expect(await findTransactionRow('Ridgeline Fuel')).toBeOnTheScreen();
});

test('offline, the list stays with its age', async () => {
  const { network } = await openHistory();

  network.goOffline();

  expect(await screen.findByRole('alert', { name: /Last updated: Today/ })).toBeOnTheScreen();
  expect(queryTransactionRow('Basalt Coffee')).toBeOnTheScreen();
});

test('offline, a new search does not pass the previous rows off as its result', async () => {
  const { network } = await openHistory();
  network.goOffline();

  await typeText('Search merchants', 'ridge');

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  expect(queryTransactionRow('Basalt Coffee')).not.toBeOnTheScreen();
});
