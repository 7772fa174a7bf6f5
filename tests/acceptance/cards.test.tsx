import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { findCardTile, freezeCard } from '../support/cards';
import { renderApp } from '../support/render-app';
import { signInThroughScreens } from '../support/sign-in';
import { connectToServer } from '../support/worker-server';

test('check 1: a frozen card shows the Frozen badge and declines with reason frozen', async () => {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  await renderApp({ session });
  expect(await server.authorizePurchase(card)).toMatchObject({ approved: true });

  await freezeCard();

  expect(await within(await findCardTile(card)).findByText('Frozen')).toBeOnTheScreen();
  expect(await server.authorizePurchase(card)).toEqual({
    approved: false,
    declineReason: 'frozen',
  });
});

test('check 2: offline, Card detail disables the switch of a frozen card and shows the banner', async () => {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: true });
  const { network } = await renderApp({ session });
  const tile = await findCardTile(card);
  network.goOffline();

  fireEvent.press(tile);

  expect(await screen.findByRole('switch', { name: 'Freeze card', checked: true })).toBeDisabled();
  expect(screen.getByRole('alert', { name: /You’re offline/ })).toHaveTextContent(
    /Last updated: Today/,
  );
  expect(screen.getByRole('button', { name: 'Call support' })).toBeEnabled();
});

test('check 11: a new user who signs in sees Card link and no cards', async () => {
  const server = await connectToServer();
  const cardholder = await server.createCardholder();
  await renderApp();

  await signInThroughScreens(server, cardholder);
  await pressButton('Not now');

  expect(await screen.findByRole('heading', { name: 'Link your debit card' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /ending in/ })).not.toBeOnTheScreen();
});
