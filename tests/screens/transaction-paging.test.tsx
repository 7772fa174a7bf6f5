import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { CACHE_STORAGE_KEY } from '@/shared/api/query-persistence';

import { pressButton } from '../support/actions';
import { renderApp } from '../support/render-app';
import {
  findTransactionRow,
  GAS_STATION,
  getInstantDaysAgo,
  scrollTransactionList,
} from '../support/transactions';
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
  const app = await renderApp({ session, link: 'transactions' });
  await screen.findByRole('heading', { name: 'Today' });
  return app;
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
  network.failNextRequest('GET /transactions?cursor=*');

  scrollTransactionList(FIRST_PAGE_END_OFFSET);
  await pressButton('Try again');

  expect(await findTransactionRow('Ridgeline Fuel')).toBeOnTheScreen();
});

test('pulling down requests the list again', async () => {
  const { network } = await openTwoPages();
  const requestCount = network.getRequests('GET /transactions').length;

  act(() => screen.getByTestId('transaction-list').findByType(RefreshControl).props.onRefresh());

  await waitFor(() =>
    expect(network.getRequests('GET /transactions').length).toBeGreaterThan(requestCount),
  );
});

test('after a cold start offline, the first page opens from the cache', async () => {
  const { network, restartApp } = await openTwoPages();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toContain('["transactions","list"'),
  );
  network.goOffline();

  await restartApp('transactions');

  expect(await screen.findByText('$70.00')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /Last updated: Today/ })).toBeOnTheScreen();
});
