import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

const LINK = 'settings/activity';

async function createAccount() {
  return (await connectToServer()).createAccount();
}

test('lists changes newest first, with their card and device', async () => {
  const { session, card } = await createAccount();
  await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: true });

  await renderApp({ session, link: LINK });

  const titles = await screen.findAllByText(/^(Card frozen|Card linked|Signed in)$/);
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Card frozen',
    'Card linked',
    'Signed in',
  ]);
  expect(screen.getAllByText(new RegExp(`Debit card ${card.last4} · Test phone$`))).toHaveLength(2);
});

test('states the values that a change set', async () => {
  const { session, card } = await createAccount();
  const controlsPath = `/cards/${card.id}/controls`;
  await session.sendRequest('PUT', controlsPath, {
    ...(await session.sendRequest('GET', controlsPath)),
    blockedCategories: ['gas'],
    onlineAllowed: false,
  });
  await session.sendRequest('POST', '/limits', {
    cardId: card.id,
    scopeType: 'category',
    scopeValue: 'restaurants',
    amountCents: 10_000,
    period: 'monthly',
  });

  await renderApp({ session, link: LINK });

  expect(await screen.findByText('Blocked: Gas · Online off')).toBeOnTheScreen();
  expect(screen.getByText('Restaurants · $100.00 a month')).toBeOnTheScreen();
});

test('requests older events at the end of the list', async () => {
  const { session, card } = await createAccount();
  for (let index = 0; index < 50; index += 1) {
    await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: index % 2 === 0 });
  }
  const { network } = await renderApp({ session, link: LINK });
  const [firstRow] = await screen.findAllByText('Card unfrozen');

  fireEvent(firstRow!, 'endReached');

  await waitFor(() =>
    expect(network.getRequests('GET /audit-events').at(-1)?.url).toContain('cursor='),
  );
});

test('a failed load can be retried', async () => {
  const { session } = await createAccount();
  await renderApp({
    session,
    link: LINK,
    prepare: ({ network }) => network.failNextRequest('GET /audit-events'),
  });

  await pressButton('Try again');

  expect(await screen.findByText('Card linked')).toBeOnTheScreen();
});
