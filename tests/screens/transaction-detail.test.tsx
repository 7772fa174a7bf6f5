import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';

import { pressButton } from '../support/actions';
import { disableLiveUpdates } from '../support/idle-web-socket';
import { GAS_STATION } from '../support/merchants';
import { renderApp } from '../support/render-app';
import { findTransactionRow, queryTransactionRow } from '../support/transactions';
import { connectToServer } from '../support/worker-server';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

type Purchase = { merchant?: Record<string, unknown>; [field: string]: unknown };

async function createPurchase({ merchant, ...fields }: Purchase = {}) {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  const transactionId = randomUUID();
  await server.postPurchase(card, {
    transactionId,
    merchant: { id: randomUUID(), ...merchant },
    ...fields,
  });
  return { server, session, card, link: `transactions/${transactionId}` };
}

async function openPurchase(purchase?: Purchase) {
  await renderApp(await createPurchase(purchase));
  await screen.findByText('On your statement');
}

test('shows the clean name, the status, the category and the raw descriptor', async () => {
  await openPurchase();

  expect(screen.getByRole('heading', { name: 'Basalt Coffee' })).toBeOnTheScreen();
  expect(screen.getByText('Posted')).toBeOnTheScreen();
  expect(screen.getByText('Restaurants')).toBeOnTheScreen();
  expect(screen.getByText('SQ *BASALT COFFEE 0042')).toBeOnTheScreen();
});

test('without coordinates or a logo, it shows the city and no image', async () => {
  await openPurchase({ merchant: { lat: null, lng: null } });

  expect(screen.getByText('Portland, OR')).toBeOnTheScreen();
  expect(screen.queryByRole('img')).not.toBeOnTheScreen();
});

test('a build without maps shows the city', async () => {
  await renderApp({
    ...(await createPurchase()),
    prepare: ({ adapters }) => (adapters.map.isAvailable = false),
  });

  expect(await screen.findByText('Portland, OR')).toBeOnTheScreen();
  expect(screen.queryByRole('img')).not.toBeOnTheScreen();
});

test('an online purchase gets no pin at the merchant’s office', async () => {
  await openPurchase({ channel: 'online' });

  expect(screen.getByText('Merchant’s location: Portland, OR')).toBeOnTheScreen();
  expect(screen.queryByRole('img')).not.toBeOnTheScreen();
});

test('a foreign purchase shows its country and original amount', async () => {
  await openPurchase({
    originalAmountMinorUnits: 1850,
    originalCurrency: 'EUR',
    merchant: { city: 'LISBOA', region: null, country: 'PT' },
  });

  expect(screen.getByText('Lisboa, Portugal')).toBeOnTheScreen();
  expect(screen.getByText('€18.50')).toBeOnTheScreen();
});

test('the website opens in the in-app browser', async () => {
  await openPurchase({ merchant: { website: 'https://www.example.com/menu' } });

  await pressButton('Open example.com');

  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://www.example.com/menu');
});

test('the merchant’s purchases open as a filtered list', async () => {
  const { server, session, card, link } = await createPurchase();
  await server.postPurchase(card, { merchant: GAS_STATION });
  await renderApp({ session, link });

  await pressButton('Purchases at this merchant');

  expect(await findTransactionRow('Basalt Coffee')).toBeOnTheScreen();
  expect(queryTransactionRow('Ridgeline Fuel')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove Basalt Coffee' })).toBeOnTheScreen();
});

test('offline, a listed transaction opens with what the list knows', async () => {
  const { session } = await createPurchase();
  const { network } = await renderApp({ session, link: 'transactions' });
  const row = await findTransactionRow('Basalt Coffee');
  network.goOffline();

  fireEvent.press(row);

  expect(await screen.findByRole('heading', { name: 'Basalt Coffee' })).toBeOnTheScreen();
  expect(screen.getByText(/^More details will load/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Block this merchant/ })).toBeDisabled();
});

test('a failed load can be retried', async () => {
  await renderApp({
    ...(await createPurchase()),
    prepare(app) {
      disableLiveUpdates(app);
      app.network.failNextRequest('GET /transactions/*');
    },
  });

  await pressButton('Try again');

  expect(await screen.findByText('SQ *BASALT COFFEE 0042')).toBeOnTheScreen();
});
