import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { createAccountWithAlert, raiseAlert } from '../support/alerts';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

const UNREAD_ROW = { name: /^Unread, / };

async function createAccountWithTwoAlerts() {
  const server = await connectToServer();
  const account = await createAccountWithAlert(server, 'declined');
  await raiseAlert(server, account, 'suspicious');
  return account;
}

test('the bell counts the unread alerts and opens the inbox, newest first', async () => {
  const { session } = await createAccountWithTwoAlerts();
  await renderApp({ session });

  await pressButton('Alerts, 2 unread');

  const [newest, oldest] = await screen.findAllByRole('button', UNREAD_ROW);
  expect(newest).toHaveTextContent(
    /Was this you.*\$412\.90 at Volt Electronics.*Needs your answer/,
  );
  expect(oldest).toHaveTextContent(/\$48\.00 at Ridgeline Fuel.*You blocked gas stations/);
});

test('an opened alert is no longer unread', async () => {
  const { session } = await createAccountWithTwoAlerts();
  await renderApp({ session, link: 'alerts' });

  await pressButton(/^Unread, Purchase declined/);
  await screen.findByRole('heading', { name: 'Purchase declined' });
  await pressButton('Back');

  expect(await screen.findByLabelText(/^Purchase declined, /)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', UNREAD_ROW).length).toBe(1);
});

test('"Mark all as read" clears the dots and the count, and keeps the pinned alert', async () => {
  const { session } = await createAccountWithTwoAlerts();
  await renderApp({ session, link: 'alerts' });

  await pressButton('Mark all as read');
  await waitFor(() => expect(screen.queryAllByRole('button', UNREAD_ROW).length).toBe(0));
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
  expect(screen.getByText('$412.90 at Volt Electronics, Miami')).toBeOnTheScreen();
});

test('a failed "Mark all as read" says so and keeps the dots', async () => {
  const { session } = await createAccountWithTwoAlerts();
  const { network } = await renderApp({ session, link: 'alerts' });
  network.failNextRequest('POST /alerts/read');

  await pressButton('Mark all as read');

  expect(await screen.findByRole('alert')).toHaveTextContent(/connection/);
  expect(screen.getAllByRole('button', UNREAD_ROW).length).toBe(2);
});

test('the pinned alert leaves Cards once it is answered', async () => {
  const { session } = await createAccountWithAlert(await connectToServer(), 'suspicious');
  await renderApp({ session });

  await pressButton(/Was this you/);
  await pressButton('This was me');
  await pressButton('Done');

  await screen.findByRole('button', { name: 'Alerts' });
  expect(screen.queryByText('Was this you?')).not.toBeOnTheScreen();
});

test('scrolling to the end requests older alerts', async () => {
  const server = await connectToServer();
  const account = await createAccountWithAlert(server, 'declined');
  for (let index = 0; index < 30; index += 1) {
    await server.sendEvent(account.card, 'risk.flagged');
  }
  const { network } = await renderApp({ session: account.session, link: 'alerts' });
  const [row] = await screen.findAllByRole('button', UNREAD_ROW);

  fireEvent(row!, 'endReached');

  await waitFor(() => expect(network.getRequests('GET /alerts').at(-1)?.url).toContain('cursor='));
});

test('an empty inbox leads to the preferences', async () => {
  const { session } = await (await connectToServer()).createAccount();
  await renderApp({ session, link: 'alerts' });

  await pressButton('Choose your alerts');

  expect(await screen.findByRole('switch', { name: 'Every purchase' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { session } = await createAccountWithTwoAlerts();
  await renderApp({
    session,
    link: 'alerts',
    prepare: ({ network }) => network.failNextRequest('GET /alerts'),
  });

  await pressButton('Try again');

  expect(await screen.findAllByRole('button', UNREAD_ROW)).toHaveLength(2);
});

test('offline, a listed alert still opens, and its answers are disabled', async () => {
  const { session } = await createAccountWithTwoAlerts();
  const { network } = await renderApp({ session, link: 'alerts' });
  await screen.findAllByRole('button', UNREAD_ROW);
  network.goOffline();

  await pressButton(/^Unread, Purchase declined/);

  expect(await screen.findByText('Declined: you blocked gas stations')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Not me' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Call support' })).toBeEnabled();
});

test('the inbox speaks French', async () => {
  const { session } = await createAccountWithTwoAlerts();
  await session.sendRequest('PATCH', '/me', { language: 'fr' });

  await renderApp({ session, link: 'alerts' });

  expect(await screen.findByText('48,00 $ chez Ridgeline Fuel')).toBeOnTheScreen();
});
