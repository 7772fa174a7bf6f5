import { useQuery } from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';

export type SubscriptionCheck = Schemas['SubscriptionCheck'];
type Violation = SubscriptionCheck['violations'][number];

/** Each subscription's next charge, with the rules that would decline it. Empty until loaded. */
export function useSubscriptionChecks(cardId: string): SubscriptionCheck[] {
  const api = useApi();
  const params = { path: { cardId } };
  const { data } = useQuery({
    queryKey: queryKeys.controls.subscriptionChecks(cardId),
    queryFn: async () =>
      (await unwrapResponse(api.GET('/cards/{cardId}/subscription-checks', { params }))).items,
    // Any setting of the card can change the answer.
    staleTime: 0,
  });
  return data ?? [];
}

export function filterByViolation(
  checks: readonly SubscriptionCheck[],
  isMatch: (violation: Violation) => boolean,
): SubscriptionCheck[] {
  return checks.filter(({ violations }) => violations.some(isMatch));
}
