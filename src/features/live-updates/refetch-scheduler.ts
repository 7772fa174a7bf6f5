import type { Query, QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/shared/api/query-keys';

import type { QueryDomain } from './live-topics';

/** Changes within this time share one refetch. */
export const BATCH_DELAY_MS = 150;

interface RefetchScheduler {
  /** Refetches the queries of `domains`, except those that failed and offer a retry. */
  scheduleRefetch(domains: QueryDomain[]): void;
  stop(): void;
}

export function createRefetchScheduler(queryClient: QueryClient): RefetchScheduler {
  const pendingQueries = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refetchPendingQueries(): void {
    timer = undefined;
    // A refetch during a mutation would undo its optimistic update.
    if (queryClient.isMutating() === 0) {
      // Invalidation does not restart a first load, whose response may predate the change.
      const dueQueries = new Set(
        [...pendingQueries].filter(
          ({ state }) => state.data !== undefined || state.fetchStatus === 'idle',
        ),
      );
      dueQueries.forEach((query) => pendingQueries.delete(query));
      void queryClient.invalidateQueries({
        predicate: (query) => dueQueries.has(query) && query.state.status !== 'error',
      });
    }
    startTimer();
  }

  function startTimer(): void {
    if (pendingQueries.size > 0) {
      timer ??= setTimeout(refetchPendingQueries, BATCH_DELAY_MS);
    }
  }

  return {
    scheduleRefetch(domains) {
      for (const domain of domains) {
        const queries = queryClient.getQueryCache().findAll({ queryKey: queryKeys[domain].all });
        queries.forEach((query) => pendingQueries.add(query));
      }
      startTimer();
    },
    stop: () => clearTimeout(timer),
  };
}
