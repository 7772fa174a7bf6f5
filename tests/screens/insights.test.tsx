import { fireEvent, screen } from '@testing-library/react-native';

import { addMonths, getMonth, toCalendarDate, toUtcDate } from '@/shared/format/calendar-date';

import { pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

const GROCER = { id: 'mer_grocer', name: 'FERNHILL MARKET', mcc: '5411' };
const BEAVERTON_GROCER = { ...GROCER, id: 'mer_orchard', name: 'ORCHARD ROW', city: 'Beaverton' };
const LISBON_CAFE = {
  id: 'mer_lisbon',
  name: 'MARE ALTA',
  city: 'Lisbon',
  region: null,
  country: 'PT',
  lat: 38.7,
  lng: -9.1,
};

function getPastMonth(monthsAgo: number) {
  const month = addMonths(getMonth(toCalendarDate(Date.now(), 'America/Los_Angeles')), -monthsAgo);
  const formatMonth = (options: Intl.DateTimeFormatOptions) =>
    toUtcDate(month).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });
  return {
    firstDayAt: `${month}-01T20:00:00Z`,
    name: formatMonth({ month: 'long' }),
    title: formatMonth({ month: 'long', year: 'numeric' }),
  };
}

async function openInsights(purchases: Record<string, unknown>[]) {
  const server = await connectToServer();
  const account = await server.createAccount();
  for (const purchase of purchases) {
    await server.postPurchase(account.card, purchase);
  }
  return { server, ...account, ...(await renderApp({ ...account, link: 'insights' })) };
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function expectListedMerchants(expectedNames: string[]) {
  const merchantName = /^(Basalt Coffee|Fernhill Market|Orchard Row|Mare Alta)$/;
  await screen.findByText('Total spent');
  const titles = await screen.findAllByText(merchantName);
  expect(titles.map((title) => title.props.children).sort()).toEqual(expectedNames);
}

describe('category tab', () => {
  const purchases = [{ amountCents: 7500, merchant: GROCER }, { amountCents: 2500 }];

  test('a screen reader reads each slice of the donut', async () => {
    await openInsights(purchases);

    const name = 'Spending by category: Groceries 75%, Restaurants 25%';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  test('a row opens the purchases of its category and month', async () => {
    const occurredAt = getPastMonth(1).firstDayAt;
    await openInsights([...purchases, { merchant: BEAVERTON_GROCER, occurredAt }]);

    await pressButton(/^Groceries, \$75\.00/);

    await expectListedMerchants(['Fernhill Market']);
  });

  test('the total opens all purchases of the month', async () => {
    await openInsights(purchases);

    await pressButton('$100.00');

    await expectListedMerchants(['Basalt Coffee', 'Fernhill Market']);
  });

  test('a slice opens the purchases of its category', async () => {
    await openInsights(purchases);
    const touchArea = await screen.findByTestId('donut-touch-area');

    fireEvent(touchArea, 'pressIn', { nativeEvent: { locationX: 39, locationY: 39 } });
    fireEvent(touchArea, 'pressOut');
    fireEvent.press(touchArea);

    await expectListedMerchants(['Basalt Coffee']);
  });

  test('a net refund is signed in the list and absent from the donut', async () => {
    const { server, card } = await openInsights([{ amountCents: 7500, merchant: GROCER }]);

    await server.sendEvent(card, 'transaction.refunded', { amountCents: 3000 });

    expect(await findButton('Restaurants, −$30.00, More refunded than spent')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /: Groceries 100%$/ })).toBeOnTheScreen();
  });

  test('pending money stands beside the spend and opens its purchases', async () => {
    const { server, card } = await openInsights([{ amountCents: 2500 }]);
    await server.authorizePurchase(card, { amountCents: 6418, merchant: GROCER });

    await pressButton('Pending, $64.18');

    expect(await screen.findByText('Fernhill Market')).toBeOnTheScreen();
    expect(screen.queryByText('Basalt Coffee')).not.toBeOnTheScreen();
  });

  test('the total is compared with the previous month', async () => {
    const occurredAt = getPastMonth(1).firstDayAt;

    await openInsights([{ amountCents: 9200 }, { amountCents: 10000, occurredAt }]);

    expect(await screen.findByText(/^8% less than \w{3}$/)).toBeOnTheScreen();
  });

  test('stepping back stops at the month of the first purchase', async () => {
    await openInsights([{}, { merchant: GROCER, occurredAt: getPastMonth(1).firstDayAt }]);
    expect(await findButton('Next month')).toBeDisabled();

    await pressButton('Previous month');

    expect(await findButton(/^Groceries, \$20\.00/)).toBeOnTheScreen();
    expect(await findButton('Previous month')).toBeDisabled();
  });
});

describe('location tab', () => {
  const purchases = [
    { amountCents: 5000 },
    { amountCents: 4000, merchant: BEAVERTON_GROCER },
    { amountCents: 3000, merchant: LISBON_CAFE },
    { amountCents: 2000, merchant: GROCER, channel: 'online' },
    { amountCents: 1000, merchant: { ...GROCER, city: null } },
  ];

  test('online and unlocated spend have rows beside the cities', async () => {
    await openInsights(purchases);

    await pressControl('tab', 'Location');

    await findButton(/^Online/);
    const rows = screen.getAllByRole('button', { name: /1 purchase$/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Portland, $50.00, Oregon · 1 purchase',
      'Beaverton, $40.00, Oregon · 1 purchase',
      'Lisbon, $30.00, Portugal · 1 purchase',
      'Online, $20.00, 1 purchase',
      'Location not provided, $10.00, 1 purchase',
    ]);
  });

  test('a cluster opens the purchases of all its cities', async () => {
    await openInsights(purchases);
    await pressControl('tab', 'Location');

    await pressButton('Portland and 1 more place, $90.00');

    await expectListedMerchants(['Basalt Coffee', 'Orchard Row']);
  });
});

describe('monthly tab', () => {
  const month = getPastMonth(2);
  const purchases = [{}, { amountCents: 9000, merchant: GROCER, occurredAt: month.firstDayAt }];

  test('there is a bar for each of 12 months, and the average of the finished ones', async () => {
    await openInsights(purchases);

    await pressControl('tab', 'Monthly');

    expect(await screen.findByText('Monthly average $45.00')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^\w+ \d{4}, \$[\d.]+$/ })).toHaveLength(12);
  });

  test('a bar opens the purchases of its month', async () => {
    await openInsights(purchases);
    await pressControl('tab', 'Monthly');

    await pressButton(`${month.title}, $90.00`);

    await expectListedMerchants(['Fernhill Market']);
  });
});

describe('states', () => {
  test('a card with no history says when spending appears', async () => {
    await openInsights([]);

    expect(await screen.findByRole('heading', { name: 'No spending yet' })).toBeOnTheScreen();
  });

  test('an empty month offers the previous one', async () => {
    const month = getPastMonth(1);
    await openInsights([{ merchant: GROCER, occurredAt: month.firstDayAt }]);

    await pressButton(`See ${month.name}`);

    expect(await findButton(/^Groceries, \$20\.00/)).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const server = await connectToServer();
    const { session, card } = await server.createAccount();
    await server.postPurchase(card);
    const { network } = await renderApp({ session });
    await screen.findByText('Basalt Coffee');
    network.failNextRequest('GET /insights', { status: 500, code: 'internal_error' });
    await pressControl('tab', 'Insights');

    await pressButton('Try again');

    expect(await findButton(/^Restaurants, \$20\.00/)).toBeOnTheScreen();
  });

  test('offline, a tab that was never opened shows its cached figures', async () => {
    const { network } = await openInsights([{}]);
    await findButton(/^Restaurants/);
    network.goOffline();

    await pressControl('tab', 'Location');

    expect(await findButton(/^Portland, \$20\.00, Oregon/)).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  });
});

describe('with two cards', () => {
  async function createTwoCardAccount() {
    const server = await connectToServer();
    const { cardholder, session, card } = await server.createAccount();
    const issuedCard = await server.sendRequest(
      'POST',
      `/dev/cardholders/${cardholder.username}/cards`,
    );
    const secondCard = await server.linkCard(session, issuedCard);
    await server.postPurchase(card, { amountCents: 2000, merchant: GROCER });
    await server.postPurchase(secondCard, { amountCents: 500, merchant: BEAVERTON_GROCER });
    return { session, secondCard };
  }

  test('the selector narrows the figures to one card', async () => {
    const { session, secondCard } = await createTwoCardAccount();
    await renderApp({ session, link: 'insights' });
    await findButton(/^Groceries, \$25\.00/);

    await pressButton(/All cards/);
    await pressControl('radio', new RegExp(secondCard.last4));

    expect(await findButton(/^Groceries, \$5\.00/)).toBeOnTheScreen();
  });

  test('a card’s own insights open only that card’s purchases', async () => {
    const { session, secondCard } = await createTwoCardAccount();
    await renderApp({ session, link: `cards/${secondCard.id}/insights` });

    await pressButton(/^Groceries, \$5\.00/);

    await expectListedMerchants(['Orchard Row']);
  });
});
