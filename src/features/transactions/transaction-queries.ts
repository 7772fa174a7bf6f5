import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';
import type { TransactionFilter } from '@/shared/routes/routes';
import { useIsOnline } from '@/shared/ui/use-is-online';

export type Transaction = Schemas['TransactionItem'];
export type TransactionDetail = Schemas['TransactionDetail'];
export type TransactionPage = Schemas['TransactionPage'];

type TransactionPages = InfiniteData<TransactionPage>;
type TransactionKey = { transactionId: string; cardId?: string };

export type TransactionListQuery = UseInfiniteQueryResult<TransactionPages> & {
  /** Drops every page but the first, since a refetch requests each loaded page in turn. */
  dropOlderPages: () => void;
};

const LATEST_TRANSACTION_COUNT = 5;
const SEARCH_CACHE_TIME_MS = 60_000;

/** Each typed prefix is a query of its own, so search results are neither stored nor kept long. */
function getCacheOptions({ search }: TransactionFilter): {
  gcTime?: number;
  meta?: { persist: boolean };
} {
  return search ? { gcTime: SEARCH_CACHE_TIME_MS, meta: { persist: false } } : {};
}

export function useTransactions(filter: TransactionFilter): TransactionListQuery {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryKey = queryKeys.transactions.list(filter);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/transactions', { params: { query: { ...filter, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Offline, the previous filter's rows would stay and pass for this filter's.
    placeholderData: isOnline ? keepPreviousData : undefined,
    ...getCacheOptions(filter),
  });

  function dropOlderPages(): void {
    const data = queryClient.getQueryData<TransactionPages>(queryKey);
    if (!isOnline || !data || data.pages.length === 1) return;
    queryClient.setQueryData<TransactionPages>(
      queryKey,
      { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: query.dataUpdatedAt },
    );
  }

  return { ...query, dropOlderPages };
}

export function useTransactionTotals(
  filter: TransactionFilter,
): UseQueryResult<Schemas['TransactionTotals']> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.transactions.totals(filter),
    queryFn: () => unwrapResponse(api.GET('/transaction-totals', { params: { query: filter } })),
    ...getCacheOptions(filter),
  });
}

/** The newest few transactions of all cards. */
export function useLatestTransactions(): UseQueryResult<TransactionPage> {
  const api = useApi();
  const query = { pageSize: LATEST_TRANSACTION_COUNT };
  return useQuery({
    queryKey: queryKeys.transactions.latest(),
    queryFn: () => unwrapResponse(api.GET('/transactions', { params: { query } })),
  });
}

function findListedTransaction(
  queryClient: QueryClient,
  { transactionId, cardId }: TransactionKey,
): Transaction | undefined {
  const latestPage = queryClient.getQueryData<TransactionPage>(queryKeys.transactions.latest());
  const listPages = queryClient
    .getQueriesData<TransactionPages>({ queryKey: queryKeys.transactions.list({}) })
    .flatMap(([, data]) => data?.pages ?? []);
  return [latestPage, ...listPages]
    .flatMap((page) => page?.items ?? [])
    .find((item) => item.id === transactionId && item.cardId === (cardId ?? item.cardId));
}

function toPlaceholderDetail(transaction: Transaction): TransactionDetail {
  const contact = { phone: null, website: null, address: null, lat: null, lng: null };
  return {
    ...transaction,
    merchant: { ...transaction.merchant, ...contact },
    descriptor: '',
    originalTransactionId: null,
    originalAmountMinorUnits: null,
    originalCurrency: null,
    violations: [],
    declinedTotalCents: null,
  };
}

/** A listed transaction shows at once, and offline, as placeholder data without the extras. */
export function useTransaction(key: TransactionKey): UseQueryResult<TransactionDetail> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { transactionId, cardId } = key;
  return useQuery({
    queryKey: [...queryKeys.transactions.detail(transactionId), { cardId }],
    queryFn: () =>
      unwrapResponse(
        api.GET('/transactions/{transactionId}', {
          params: { path: { transactionId }, query: { cardId } },
        }),
      ),
    placeholderData() {
      const transaction = findListedTransaction(queryClient, key);
      return transaction && toPlaceholderDetail(transaction);
    },
  });
}
