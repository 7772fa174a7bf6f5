import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

async function renderWithOtherDevice() {
  const server = await connectToServer();
  const account = await server.createAccount();
  const otherSession = await server.signIn(account.cardholder, { deviceName: 'Pixel 8' });
  const app = await renderApp({ session: account.session, link: 'settings/devices' });
  return { server, otherSession, ...account, ...app };
}

async function revokeOtherDevice() {
  await pressButton(/^Sign out Pixel 8/);
  await pressButton('Sign out device');
}

test('revoking a device ends its session and removes its row', async () => {
  const { otherSession } = await renderWithOtherDevice();

  await revokeOtherDevice();
  await pressButton('No, it’s safe');

  expect(await screen.findByText('No other devices')).toBeOnTheScreen();
  await expect(otherSession.sendRequest('GET', '/me')).rejects.toThrow('status 401');
});

test('accepting the freeze offer declines the next purchase', async () => {
  const { server, card } = await renderWithOtherDevice();

  await revokeOtherDevice();
  await pressButton('Freeze my card');
  await screen.findByText('Your card is frozen.');

  expect(await server.authorizePurchase(card)).toEqual({
    approved: false,
    declineReason: 'frozen',
  });
});

test('declining the freeze offer leaves the card active', async () => {
  const { server, card } = await renderWithOtherDevice();

  await revokeOtherDevice();
  await pressButton('No, it’s safe');

  expect(await server.authorizePurchase(card)).toMatchObject({ approved: true });
});

test('a failed freeze offers the support line', async () => {
  const { network } = await renderWithOtherDevice();
  network.failNextRequest('PATCH /cards/*/freeze');

  await revokeOtherDevice();
  await pressButton('Freeze my card');

  expect(await screen.findByRole('button', { name: /Call \(800\)/ })).toBeOnTheScreen();
});

test('the freeze offer keeps its cards after a freeze whose response is lost', async () => {
  const { network } = await renderWithOtherDevice();
  network.failNextRequest('PATCH /cards/*/freeze', 'lostResponse');
  await revokeOtherDevice();

  await pressButton('Freeze my card');
  await screen.findByText('Frozen', { includeHiddenElements: true });
  await pressButton('Freeze my card');

  expect(await screen.findByText('Your card is frozen.')).toBeOnTheScreen();
});

test('a retry after a lost response still reaches the freeze offer', async () => {
  const { network } = await renderWithOtherDevice();
  network.failNextRequest('DELETE /sessions/*', 'lostResponse');
  await revokeOtherDevice();
  await screen.findByText(/We can’t reach Alder/);

  await pressButton('Sign out device');

  expect(await screen.findByText('Was it lost or stolen?')).toBeOnTheScreen();
});

test('offline, no device can be revoked', async () => {
  const { network } = await renderWithOtherDevice();
  await screen.findByText('Pixel 8');

  network.goOffline();

  expect(screen.getByRole('button', { name: /^Sign out Pixel 8/ })).toBeDisabled();
});
