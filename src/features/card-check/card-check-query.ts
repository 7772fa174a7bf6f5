import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';

export type PlannedPurchase = Schemas['PlannedPurchase'];
export type CardCheckResult = Schemas['CardCheckResult'];

/** Asks again whenever the screen regains focus, as it does after a remedy. */
export function useCardCheck(
  cardId: string,
  plan: PlannedPurchase,
): UseQueryResult<CardCheckResult> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cardChecks.plan(cardId, plan),
    queryFn: () =>
      unwrapResponse(
        api.POST('/cards/{cardId}/check', { params: { path: { cardId } }, body: plan }),
      ),
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
}
