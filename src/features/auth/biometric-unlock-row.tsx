import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BiometricResult } from '@/shared/platform/biometrics';
import { useSession } from '@/shared/session/session-context';
import { IconCircle } from '@/shared/ui/icon-circle';
import { SwitchRow } from '@/shared/ui/switch';
import { showToast } from '@/shared/ui/toast';

import { useBiometricMethod, useEnableBiometricUnlock } from './use-biometrics';

export function BiometricUnlockRow(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const method = useBiometricMethod();
  const enableMutation = useEnableBiometricUnlock();
  const isEnabled = useSession((state) => state.isBiometricUnlockEnabled);
  const setEnabled = useSession((state) => state.setBiometricUnlockEnabled);

  function reportFailure(result: BiometricResult): void {
    if (result === 'failed' || result === 'unavailable') {
      showToast({ type: 'error', message: t(`auth:biometrics.${result}`) });
    }
  }

  function handleToggle(isOn: boolean): void {
    if (isOn) {
      enableMutation.mutate(undefined, { onSuccess: reportFailure });
    } else {
      void setEnabled(false);
    }
  }

  return (
    <SwitchRow
      leading={<IconCircle icon={method?.icon ?? 'finger-print'} size="sm" />}
      title={t('biometricUnlock.title')}
      subtitle={
        method === null
          ? t('biometricUnlock.notEnrolled')
          : method && t('biometricUnlock.enrolled', { method: method.name })
      }
      isOn={isEnabled && method !== null}
      disabled={!method || enableMutation.isPending}
      onToggle={handleToggle}
    />
  );
}
