import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { addDays } from '@/shared/format/calendar-date';
import { AdaptersContext } from '@/shared/platform/adapters';
import { ThemeProvider } from '@/shared/theme/theme-provider';

import { buildListEntries } from './list-entries';
import { TransactionList } from './transaction-list';
import type { Transaction, TransactionListQuery, TransactionPage } from './transaction-queries';
import { createFakeAdapters } from '../../../dev/fakes/fake-adapters';
import { findTransactionRow, scrollTransactionList } from '../../../tests/support/transactions';

const PAGE_SIZE = 50;
const TRANSACTIONS_PER_DAY = 8;
const ROW_HEIGHT = 60;
const MAX_MOUNTED_ROW_COUNT = 40;

function createTransaction(index: number) {
  const localDate = addDays('2026-04-15', -Math.floor(index / TRANSACTIONS_PER_DAY));
  return {
    id: `txn_${index}`,
    cardId: 'card_1',
    localDate,
    amountCents: 100,
    status: 'posted',
    category: 'grocery',
    merchant: { name: `Merchant ${index}` },
  } as Transaction;
}

function createPages(pageCount: number): TransactionPage[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    items: Array.from({ length: PAGE_SIZE }, (_, index) =>
      createTransaction(pageIndex * PAGE_SIZE + index),
    ),
    days: [],
    nextCursor: null,
  }));
}

test('a day that spans two pages has one header', () => {
  const headers = buildListEntries(createPages(2)).filter(({ type }) => type === 'day');

  expect(headers).toHaveLength(Math.ceil((2 * PAGE_SIZE) / TRANSACTIONS_PER_DAY));
});

test('a list of 5,000 transactions mounts a bounded number of rows at any offset', async () => {
  render(
    <AdaptersContext.Provider value={createFakeAdapters({ apiBaseUrl: 'http://localhost' })}>
      <SafeAreaProvider>
        <ThemeProvider>
          <NavigationContainer>
            <TransactionList
              query={{ hasNextPage: false } as TransactionListQuery}
              pages={createPages(100)}
              header={null}
              emptyState={<></>}
              onRefresh={jest.fn()}
            />
          </NavigationContainer>
        </ThemeProvider>
      </SafeAreaProvider>
    </AdaptersContext.Provider>,
  );
  await findTransactionRow('Merchant 0');
  expect(screen.getAllByRole('button').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

  scrollTransactionList(4500 * ROW_HEIGHT);

  await screen.findAllByText(/^Merchant \d{4}$/);
  expect(screen.getAllByRole('button').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
