import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { RESEND_DELAY_MS } from '@/features/auth/resend-code-button';

import { pressButton, typeText } from '../support/actions';
import { renderApp } from '../support/render-app';
import { enterMailedCode, signInThroughScreens, submitCredentials } from '../support/sign-in';
import { connectToServer } from '../support/worker-server';

const MINUTE_MS = 60_000;

async function renderSignIn() {
  const server = await connectToServer();
  const cardholder = await server.createCardholder();
  return { server, cardholder, ...(await renderApp()) };
}

async function renderCodeEntry() {
  const app = await renderSignIn();
  await submitCredentials(app.cardholder);
  await screen.findByText('Check your email');
  return app;
}

function findCardsTab() {
  return screen.findByRole('tab', { name: 'Cards', selected: true });
}

describe('password step', () => {
  test('names the missing fields without a request', async () => {
    const { network } = await renderSignIn();

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your username.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(network.getRequests('POST /auth/login')).toEqual([]);
  });

  test('accepts a username in another case, with outer spaces', async () => {
    const { cardholder } = await renderSignIn();

    await submitCredentials({ ...cardholder, username: ` ${cardholder.username.toUpperCase()} ` });

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test('reports a wrong password and keeps the username', async () => {
    const { cardholder } = await renderSignIn();

    await submitCredentials({ ...cardholder, password: 'wrong password' });

    expect(await screen.findByText('That username or password isn’t right.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue(cardholder.username);
  });

  test('states the lockout’s duration and dials the support line', async () => {
    const { server, cardholder } = await renderSignIn();
    await server.lockSignIn(cardholder.username);

    await submitCredentials(cardholder);
    await pressButton(/Call \(800\)/);

    expect(screen.getByText(/Try again in 15 minutes/)).toBeOnTheScreen();
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+18005550199');
  });

  test('the keyboard leaves only the wordmark above the form', async () => {
    await renderSignIn();
    const tagline = screen.getByText('Your debit card, under your control.');

    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    act(() =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 344 } }),
    );

    expect(tagline).not.toBeOnTheScreen();
  });

  test('reports a missing network and succeeds once it is back', async () => {
    const { cardholder, network } = await renderSignIn();
    network.goOffline();
    await submitCredentials(cardholder);
    await screen.findByText(/We can’t reach Alder/);

    network.goOnline();
    await pressButton('Sign in');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

describe('code step', () => {
  test('stores the token and lists this device by its name', async () => {
    const { server, cardholder, adapters } = await renderCodeEntry();

    await enterMailedCode(server, cardholder.username);
    await pressButton('Not now');
    await findCardsTab();

    const token = await adapters.secureStorage.getSessionToken();
    const { items } = await server.sendRequest('GET', '/sessions', undefined, token!);
    expect(items).toMatchObject([{ deviceName: adapters.deviceName, isCurrent: true }]);
  });

  test('accepts a pasted code with a space', async () => {
    const { server, cardholder } = await renderCodeEntry();
    const code = await server.getOneTimeCode(cardholder.username);

    await typeText('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  });

  test('clears a wrong code and then accepts the right one', async () => {
    const { server, cardholder } = await renderCodeEntry();
    const code = await server.getOneTimeCode(cardholder.username);

    await typeText('Six-digit code', code === '000000' ? '111111' : '000000');
    await screen.findByText(/That code isn’t right/);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
    await typeText('Six-digit code', code);

    expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  });

  test('replaces an expired code', async () => {
    const { server, cardholder, device } = await renderCodeEntry();
    await server.waitForJobs();
    await server.setClock(new Date(Date.now() + 6 * MINUTE_MS).toISOString());
    await enterMailedCode(server, cardholder.username);
    await screen.findByText(/That code has expired/);

    device.moveClock(RESEND_DELAY_MS);
    await pressButton('Send a new code');
    await screen.findByText(/New code sent/);
    await enterMailedCode(server, cardholder.username);

    expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  });

  test('offers no new code right after sending one', async () => {
    await renderCodeEntry();

    expect(screen.getByText(/Send a new code in \d+ s/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
  });

  test('returns to the password step when the challenge has expired', async () => {
    const { server, cardholder } = await renderCodeEntry();
    await server.waitForJobs();
    await server.setClock(new Date(Date.now() + 120 * MINUTE_MS).toISOString());

    await enterMailedCode(server, cardholder.username);

    expect(await screen.findByText('That took too long. Please start again.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('biometric offer', () => {
  test('accepting it unlocks the next launch without the password', async () => {
    const { server, cardholder, restartApp } = await renderSignIn();
    await signInThroughScreens(server, cardholder);
    await pressButton(/^Use (Face ID|face recognition)$/);
    await findCardsTab();

    await restartApp();

    expect(await findCardsTab()).toBeOnTheScreen();
  });

  test('declining it asks for the password at the next launch', async () => {
    const { server, cardholder, adapters, restartApp } = await renderSignIn();
    await signInThroughScreens(server, cardholder);
    await pressButton('Not now');
    await findCardsTab();

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(adapters.biometrics.promptCount).toBe(0);
  });

  test('stays open when the phone does not recognize the user', async () => {
    const { server, cardholder, adapters } = await renderSignIn();
    adapters.biometrics.outcome = 'failed';
    await signInThroughScreens(server, cardholder);

    await pressButton(/^Use /);

    expect(await screen.findByText('Your phone didn’t recognize you.')).toBeOnTheScreen();
  });

  test('is skipped on a phone without biometrics', async () => {
    const { server, cardholder, adapters } = await renderSignIn();
    adapters.biometrics.enrolledType = null;

    await signInThroughScreens(server, cardholder);

    expect(await findCardsTab()).toBeOnTheScreen();
  });
});
