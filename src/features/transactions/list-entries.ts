import type { CalendarDate } from '@/shared/format/calendar-date';

import type { Transaction, TransactionPage } from './transaction-queries';

export type ListEntry =
  | { type: 'day'; key: string; date: CalendarDate; totalCents: number }
  | {
      type: 'transaction';
      key: string;
      transaction: Transaction;
      isFirst: boolean;
      isLast: boolean;
    };

/** Two cards may share a transaction id. */
export function getTransactionKey({ cardId, id }: Transaction): string {
  return `${cardId}/${id}`;
}

/** Flattens `pages` into day headers and rows. A day that spans pages gets one header. */
export function buildListEntries(pages: readonly TransactionPage[]): ListEntry[] {
  const totalsByDate = new Map(
    pages.flatMap(({ days }) => days.map(({ date, totalCents }) => [date, totalCents] as const)),
  );
  const transactions = pages.flatMap(({ items }) => items);

  return transactions.flatMap((transaction, index): ListEntry[] => {
    const date = transaction.localDate;
    const isFirst = transactions[index - 1]?.localDate !== date;
    const isLast = transactions[index + 1]?.localDate !== date;
    const key = getTransactionKey(transaction);
    const row: ListEntry = { type: 'transaction', key, transaction, isFirst, isLast };
    const totalCents = totalsByDate.get(date) ?? 0;
    return isFirst ? [{ type: 'day', key: date, date, totalCents }, row] : [row];
  });
}
