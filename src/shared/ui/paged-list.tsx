import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from './error-state';
import { Notice } from './notice';
import { ScreenList } from './screen-list';
import { SkeletonGroup, SkeletonRows } from './skeleton';
import { useIsOnline } from './use-is-online';

/** The next page is requested this many viewport heights before the end. */
const PREFETCH_VIEWPORT_COUNT = 1.5;

type PagedQuery = { query: UseInfiniteQueryResult<unknown> };

function NextPageState({ query }: PagedQuery): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice icon="cloud-offline" message={t('offline.olderItems')} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <ErrorState
        compact
        error={query.error}
        isRetrying={query.isFetchingNextPage}
        onRetry={() => void query.fetchNextPage()}
      />
    );
  }
  const rows = <SkeletonRows rowCount={2} />;
  return query.isFetchingNextPage ? <SkeletonGroup>{rows}</SkeletonGroup> : rows;
}

/** A `ScreenList` that loads the next page of `query` near its end, and shows that page's state. */
export function PagedList<Item>({
  query,
  ...listProps
}: PagedQuery & ComponentProps<typeof ScreenList<Item>>): ReactElement {
  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchNextPageError) {
      return;
    }
    const joinsRefetch = query.isRefetching;
    await query.fetchNextPage({ cancelRefetch: false });
    // That call only waited for the running refetch, and the list reports its end just once.
    if (joinsRefetch) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <ScreenList
      onRefresh={query.refetch}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
      ListFooterComponent={
        query.hasNextPage ? (
          <View className="pt-3">
            <NextPageState query={query} />
          </View>
        ) : null
      }
      {...listProps}
    />
  );
}
