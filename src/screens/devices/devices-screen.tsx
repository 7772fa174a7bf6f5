import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCards } from '@/features/cards/card-queries';
import { DeviceList } from '@/features/settings/device-list';
import { type Device, useDevices } from '@/features/settings/device-queries';
import { RevokeDeviceSheet } from '@/features/settings/revoke-device-sheet';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';
import { showToast } from '@/shared/ui/toast';

import { type FreezeOffer, FreezeOfferSheet } from './freeze-offer-sheet';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const query = useDevices();
  const activeCards = useCards().data?.filter(({ status }) => status === 'active') ?? [];
  const [deviceToRevoke, setDeviceToRevoke] = useState<Device>();
  const [freezeOffer, setFreezeOffer] = useState<FreezeOffer>();

  function handleRevoked(name: string): void {
    setDeviceToRevoke(undefined);
    if (activeCards.length > 0) {
      setFreezeOffer({ deviceName: name, activeCards });
    } else {
      showToast({ type: 'success', message: t('devices.revoke.success', { name }) });
    }
  }

  return (
    <StackScreen
      title={t('devices.title')}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query}>
        {(devices) => <DeviceList devices={devices} onRevoke={setDeviceToRevoke} />}
      </QueryView>
      {deviceToRevoke ? (
        <RevokeDeviceSheet
          device={deviceToRevoke}
          onRevoked={handleRevoked}
          onClose={() => setDeviceToRevoke(undefined)}
        />
      ) : null}
      {freezeOffer ? (
        <FreezeOfferSheet {...freezeOffer} onClose={() => setFreezeOffer(undefined)} />
      ) : null}
    </StackScreen>
  );
}
