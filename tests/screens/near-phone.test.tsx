import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, pressSheetButton, typeText } from '../support/actions';
import { changeControls, getControls } from '../support/card-settings';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

const UPLOAD_REQUEST = 'PUT /me/position';
const SEATTLE = { lat: 47.61, lng: -122.33 };
const ALWAYS_ALLOWED = {
  foreground: 'granted',
  background: 'granted',
  isApproximate: false,
} as const;

async function createAccount() {
  const server = await connectToServer();
  const account = await server.createAccount();
  return { ...account, server, link: `cards/${account.card.id}/controls` };
}

/** Opens Controls on a phone that a card already follows, in the background too. */
async function renderFollowedPhone() {
  const account = await createAccount();
  await changeControls(account, { locationMode: 'nearPhone' });
  const app = await renderApp({
    ...account,
    prepare: ({ adapters }) => (adapters.location.permission = ALWAYS_ALLOWED),
  });
  await screen.findByText(/^Last position/);
  await waitFor(() => expect(app.adapters.location.backgroundCredential).not.toBeNull());
  return { ...app, account };
}

async function chooseNearPhone() {
  await pressControl('radio', 'Near my phone');
  await pressButton('Share my location');
}

test('without consent, nothing is asked, saved or uploaded', async () => {
  const { adapters, network } = await renderApp(await createAccount());

  await pressControl('radio', 'Near my phone');
  await pressButton('Not now');

  expect(adapters.location.permission.foreground).toBe('undetermined');
  expect(network.getRequests('PUT /cards/*/controls')).toEqual([]);
  expect(network.getRequests(UPLOAD_REQUEST)).toEqual([]);
});

test('with consent, a rounded position is uploaded and a distant purchase is declined', async () => {
  const { server, card, ...account } = await createAccount();
  const { network } = await renderApp(account);

  await chooseNearPhone();

  await screen.findByText(/^Last position/);
  const [upload] = network.getRequests(UPLOAD_REQUEST);
  expect(await upload?.json()).toEqual({ lat: 45.52, lng: -122.68, accuracyMeters: 20 });
  const decision = await server.authorizePurchase(card, { merchant: SEATTLE });
  expect(decision.declineReason).toBe('location');
});

test('a denied permission keeps the mode off and explains it', async () => {
  const account = await createAccount();
  const { adapters } = await renderApp(account);
  adapters.location.foregroundOutcome = 'denied';

  await chooseNearPhone();

  expect(await screen.findByText(/^Near my phone needs your location/)).toBeOnTheScreen();
  expect((await getControls(account)).locationMode).toBe('anywhere');
});

test('an approximate location is explained', async () => {
  const { adapters } = await renderApp(await createAccount());
  adapters.location.foregroundOutcome = 'approximate';

  await chooseNearPhone();

  expect(await screen.findByText('Your location is approximate')).toBeOnTheScreen();
});

test('background updates start with a credential that uploads positions', async () => {
  const account = await createAccount();
  const { adapters } = await renderApp(account);
  await chooseNearPhone();

  await pressButton('Allow in the background');

  await waitFor(() => expect(adapters.location.backgroundCredential).not.toBeNull());
  const credential = adapters.location.backgroundCredential ?? undefined;
  const position = { ...SEATTLE, accuracyMeters: 20 };
  const response = await account.server.sendRequest('PUT', '/me/position', position, credential);
  expect(response).toEqual({ isUsed: true });
});

test('returning to the foreground uploads the new position', async () => {
  const { account, adapters, device } = await renderFollowedPhone();

  device.setAppState('background');
  adapters.location.coordinate = SEATTLE;
  device.setAppState('active');

  await waitFor(async () => {
    const decision = await account.server.authorizePurchase(account.card, { merchant: SEATTLE });
    expect(decision.approved).toBe(true);
  });
});

test('leaving the mode stops the background updates', async () => {
  const { adapters } = await renderFollowedPhone();

  await pressControl('radio', 'Anywhere');

  await waitFor(() => expect(adapters.location.backgroundCredential).toBeNull());
});

test('signing out stops the background updates', async () => {
  const { adapters, device } = await renderFollowedPhone();
  device.openLink('settings');

  await pressButton('Sign out');
  await pressSheetButton('Sign out');

  await waitFor(() => expect(adapters.location.backgroundCredential).toBeNull());
});

test('a permission that is withdrawn later offers My region', async () => {
  const { account, adapters, device } = await renderFollowedPhone();

  device.setAppState('background');
  adapters.location.permission = { ...ALWAYS_ALLOWED, foreground: 'denied' };
  device.setAppState('active');
  await pressButton('Switch to My region');

  await waitFor(async () => expect((await getControls(account)).locationMode).toBe('region'));
});

test('a manual update without a position fix says so', async () => {
  const { adapters } = await renderFollowedPhone();
  adapters.location.coordinate = null;

  await pressButton('Update position');

  expect(await screen.findByText(/^We couldn’t find your position/)).toBeOnTheScreen();
});

test('a card that follows another phone can be taken over', async () => {
  const account = await createAccount();
  const session = await account.server.signIn(account.cardholder, { deviceName: 'Pixel 8' });
  await changeControls({ ...account, session }, { locationMode: 'nearPhone' });
  await renderApp(account);
  await screen.findByText('Pixel 8');

  await pressButton('Use this phone');
  await pressButton('Share my location');

  await screen.findByText(/^Last position/);
  expect((await getControls(account)).positionSource.isThisPhone).toBe(true);
});

test('a typed radius is saved and shown in miles too', async () => {
  const { account } = await renderFollowedPhone();
  await pressButton(/^Radius/);

  await typeText('Distance from your phone', ' 37 km');
  await pressButton('Save');

  await waitFor(async () => expect((await getControls(account)).radiusKm).toBe(37));
  expect(screen.getByText(/^37\skm \(23\smi\)$/)).toBeOnTheScreen();
});

test.each(['0', '101', '2.5'])('the radius %s is refused', async (text) => {
  await renderFollowedPhone();
  await pressButton(/^Radius/);

  await typeText('Distance from your phone', text);
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 100.');
});
