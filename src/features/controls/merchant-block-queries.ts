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

const BLOCK_PATH = '/cards/{cardId}/merchant-blocks/{merchantId}';

export type MerchantBlock = Schemas['MerchantBlock'];

export function useMerchantBlocks(cardId: string): UseQueryResult<MerchantBlock[]> {
  const api = useApi();
  const params = { path: { cardId } };
  return useQuery({
    queryKey: queryKeys.merchantBlocks.list(cardId),
    queryFn: async () =>
      (await unwrapResponse(api.GET('/cards/{cardId}/merchant-blocks', { params }))).items,
  });
}

export function useIsMerchantBlocked(cardId: string, merchantId: string): boolean {
  return (
    useMerchantBlocks(cardId).data?.some(({ merchant }) => merchant.id === merchantId) ?? false
  );
}

/** Takes `true` to block and `false` to unblock, and shows a toast if that fails. */
export function useSetMerchantBlocked(
  cardId: string,
  merchantId: string,
): UseMutationResult<unknown, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const params = { path: { cardId, merchantId } };

  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      isBlocked ? api.PUT(BLOCK_PATH, { params }) : api.DELETE(BLOCK_PATH, { params }),
    onError: showErrorToast,
    async onSettled(_response, error) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.recurring.all });
      void queryClient.invalidateQueries({
        queryKey: queryKeys.controls.subscriptionChecks(cardId),
      });
      const refetch = queryClient.invalidateQueries({ queryKey: queryKeys.merchantBlocks.all });
      // The spinner stays until the list shows the change.
      if (!error) await refetch;
    },
  });
}
