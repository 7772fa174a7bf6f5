import { useNavigation } from '@react-navigation/native';
import { hashKey, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { queryKeys } from '@/shared/api/query-keys';
import type { TransactionFilter } from '@/shared/routes/routes';
import { EmptyState } from '@/shared/ui/empty-state';
import { QueryView } from '@/shared/ui/query-view';
import { Skeleton, SkeletonRows } from '@/shared/ui/skeleton';

import { FilterTotals } from './filter-totals';
import { countFilters } from './filters';
import { TransactionList } from './transaction-list';
import type { TransactionListQuery } from './transaction-queries';

const DAY_SKELETONS = [3, 4].map((rowCount) => (
  <View key={rowCount} className="gap-3 pt-3">
    <Skeleton className="h-2.5 w-20 rounded-full" />
    <SkeletonRows rowCount={rowCount} />
  </View>
));

interface TransactionResultsProps {
  filter: TransactionFilter;
  query: TransactionListQuery;
  onClearFilter: () => void;
}

/** The list for `filter`, or its loading, empty, error or offline state. */
export function TransactionResults({
  filter,
  query,
  onClearFilter,
}: TransactionResultsProps): ReactElement {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { search, status } = filter;
  const isFiltered = Boolean(search) || countFilters(filter) > 0;
  const hasTotals = isFiltered && status !== 'declined' && status !== 'reversed';
  const isEmpty = query.data?.pages[0]?.items.length === 0;

  function refreshTransactions(): Promise<void> {
    query.dropOlderPages();
    return queryClient.invalidateQueries({ queryKey: queryKeys.transactions.all });
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search"
      tone="muted"
      title={t('noMatches.title')}
      message={search ? t('noMatches.searchMessage', { search }) : t('noMatches.message')}
      action={{ label: t('noMatches.action'), variant: 'secondary', onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="receipt"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        variant: 'secondary',
        onPress: () => navigation.navigate('Tabs', { screen: 'Cards' }, { pop: true }),
      }}
    />
  );

  const view = (
    <QueryView
      // The list's footer reports a failed next page. An empty placeholder would read as a result.
      query={{
        ...query,
        isError: query.isError && !query.isFetchNextPageError,
        data: isEmpty && query.isPlaceholderData ? undefined : query.data,
      }}
      skeleton={DAY_SKELETONS}
    >
      {({ pages }) => (
        <View className={`-mt-3 flex-1 ${query.isPlaceholderData ? 'opacity-50' : ''}`}>
          <TransactionList
            // Another filter starts at the top.
            key={hashKey([filter])}
            query={query}
            pages={pages}
            header={hasTotals && !isEmpty ? <FilterTotals filter={filter} /> : null}
            emptyState={emptyState}
            onRefresh={refreshTransactions}
          />
        </View>
      )}
    </QueryView>
  );

  return query.data ? view : <ScrollView contentContainerClassName="grow">{view}</ScrollView>;
}
