import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { blockMerchant } from '../support/card-settings';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

async function createAccountWithPurchase() {
  const server = await connectToServer();
  const account = await server.createAccount();
  await server.postPurchase(account.card, { transactionId: 'txn_coffee' });
  return { ...account, server };
}

test('a merchant is blocked from its transaction, after a warning about contracts', async () => {
  const { server, session, card } = await createAccountWithPurchase();
  await renderApp({ session, link: 'transactions/txn_coffee' });

  await pressButton('Block this merchant');
  await screen.findByText(/^Blocking doesn’t cancel a subscription or contract/);
  await pressButton('Block merchant');

  await screen.findByRole('button', { name: /^Unblock this merchant/ });
  expect((await server.authorizePurchase(card)).declineReason).toBe('merchant');
});

test('a failed block says why and can be repeated', async () => {
  const { session } = await createAccountWithPurchase();
  const { network } = await renderApp({ session, link: 'transactions/txn_coffee' });
  network.failNextRequest('PUT /cards/*/merchant-blocks/*');
  await pressButton('Block this merchant');

  await pressButton('Block merchant');
  await screen.findByText(/We can’t reach Alder/);
  await pressButton('Block merchant');

  expect(await screen.findByText('Basalt Coffee is blocked.')).toBeOnTheScreen();
});

test('a merchant is unblocked in Controls', async () => {
  const account = await createAccountWithPurchase();
  await blockMerchant(account, 'mer_basalt_coffee');
  await renderApp({ ...account, link: `cards/${account.card.id}/controls` });

  await pressButton('Unblock Basalt Coffee');

  await screen.findByText('No blocked merchants');
  expect((await account.server.authorizePurchase(account.card)).approved).toBe(true);
});
