import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';
import { getDeviceLanguage, getDeviceTimeZone } from '@/shared/i18n/locale';
import { useAdapters } from '@/shared/platform/adapters';
import { useSession } from '@/shared/session/session-context';

import { getDeviceId } from './device-id';

type Mutation<Body extends keyof Schemas, Data = unknown> = UseMutationResult<
  Data,
  Error,
  Schemas[Body]
>;

export type CodeVerification = Mutation<'CodeRequest'>;

export function useRequestSignInCode(): Mutation<'LoginRequest', Schemas['Challenge']> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => unwrapResponse(api.POST('/auth/login', { body })) });
}

/** Starts the session, which replaces the sign-in screens. */
export function useVerifySignInCode(): CodeVerification {
  const api = useApi();
  const { deviceName } = useAdapters();
  const startSession = useSession((state) => state.startSession);
  return useMutation({
    async mutationFn(codeRequest) {
      const body = {
        ...codeRequest,
        deviceName,
        deviceId: await getDeviceId(),
        timeZone: getDeviceTimeZone(),
        language: getDeviceLanguage(),
      };
      const { token } = await unwrapResponse(api.POST('/auth/verify', { body }));
      await startSession(token);
    },
  });
}

export function useUnlockWithPassword(): Mutation<'UnlockRequest'> {
  const api = useApi();
  const unlockSession = useSession((state) => state.unlockSession);
  return useMutation({
    mutationFn: (body) => api.POST('/auth/unlock', { body }),
    onSuccess: unlockSession,
  });
}

export function useChangePassword(): Mutation<'PasswordChangeRequest'> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.POST('/auth/password', { body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.devices.all }),
  });
}

export function useRequestResetCode(): Mutation<'PasswordResetRequest', Schemas['Challenge']> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/auth/password-reset', { body })),
  });
}

export function useVerifyResetCode(): CodeVerification {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.POST('/auth/password-reset/verify', { body }) });
}

export function useResetPassword(): Mutation<'PasswordResetCompletion'> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.POST('/auth/password-reset/complete', { body }) });
}

export function useResendCode(): Mutation<'ChallengeRequest'> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.POST('/auth/resend', { body }) });
}
