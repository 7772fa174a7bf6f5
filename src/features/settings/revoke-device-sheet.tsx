import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api/error-message';
import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { showToast } from '@/shared/ui/toast';

import { type Device, useRevokeDevice } from './device-queries';

type RevokeDeviceSheetProps = { device: Device; onRevoked(): void; onClose(): void };

export function RevokeDeviceSheet({
  device,
  onRevoked,
  onClose,
}: RevokeDeviceSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const getErrorMessage = useErrorMessage();
  const revocation = useRevokeDevice();
  const name = device.deviceName ?? t('devices.unnamed');

  // Unlike the callbacks of `mutate`, this reports the outcome after the sheet was closed too.
  async function revokeDevice(): Promise<void> {
    try {
      await revocation.mutateAsync(device.id);
      showToast({ type: 'success', message: t('devices.revoke.success', { name }) });
      onRevoked();
    } catch (error) {
      showToast({ type: 'error', message: getErrorMessage(error) });
    }
  }

  return (
    <ConfirmationSheet
      visible
      icon="log-out"
      variant="destructive"
      title={t('devices.revoke.title', { name })}
      message={t('devices.revoke.message')}
      confirmLabel={t('devices.revoke.confirm')}
      loading={revocation.isPending}
      onConfirm={() => void revokeDevice()}
      onClose={onClose}
    />
  );
}
