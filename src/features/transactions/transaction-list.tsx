import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import { PagedList } from '@/shared/ui/paged-list';
import { SectionLabel } from '@/shared/ui/section';
import { RowGroupItem } from '@/shared/ui/surface';

import { buildListEntries, type ListEntry } from './list-entries';
import type { TransactionListQuery, TransactionPage } from './transaction-queries';
import { TransactionRow } from './transaction-row';

function DayHeader({ date, totalCents }: { date: string; totalCents: number }): ReactElement {
  const { formatMoney, formatRelativeDate } = useFormatters();
  // Like a refund's row, a day on which more came back than went out has a plus sign.
  const total = formatMoney(Math.abs(totalCents), { showPlusSign: totalCents < 0 });
  return (
    <View className="pt-2">
      <SectionLabel title={formatRelativeDate(date)} trailing={total} />
    </View>
  );
}

function renderEntry({ item }: { item: ListEntry }): ReactElement {
  return item.type === 'day' ? (
    <DayHeader date={item.date} totalCents={item.totalCents} />
  ) : (
    <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <TransactionRow transaction={item.transaction} />
    </RowGroupItem>
  );
}

interface TransactionListProps {
  query: TransactionListQuery;
  pages: readonly TransactionPage[];
  header: ReactElement | null;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** The virtualized rows, grouped by day. Older pages load as the end comes near. */
export function TransactionList({
  query,
  pages,
  header,
  emptyState,
  onRefresh,
}: TransactionListProps): ReactElement {
  const entries = useMemo(() => buildListEntries(pages), [pages]);

  return (
    <PagedList
      query={query}
      testID="transaction-list"
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      onRefresh={onRefresh}
      onStartReached={query.dropOlderPages}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
