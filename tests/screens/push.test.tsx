import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { LOCK_TIMEOUT_MS } from '@/features/auth/lock-policy';

import { pressButton } from '../support/actions';
import { createAccountWithAlert, raiseAlert } from '../support/alerts';
import { findCardTile } from '../support/cards';
import { receivePush, renderAppForPush, renderAppWithPush } from '../support/push';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

const ANSWER_REQUEST = 'POST /alerts/*/response';
const OFFER_TITLE = 'Know the moment it happens';

async function launchWithSuspiciousPush() {
  const server = await connectToServer();
  const account = await server.createAccount();
  const app = await renderAppWithPush(account);
  await raiseAlert(server, account, 'suspicious');
  return { server, account, ...app, push: await receivePush(app.adapters) };
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('permission and registration', () => {
  test('the system prompt waits for the offer on Cards, after which pushes arrive', async () => {
    const server = await connectToServer();
    const account = await server.createAccount();
    const { adapters, waitForRegistration } = await renderAppForPush(account);
    await screen.findByText(OFFER_TITLE);
    expect(adapters.push.permission).toBe('undetermined');
    expect(adapters.push.labels).toMatchObject({ notMineAction: 'Not me' });

    await pressButton('Turn on notifications');
    await waitForRegistration();

    const alertId = await raiseAlert(server, account, 'declined');
    expect(await receivePush(adapters)).toMatchObject({ alertId });
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  test('a dismissed offer stays dismissed after a restart', async () => {
    const { session, card } = await (await connectToServer()).createAccount();
    const { restartApp } = await renderApp({ session });

    await pressButton('Not now');
    await restartApp();

    await findCardTile(card);
    await screen.findByText('No transactions yet');
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  test('without the permission, the inbox works and leads to the phone’s settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { session } = await createAccountWithAlert(await connectToServer(), 'suspicious');
    await renderApp({
      session,
      link: 'alerts',
      prepare: ({ adapters }) => (adapters.push.permission = 'denied'),
    });

    expect(await screen.findByRole('button', { name: /^Unread, Was this you/ })).toBeOnTheScreen();
    await pressButton('Open phone settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('a permission granted in the phone’s settings is used on return', async () => {
    const { session } = await (await connectToServer()).createAccount();
    const { adapters, device, waitForRegistration } = await renderAppForPush({
      session,
      link: 'settings',
      prepare: ({ adapters }) => (adapters.push.permission = 'denied'),
    });
    await screen.findByText('Notifications are off');

    device.setAppState('background');
    adapters.push.permission = 'granted';
    device.setAppState('active');

    await waitForRegistration();
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  test('a failed registration is explained and can be retried', async () => {
    const { session } = await (await connectToServer()).createAccount();
    const { adapters, waitForRegistration } = await renderAppForPush({
      session,
      link: 'settings/alerts',
      prepare({ adapters }) {
        adapters.push.permission = 'granted';
        adapters.push.registrationError = new Error('No push service');
      },
    });
    await screen.findByRole('switch', { name: 'Every purchase' });
    await screen.findByText('Notifications aren’t working');

    adapters.push.registrationError = null;
    await pressButton('Try again');

    await waitForRegistration();
    await waitFor(() =>
      expect(screen.queryByText('Notifications aren’t working')).not.toBeOnTheScreen(),
    );
  });

  test('pushes follow a token that the system replaces', async () => {
    const server = await connectToServer();
    const account = await server.createAccount();
    const { adapters, waitForRegistration } = await renderAppWithPush(account);

    adapters.push.rotateToken();
    await waitForRegistration();

    const alertId = await raiseAlert(server, account, 'suspicious');
    expect(await receivePush(adapters)).toMatchObject({ alertId });
  });

  test('the notification buttons follow the language', async () => {
    const { session } = await (await connectToServer()).createAccount();
    await session.sendRequest('PATCH', '/me', { language: 'fr' });

    const { adapters } = await renderApp({ session });

    await waitFor(() => expect(adapters.push.labels).toMatchObject({ notMineAction: 'Pas moi' }));
  });
});

describe('taps', () => {
  test('a tap in the foreground opens the alert without answering it', async () => {
    const { adapters, network, push } = await launchWithSuspiciousPush();

    adapters.push.tapPush(push);

    expect(await findHeading('Was this you?')).toBeOnTheScreen();
    expect(network.getRequests(ANSWER_REQUEST)).toHaveLength(0);
  });

  test('the "This was me" button answers once', async () => {
    const { adapters, network, push } = await launchWithSuspiciousPush();

    adapters.push.tapPush(push, 'mine');

    expect(await findHeading('Thanks for confirming')).toBeOnTheScreen();
    expect(network.getRequests(ANSWER_REQUEST)).toHaveLength(1);
  });

  test('the "Not me" button freezes the card from a cold start', async () => {
    const { server, account, adapters, push, restartApp } = await launchWithSuspiciousPush();
    const launch = restartApp();

    adapters.push.tapPush(push, 'notMine');
    await launch;

    expect(await findHeading('Your card is frozen')).toBeOnTheScreen();
    expect(await server.authorizePurchase(account.card)).toMatchObject({ declineReason: 'frozen' });
  });

  test('a button acts only after unlock when the app has been away for long', async () => {
    const { adapters, device, network, push } = await launchWithSuspiciousPush();
    adapters.biometrics.outcome = 'cancelled';
    device.setAppState('background');
    device.moveClock(LOCK_TIMEOUT_MS);

    adapters.push.tapPush(push, 'mine');
    device.setAppState('active');
    await screen.findByRole('button', { name: /^Unlock with /, disabled: false });
    expect(network.getRequests(ANSWER_REQUEST)).toHaveLength(0);

    adapters.biometrics.outcome = 'success';
    await pressButton(/^Unlock with /);
    expect(await findHeading('Thanks for confirming')).toBeOnTheScreen();
  });

  test('a "Not me" button that cannot be sent says so, and is not queued', async () => {
    const { server, account, adapters, network, push } = await launchWithSuspiciousPush();
    network.goOffline();

    adapters.push.tapPush(push, 'notMine');
    expect(await screen.findByText('We couldn’t confirm the freeze')).toBeOnTheScreen();
    network.goOnline();

    await screen.findByRole('button', { name: 'Not me', disabled: false });
    expect(await server.authorizePurchase(account.card)).toMatchObject({ approved: true });
  });

  test('a tap on a second push replaces the open alert', async () => {
    const { server, account, adapters, push } = await launchWithSuspiciousPush();
    adapters.push.tapPush(push);
    await findHeading('Was this you?');

    await raiseAlert(server, account, 'declined');
    adapters.push.tapPush(await receivePush(adapters));

    expect(await findHeading('Purchase declined')).toBeOnTheScreen();
  });
});
