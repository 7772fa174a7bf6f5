import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../support/actions';
import { freezeCard, pressFreezeSwitch } from '../support/cards';
import { renderApp } from '../support/render-app';
import { postSubscription } from '../support/subscriptions';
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

test('the confirmation names the charges that the freeze will decline', async () => {
  const { server, card, openDetail } = await createAccount();
  await postSubscription(server, card, { name: 'Streamline', amountCents: 1549, daysUntilNext: 3 });
  await openDetail();

  await pressFreezeSwitch();

  expect(await screen.findByText('Streamline')).toBeOnTheScreen();
  expect(screen.getByText(/^\$15\.49 on /)).toBeOnTheScreen();
});

test('an open sheet closes when a link opens another screen', async () => {
  const { openDetail } = await createAccount();
  const { device } = await openDetail();
  await pressFreezeSwitch();
  await screen.findByText('Freeze Debit card?');

  device.openLink('alerts');

  await screen.findByRole('heading', { name: 'Alerts' });
  expect(
    screen.queryByText('Freeze Debit card?', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('an entry summarizes its current state', async () => {
  const { server, card, openDetail } = await createAccount();
  await postSubscription(server, card, { name: 'Streamline', amountCents: 1549, daysUntilNext: 3 });

  await openDetail();

  expect(
    await screen.findByRole('button', { name: 'Recurring, $15.49 a month' }),
  ).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Controls, Anywhere' })).toBeOnTheScreen();
});

test.each([
  [/^Controls/, 'Controls'],
  [/^Limits/, 'Limits'],
  [/^Recurring/, 'Recurring'],
  [/^Travel/, /^Travel/],
  ['Transactions', 'Transactions'],
  ['Insights', /^Insights/],
  ['Will my card work?', 'Will my card work?'],
  ['Add to wallet', 'Wallet'],
])('the entry %s opens its screen', async (entry, expectedHeading) => {
  const { openDetail } = await createAccount();
  await openDetail();
  await screen.findByRole('switch', { name: 'Freeze card' });

  await pressButton(entry);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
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
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Controls/ })).not.toBeOnTheScreen();
});

test('a link to an unknown card leads back to Cards', async () => {
  const { openDetail } = await createAccount();
  await openDetail({ link: 'cards/unknown' });

  await pressButton('See my cards');

  expect(await screen.findByRole('button', { name: 'Link a card' })).toBeOnTheScreen();
});
