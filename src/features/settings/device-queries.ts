import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { hasErrorCode } from '@/shared/api/api-error';
import { queryKeys } from '@/shared/api/query-keys';

export type Device = Schemas['DeviceSession'];

/** The signed-in devices: this one, then the most recently used. */
export function useDevices(): UseQueryResult<Device[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.devices.all,
    queryFn: async () => (await unwrapResponse(api.GET('/sessions'))).items,
    staleTime: 0,
  });
}

export function useRevokeDevice(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(sessionId: string) {
      try {
        await api.DELETE('/sessions/{sessionId}', { params: { path: { sessionId } } });
      } catch (error) {
        // The device is already signed out, perhaps by an attempt whose response was lost.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
    },
    onSuccess(_, sessionId) {
      queryClient.setQueryData<Device[]>(queryKeys.devices.all, (devices) =>
        devices?.filter(({ id }) => id !== sessionId),
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.devices.all });
    },
  });
}
