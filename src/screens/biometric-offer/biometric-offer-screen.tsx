import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BiometricFailureNotice } from '@/features/auth/biometric-failure-notice';
import { useBiometricMethod, useEnableBiometricUnlock } from '@/features/auth/use-biometrics';
import { useSession } from '@/shared/session/session-context';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { ScreenFrame } from '@/shared/ui/screen-frame';

export function BiometricOfferScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const method = useBiometricMethod();
  const enableMutation = useEnableBiometricUnlock();
  const setBiometricUnlockEnabled = useSession((state) => state.setBiometricUnlockEnabled);

  return (
    <ScreenFrame
      footer={
        <>
          {method ? (
            <Button
              label={t('biometricOffer.accept', { method: method.name })}
              loading={enableMutation.isPending}
              onPress={enableMutation.mutate}
            />
          ) : null}
          <Button
            variant="text"
            label={t('common:actions.notNow')}
            onPress={() => void setBiometricUnlockEnabled(false)}
          />
        </>
      }
    >
      {method ? (
        <EmptyState
          icon={method.icon}
          title={t('biometricOffer.title', { method: method.name })}
          message={t('biometricOffer.message')}
        />
      ) : null}
      <BiometricFailureNotice result={enableMutation.data} />
    </ScreenFrame>
  );
}
