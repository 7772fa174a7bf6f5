import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { DEVICE_QUERY_OPTIONS } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useErrorToast } from '@/shared/api/use-error-toast';
import { useAdapters } from '@/shared/platform/adapters';
import type { LocationPermission } from '@/shared/platform/location';

const SHARE_POSITION_KEY = ['sharePosition'];

/** Whether a card follows this phone. Undefined until the server has answered. */
export function useIsPositionUsed(): boolean | undefined {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.controls.positionSharing(),
    queryFn: () => unwrapResponse(api.GET('/me/position')),
    meta: { persist: false },
  });
  return data?.isUsed;
}

/** Read again on each return to the foreground, since the phone's settings can change it. */
export function useLocationPermission(): LocationPermission | undefined {
  const { location } = useAdapters();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: queryKeys.locationPermission.all,
    queryFn: () => location.getPermission(),
    staleTime: 0,
  }).data;
}

export function useRequestLocationPermission(): UseMutationResult<
  LocationPermission,
  Error,
  'foreground' | 'background'
> {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (scope: 'foreground' | 'background') =>
      scope === 'foreground'
        ? location.requestForegroundPermission()
        : location.requestBackgroundPermission(),
    onSuccess: (permission) =>
      queryClient.setQueryData(queryKeys.locationPermission.all, permission),
    onError: showErrorToast,
  });
}

/** Uploads the phone's rounded position. Resolves to false if there is none, or none was stored. */
export function useSharePosition(): UseMutationResult<boolean, Error, void> {
  const api = useApi();
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: SHARE_POSITION_KEY,
    async mutationFn() {
      const body = await location.getCurrentPosition();
      if (body === null) return false;
      const { isUsed } = await unwrapResponse(api.PUT('/me/position', { body }));
      await queryClient.invalidateQueries({ queryKey: queryKeys.controls.all });
      return isUsed;
    },
  });
}

export function useIsSharingPosition(): boolean {
  return useIsMutating({ mutationKey: SHARE_POSITION_KEY }) > 0;
}
