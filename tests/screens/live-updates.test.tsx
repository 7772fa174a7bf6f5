import { screen, waitFor, within } from '@testing-library/react-native';

import { raiseAlert } from '../support/alerts';
import { findCardTile } from '../support/cards';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

/** Opens Cards and waits for a first live change, which shows that the socket is connected. */
async function openCards() {
  const server = await connectToServer();
  const account = await server.createAccount();
  await server.waitForJobs();
  const app = await renderApp(account);
  await findCardTile(account.card);
  await account.session.sendRequest('PATCH', `/cards/${account.card.id}`, { nickname: 'Everyday' });
  await screen.findByText('Everyday');
  return { server, account, ...app };
}

test('a purchase appears without a refresh', async () => {
  const { server, account } = await openCards();

  await server.authorizePurchase(account.card);

  expect(await screen.findByText('Basalt Coffee')).toBeOnTheScreen();
});

test('an alert appears without a push', async () => {
  const { server, account } = await openCards();

  await raiseAlert(server, account, 'suspicious');

  expect(await screen.findByText('Was this you?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

test('a freeze from another phone appears without a refresh', async () => {
  const { server, account } = await openCards();
  const otherPhone = await server.signIn(account.cardholder);

  await otherPhone.sendRequest('PATCH', `/cards/${account.card.id}/freeze`, { frozen: true });

  expect(await within(await findCardTile(account.card)).findByText('Frozen')).toBeOnTheScreen();
});

test('a change during a lost connection appears after the reconnect', async () => {
  const { server, account, network } = await openCards();
  network.dropSockets();

  await server.authorizePurchase(account.card);

  expect(await screen.findByText('Basalt Coffee')).toBeOnTheScreen();
});

test('a change while in the background appears on return', async () => {
  const { server, account, device } = await openCards();
  device.setAppState('background');
  await server.authorizePurchase(account.card);

  device.setAppState('active');

  expect(await screen.findByText('Basalt Coffee')).toBeOnTheScreen();
});

test('a revoked session returns to Sign-in', async () => {
  const { account, adapters } = await openCards();

  await account.session.sendRequest('POST', '/auth/logout');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(async () => expect(await adapters.secureStorage.getSessionToken()).toBeNull());
});
