import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/actions';
import {
  changeControls,
  createTravelNotice,
  getControls,
  getLocalDate,
} from '../support/card-settings';
import { renderApp } from '../support/render-app';
import { postSubscription } from '../support/subscriptions';
import { connectToServer } from '../support/worker-server';

const SAVE_REQUEST = 'PUT /cards/*/controls';

async function createAccount() {
  const server = await connectToServer();
  const account = await server.createAccount();
  return { ...account, server, link: `cards/${account.card.id}/controls` };
}

type Account = Awaited<ReturnType<typeof createAccount>>;

function waitForSavedControls(account: Account, expected: object) {
  return waitFor(async () => expect(await getControls(account)).toMatchObject(expected));
}

function findSwitch(name: string, checked: boolean) {
  return screen.findByRole('switch', { name, checked });
}

test.each([
  ['switch', 'Online', { onlineAllowed: false }],
  ['switch', 'International', { internationalAllowed: false }],
  ['radio', 'My region', { locationMode: 'region' }],
])('the %s %s saves at once', async (role, name, expected) => {
  const account = await createAccount();
  await renderApp(account);

  await pressControl(role, name);

  await waitForSavedControls(account, expected);
});

test('quick taps show at once and are saved in their order', async () => {
  const account = await createAccount();
  const { network } = await renderApp(account);
  const releaseSave = network.holdNextRequest(SAVE_REQUEST);

  await pressControl('switch', 'Gas');
  await pressControl('switch', 'ATM');
  await findSwitch('Gas', false);
  await pressControl('switch', 'Gas');
  await findSwitch('Gas', true);
  releaseSave();

  await waitForSavedControls(account, { version: 4, blockedCategories: ['atm'] });
});

test('a change from another phone is kept', async () => {
  const account = await createAccount();
  const { network } = await renderApp(account);
  const releaseSave = network.holdNextRequest(SAVE_REQUEST);
  await pressControl('switch', 'Gas');

  await changeControls(account, { blockedCategories: ['gambling'] });
  releaseSave();

  await waitForSavedControls(account, { blockedCategories: ['gas', 'gambling'] });
  expect(await findSwitch('Gambling', false)).toBeOnTheScreen();
});

test('a failed save restores only its own switch and says why', async () => {
  const account = await createAccount();
  const { network } = await renderApp(account);
  network.failNextRequest(SAVE_REQUEST);

  await pressControl('switch', 'Gas');
  await pressControl('switch', 'ATM');

  expect(await screen.findByText(/We can’t reach Alder/)).toBeOnTheScreen();
  await waitForSavedControls(account, { blockedCategories: ['atm'] });
  expect(await findSwitch('Gas', true)).toBeOnTheScreen();
});

test('a save whose response was lost ends up showing the saved state', async () => {
  const { network } = await renderApp(await createAccount());
  network.failNextRequest(SAVE_REQUEST, 'lostResponse');

  await pressControl('switch', 'Gas');

  await screen.findByText(/We can’t reach Alder/);
  expect(await findSwitch('Gas', false)).toBeOnTheScreen();
});

test('a tap that waited through a suspension is dropped, not sent late', async () => {
  const account = await createAccount();
  const { network, device } = await renderApp(account);
  const releaseSave = network.holdNextRequest(SAVE_REQUEST);
  await pressControl('switch', 'Gas');
  await pressControl('switch', 'ATM');
  await findSwitch('ATM', false);

  device.moveClock(60_000);
  releaseSave();

  expect(await findSwitch('ATM', true)).toBeOnTheScreen();
  expect(network.getRequests(SAVE_REQUEST)).toHaveLength(1);
});

test('offline, every control is disabled', async () => {
  const { network } = await renderApp(await createAccount());
  await findSwitch('Gas', true);

  network.goOffline();

  await screen.findByText('You’re offline');
  expect(screen.queryAllByRole('switch', { disabled: false })).toEqual([]);
  expect(screen.queryAllByRole('radio', { disabled: false })).toEqual([]);
});

test('a closed card cannot be changed', async () => {
  const account = await createAccount();
  await account.server.sendEvent(account.card, 'card.closed');

  await renderApp(account);

  await screen.findByText('This card is closed');
  expect(await findSwitch('Gas', true)).toBeDisabled();
});

test('a failed load can be retried', async () => {
  await renderApp({
    ...(await createAccount()),
    prepare: ({ network }) => network.failNextRequest('GET /cards/*/controls'),
  });

  await pressButton('Try again');

  expect(await findSwitch('Gas', true)).toBeOnTheScreen();
});

test('My region lists the home states and only the trips under way', async () => {
  const account = await createAccount();
  await changeControls(account, { locationMode: 'region' });
  await createTravelNotice(account);
  await createTravelNotice(account, { destinations: ['FR'], startDate: getLocalDate(2) });

  await renderApp(account);

  expect(await screen.findByText(/^California until/)).toBeOnTheScreen();
  expect(screen.getByText('Oregon')).toBeOnTheScreen();
  expect(screen.queryByText(/^France/)).not.toBeOnTheScreen();
});

test('a merchant type shows its recent use', async () => {
  const account = await createAccount();
  await account.server.postPurchase(account.card);
  await account.server.postPurchase(account.card);

  await renderApp(account);

  expect(await screen.findByText('2 purchases in 90 days')).toBeOnTheScreen();
});

test.each(['Online', 'Entertainment'])(
  'switching %s off names the subscription it stops',
  async (name) => {
    const account = await createAccount();
    const subscription = { name: 'Streamline', amountCents: 1549, daysUntilNext: 3 };
    await postSubscription(account.server, account.card, subscription);
    await renderApp(account);

    await pressControl('switch', name);

    expect(await screen.findByText(/^Will decline Streamline \(\$15\.49, /)).toBeOnTheScreen();
  },
);
