import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';
import { useErrorToast } from '@/shared/api/use-error-toast';
import { useListMutation } from '@/shared/api/use-list-mutation';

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
  const showErrorToast = useErrorToast();
  const params = { path: { cardId, merchantId } };

  return useListMutation({
    mutationFn: (isBlocked: boolean) =>
      isBlocked ? api.PUT(BLOCK_PATH, { params }) : api.DELETE(BLOCK_PATH, { params }),
    onError: showErrorToast,
    listKey: queryKeys.merchantBlocks.list(cardId),
    dependentKeys: [queryKeys.recurring.all, queryKeys.controls.subscriptionChecks(cardId)],
  });
}
