import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { pressButton } from '../support/actions';
import { findCardTile, findFreezeSwitch, freezeCard, pressFreezeSwitch } from '../support/cards';
import { renderApp } from '../support/render-app';
import { addTeardown } from '../support/teardown';
import { connectToServer } from '../support/worker-server';

const FREEZE_REQUEST = 'PATCH /cards/*/freeze';
const FAILURE_TITLE = 'Your card may not be frozen';

async function renderCards({ frozen = false } = {}) {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen });
  const app = await renderApp({ session });
  await findCardTile(card);
  return { ...app, server, session, card };
}

test('cancelling the confirmation sends nothing', async () => {
  const { network } = await renderCards();

  await pressFreezeSwitch();
  await pressButton('Cancel');

  expect(await findFreezeSwitch()).not.toBeChecked();
  expect(network.getRequests(FREEZE_REQUEST)).toEqual([]);
});

test('the badge stays Active until the server confirms the freeze', async () => {
  const { network, card } = await renderCards();
  const releaseRequest = network.holdNextRequest(FREEZE_REQUEST);

  await freezeCard();

  expect(await findFreezeSwitch({ checked: true })).toBeDisabled();
  expect(await findCardTile(card)).toHaveTextContent(/Active/);
  releaseRequest();
  expect(await screen.findByText('Frozen')).toBeOnTheScreen();
});

test('unfreezing needs no confirmation and lets purchases through', async () => {
  const { server, card } = await renderCards({ frozen: true });

  await pressFreezeSwitch();

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(await server.authorizePurchase(card)).toMatchObject({ approved: true });
});

test('a failed unfreeze restores the switch and shows a toast', async () => {
  const { network } = await renderCards({ frozen: true });
  network.failNextRequest(FREEZE_REQUEST);

  await pressFreezeSwitch();

  expect(await screen.findByText(/is unfrozen\. We can’t reach Alder/)).toBeOnTheScreen();
  expect(await findFreezeSwitch({ disabled: false })).toBeChecked();
});

test('a failed freeze restores the switch and offers the support line', async () => {
  const { network, adapters } = await renderCards();
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  network.failNextRequest(FREEZE_REQUEST, { status: 500, code: 'internal_error' });

  await freezeCard();
  await pressButton('Call support');

  expect(screen.getByText(/We couldn’t confirm the freeze/)).toBeOnTheScreen();
  expect(await findFreezeSwitch({ disabled: false })).not.toBeChecked();
  expect(openUrl).toHaveBeenCalledWith(`tel:${adapters.config.supportPhoneNumber}`);
});

test('a failed freeze can be retried without a second confirmation', async () => {
  const { network } = await renderCards();
  network.failNextRequest(FREEZE_REQUEST);
  await freezeCard();
  await screen.findByText(FAILURE_TITLE);

  await pressButton('Try again');

  expect(await screen.findByText('Frozen')).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE_TITLE)).not.toBeOnTheScreen();
});

test('a freeze whose response is lost shows as Frozen after the refetch', async () => {
  const { network } = await renderCards();
  network.failNextRequest(FREEZE_REQUEST, 'lostResponse');

  await freezeCard();

  expect(await screen.findByText('Frozen')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(FAILURE_TITLE)).not.toBeOnTheScreen());
});

test('the confirmation cannot be sent after the connection drops', async () => {
  const { network } = await renderCards();
  await pressFreezeSwitch();
  const confirmButton = await screen.findByRole('button', { name: 'Freeze card' });

  network.goOffline();

  expect(confirmButton).toBeDisabled();
});

test('a freeze that the processor has not confirmed after a minute offers the support line', async () => {
  const { server } = await renderCards();
  await server.sendRequest('PUT', '/dev/processor', { isAvailable: false });
  addTeardown(() => server.sendRequest('PUT', '/dev/processor', { isAvailable: true }));
  await freezeCard();
  await screen.findByText('Frozen');

  await server.setClock(new Date(Date.now() + 61_000).toISOString());

  expect(
    await screen.findByText('The freeze isn’t confirmed yet', {}, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call support' })).toBeOnTheScreen();
});

test('a freeze that Card detail is still saving shows on the tile', async () => {
  const { network, device, card } = await renderCards();
  network.holdNextRequest(FREEZE_REQUEST);
  device.openLink(`cards/${card.id}`);
  await screen.findByText('Stop new purchases right away');
  await freezeCard();

  await pressButton('Back');

  await findCardTile(card);
  expect(await findFreezeSwitch()).toBeChecked();
});

test('a freeze that failed on Card detail still offers the support line on Cards', async () => {
  const { network, device, card } = await renderCards();
  network.failNextRequest(FREEZE_REQUEST);
  device.openLink(`cards/${card.id}`);
  await screen.findByText('Stop new purchases right away');
  await freezeCard();
  await screen.findByText(FAILURE_TITLE);

  await pressButton('Back');

  await findCardTile(card);
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('a failed freeze stays resolved after another phone freezes and unfreezes', async () => {
  const { network, session, card } = await renderCards();
  network.failNextRequest(FREEZE_REQUEST);
  await freezeCard();
  await screen.findByText(FAILURE_TITLE);

  await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: true });
  await screen.findByText('Frozen');
  await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: false });
  await screen.findByText('Active');

  expect(screen.queryByText(FAILURE_TITLE)).not.toBeOnTheScreen();
});
