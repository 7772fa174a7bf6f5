import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { usePreferences } from '@/shared/preferences/preferences-store';

import { pressButton, pressControl, typeText } from '../support/actions';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

async function renderSettings(link = 'settings') {
  const server = await connectToServer();
  const account = await server.createAccount();
  return { server, ...account, ...(await renderApp({ session: account.session, link })) };
}

describe('preferences', () => {
  test('a new language is saved on the server and translates the app', async () => {
    const { session } = await renderSettings();

    await pressButton(/^Language/);
    await pressControl('radio', 'Français');

    expect(await screen.findByRole('tab', { name: 'Réglages' })).toBeOnTheScreen();
    expect(await session.sendRequest('GET', '/me')).toMatchObject({ language: 'fr' });
  });

  test('the profile’s language wins over the phone’s', async () => {
    const server = await connectToServer();
    const session = await server.signIn(await server.createCardholder(), { language: 'fr' });

    await renderApp({ session });

    expect(await screen.findByRole('tab', { name: 'Cartes' })).toBeOnTheScreen();
  });

  test('a failed save keeps the language and says why', async () => {
    const { network } = await renderSettings();
    network.failNextRequest('PATCH /me');

    await pressButton(/^Language/);
    await pressControl('radio', 'Français');

    expect(await screen.findByText(/We can’t reach Alder/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'English' })).toBeOnTheScreen();
  });

  test('a new time zone is saved on the server', async () => {
    const { session } = await renderSettings();

    await pressButton(/^Time zone/);
    await pressControl('radio', /^Eastern/);

    expect(await screen.findByRole('button', { name: 'Eastern' })).toBeOnTheScreen();
    expect(await session.sendRequest('GET', '/me')).toMatchObject({ timeZone: 'America/New_York' });
  });

  test('offline, only the theme can change', async () => {
    const { network } = await renderSettings();
    network.goOffline();

    await pressButton(/^Theme/);
    await pressControl('radio', 'Light');

    expect(usePreferences.getState().themePreference).toBe('light');
    expect(screen.getByRole('button', { name: /^Language/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Time zone/ })).toBeDisabled();
  });
});

describe('biometric unlock', () => {
  test('turning it off asks for the password at the next launch', async () => {
    const { restartApp } = await renderSettings();

    await pressControl('switch', 'Biometric unlock');
    await restartApp();

    expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  test('turning it on requires a successful prompt', async () => {
    const { adapters } = await renderSettings();
    await pressControl('switch', 'Biometric unlock');

    adapters.biometrics.outcome = 'failed';
    await pressControl('switch', 'Biometric unlock');
    await screen.findByText('Your phone didn’t recognize you.');
    expect(screen.getByRole('switch', { name: 'Biometric unlock' })).not.toBeChecked();

    adapters.biometrics.outcome = 'success';
    await pressControl('switch', 'Biometric unlock');
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Biometric unlock' })).toBeChecked(),
    );
  });
});

describe('change password', () => {
  const NEW_PASSWORD = 'moss on the north side';

  async function submitPasswords(currentPassword: string, newPassword: string) {
    await typeText('Current password', currentPassword);
    await typeText('New password', newPassword);
    await pressButton('Change password');
  }

  test('sets the password and keeps this session', async () => {
    const { server, cardholder, session } = await renderSettings('settings/password');

    await submitPasswords(cardholder.password, NEW_PASSWORD);
    await screen.findByText('Password changed.');

    await server.signIn({ username: cardholder.username, password: NEW_PASSWORD });
    expect((await session.sendRequest('GET', '/sessions')).items).toHaveLength(2);
  });

  test('names a wrong current password and keeps the typed text', async () => {
    await renderSettings('settings/password');

    await submitPasswords('wrong password', NEW_PASSWORD);

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  test('asks before typed text is discarded', async () => {
    await renderSettings('settings/password');
    await typeText('New password', NEW_PASSWORD);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('the support row dials the support line', async () => {
  await renderSettings();

  await pressButton(/^Call support/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+18005550199');
});
