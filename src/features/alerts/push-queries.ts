import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi } from '@/shared/api/api-context';
import { DEVICE_QUERY_OPTIONS } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useAdapters } from '@/shared/platform/adapters';
import type { PermissionState } from '@/shared/platform/permission';

const OFFER_DISMISSED_STORAGE_KEY = 'isPushOfferDismissed';

/** Why pushes do not reach this device. */
export type PushProblem = Exclude<PermissionState, 'granted'> | 'failed';

interface PushRegistration {
  problem: PushProblem | undefined;
  isRegistering: boolean;
  retryRegistration(): void;
}

/**
 * Registers the device's token with the server once the permission is granted. As queries, the
 * permission is read again on return from the system settings, and a failed registration is
 * repeated on reconnect and on return to the foreground.
 */
export function usePushRegistration(): PushRegistration {
  const api = useApi();
  const { push } = useAdapters();
  const { data: permission } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: queryKeys.push.permission(),
    queryFn: () => push.getPermission(),
    staleTime: 0,
  });
  const registration = useQuery({
    queryKey: queryKeys.push.registration(),
    async queryFn() {
      const body = await push.registerToken();
      await api.PUT('/me/push-token', { body });
      return body;
    },
    enabled: permission === 'granted',
    staleTime: Infinity,
    meta: { persist: false },
  });

  // A retry resets the status, and the problem stays until it has succeeded.
  const hasFailed = registration.errorUpdateCount > 0 && !registration.isSuccess;
  const registrationProblem = hasFailed ? 'failed' : undefined;
  return {
    problem: permission === 'granted' ? registrationProblem : permission,
    isRegistering: registration.isFetching,
    retryRegistration: () => void registration.refetch(),
  };
}

export function useRequestPushPermission(): UseMutationResult<PermissionState, Error, void> {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(queryKeys.push.permission(), permission),
  });
}

/** `isDismissed` is true until the stored choice is known, so that the offer never flashes. */
export function usePushOfferDismissal(): { isDismissed: boolean; dismissOffer(): void } {
  const queryClient = useQueryClient();
  const { data: isDismissed = true } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: queryKeys.push.offer(),
    queryFn: async () => (await AsyncStorage.getItem(OFFER_DISMISSED_STORAGE_KEY)) !== null,
  });
  return {
    isDismissed,
    dismissOffer() {
      queryClient.setQueryData(queryKeys.push.offer(), true);
      void AsyncStorage.setItem(OFFER_DISMISSED_STORAGE_KEY, 'true');
    },
  };
}
