import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { DEVICE_QUERY_OPTIONS } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useAdapters } from '@/shared/platform/adapters';
import type { BiometricResult, BiometricType } from '@/shared/platform/biometrics';
import { useSession } from '@/shared/session/session-context';
import type { IconName } from '@/shared/theme/icon-name';

export type BiometricMethod = { name: string; icon: IconName };

/** Apple requires its own names for its sensors. */
const APPLE_NAMES: Partial<Record<BiometricType, string>> = {
  face: 'Face ID',
  fingerprint: 'Touch ID',
};

/** Returns null when the device has no biometric enrolled, and undefined until that is known. */
export function useBiometricMethod(): BiometricMethod | null | undefined {
  const { t } = useTranslation('auth');
  const { biometrics } = useAdapters();
  const { data: type } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: queryKeys.biometrics.all,
    queryFn: () => biometrics.getEnrolledType(),
    // The enrollment can change in the system settings.
    staleTime: 0,
  });
  if (!type) {
    return type;
  }
  const appleName = Platform.OS === 'ios' ? APPLE_NAMES[type] : undefined;
  return {
    name: appleName ?? t(`biometrics.names.${type}`),
    icon: type === 'face' ? 'scan' : 'finger-print',
  };
}

type BiometricPromptMutation = UseMutationResult<BiometricResult, Error, void>;

/** Shows the system prompt on `mutate`, and calls `onRecognized` if it succeeds. */
export function useBiometricPrompt(onRecognized: () => unknown): BiometricPromptMutation {
  const { t } = useTranslation(['auth', 'common']);
  const { biometrics } = useAdapters();
  return useMutation({
    mutationFn: () =>
      biometrics.authenticate({
        message: t('biometrics.prompt'),
        cancelLabel: t('common:actions.cancel'),
      }),
    onSuccess: (result) => (result === 'success' ? onRecognized() : undefined),
  });
}

/** Turns biometric unlock on after one successful prompt, which shows that it will work. */
export function useEnableBiometricUnlock(): BiometricPromptMutation {
  const setBiometricUnlockEnabled = useSession((state) => state.setBiometricUnlockEnabled);
  return useBiometricPrompt(() => setBiometricUnlockEnabled(true));
}
