import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type ApiClient, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { DEVICE_QUERY_OPTIONS } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useAdapters } from '@/shared/platform/adapters';
import type { WalletProvisioner, WalletStatus } from '@/shared/platform/wallet';

const PENDING_REFETCH_INTERVAL_MS = 5000;

export function createWalletDetailQuery(api: ApiClient, cardId: string) {
  return queryOptions({
    queryKey: queryKeys.wallet.detail(cardId),
    queryFn: () =>
      unwrapResponse(api.GET('/cards/{cardId}/wallet', { params: { path: { cardId } } })),
  });
}

/** Connects the device's wallet to the server. Payloads pass through and are never cached. */
export function useWalletProvisioner(): WalletProvisioner {
  const api = useApi();
  const queryClient = useQueryClient();
  const { createWalletProvisioner } = useAdapters();

  return useMemo(
    () =>
      createWalletProvisioner({
        getCardDetails: (cardId) =>
          queryClient.ensureQueryData(createWalletDetailQuery(api, cardId)),
        createApplePayload: (cardId, body) =>
          unwrapResponse(
            api.POST('/cards/{cardId}/wallet/apple', {
              params: { path: { cardId } },
              body,
            }),
          ),
        createGooglePayload: (cardId, body) =>
          unwrapResponse(
            api.POST('/cards/{cardId}/wallet/google', {
              params: { path: { cardId } },
              body,
            }),
          ),
      }),
    [api, createWalletProvisioner, queryClient],
  );
}

/** Undefined until the device has answered. */
export function useIsWalletSupported(): boolean | undefined {
  const provisioner = useWalletProvisioner();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: queryKeys.wallet.support(),
    queryFn: () => provisioner.isSupported(),
  }).data;
}

/** The card's status on this device. `Card.inWallet` also counts the user's other devices. */
export function useWalletStatus(cardId: string): UseQueryResult<WalletStatus> {
  const provisioner = useWalletProvisioner();
  const isSupported = useIsWalletSupported();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: queryKeys.wallet.status(cardId),
    queryFn: () => provisioner.getStatus(cardId),
    enabled: isSupported === true,
    // The user can activate or remove the card in the wallet app at any time.
    staleTime: 0,
    refetchInterval: ({ state }) => state.data === 'pending' && PENDING_REFETCH_INTERVAL_MS,
  });
}
