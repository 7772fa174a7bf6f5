import {
  keepPreviousData,
  skipToken,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';
import { useListMutation } from '@/shared/api/use-list-mutation';

export type SpendLimit = Schemas['SpendLimit'];
export type LimitTerms = Omit<Schemas['CreateLimitRequest'], 'cardId'>;

export type LimitPreview = Schemas['LimitBacktest'] & {
  terms: LimitTerms;
  declinedCharges: Schemas['SubscriptionCharge'][];
};

export function useLimits(cardId: string): UseQueryResult<SpendLimit[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.limits.list(cardId),
    queryFn: async () =>
      (await unwrapResponse(api.GET('/limits', { params: { query: { cardId } } }))).items,
  });
}

/** Starts from the cached list. Its data outlives a deletion, so an open form stays mounted. */
export function useLimit(cardId: string, limitId: string): UseQueryResult<SpendLimit> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.limits.detail(limitId),
    queryFn: () => unwrapResponse(api.GET('/limits/{limitId}', { params: { path: { limitId } } })),
    initialData: () =>
      queryClient
        .getQueryData<SpendLimit[]>(queryKeys.limits.list(cardId))
        ?.find(({ id }) => id === limitId),
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** What a limit with `terms` would have declined recently, and which subscriptions it will stop. */
export function useLimitPreview(cardId: string, terms?: LimitTerms): UseQueryResult<LimitPreview> {
  const api = useApi();

  async function fetchPreview(query: LimitTerms): Promise<LimitPreview> {
    const params = { path: { cardId }, query };
    const [backtest, charges] = await Promise.all([
      unwrapResponse(api.GET('/cards/{cardId}/limit-backtest', { params })),
      unwrapResponse(api.GET('/cards/{cardId}/subscriptions-over-limit', { params })),
    ]);
    return { ...backtest, terms: query, declinedCharges: charges.items };
  }

  return useQuery({
    queryKey: queryKeys.limits.backtest({ cardId, ...terms }),
    queryFn: terms ? () => fetchPreview(terms) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}

function useLimitMutation<Variables>(
  cardId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  return useListMutation({
    mutationFn,
    listKey: queryKeys.limits.list(cardId),
    dependentKeys: [queryKeys.controls.subscriptionChecks(cardId)],
  });
}

/** Updates the limit `limitId`, or creates one. */
export function useSaveLimit(
  cardId: string,
  limitId?: string,
): UseMutationResult<unknown, Error, LimitTerms> {
  const api = useApi();
  return useLimitMutation(cardId, (terms: LimitTerms) =>
    limitId === undefined
      ? api.POST('/limits', { body: { cardId, ...terms } })
      : api.PATCH('/limits/{limitId}', { params: { path: { limitId } }, body: terms }),
  );
}

export function useDeleteLimit(cardId: string): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useLimitMutation(cardId, (limitId: string) =>
    api.DELETE('/limits/{limitId}', { params: { path: { limitId } } }),
  );
}
