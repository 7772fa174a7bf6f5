import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../support/actions';
import { createLimit, listLimits } from '../support/card-settings';
import { renderApp } from '../support/render-app';
import { postSubscription } from '../support/subscriptions';
import { connectToServer } from '../support/worker-server';

async function createAccount() {
  const server = await connectToServer();
  const account = await server.createAccount();
  return { ...account, server, link: `cards/${account.card.id}/limits` };
}

async function fillNewLimit(category: string, amount: string) {
  await pressButton('Add a limit');
  await pressButton(/^Applies to/);
  await pressControl('radio', category);
  await typeText('Amount', amount);
}

test.each([
  [2000, '$80.00 left'],
  [8500, 'Only $15.00 left'],
  [10_000, 'Limit reached'],
  [10_300, '$3.00 over'],
])('with %d cents of $100 used, the bar reads "%s"', async (amountCents, expectedText) => {
  const account = await createAccount();
  await createLimit(account);
  await account.server.postPurchase(account.card, { amountCents });

  await renderApp(account);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a monthly limit says when it resets', async () => {
  const account = await createAccount();
  await createLimit(account);

  await renderApp(account);

  expect(await screen.findByText(/^Monthly · resets \w{3} 1(,|$)/)).toBeOnTheScreen();
});

test('a new category limit appears in the list', async () => {
  await renderApp(await createAccount());
  await fillNewLimit('ATM', '$1,200.50');

  await pressControl('radio', 'Per transaction');
  await pressButton('Save limit');

  expect(await screen.findByText('Up to $1,200.50 per transaction')).toBeOnTheScreen();
});

test('a merchant is found in the history without its accents', async () => {
  const account = await createAccount();
  await account.server.postPurchase(account.card);
  await account.server.postPurchase(account.card, {
    merchant: { id: 'mer_cafe', name: 'CAFÉ LUMIÈRE' },
  });
  await renderApp(account);
  await pressButton('Add a limit');
  await pressControl('radio', 'Merchant');
  await pressButton(/^Applies to/);
  await screen.findByRole('radio', { name: 'Basalt Coffee' });

  await typeText('Search merchants', 'cafe');
  await waitFor(() =>
    expect(screen.queryByRole('radio', { name: 'Basalt Coffee' })).not.toBeOnTheScreen(),
  );
  await pressControl('radio', 'Café Lumière');
  await typeText('Amount', '30');
  await pressButton('Save limit');

  await screen.findByText('Limit saved.');
  expect(await listLimits(account)).toMatchObject([
    { scopeType: 'merchant', scopeValue: 'mer_cafe' },
  ]);
});

test('an incomplete form names each problem and sends nothing', async () => {
  const { network } = await renderApp(await createAccount());
  await pressButton('Set a limit');

  await typeText('Amount', '0.99');
  await pressButton('Save limit');

  expect(await screen.findByText('Choose what this limit applies to.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount from $1.00 to $100,000.00.')).toBeOnTheScreen();
  expect(network.getRequests('POST /limits')).toEqual([]);
});

test('a duplicate is explained, and saves with another period', async () => {
  const account = await createAccount();
  await createLimit(account);
  await renderApp(account);
  await fillNewLimit('Restaurants', '50');

  await pressButton('Save limit');
  await screen.findByText(/^You already have this limit/);
  await pressControl('radio', 'Daily');
  await pressButton('Save limit');

  expect(await screen.findByText('Daily · resets at midnight')).toBeOnTheScreen();
});

test('a failed save keeps what was typed', async () => {
  const { network } = await renderApp(await createAccount());
  await fillNewLimit('Gas', '75');
  network.failNextRequest('POST /limits');

  await pressButton('Save limit');

  await screen.findByText(/We can’t reach Alder/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('75');
});

test('leaving a changed form asks first', async () => {
  await renderApp(await createAccount());
  await fillNewLimit('Gas', '75');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the preview follows the typed amount', async () => {
  const account = await createAccount();
  for (const amountCents of [1000, 3000, 5000]) {
    await account.server.postPurchase(account.card, { amountCents });
  }
  await renderApp(account);
  await fillNewLimit('Restaurants', '20');
  await pressControl('radio', 'Per transaction');

  await screen.findByText('$30.00 a purchase');
  await screen.findByText('Would have declined 2 purchases');
  await typeText('Amount', '50');

  expect(await screen.findByText('Would have declined nothing')).toBeOnTheScreen();
});

test('the preview names a subscription that the limit will stop', async () => {
  const account = await createAccount();
  const subscription = { name: 'Streamline', amountCents: 1549, daysUntilNext: 3 };
  await postSubscription(account.server, account.card, subscription);
  await renderApp(account);

  await fillNewLimit('Entertainment', '10');

  expect(await screen.findByText(/^Will decline Streamline/)).toBeOnTheScreen();
});

test('an edited amount appears in the list', async () => {
  const account = await createAccount();
  await createLimit(account);
  await renderApp(account);
  await pressButton(/^Restaurants/);

  await typeText('Amount', '250');
  await pressButton('Save limit');

  expect(await screen.findByText('$250.00 left')).toBeOnTheScreen();
});

test('the form follows a change from another phone, except in an edited field', async () => {
  const account = await createAccount();
  const limit = await createLimit(account);
  await renderApp(account);
  await pressButton(/^Restaurants/);
  await typeText('Amount', '75');

  await account.session.sendRequest('PATCH', `/limits/${limit.id}`, { period: 'daily' });

  expect(await screen.findByRole('radio', { name: 'Daily', checked: true })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('75')).toBeOnTheScreen();
});

test('a deleted limit leaves the list', async () => {
  const account = await createAccount();
  await createLimit(account);
  await renderApp(account);
  await pressButton(/^Restaurants/);

  await pressButton('Delete limit');
  await pressButton('Delete');

  expect(await screen.findByText('No limits yet')).toBeOnTheScreen();
});

test('offline, a limit can be read but not added, saved or deleted', async () => {
  const account = await createAccount();
  await createLimit(account);
  const { network } = await renderApp(account);
  await screen.findByText('$100.00 left');

  network.goOffline();

  await screen.findByRole('button', { name: 'Add a limit', disabled: true });
  await pressButton(/^Restaurants/);
  expect(await screen.findByRole('button', { name: 'Save limit' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete limit' })).toBeDisabled();
});
