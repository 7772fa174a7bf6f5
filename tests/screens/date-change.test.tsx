import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { DAY_MS } from '../support/time';
import { findTransactionRow } from '../support/transactions';
import { connectToServer } from '../support/worker-server';

async function reopenOnNextDay(link: string) {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  await server.authorizePurchase(card);
  const { device } = await renderApp({ session, link });
  await findTransactionRow('Basalt Coffee');

  device.setAppState('background');
  device.moveClock(DAY_MS);
  device.setAppState('active');
}

test('the day header of an open list turns from Today to Yesterday overnight', async () => {
  await reopenOnNextDay('transactions');

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

test('a latest purchase on Cards shows Yesterday in place of its time overnight', async () => {
  await reopenOnNextDay('cards');

  expect(await screen.findByText('Restaurants · Yesterday')).toBeOnTheScreen();
});
