import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../support/actions';
import { changeControls, getControls, listTravelNotices } from '../support/card-settings';
import { GAS_STATION } from '../support/merchants';
import { renderApp } from '../support/render-app';
import { chooseDestination, pressDay } from '../support/travel-form';
import { connectToServer } from '../support/worker-server';

const CALIFORNIA_CAFE = { city: 'Oakland', region: 'CA', lat: 37.8, lng: -122.27 };

async function openScreen(path: string) {
  const server = await connectToServer();
  const account = await server.createAccount();
  const app = await renderApp({ ...account, link: `cards/${account.card.id}/${path}` });
  return { ...app, server, account };
}

test('check 3: a blocked category declines its purchase and a declined alert arrives', async () => {
  const { server, account, device } = await openScreen('controls');
  await pressControl('switch', 'Gas');
  await waitFor(async () =>
    expect((await getControls(account)).blockedCategories).toEqual(['gas']),
  );

  const decision = await server.authorizePurchase(account.card, { merchant: GAS_STATION });

  expect(decision).toEqual({ approved: false, declineReason: 'category' });
  device.openLink('alerts');
  expect(
    await screen.findByRole('button', { name: /declined.*Ridgeline Fuel/i }),
  ).toBeOnTheScreen();
});

test('check 4: a monthly limit warns at $85 of $100 and declines another $20', async () => {
  const { server, account } = await openScreen('limits');
  await pressButton('Set a limit');
  await pressButton(/^Applies to/);
  await pressControl('radio', 'Restaurants');
  await typeText('Amount', '100');
  await pressButton('Save limit');
  await screen.findByText('$100.00 left');
  await server.authorizePurchase(account.card, { amountCents: 8500 });
  const alertsBefore = await account.session.sendRequest('GET', '/alerts');

  const decision = await server.authorizePurchase(account.card, { amountCents: 2000 });

  expect(decision).toEqual({ approved: false, declineReason: 'limit' });
  expect(alertsBefore.items).toMatchObject([{ type: 'overLimit' }]);
  expect(await screen.findByText('Only $15.00 left')).toBeOnTheScreen();
});

test('check 5: a notice that ends before it starts is refused and not saved', async () => {
  const { account, network } = await openScreen('travel');
  await pressButton('Plan a trip');
  await chooseDestination('California');
  await pressDay(5);
  await pressButton(/^Last day/);
  await pressDay(2);

  await pressButton('Save notice');

  await screen.findByText(/^Not saved yet/);
  expect(screen.getByText('The last day can’t be before the first day.')).toBeOnTheScreen();
  expect(network.getRequests('POST /travel-notices')).toEqual([]);
  expect(await listTravelNotices(account)).toEqual([]);
});

test('check 6: an active notice allows a purchase outside the region', async () => {
  const { server, account } = await openScreen('travel');
  await changeControls(account, { locationMode: 'region' });
  const decisionBefore = await server.authorizePurchase(account.card, {
    merchant: CALIFORNIA_CAFE,
  });
  await pressButton('Plan a trip');
  await chooseDestination('California');
  await pressDay(0);
  await pressDay(4);
  await pressButton('Save notice');
  await screen.findByText('Notice saved');

  const decision = await server.authorizePurchase(account.card, { merchant: CALIFORNIA_CAFE });

  expect(decisionBefore.declineReason).toBe('location');
  expect(decision).toEqual({ approved: true, declineReason: null });
});
