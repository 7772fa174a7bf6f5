import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../support/actions';
import { changeControls } from '../support/card-settings';
import { arrangeRestaurantLimit } from '../support/declines';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

async function openCheck(controls: object = {}) {
  const server = await connectToServer();
  const account = await server.createAccount();
  await changeControls(account, controls);
  await arrangeRestaurantLimit(server, account);
  const link = `cards/${account.card.id}/check`;
  return { account, ...(await renderApp({ session: account.session, link })) };
}

async function enterPurchase(amount: string, category: string) {
  await typeText('Amount', amount);
  await pressButton(/^Merchant type,/);
  await pressControl('radio', category);
}

test('an allowed purchase says that the balance is not checked', async () => {
  await openCheck();
  await enterPurchase('15', 'Restaurants');

  await pressButton('Check');

  expect(await screen.findByText('Nothing is in the way')).toBeOnTheScreen();
  expect(screen.getByText(/Your balance isn’t checked/)).toBeOnTheScreen();
});

test('each rule in the way is listed with its remedy', async () => {
  await openCheck({ internationalAllowed: false });
  await enterPurchase('$20,00', 'Restaurants');
  await pressButton(/^Place,/);
  await typeText(/Search/, 'france');
  await pressControl('radio', /^France/);

  await pressButton('Check');

  expect(await screen.findByText('2 rules are in the way.')).toBeOnTheScreen();
  expect(screen.getByText(/\$85.00 of \$100.00 used; this is \$20.00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a travel notice' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit limit' })).toBeOnTheScreen();
});

test('a known merchant is checked by its own category', async () => {
  await openCheck({ blockedCategories: ['restaurants'] });
  await typeText('Amount', '5');
  await pressControl('radio', 'Merchant');
  await pressButton(/^Merchant,/);
  await pressControl('radio', /^Basalt Coffee/);

  await pressButton('Check');

  expect(await screen.findByText('You blocked restaurants')).toBeOnTheScreen();
});

test('the answer is renewed after a remedy', async () => {
  const { account } = await openCheck({ blockedCategories: ['gas'] });
  await enterPurchase('48', 'Gas');
  await pressButton('Check');
  await pressButton('Edit controls');
  await screen.findByRole('switch', { name: 'Gas' });
  await changeControls(account, { blockedCategories: [] });

  await pressButton('Back');

  expect(await screen.findByText('Nothing is in the way')).toBeOnTheScreen();
});

test('a missing merchant type is named and nothing is sent', async () => {
  const { network } = await openCheck();
  await typeText('Amount', '20');

  await pressButton('Check');

  expect(await screen.findByRole('alert', { name: /Choose a merchant type/ })).toBeOnTheScreen();
  expect(network.getRequests('POST /cards/*/check')).toEqual([]);
});

test('a failed check keeps what was entered', async () => {
  const { network } = await openCheck();
  network.failNextRequest('POST /cards/*/check');
  await enterPurchase('12.50', 'Gas');
  await pressButton('Check');
  await screen.findByRole('button', { name: 'Try again' });

  await pressButton('Change the details');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('12.50');
});

test('Back from the answer returns to the form', async () => {
  await openCheck();
  await enterPurchase('15', 'Restaurants');
  await pressButton('Check');
  await screen.findByText('Nothing is in the way');

  await pressButton('Back');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('15');
});
