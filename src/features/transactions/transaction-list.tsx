import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import { ErrorState } from '@/shared/ui/error-state';
import { Notice } from '@/shared/ui/notice';
import { ScreenList } from '@/shared/ui/screen-list';
import { SectionLabel } from '@/shared/ui/section';
import { SkeletonGroup, SkeletonRows } from '@/shared/ui/skeleton';
import { RowGroupItem } from '@/shared/ui/surface';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { buildListEntries, type ListEntry } from './list-entries';
import type { TransactionListQuery, TransactionPage } from './transaction-queries';
import { TransactionRow } from './transaction-row';

/** The next page is requested this many viewport heights before the end. */
const PREFETCH_VIEWPORT_COUNT = 1.5;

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

function NextPageState({ query }: { query: TransactionListQuery }): ReactElement {
  const { t } = useTranslation('transactions');
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice icon="cloud-offline" message={t('olderOffline')} />;
  return query.isFetchNextPageError ? (
    <ErrorState
      compact
      error={query.error}
      isRetrying={query.isFetchingNextPage}
      onRetry={() => void query.fetchNextPage()}
    />
  ) : (
    <SkeletonGroup>
      <SkeletonRows rowCount={2} />
    </SkeletonGroup>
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

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchNextPageError) return;
    const joinsRefetch = query.isRefetching;
    await query.fetchNextPage({ cancelRefetch: false });
    // That call only waited for the running refetch, and the list reports its end just once.
    if (joinsRefetch) await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ScreenList
      testID="transaction-list"
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      onRefresh={onRefresh}
      onStartReached={query.dropOlderPages}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        query.hasNextPage ? (
          <View className="pt-3">
            <NextPageState query={query} />
          </View>
        ) : null
      }
    />
  );
}
