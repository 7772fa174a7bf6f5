import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '@/shared/api/query-persistence';

import { pressButton, typeText } from '../support/actions';
import {
  createWalletAccount,
  findHeading,
  PAYLOAD_REQUEST,
  pressAddButton,
  WALLET_NAME,
} from '../support/wallet';

const ADDED_HEADING = `Added to ${WALLET_NAME}`;
const FAILED_HEADING = 'We couldn’t add your card';

test("adding gets the server's payload, and Card detail then shows In wallet", async () => {
  const { card, openWallet } = await createWalletAccount();
  const { network } = await openWallet({ link: `cards/${card.id}` });

  await pressButton(/^Add to wallet/);
  await pressAddButton();

  expect(await findHeading(ADDED_HEADING)).toBeOnTheScreen();
  expect(network.getRequests(PAYLOAD_REQUEST)).toHaveLength(1);
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: /^In wallet/ })).toBeOnTheScreen();
});

test('an added card raises a security alert', async () => {
  const { openWallet } = await createWalletAccount();
  const { device } = await openWallet();
  await pressAddButton();
  await findHeading(ADDED_HEADING);

  device.openLink('alerts');

  expect(await screen.findByText(new RegExp(`added to ${WALLET_NAME}`))).toBeOnTheScreen();
});

test('the payload is not stored on the device', async () => {
  const { openWallet } = await createWalletAccount();
  await openWallet();

  await pressAddButton();
  await findHeading(ADDED_HEADING);

  await waitFor(async () =>
    expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toContain('cardholderName'),
  );
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toMatch(/encryptedPassData|opaquePaymentCard/);
});

test('an attempt in progress cannot be started again', async () => {
  const { openWallet } = await createWalletAccount();
  const { network } = await openWallet();
  network.holdNextRequest(PAYLOAD_REQUEST);

  await pressAddButton();

  expect(await findHeading('Adding your card…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: `Add to ${WALLET_NAME}` })).toBeNull();
});

test('a cancelled sheet says so and offers the button again', async () => {
  const { openWallet } = await createWalletAccount();
  const { adapters } = await openWallet();
  adapters.wallet.outcome = 'cancelled';

  await pressAddButton();

  expect(await findHeading('Card not added')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Add to ${WALLET_NAME}` })).toBeEnabled();
});

test('a failed sheet can be retried', async () => {
  const { openWallet } = await createWalletAccount();
  const { adapters } = await openWallet();
  adapters.wallet.outcome = 'failed';
  await pressAddButton();
  await findHeading(FAILED_HEADING);

  adapters.wallet.outcome = 'added';
  await pressButton('Try again');

  expect(await findHeading(ADDED_HEADING)).toBeOnTheScreen();
});

test("the server's refusal is named", async () => {
  const { openWallet } = await createWalletAccount();
  const { network } = await openWallet();
  network.failNextRequest(PAYLOAD_REQUEST, { status: 429, code: 'throttled' });

  await pressAddButton();

  expect(await findHeading(FAILED_HEADING)).toBeOnTheScreen();
  expect(screen.getByText(/too many attempts/)).toBeOnTheScreen();
});

test('a card that the sheet adds without activating is not called ready', async () => {
  const { openWallet } = await createWalletAccount();
  const { adapters } = await openWallet();
  adapters.wallet.outcome = 'needsActivation';

  await pressAddButton();

  expect(await findHeading('One more step')).toBeOnTheScreen();
});

test('a card frozen while the sheet is open is not added', async () => {
  const { card, openWallet, freezeCard } = await createWalletAccount();
  const { adapters, network } = await openWallet();
  const releaseRequest = network.holdNextRequest(PAYLOAD_REQUEST);
  await pressAddButton();

  await freezeCard();
  releaseRequest();

  expect(await findHeading('This card is frozen')).toBeOnTheScreen();
  expect(adapters.wallet.statuses.get(card.id)).toBe('notAdded');
});

describe('10 minutes after the last one-time code', () => {
  test('the sheet opens only after a new code', async () => {
    const { server, cardholder, openWallet, expireVerification } = await createWalletAccount();
    const { network } = await openWallet();
    await expireVerification();

    await pressAddButton();
    await findHeading('Check your email');
    expect(network.getRequests(PAYLOAD_REQUEST)).toHaveLength(0);
    await typeText('Six-digit code', await server.getOneTimeCode(cardholder.username));

    expect(await findHeading(ADDED_HEADING)).toBeOnTheScreen();
  });

  test('a wrong code is refused', async () => {
    const { server, cardholder, openWallet, expireVerification } = await createWalletAccount();
    const { network } = await openWallet();
    await expireVerification();
    await pressAddButton();
    await findHeading('Check your email');

    const code = await server.getOneTimeCode(cardholder.username);
    await typeText('Six-digit code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(network.getRequests(PAYLOAD_REQUEST)).toHaveLength(0);
  });

  test('a sheet that was already open ends in a request for a code', async () => {
    const { openWallet, expireVerification } = await createWalletAccount();
    const { network } = await openWallet();
    const releaseRequest = network.holdNextRequest(PAYLOAD_REQUEST);
    await pressAddButton();
    await waitFor(() => expect(network.getRequests(PAYLOAD_REQUEST)).toHaveLength(1));

    await expireVerification();
    releaseRequest();

    expect(await findHeading('Check your email')).toBeOnTheScreen();
  });
});
