import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '../support/actions';
import { type AlertType, createAccountWithAlert } from '../support/alerts';
import { GAS_STATION } from '../support/merchants';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

const FREEZE_FAILURE = 'We couldn’t confirm the freeze';

async function openAlert(type: AlertType) {
  const server = await connectToServer();
  const account = await createAccountWithAlert(server, type);
  return { server, ...account, ...(await renderApp(account)) };
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('a suspicious purchase', () => {
  test('shows who charged how much, and where', async () => {
    await openAlert('suspicious');

    expect(await screen.findByRole('button', { name: /Volt Electronics/ })).toHaveTextContent(
      /Miami, FL.*\$412\.90.*Pending/,
    );
    expect(screen.getByRole('img', { name: /Miami/ })).toBeOnTheScreen();
  });

  test('"Not me" offers the support line and the other purchases', async () => {
    const { server, card, adapters } = await openAlert('suspicious');
    await server.postPurchase(card);

    await pressButton('Not me');
    await pressButton(/^Call \(/);

    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${adapters.config.supportPhoneNumber}`);
    expect(await screen.findByRole('button', { name: /^Basalt Coffee/ })).toBeOnTheScreen();
    expect(screen.getAllByText('Volt Electronics').length).toBe(1);
  });

  test('"This was me" can be changed to "Not me"', async () => {
    await openAlert('suspicious');

    await pressButton('This was me');
    await pressButton('Actually, it wasn’t me');

    expect(await findHeading('Your card is frozen')).toBeOnTheScreen();
  });

  test('taking back "Not me" leaves the card frozen and leads to it', async () => {
    await openAlert('suspicious');
    await pressButton('Not me');

    await pressButton('It was me after all');
    await pressButton('Open card');

    expect(await screen.findByRole('switch', { name: 'Freeze card' })).toBeChecked();
  });

  test('a reported card that was unfrozen since can be frozen again', async () => {
    const { session, card } = await openAlert('suspicious');
    await pressButton('Not me');
    await findHeading('Your card is frozen');
    await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: false });

    await pressButton('Freeze again');

    expect(await findHeading('Your card is frozen')).toBeOnTheScreen();
  });

  test('the other answer is disabled while one is being sent', async () => {
    const { network } = await openAlert('suspicious');
    network.holdNextRequest('POST /alerts/*/response');

    await pressButton('Not me');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Not me' })).toBeBusy());
    expect(screen.getByRole('button', { name: 'This was me' })).toBeDisabled();
  });

  test('a failed "Not me" offers the support line and can be repeated', async () => {
    const { network } = await openAlert('suspicious');
    network.failNextRequest('POST /alerts/*/response');

    await pressButton('Not me');
    await screen.findByText(FREEZE_FAILURE);
    expect(screen.getByRole('button', { name: 'Call support' })).toBeEnabled();
    await pressButton('Not me');

    expect(await findHeading('Your card is frozen')).toBeOnTheScreen();
  });

  test('a freeze whose response was lost is shown as done', async () => {
    const { network } = await openAlert('suspicious');
    network.failNextRequest('POST /alerts/*/response', 'lostResponse');

    await pressButton('Not me');

    await findHeading('Your card is frozen');
    await waitFor(() => expect(screen.queryByText(FREEZE_FAILURE)).not.toBeOnTheScreen());
  });

  test('a flag shows the recent purchases until its transaction arrives', async () => {
    const server = await connectToServer();
    const { session, card } = await server.createAccount();
    await server.sendEvent(card, 'risk.flagged', { transactionId: 'txn_late' });
    await renderApp({ session });
    await pressButton(/Unusual activity on/);
    await findHeading('Recent purchases');

    await server.authorizePurchase(card, { transactionId: 'txn_late' });

    expect(await screen.findByText('This purchase looks unusual for your card.')).toBeOnTheScreen();
  });

  test('a declined one is offered "Allow once" only after "This was me"', async () => {
    const server = await connectToServer();
    const { session, card, alertId } = await createAccountWithAlert(server, 'declined');
    const { transactionId } = await session.sendRequest('GET', `/alerts/${alertId}`);
    await server.sendEvent(card, 'risk.flagged', { transactionId });
    await renderApp({ session });
    await pressButton(/Was this you/);
    await findHeading('Was this you?');
    expect(screen.queryByRole('button', { name: 'Allow once' })).not.toBeOnTheScreen();

    await pressButton('This was me');

    expect(await screen.findByRole('button', { name: 'Allow once' })).toBeEnabled();
  });
});

test('a decline names its rule, and "Allow once" lets the retry through', async () => {
  const { server, session, card } = await openAlert('declined');
  await screen.findByText('Declined: you blocked gas stations');

  await pressButton('Allow once');

  await waitFor(async () => {
    const { items } = await session.sendRequest('GET', `/overrides?cardId=${card.id}`);
    expect(items).toHaveLength(1);
  });
  const retry = { amountCents: 4800, merchant: GAS_STATION };
  expect(await server.authorizePurchase(card, retry)).toMatchObject({ approved: true });
});

test('a limit warning shows the usage and leads to the purchases behind it', async () => {
  await openAlert('overLimit');
  await screen.findByRole('progressbar', { name: 'Restaurants: $85.00 of $100.00' });
  expect(screen.getByText('$15.00 left')).toBeOnTheScreen();

  await pressButton('See purchases');

  expect(await findHeading('Restaurants')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Basalt Coffee, \$85/ })).toBeOnTheScreen();
});

test('an unverified location leads to Controls', async () => {
  await openAlert('locationUnverified');

  await pressButton('Check location settings');

  expect(await findHeading('Controls')).toBeOnTheScreen();
});

test('a charge on a frozen card names the freeze and offers the support line', async () => {
  await openAlert('postedWhileBlocked');

  expect(await screen.findByText('Your card was frozen')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call support' })).toBeEnabled();
});

test('a new wallet names its device, and "Not me" freezes the card', async () => {
  await openAlert('walletAdded');
  await screen.findByText('Pixel 9');

  await pressButton('Not me');

  expect(await findHeading('Your card is frozen')).toBeOnTheScreen();
});

test('"Don’t recognize this?" opens the review of a purchase that had no alert', async () => {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  await server.postPurchase(card, { transactionId: 'txn_unknown' });
  await renderApp({ session, link: 'transactions/txn_unknown' });

  await pressButton('Don’t recognize this?');
  await pressButton('Not me');

  expect(await findHeading('Your card is frozen')).toBeOnTheScreen();
});

test('an alert that cannot be loaded offers the support line', async () => {
  const { session } = await (await connectToServer()).createAccount();

  await renderApp({ session, link: 'alerts/unknown' });

  expect(await screen.findByRole('button', { name: 'Call support' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Not me' })).not.toBeOnTheScreen();
});
