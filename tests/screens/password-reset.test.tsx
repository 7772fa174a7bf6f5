import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../support/actions';
import { renderApp } from '../support/render-app';
import type { IssuedCard } from '../support/server-client';
import { enterMailedCode, submitCredentials } from '../support/sign-in';
import { connectToServer } from '../support/worker-server';

const NEW_PASSWORD = 'moss on the north side';

async function requestResetCode(username: string) {
  await typeText('Username', username);
  await pressButton('Forgot password?');
  await pressButton('Send code');
}

async function renderCardStep() {
  const server = await connectToServer();
  const cardholder = await server.createCardholder();
  const app = await renderApp();
  await requestResetCode(cardholder.username);
  await enterMailedCode(server, cardholder.username);
  await screen.findByText('Confirm with your card');
  return { cardholder, ...app };
}

async function submitReset(card: IssuedCard, newPassword: string) {
  await typeText('Card number', card.cardNumber);
  await typeText('Expiry', `${card.expiryMonth}/${card.expiryYear}`);
  await typeText('CVV', card.cvv);
  await typeText('New password', newPassword);
  await pressButton('Reset password');
}

test('the mailed code and an unlinked card set a password that signs in', async () => {
  const { cardholder } = await renderCardStep();

  await submitReset(cardholder.card, NEW_PASSWORD);
  await screen.findByText(/Password reset\./);
  await submitCredentials({ username: cardholder.username, password: NEW_PASSWORD });

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('an unknown username reaches the same code step', async () => {
  await renderApp();

  await requestResetCode('no-such-user');

  expect(await screen.findByText(/If no-such-user has an account/)).toBeOnTheScreen();
});

test('a wrong CVV is refused and the typed values stay', async () => {
  const { cardholder } = await renderCardStep();
  const cvv = cardholder.card.cvv === '000' ? '111' : '000';

  await submitReset({ ...cardholder.card, cvv }, NEW_PASSWORD);

  expect(await screen.findByText(/don’t match any of your cards/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('a short password is named before any request', async () => {
  const { cardholder, network } = await renderCardStep();

  await submitReset(cardholder.card, 'short');

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(network.getRequests('POST /auth/password-reset/complete')).toEqual([]);
});

test('a guessable password is refused at its field', async () => {
  const { cardholder } = await renderCardStep();

  await submitReset(cardholder.card, cardholder.username);

  await screen.findByText(/too easy to guess/);
  expect(screen.getByLabelText('New password')).toHaveProp(
    'accessibilityHint',
    expect.stringContaining('too easy to guess'),
  );
});
