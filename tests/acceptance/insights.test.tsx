import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/actions';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

test('check 10: categories are sorted by spend and total the posted minus the reversed', async () => {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  await server.postPurchase(card, { amountCents: 4000, merchant: { mcc: '5541' } });
  await server.postPurchase(card, { amountCents: 12000, merchant: { mcc: '5411' } });
  await server.postPurchase(card, { amountCents: 10000, merchant: { mcc: '5812' } });
  await server.sendEvent(card, 'transaction.refunded', {
    amountCents: 7000,
    merchant: { mcc: '5812' },
  });
  await server.authorizePurchase(card, { amountCents: 5000, transactionId: 'txn_reversed' });
  await server.sendEvent(card, 'transaction.reversed', {
    amountCents: 5000,
    transactionId: 'txn_reversed',
  });
  await server.authorizePurchase(card, { amountCents: 900 });
  await renderApp({ session });

  await pressControl('tab', 'Insights');
  await pressControl('tab', 'Category');

  const rows = await screen.findAllByRole('button', { name: /% · \d+ purchase/ });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Groceries, $120.00, 63% · 1 purchase',
    'Gas, $40.00, 21% · 1 purchase',
    'Restaurants, $30.00, 16% · 1 purchase',
  ]);
  expect(screen.getByText('$190.00')).toBeOnTheScreen();
});
