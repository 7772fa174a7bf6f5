import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { raiseAlert } from '../support/alerts';
import { receivePush, renderAppWithPush } from '../support/push';
import { connectToServer } from '../support/worker-server';

test('check 7: a suspicious push opens Alert review, where "Not me" freezes the card', async () => {
  const server = await connectToServer();
  const account = await server.createAccount();
  const { adapters, device } = await renderAppWithPush(account);
  device.setAppState('background');

  await raiseAlert(server, account, 'suspicious');
  const push = await receivePush(adapters);
  expect(push).toMatchObject({ title: 'Was this you?', category: 'suspicious' });

  adapters.push.tapPush(push);
  device.setAppState('active');
  expect(await screen.findByRole('heading', { name: 'Was this you?' })).toBeOnTheScreen();
  await pressButton('Not me');

  expect(await screen.findByRole('heading', { name: 'Your card is frozen' })).toBeOnTheScreen();
  expect(await server.authorizePurchase(account.card)).toEqual({
    approved: false,
    declineReason: 'frozen',
  });
});
