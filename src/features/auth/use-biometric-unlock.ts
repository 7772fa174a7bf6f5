import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '@/shared/api/query-keys';
import type { BiometricResult } from '@/shared/platform/biometrics';
import { useSession } from '@/shared/session/session-context';
import { useAppState } from '@/shared/session/use-app-state';

import { type BiometricMethod, useBiometricMethod, useBiometricPrompt } from './use-biometrics';

type BiometricUnlock = {
  isAvailable: boolean;
  method: BiometricMethod | null | undefined;
  /** The outcome of the latest prompt. */
  result: BiometricResult | undefined;
  showPrompt(): void;
};

/** Prompts once by itself. Unlocking needs no network, so the cache opens offline. */
export function useBiometricUnlock(): BiometricUnlock {
  const queryClient = useQueryClient();
  const isEnabled = useSession((state) => state.isBiometricUnlockEnabled);
  const unlockSession = useSession((state) => state.unlockSession);
  const method = useBiometricMethod();
  const {
    mutate: showPrompt,
    isIdle,
    data: result,
  } = useBiometricPrompt(() => {
    unlockSession();
    // Re-validates the token behind the cached screens: a 401 ends the session.
    void queryClient.invalidateQueries({ queryKey: queryKeys.profile.all });
  });

  // The system refuses a prompt from an app that is not active.
  const isActive = useAppState() === 'active';
  const shouldPrompt = isEnabled && Boolean(method) && isActive && isIdle;
  useEffect(() => {
    if (shouldPrompt) {
      showPrompt();
    }
  }, [shouldPrompt, showPrompt]);

  return { isAvailable: isEnabled && method !== null, method, result, showPrompt };
}
