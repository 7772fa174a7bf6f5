import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '@/shared/api/query-persistence';

import type { FakeAdapters } from '../../dev/fakes/fake-adapters';
import { pressButton, pressControl, pressSheetButton } from '../support/actions';
import { renderApp } from '../support/render-app';
import { signInThroughScreens } from '../support/sign-in';
import { waitForStoredCache } from '../support/stored-cache';
import { connectToServer } from '../support/worker-server';

async function renderWithStoredCache() {
  const server = await connectToServer();
  const account = await server.createAccount();
  const app = await renderApp({ session: account.session });
  await waitForStoredCache(account.card.id);
  return { server, ...account, ...app };
}

async function signOut() {
  await pressControl('tab', 'Settings');
  await pressButton('Sign out');
  await pressSheetButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

async function expectNoUserData(adapters: FakeAdapters) {
  await waitFor(async () => {
    expect(await adapters.secureStorage.getSessionToken()).toBeNull();
    expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
  });
}

test('sign-out deletes the token and the cache', async () => {
  const { adapters } = await renderWithStoredCache();

  await signOut();

  await expectNoUserData(adapters);
});

test('sign-out revokes the session on the server', async () => {
  const { session } = await renderWithStoredCache();

  await signOut();

  await waitFor(() => expect(session.sendRequest('GET', '/me')).rejects.toThrow('status 401'));
});

test('sign-out works offline, and stops pushes and location updates on the phone', async () => {
  const { adapters, network } = await renderWithStoredCache();
  await adapters.push.registerToken();
  adapters.location.backgroundCredential = 'credential';
  network.goOffline();

  await signOut();

  await expectNoUserData(adapters);
  expect(adapters.push.token).toBeNull();
  expect(adapters.location.backgroundCredential).toBeNull();
});

test('a 401 returns to Sign-in and deletes the token and the cache', async () => {
  const { adapters, network } = await renderWithStoredCache();
  network.failNextRequest('GET /sessions', { status: 401, code: 'unauthorized' });

  await pressControl('tab', 'Settings');
  await pressButton('Signed-in devices');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  await expectNoUserData(adapters);
});

test('the next user of the phone sees none of the previous user’s cards', async () => {
  const { server, network } = await renderWithStoredCache();
  const nextCardholder = await server.createCardholder();
  await signOut();

  network.holdNextRequest('GET /cards');
  await signInThroughScreens(server, nextCardholder);
  await pressButton('Not now');

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /ending in/ })).not.toBeOnTheScreen();
});

test('a late 401 of the previous session does not end the next one', async () => {
  const { server, cardholder, network, device } = await renderWithStoredCache();
  const releaseRequest = network.holdNextRequest('GET /sessions');
  device.openLink('settings/devices');
  await pressButton('Back');
  await signOut();
  await signInThroughScreens(server, cardholder);
  await pressButton('Not now');

  releaseRequest();
  device.openLink('settings/activity');

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});

test('a link that arrives while signed out opens after the sign-in', async () => {
  const server = await connectToServer();
  const cardholder = await server.createCardholder();
  await renderApp({ link: 'settings/devices' });

  await signInThroughScreens(server, cardholder);
  await pressButton('Not now');

  expect(await screen.findByText('This phone')).toBeOnTheScreen();
});
