import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api/error-message';
import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { Notice } from '@/shared/ui/notice';

import { type Device, useRevokeDevice } from './device-queries';

type RevokeDeviceSheetProps = {
  device: Device;
  onRevoked(deviceName: string): void;
  onClose(): void;
};

export function RevokeDeviceSheet({
  device,
  onRevoked,
  onClose,
}: RevokeDeviceSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const getErrorMessage = useErrorMessage();
  const revocation = useRevokeDevice();
  const name = device.deviceName ?? t('devices.unnamed');

  return (
    <ConfirmationSheet
      visible
      icon="log-out"
      variant="destructive"
      title={t('devices.revoke.title', { name })}
      message={t('devices.revoke.message')}
      confirmLabel={t('devices.revoke.confirm')}
      loading={revocation.isPending}
      onConfirm={() => revocation.mutate(device.id, { onSuccess: () => onRevoked(name) })}
      onClose={onClose}
    >
      {revocation.isError ? (
        <Notice tone="danger" message={getErrorMessage(revocation.error)} />
      ) : null}
    </ConfirmationSheet>
  );
}
