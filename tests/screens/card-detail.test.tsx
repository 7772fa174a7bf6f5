import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../support/actions';
import { freezeCard } from '../support/cards';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

type Options = Parameters<typeof renderApp>[0];

async function createAccount() {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  return {
    server,
    session,
    card,
    openDetail: (options?: Options) => renderApp({ session, link: `cards/${card.id}`, ...options }),
  };
}

test('freezing states the recurring policy and declines the next purchase', async () => {
  const { server, card, openDetail } = await createAccount();
  await openDetail();

  await freezeCard();

  expect(await screen.findByText('New purchases are declined')).toBeOnTheScreen();
  expect(screen.getByText('Recurring charges are declined too.')).toBeOnTheScreen();
  expect(await server.authorizePurchase(card)).toMatchObject({ declineReason: 'frozen' });
});

test('a new nickname titles the screen and the tile on Cards', async () => {
  const { openDetail } = await createAccount();
  await openDetail();

  await pressButton('Rename card');
  await typeText('Nickname', '  Café & <Co>  ');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Café & <Co>' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^Café & <Co>, ending in/ })).toBeOnTheScreen();
});

test('a failed rename keeps the typed nickname', async () => {
  const { openDetail } = await createAccount();
  const { network } = await openDetail();
  network.failNextRequest('PATCH /cards/*');

  await pressButton('Rename card');
  await typeText('Nickname', 'Groceries');
  await pressButton('Save');

  expect(await screen.findByText(/We can’t reach Alder/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Groceries');
});

test('a closed card keeps its history and has no settings', async () => {
  const { server, card, openDetail } = await createAccount();
  await server.sendEvent(card, 'card.closed');

  await openDetail();

  expect(await screen.findByRole('button', { name: 'Transactions' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link its replacement' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Controls/ })).toBeNull();
});

test('a link to an unknown card leads back to Cards', async () => {
  const { openDetail } = await createAccount();
  await openDetail({ link: 'cards/unknown' });

  await pressButton('See my cards');

  expect(await screen.findByRole('button', { name: 'Add a card' })).toBeOnTheScreen();
});
