import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { describeOn } from '../support/platform';
import { createWalletAccount, findHeading, WALLET_NAME } from '../support/wallet';

const READY_HEADING = 'Pay with your phone';
const ADD_BUTTON = { name: `Add to ${WALLET_NAME}` };

test('a skeleton shows while the status is being checked', async () => {
  const { openWallet } = await createWalletAccount();
  await openWallet({ prepare: ({ network }) => network.holdNextRequest('GET /cards/*/wallet') });

  await findHeading('Wallet');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', ADD_BUTTON)).toBeNull();
});

test('a failed check can be retried', async () => {
  const { openWallet } = await createWalletAccount();
  await openWallet({ prepare: ({ network }) => network.failNextRequest('GET /cards/*/wallet') });

  await pressButton('Try again');

  expect(await findHeading(READY_HEADING)).toBeOnTheScreen();
});

test.each([
  ['active', 'In wallet', 'Done'],
  ['pending', 'Almost ready', 'Done'],
  ['suspended', `Suspended in ${WALLET_NAME}`, 'Call support'],
  ['needsActivation', 'One more step', 'Call support'],
] as const)('a card that is %s shows "%s" and "%s"', async (status, heading, name) => {
  const { openWallet } = await createWalletAccount();
  await openWallet({ status });

  expect(await findHeading(heading)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name })).toBeEnabled();
  expect(screen.queryByRole('button', ADD_BUTTON)).toBeNull();
});

describeOn('android', 'Google Wallet', () => {
  test('an activation is finished from the app', async () => {
    const { openWallet } = await createWalletAccount();
    await openWallet({ status: 'needsActivation' });

    await pressButton('Finish activation');

    expect(await findHeading('Added to Google Wallet')).toBeOnTheScreen();
  });
});

test("another device's wallet does not count as this phone's", async () => {
  const { server, card, openWallet } = await createWalletAccount();
  const token = { tokenId: 'token-1', wallet: 'apple', status: 'active', deviceName: 'iPad' };
  await server.sendEvent(card, 'wallet.updated', token);
  await openWallet();

  expect(await screen.findByRole('button', ADD_BUTTON)).toBeEnabled();
  expect(screen.getByText(/on another device, but not on this phone/)).toBeOnTheScreen();
});

test('a card removed in the wallet app can be added again on return', async () => {
  const { card, openWallet } = await createWalletAccount();
  const { adapters, device } = await openWallet({ status: 'active' });
  await findHeading('In wallet');

  device.setAppState('background');
  adapters.wallet.statuses.delete(card.id);
  device.setAppState('active');

  expect(await findHeading(READY_HEADING)).toBeOnTheScreen();
});

test('a frozen card can be added only after it is unfrozen', async () => {
  const { openWallet, freezeCard } = await createWalletAccount();
  await freezeCard();
  await openWallet();
  await findHeading('This card is frozen');
  expect(screen.queryByRole('button', ADD_BUTTON)).toBeNull();

  await pressButton('Unfreeze card');

  expect(await screen.findByRole('button', ADD_BUTTON)).toBeEnabled();
});

test('a frozen card in the wallet is not called ready to use', async () => {
  const { openWallet, freezeCard } = await createWalletAccount();
  await freezeCard();
  await openWallet({ status: 'active' });

  expect(await screen.findByText(/payments are declined until you unfreeze it/)).toBeOnTheScreen();
});

test('a closed card cannot be added', async () => {
  const { server, card, openWallet } = await createWalletAccount();
  await server.sendEvent(card, 'card.closed');
  await openWallet();

  expect(await findHeading('This card is closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', ADD_BUTTON)).toBeNull();
});

test('offline, adding is disabled', async () => {
  const { openWallet } = await createWalletAccount();
  const { network } = await openWallet();
  await findHeading(READY_HEADING);

  network.goOffline();

  expect(await findHeading('Connect to continue')).toBeOnTheScreen();
  expect(screen.getByRole('button', ADD_BUTTON)).toBeDisabled();
});

describe('on a phone without a wallet', () => {
  test('Card detail has no wallet entry', async () => {
    const { card, openWallet } = await createWalletAccount();
    await openWallet({
      link: `cards/${card.id}`,
      prepare: ({ adapters }) => (adapters.wallet.isSupported = false),
    });

    await screen.findByRole('button', { name: 'Insights' });

    expect(screen.queryByRole('button', { name: /wallet/i })).toBeNull();
  });

  test('a link to the screen says why', async () => {
    const { openWallet } = await createWalletAccount();
    await openWallet({ prepare: ({ adapters }) => (adapters.wallet.isSupported = false) });

    expect(await findHeading('No wallet on this phone')).toBeOnTheScreen();
  });
});
