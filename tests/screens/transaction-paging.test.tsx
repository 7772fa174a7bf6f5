import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressButton } from '../support/actions';
import { disableLiveUpdates } from '../support/idle-web-socket';
import { GAS_STATION } from '../support/merchants';
import { renderApp } from '../support/render-app';
import { waitForStoredCache } from '../support/stored-cache';
import { getInstantDaysAgo } from '../support/time';
import { findTransactionRow, scrollTransactionList } from '../support/transactions';
import { connectToServer } from '../support/worker-server';

const PAGE_SIZE = 50;
const FIRST_PAGE_END_OFFSET = 2400;

/** Fills the first page with $1 purchases. The oldest purchase, of the same day, is on page 2. */
async function openTwoPages() {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  const occurredAt = getInstantDaysAgo(0);
  await server.postPurchase(card, { occurredAt, transactionId: 'a', merchant: GAS_STATION });
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await server.postPurchase(card, { occurredAt, amountCents: 100 });
  }
  const app = await renderApp({ session, link: 'transactions', prepare: disableLiveUpdates });
  await screen.findByRole('heading', { name: 'Today' });
  return { server, card, ...app };
}

test('a day that spans two pages has its whole total before the second page loads', async () => {
  await openTwoPages();

  expect(screen.getByText('$70.00')).toBeOnTheScreen();
});

test('scrolling to the end loads the next page', async () => {
  await openTwoPages();

  scrollTransactionList(FIRST_PAGE_END_OFFSET);

  expect(await findTransactionRow('Ridgeline Fuel')).toBeOnTheScreen();
});

test('a failed next page can be retried', async () => {
  const { network } = await openTwoPages();
  network.failNextRequest('GET /transactions');

  scrollTransactionList(FIRST_PAGE_END_OFFSET);
  await pressButton('Try again');

  expect(await findTransactionRow('Ridgeline Fuel')).toBeOnTheScreen();
});

test('pulling down shows a new purchase and reloads the first page alone', async () => {
  const { server, card, network } = await openTwoPages();
  scrollTransactionList(FIRST_PAGE_END_OFFSET);
  await findTransactionRow('Ridgeline Fuel');
  scrollTransactionList(0);
  await server.postPurchase(card, { merchant: { id: 'mer_market', name: 'FERNHILL MARKET' } });

  act(() => screen.getByTestId('transaction-list').findByType(RefreshControl).props.onRefresh());

  expect(await findTransactionRow('Fernhill Market')).toBeOnTheScreen();
  const requests = network.getRequests('GET /transactions');
  expect(requests.filter(({ url }) => url.includes('cursor='))).toHaveLength(1);
});

test('after a cold start offline, the first page opens from the cache', async () => {
  const { network, restartApp } = await openTwoPages();
  await waitForStoredCache('["transactions","list"');
  network.goOffline();

  await restartApp('transactions');

  expect(await screen.findByText('$70.00')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /Last updated: Today/ })).toBeOnTheScreen();
});
