import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';

export type Alert = Schemas['AlertItem'];
export type AlertAnswer = Schemas['AlertResponseRequest']['response'];
type AlertPages = InfiniteData<Schemas['Page_AlertItem_']>;
type TransactionReference = Schemas['TransactionAlertRequest'];

function listAlerts({ pages }: AlertPages): Alert[] {
  return pages.flatMap((page) => page.items);
}

function invalidateAlerts(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.alerts.all });
}

export function useAlerts(): UseInfiniteQueryResult<Alert[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.alerts.list(),
    queryFn: ({ pageParam }) =>
      unwrapResponse(api.GET('/alerts', { params: { query: { cursor: pageParam } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listAlerts,
  });
}

export function useAlertSummary(): UseQueryResult<Schemas['AlertSummary']> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.alerts.summary(),
    queryFn: () => unwrapResponse(api.GET('/alerts/summary')),
  });
}

/** Starts from the copy in the inbox or the summary, so the alert opens at once, also offline. */
export function useAlert(alertId: string): UseQueryResult<Alert> {
  const api = useApi();
  const queryClient = useQueryClient();
  const list = queryClient.getQueryState<AlertPages>(queryKeys.alerts.list());
  const summary = queryClient.getQueryState<Schemas['AlertSummary']>(queryKeys.alerts.summary());
  const pinnedAlert = summary?.data?.pinnedAlert;
  const isPinned = pinnedAlert?.id === alertId;

  return useQuery({
    queryKey: queryKeys.alerts.detail(alertId),
    queryFn: () => unwrapResponse(api.GET('/alerts/{alertId}', { params: { path: { alertId } } })),
    initialData: () =>
      isPinned ? pinnedAlert : list?.data && listAlerts(list.data).find(({ id }) => id === alertId),
    initialDataUpdatedAt: (isPinned ? summary : list)?.dataUpdatedAt,
    staleTime: 0,
  });
}

export function useMarkAlertRead(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (alertId: string) =>
      api.POST('/alerts/{alertId}/read', { params: { path: { alertId } } }),
    onSuccess: () => void invalidateAlerts(queryClient),
  });
}

export function useMarkAllAlertsRead(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.POST('/alerts/read'),
    onSuccess: () => invalidateAlerts(queryClient),
  });
}

export function useAnswerAlert(alertId: string): UseMutationResult<Alert, Error, AlertAnswer> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (response: AlertAnswer) =>
      unwrapResponse(
        api.POST('/alerts/{alertId}/response', {
          params: { path: { alertId } },
          body: { response },
        }),
      ),
    async onSuccess(alert) {
      const queryKey = queryKeys.alerts.detail(alertId);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, alert);
    },
    // Also after a failure: the server may have frozen the card before its response was lost.
    onSettled() {
      const { alerts, cards, overrides, auditEvents } = queryKeys;
      for (const domain of [alerts, cards, overrides, auditEvents]) {
        void queryClient.invalidateQueries({ queryKey: domain.all });
      }
    },
  });
}

/** Resolves to the transaction's alert, which the server creates if there is none. */
export function useOpenTransactionAlert(): UseMutationResult<Alert, Error, TransactionReference> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: TransactionReference) => unwrapResponse(api.POST('/alerts', { body })),
    onSuccess(alert) {
      void invalidateAlerts(queryClient);
      queryClient.setQueryData(queryKeys.alerts.detail(alert.id), alert);
    },
  });
}
