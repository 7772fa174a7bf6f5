import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';
import { useListMutation } from '@/shared/api/use-list-mutation';

export type TravelNotice = Schemas['TravelNotice'];
export type Trip = Omit<Schemas['CreateTravelNoticeRequest'], 'cardId'>;

export function isNoticeOpen({ status }: TravelNotice): boolean {
  return status === 'scheduled' || status === 'active';
}

/** The cardholder's own notices first; open ones soonest first, then past ones. */
export function useTravelNotices(cardId: string): UseQueryResult<TravelNotice[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.travelNotices.list(cardId),
    queryFn: async () =>
      (await unwrapResponse(api.GET('/travel-notices', { params: { query: { cardId } } }))).items,
  });
}

function useNoticeMutation<Variables>(
  cardId: string,
  mutationFn: (variables: Variables) => Promise<TravelNotice>,
): UseMutationResult<TravelNotice, Error, Variables> {
  return useListMutation({
    mutationFn,
    listKey: queryKeys.travelNotices.list(cardId),
    dependentKeys: [queryKeys.controls.subscriptionChecks(cardId)],
  });
}

/** Updates the notice `noticeId`, or creates one. */
export function useSaveTravelNotice(
  cardId: string,
  noticeId?: string,
): UseMutationResult<TravelNotice, Error, Trip> {
  const api = useApi();
  return useNoticeMutation(cardId, (trip: Trip) =>
    unwrapResponse(
      noticeId === undefined
        ? api.POST('/travel-notices', { body: { cardId, ...trip } })
        : api.PATCH('/travel-notices/{noticeId}', { params: { path: { noticeId } }, body: trip }),
    ),
  );
}

export function useCancelTravelNotice(
  cardId: string,
): UseMutationResult<TravelNotice, Error, string> {
  const api = useApi();
  return useNoticeMutation(cardId, (noticeId: string) =>
    unwrapResponse(api.DELETE('/travel-notices/{noticeId}', { params: { path: { noticeId } } })),
  );
}
