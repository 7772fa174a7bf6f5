import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { findCardTile } from '../support/cards';
import { renderApp } from '../support/render-app';
import { waitForStoredCache } from '../support/stored-cache';
import { connectToServer } from '../support/worker-server';

async function createAccount() {
  const server = await connectToServer();
  return { server, ...(await server.createAccount()) };
}

test('a tile shows posted spend minus refunds, with pending money labelled apart', async () => {
  const { server, session, card } = await createAccount();
  await server.postPurchase(card, { amountCents: 128436 });
  await server.sendEvent(card, 'transaction.refunded', { amountCents: 3000 });
  await server.authorizePurchase(card, { amountCents: 6418 });

  await renderApp({ session });

  expect(await findCardTile(card)).toHaveTextContent(/Spent in \w+\$1,254\.36\+ \$64\.18 pending/);
});

test('after a restart, Cards renders from the cache before any response arrives', async () => {
  const { server, session, card } = await createAccount();
  await server.postPurchase(card, { amountCents: 4200 });
  const { restartApp } = await renderApp({ session });
  await waitForStoredCache(`"last4":"${card.last4}"`);
  // The harness restores `fetch` after the test.
  globalThis.fetch = () => new Promise(() => undefined);

  await restartApp();

  expect(await findCardTile(card)).toHaveTextContent(/\$42\.00/);
});

test('an offline launch shows the cached cards with their age', async () => {
  const { session, card } = await createAccount();
  const { network, restartApp } = await renderApp({ session });
  await waitForStoredCache(`"last4":"${card.last4}"`);
  network.goOffline();

  await restartApp();

  expect(await findCardTile(card)).toBeOnTheScreen();
  expect(screen.getByText(/Last updated: Today/)).toBeOnTheScreen();
});

test('a failed load offers the support line and a retry', async () => {
  const { session, card } = await createAccount();
  await renderApp({
    session,
    prepare: ({ network }) => network.failNextRequest('GET /cards'),
  });
  expect(await screen.findByRole('button', { name: 'Call support' })).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await findCardTile(card)).toBeOnTheScreen();
});

test('a closed card has no freeze switch and offers to link its replacement', async () => {
  const { server, session, card } = await createAccount();
  await server.sendEvent(card, 'card.closed');
  await renderApp({ session });

  expect(await findCardTile(card)).toHaveTextContent(/Closed/);
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();

  await pressButton('Link its replacement');
  expect(await screen.findByLabelText('Card number')).toBeOnTheScreen();
});
