import { screen } from '@testing-library/react-native';

import { changeControls, createLimit, createTravelNotice } from '../support/card-settings';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

test('Card detail summarizes the controls, limits and trips', async () => {
  const server = await connectToServer();
  const account = await server.createAccount();
  await changeControls(account, { locationMode: 'region', blockedCategories: ['gas'] });
  await createLimit(account);
  await server.postPurchase(account.card, { amountCents: 8500 });
  await createTravelNotice(account, { destinations: ['US-CA', 'MX'] });

  await renderApp({ ...account, link: `cards/${account.card.id}` });

  expect(await screen.findByText('My region · 1 blocked')).toBeOnTheScreen();
  expect(await screen.findByText('1 near its limit')).toBeOnTheScreen();
  expect(await screen.findByText(/^California \+1, until /)).toBeOnTheScreen();
});
