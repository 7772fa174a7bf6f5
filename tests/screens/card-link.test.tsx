import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../support/actions';
import { findCardTile, submitCardDetails } from '../support/cards';
import { renderApp } from '../support/render-app';
import { waitForStoredCache } from '../support/stored-cache';
import { connectToServer } from '../support/worker-server';

async function renderFirstLink() {
  const server = await connectToServer();
  const cardholder = await server.createCardholder();
  const session = await server.signIn(cardholder);
  const app = await renderApp({ session });
  await screen.findByRole('heading', { name: 'Link your debit card' });
  return { ...app, session, card: cardholder.card, last4: cardholder.card.cardNumber.slice(-4) };
}

async function renderSecondLink() {
  const server = await connectToServer();
  const { session, cardholder, card } = await server.createAccount();
  const secondCard = await server.sendRequest(
    'POST',
    `/dev/cardholders/${cardholder.username}/cards`,
    {
      last4: card.last4 === '0937' ? '4821' : '0937',
    },
  );
  await renderApp({ session });
  await pressButton('Link a card');
  return { card, secondCard };
}

test('the first linked card appears on Cards', async () => {
  const { card, last4 } = await renderFirstLink();

  await submitCardDetails(card);

  expect(await findCardTile({ last4 })).toHaveTextContent(/Active/);
});

test('a second linked card returns to Cards without a discard prompt', async () => {
  const { card, secondCard } = await renderSecondLink();

  await submitCardDetails(secondCard);

  expect(await findCardTile({ last4: secondCard.cardNumber.slice(-4) })).toBeOnTheScreen();
  expect(await findCardTile(card)).toBeOnTheScreen();
});

test('going back asks before it discards typed details', async () => {
  const { card } = await renderSecondLink();
  await typeText('Card number', '4242');

  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4242');

  await pressButton('Back');
  await pressButton('Discard');
  expect(await findCardTile(card)).toBeOnTheScreen();
});

test('a Luhn failure is named before any request', async () => {
  const { card, network } = await renderFirstLink();

  await submitCardDetails({ ...card, cardNumber: '4242424242424241' });

  expect(await screen.findByText(/This number has a typo/)).toBeOnTheScreen();
  expect(network.getRequests('POST /cards/link')).toEqual([]);
});

test('a wrong CVV is refused and the typed details stay', async () => {
  const { card } = await renderFirstLink();
  const cvv = card.cvv === '000' ? '001' : '000';

  await submitCardDetails({ ...card, cvv });

  expect(await screen.findByText(/don’t match any of your cards/)).toBeOnTheScreen();
  expect(screen.getByLabelText('CVV')).toHaveDisplayValue(cvv);
});

test('linking is disabled offline', async () => {
  const { network } = await renderFirstLink();

  network.goOffline();

  expect(screen.getByRole('button', { name: 'Link card' })).toBeDisabled();
});

test('the card number and CVV reach no device storage, after a failure or a success', async () => {
  const { card, last4, network, adapters, session } = await renderFirstLink();
  const setSessionToken = jest.spyOn(adapters.secureStorage, 'setSessionToken');
  network.failNextRequest('POST /cards/link');
  await submitCardDetails(card);
  await screen.findByText(/We can’t reach Alder/);

  await pressButton('Link card');
  await findCardTile({ last4 });
  await waitForStoredCache(`"last4":"${last4}"`);

  // Every write since the launch, including values that a later write replaced.
  const writtenText = jest.mocked(AsyncStorage.multiSet).mock.calls.flat(3).join('\n');
  expect(writtenText).toContain(`"last4":"${last4}"`);
  expect(writtenText.replaceAll(' ', '')).not.toContain(card.cardNumber);
  expect(writtenText).not.toContain(`"${card.cvv}"`);
  expect(writtenText).not.toMatch(/cvv|cardNumber/i);
  expect(setSessionToken).not.toHaveBeenCalled();
  expect(await adapters.secureStorage.getSessionToken()).toBe(session.token);
});
