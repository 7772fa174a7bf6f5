import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { LOCK_TIMEOUT_MS } from '@/features/auth/lock-policy';
import type { BiometricResult } from '@/shared/platform/biometrics';

import { pressButton, typeText } from '../support/actions';
import type { Device } from '../support/device';
import { describeOn } from '../support/platform';
import { renderApp } from '../support/render-app';
import { waitForStoredCache } from '../support/stored-cache';
import { connectToServer } from '../support/worker-server';

const CARD_TILE = { name: /ending in \d{4}/ };
const LOCK_MESSAGE = 'Alder is locked to protect your cards.';
const BIOMETRIC_BUTTON = /^Unlock with /;

/** Launches with a stored session. Any `outcome` but `success` stays at the lock screen. */
async function launchApp(outcome: BiometricResult, link?: string) {
  const server = await connectToServer();
  const account = await server.createAccount();
  const app = await renderApp({
    session: account.session,
    link,
    prepare: ({ adapters }) => (adapters.biometrics.outcome = outcome),
  });
  return { ...account, ...app };
}

/** Opens the app, after which a lock stays until the test unlocks it. */
async function openApp(link?: string) {
  const app = await launchApp('success', link);
  await screen.findAllByRole('heading');
  app.adapters.biometrics.outcome = 'cancelled';
  return app;
}

function leaveAndReturn(device: Device, awayMs: number) {
  device.setAppState('background');
  device.moveClock(awayMs);
  device.setAppState('active');
}

async function unlockWithPassword(password: string) {
  await typeText('Password', password);
  await pressButton('Unlock');
}

describe('locking', () => {
  test('a cold start is locked and loads no card', async () => {
    const { network } = await launchApp('cancelled');

    expect(await screen.findByText('Welcome back, Test')).toBeOnTheScreen();
    expect(network.getRequests('GET /cards')).toEqual([]);
  });

  test('5 minutes in the background lock the app and hide its screens', async () => {
    const { device } = await openApp();
    await screen.findByRole('button', CARD_TILE);

    leaveAndReturn(device, LOCK_TIMEOUT_MS);

    expect(screen.getByText(LOCK_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', CARD_TILE)).not.toBeOnTheScreen();
  });

  test('4 minutes in the background do not', async () => {
    const { device } = await openApp();

    leaveAndReturn(device, 4 * 60_000);

    expect(screen.queryByText(LOCK_MESSAGE)).not.toBeOnTheScreen();
  });

  test('a clock that moved backwards locks the app', async () => {
    const { device } = await openApp();

    leaveAndReturn(device, -60_000);

    expect(screen.getByText(LOCK_MESSAGE)).toBeOnTheScreen();
  });

  test('time behind a system prompt does not count', async () => {
    const { device } = await openApp();

    device.setAppState('inactive');
    device.moveClock(LOCK_TIMEOUT_MS);
    device.setAppState('active');

    expect(screen.queryByText(LOCK_MESSAGE)).not.toBeOnTheScreen();
  });

  test('the app switcher gets a cover, which is removed on return', async () => {
    const { device, adapters } = await openApp();

    device.setAppState('inactive');
    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
    expect(adapters.appSwitcherPrivacy.isEnabled).toBe(true);

    device.setAppState('active');
    expect(screen.queryByTestId('privacy-cover')).not.toBeOnTheScreen();
  });
});

describeOn('android', 'the back button', () => {
  test('leaves the app instead of the screen under the lock', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    const { device } = await openApp('settings/devices');
    await screen.findByText('This phone');
    leaveAndReturn(device, LOCK_TIMEOUT_MS);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(screen.getByText('This phone', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('unlocking', () => {
  test('prompts once by itself, and again on request', async () => {
    const { adapters } = await launchApp('cancelled');
    await screen.findByText('Welcome back, Test');
    expect(adapters.biometrics.promptCount).toBe(1);

    adapters.biometrics.outcome = 'success';
    await pressButton(BIOMETRIC_BUTTON);

    expect(await screen.findByRole('button', CARD_TILE)).toBeOnTheScreen();
  });

  test.each(['failed', 'unavailable'] as const)(
    'falls back to the password when the prompt is %s',
    async (outcome) => {
      const { cardholder } = await launchApp(outcome);

      await unlockWithPassword(cardholder.password);

      expect(await screen.findByRole('button', CARD_TILE)).toBeOnTheScreen();
    },
  );

  test('a wrong password keeps the lock and the session', async () => {
    const { adapters, session } = await launchApp('cancelled');
    await pressButton('Use password');

    await unlockWithPassword('wrong password');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
    expect(await adapters.secureStorage.getSessionToken()).toBe(session.token);
  });

  test('the password does not unlock offline', async () => {
    const { cardholder, network } = await launchApp('failed');
    network.goOffline();

    await unlockWithPassword(cardholder.password);

    expect(await screen.findByText(/We can’t reach Alder/)).toBeOnTheScreen();
  });

  test('biometrics open the cached cards after an offline cold start', async () => {
    const { card, network, restartApp } = await launchApp('success');
    await waitForStoredCache(card.id);
    network.goOffline();

    await restartApp();

    expect(await screen.findByRole('button', CARD_TILE)).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('biometrics re-validate the token, so a revoked session ends', async () => {
    const { adapters, session } = await launchApp('cancelled');
    await screen.findByText('Welcome back, Test');
    await session.sendRequest('POST', '/auth/logout');

    adapters.biometrics.outcome = 'success';
    await pressButton(BIOMETRIC_BUTTON);

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });
});

describe('what survives the lock', () => {
  test('the open screen and its typed text', async () => {
    const { cardholder, device } = await openApp('settings/password');
    await typeText('New password', 'half a passw');
    leaveAndReturn(device, LOCK_TIMEOUT_MS);

    await pressButton('Use password');
    await unlockWithPassword(cardholder.password);

    expect(await screen.findByLabelText('New password')).toHaveDisplayValue('half a passw');
  });

  test('a link, which opens only after the unlock', async () => {
    const { adapters, device, network } = await openApp();
    leaveAndReturn(device, LOCK_TIMEOUT_MS);
    device.openLink('settings/devices');
    await screen.findByRole('button', { name: BIOMETRIC_BUTTON });
    expect(network.getRequests('GET /sessions')).toEqual([]);

    adapters.biometrics.outcome = 'success';
    await pressButton(BIOMETRIC_BUTTON);

    expect(await screen.findByText('This phone')).toBeOnTheScreen();
  });
});
