import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { changeControls, listLimits } from '../support/card-settings';
import { arrangeRestaurantLimit, declinePurchase } from '../support/declines';
import { GAS_PURCHASE } from '../support/merchants';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

async function openDecline(controls: object, purchase: object) {
  const server = await connectToServer();
  const account = await server.createAccount();
  await changeControls(account, controls);
  await arrangeRestaurantLimit(server, account);
  const link = await declinePurchase(server, account, purchase);
  return { server, ...account, ...(await renderApp({ session: account.session, link })) };
}

function openGasDecline() {
  return openDecline({ blockedCategories: ['gas'] }, GAS_PURCHASE);
}

test('a decline lists every rule that stopped it, with the figures', async () => {
  await openDecline({ onlineAllowed: false }, { channel: 'online' });

  expect(await screen.findByText('Declined: you turned off online purchases')).toBeOnTheScreen();
  expect(
    screen.getByText('Restaurants limit: $85.00 of $100.00 used; this was $20.00.'),
  ).toBeOnTheScreen();
});

test('a category decline leads to Controls', async () => {
  await openGasDecline();

  await pressButton('Edit controls');

  expect(await screen.findByRole('switch', { name: 'Gas', checked: false })).toBeOnTheScreen();
});

test('a limit decline leads to that limit', async () => {
  await openDecline({}, {});

  await pressButton('Edit limit');

  expect(await screen.findByDisplayValue(/^100/)).toBeOnTheScreen();
});

test('a decline by a limit that was since deleted leads to the current limits', async () => {
  const account = await openDecline({}, {});
  const [limit] = await listLimits(account);
  await account.session.sendRequest('DELETE', `/limits/${limit.id}`);

  await pressButton('Edit limit');
  await pressButton('View limits');

  expect(await screen.findByText('No limits yet')).toBeOnTheScreen();
});

test('a region decline leads to a travel notice for that place', async () => {
  await openDecline({ locationMode: 'region' }, { amountCents: 500, merchant: { region: 'CA' } });

  await pressButton('Add a travel notice');

  expect(await screen.findByRole('button', { name: 'Remove California' })).toBeOnTheScreen();
});

test('Allow once counts down, lets the retry through and says that it went through', async () => {
  const { server, card } = await openGasDecline();

  await pressButton('Allow once');

  expect(await screen.findByLabelText(/^1[45]:\d\d left$/)).toBeOnTheScreen();
  expect(screen.getByText(/Ridgeline Fuel can charge up to \$48.00.*tip/)).toBeOnTheScreen();
  expect(await server.authorizePurchase(card, GAS_PURCHASE)).toMatchObject({ approved: true });
  expect(await screen.findByText('The purchase went through')).toBeOnTheScreen();
});

test('a cancelled override no longer lets the retry through', async () => {
  const { server, card } = await openGasDecline();
  await pressButton('Allow once');

  await pressButton('Cancel this approval');

  expect(await screen.findByRole('button', { name: 'Allow once' })).toBeOnTheScreen();
  expect(await server.authorizePurchase(card, GAS_PURCHASE)).toMatchObject({ approved: false });
});

test('an override whose time is up is offered again', async () => {
  const { server, device } = await openGasDecline();
  await pressButton('Allow once');
  await screen.findByText('Allowed once. Try again now.');

  device.moveClock(15 * 60 * 1000);
  await server.setClock(new Date(Date.now()).toISOString());

  expect(await screen.findByRole('button', { name: 'Allow once' })).toBeOnTheScreen();
});

test('a failed Allow once says so and can be repeated', async () => {
  const { network } = await openGasDecline();
  network.failNextRequest('POST /overrides');

  await pressButton('Allow once');

  expect(await screen.findByText(/We can’t reach Alder/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Allow once', disabled: false })).toBeEnabled();
});

test('Allow once is disabled offline', async () => {
  const { network } = await openGasDecline();
  await screen.findByRole('button', { name: 'Allow once' });

  network.goOffline();

  expect(await screen.findByRole('button', { name: 'Allow once', disabled: true })).toBeDisabled();
});

test('a frozen card is offered no override', async () => {
  const server = await connectToServer();
  const account = await server.createAccount();
  await changeControls(account, { blockedCategories: ['gas'] });
  await account.session.sendRequest('PATCH', `/cards/${account.card.id}/freeze`, { frozen: true });
  const link = await declinePurchase(server, account, GAS_PURCHASE);

  await renderApp({ session: account.session, link });

  expect(await screen.findByText('Declined: your card was frozen')).toBeOnTheScreen();
  expect(await screen.findByText(new RegExp(account.card.last4))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Allow once' })).toBeNull();
});

test('a decline by the processor says that no control caused it', async () => {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  await server.sendEvent(card, 'transaction.declined', { transactionId: 'txn_1' });

  await renderApp({ session, link: 'transactions/txn_1' });

  expect(await screen.findByText(/None of your controls stopped this/)).toBeOnTheScreen();
});
