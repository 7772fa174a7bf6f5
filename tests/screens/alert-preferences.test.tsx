import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../support/actions';
import { renderApp } from '../support/render-app';
import type { Session } from '../support/server-client';
import { connectToServer } from '../support/worker-server';

const PATH = '/me/alert-preferences';
const DEFAULTS = { everyPurchase: false, aboveAmountCents: null, declined: true };

async function openPreferences(saved: object = {}) {
  const { session } = await (await connectToServer()).createAccount();
  await session.sendRequest('PUT', PATH, { ...DEFAULTS, ...saved });
  const app = await renderApp({
    session,
    link: 'settings/alerts',
    prepare: ({ adapters }) => (adapters.push.permission = 'granted'),
  });
  await screen.findByRole('switch', { name: 'Every purchase' });
  return { session, ...app };
}

function waitUntilSaved(session: Session, expected: object) {
  return waitFor(async () =>
    expect(await session.sendRequest('GET', PATH)).toMatchObject(expected),
  );
}

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

test('suspicious activity has no switch', async () => {
  await openPreferences();

  expect(screen.getByText('Suspicious activity')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Suspicious activity' })).not.toBeOnTheScreen();
});

test('a change made while another is being saved keeps both', async () => {
  const { session, network } = await openPreferences();
  const releaseRequest = network.holdNextRequest(`PUT ${PATH}`);

  await pressControl('switch', 'Every purchase');
  await waitFor(() => expect(getSwitch('Every purchase')).toBeChecked());
  await pressControl('switch', 'Declined purchases');
  releaseRequest();

  await waitUntilSaved(session, { everyPurchase: true, declined: false });
});

test('a failed save restores the switch and says why', async () => {
  const { network } = await openPreferences();
  network.failNextRequest(`PUT ${PATH}`);

  await pressControl('switch', 'Every purchase');

  expect(await screen.findByRole('alert')).toHaveTextContent(/connection/);
  await waitFor(() => expect(getSwitch('Every purchase')).not.toBeChecked());
});

test('large purchases ask for an amount, in any common spelling', async () => {
  const { session } = await openPreferences();

  await pressControl('switch', 'Large purchases');
  await typeText('Alert me above', '$1,250.50');
  await pressButton('Save');

  await waitUntilSaved(session, { aboveAmountCents: 125050 });
  expect(await screen.findByText('$1,250.50')).toBeOnTheScreen();
});

test('an invalid amount is named and not sent', async () => {
  const { network } = await openPreferences();

  await pressControl('switch', 'Large purchases');
  await typeText('Alert me above', 'a lot');
  await pressButton('Save');

  expect(await screen.findByText('Enter an amount in dollars, like 25.50.')).toBeOnTheScreen();
  expect(network.getRequests(`PUT ${PATH}`)).toHaveLength(0);
});

test('a failed save keeps the typed amount', async () => {
  const { network } = await openPreferences();
  network.failNextRequest(`PUT ${PATH}`);

  await pressControl('switch', 'Large purchases');
  await typeText('Alert me above', '75');
  await pressButton('Save');

  await screen.findByRole('alert');
  expect(screen.getByDisplayValue('75')).toBeOnTheScreen();
});

test('"Suspicious only" turns the optional kinds off', async () => {
  const { session } = await openPreferences({ everyPurchase: true, aboveAmountCents: 5000 });

  await pressControl('switch', 'Suspicious only');

  await waitUntilSaved(session, { everyPurchase: false, aboveAmountCents: null, declined: false });
  expect(getSwitch('Suspicious only')).toBeChecked();
});

test('leaving "Suspicious only" restores the defaults', async () => {
  const { session } = await openPreferences({ declined: false });

  await pressControl('switch', 'Suspicious only');

  await waitUntilSaved(session, DEFAULTS);
});

test('offline, no preference can be changed', async () => {
  const { network } = await openPreferences();

  network.goOffline();

  expect(screen.queryAllByRole('switch', { disabled: false }).length).toBe(0);
});

test('Settings sums up the saved choices', async () => {
  const { device } = await openPreferences({ aboveAmountCents: 5000 });

  device.openLink('settings');

  expect(await screen.findByText('Above $50.00 · Declines')).toBeOnTheScreen();
});
