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

export type RecurringOverview = Schemas['RecurringOverview'];
export type RecurringItem = Schemas['RecurringItem'];
type RecurringMerchantUpdate = Schemas['RecurringMerchantUpdate'];

export function useRecurring(cardId: string): UseQueryResult<RecurringOverview> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.recurring.list(cardId),
    queryFn: () => unwrapResponse(api.GET('/recurring', { params: { query: { cardId } } })),
  });
}

export function useUpdateRecurringMerchant(): UseMutationResult<
  RecurringOverview,
  Error,
  RecurringMerchantUpdate
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: RecurringMerchantUpdate) =>
      unwrapResponse(api.PATCH('/recurring', { body })),
    async onSuccess(overview, { cardId }) {
      const queryKey = queryKeys.recurring.list(cardId);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, overview);
    },
  });
}
