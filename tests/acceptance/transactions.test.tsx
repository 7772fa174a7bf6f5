import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '../support/actions';
import { uploadMerchantLogo } from '../support/logos';
import { renderApp } from '../support/render-app';
import { findTransactionRow } from '../support/transactions';
import { connectToServer } from '../support/worker-server';

test('check 8: Transaction detail shows the logo, the map pin and a tappable phone number', async () => {
  const server = await connectToServer();
  const { session, card } = await server.createAccount();
  const merchant = { id: randomUUID(), lat: 45.52, lng: -122.68, phone: '+15035550142' };
  await server.postPurchase(card, { merchant });
  const logoUrl = await uploadMerchantLogo(server, merchant.id);
  await renderApp({ session, link: 'transactions' });

  fireEvent.press(await findTransactionRow('Basalt Coffee'));
  await pressButton(/^Call \(503\)\s555-0142$/);

  expect(screen.getByRole('img', { name: 'Basalt Coffee logo' })).toHaveProp('source', {
    uri: server.url + logoUrl,
  });
  expect(screen.getByRole('img', { name: /^Map showing Basalt Coffee/ })).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15035550142');
});

test('check 9: three $15 charges 30 days apart are monthly, next due 30 days after the last', async () => {
  const server = await connectToServer();
  await server.setClock('2026-04-15T19:00:00Z');
  const { session, card } = await server.createAccount();
  for (const date of ['2026-02-09', '2026-03-11', '2026-04-10']) {
    await server.postPurchase(card, { amountCents: 1500, occurredAt: `${date}T19:00:00Z` });
  }
  await server.waitForJobs();
  await renderApp({ session, link: `cards/${card.id}` });

  await pressButton(/^Recurring/);

  expect(
    await screen.findByRole('button', { name: /^Basalt Coffee.*Monthly/ }),
  ).toHaveAccessibleName(/\$15\.00, Monthly, (Next|Was due) May 10/);
});
