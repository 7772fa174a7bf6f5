import type { Query, QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/shared/api/query-keys';

import type { QueryDomain } from './live-topics';

/** Changes within this time share one refetch. */
export const BATCH_DELAY_MS = 150;

type RefetchOptions = { includeFailed: boolean };

interface RefetchScheduler {
  scheduleRefetch(domains: QueryDomain[], options: RefetchOptions): void;
  stop(): void;
}

/** Invalidation does not restart a first load, whose response may predate the change. */
function isFirstLoadRunning({ state }: Query): boolean {
  return state.data === undefined && state.fetchStatus !== 'idle';
}

export function createRefetchScheduler(queryClient: QueryClient): RefetchScheduler {
  const pendingQueries = new Map<Query, RefetchOptions>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function takeDueQueries(): Set<Query> {
    const dueQueries = new Set<Query>();
    for (const [query, { includeFailed }] of pendingQueries) {
      if (isFirstLoadRunning(query)) continue;
      pendingQueries.delete(query);
      if (includeFailed || query.state.status !== 'error') dueQueries.add(query);
    }
    return dueQueries;
  }

  function refetchDueQueries(): void {
    timer = undefined;
    const dueQueries = takeDueQueries();
    void queryClient.invalidateQueries({ predicate: (query) => dueQueries.has(query) });
    startTimer();
  }

  function startTimer(): void {
    if (pendingQueries.size > 0) {
      timer ??= setTimeout(refetchDueQueries, BATCH_DELAY_MS);
    }
  }

  return {
    scheduleRefetch(domains, options) {
      for (const domain of domains) {
        const queries = queryClient.getQueryCache().findAll({ queryKey: queryKeys[domain].all });
        queries.forEach((query) => pendingQueries.set(query, options));
      }
      startTimer();
    },
    stop: () => clearTimeout(timer),
  };
}
