import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';
import { useErrorToast } from '@/shared/api/use-error-toast';

export type Override = Schemas['OverrideResponse'];

/** The newest current override of a declined transaction, or null. */
export function useOverride(
  cardId: string,
  transactionId: string,
): UseQueryResult<Override | null> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.overrides.list(cardId),
    queryFn: () => unwrapResponse(api.GET('/overrides', { params: { query: { cardId } } })),
    select: ({ items }) => items.find((item) => item.transactionId === transactionId) ?? null,
    meta: { persist: false },
  });
}

function useOverrideMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  return useMutation<unknown, Error, Variables>({
    mutationFn,
    onError: showErrorToast,
    // Also after an error: the server may have applied a change whose response was lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.overrides.all }),
  });
}

export function useCreateOverride(): UseMutationResult<unknown, Error, Schemas['OverrideRequest']> {
  const api = useApi();
  return useOverrideMutation((body) => unwrapResponse(api.POST('/overrides', { body })));
}

export function useCancelOverride(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useOverrideMutation((overrideId) =>
    unwrapResponse(api.DELETE('/overrides/{overrideId}', { params: { path: { overrideId } } })),
  );
}
