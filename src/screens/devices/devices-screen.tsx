import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCards } from '@/features/cards/card-queries';
import { DeviceList } from '@/features/settings/device-list';
import { type Device, useDevices } from '@/features/settings/device-queries';
import { RevokeDeviceSheet } from '@/features/settings/revoke-device-sheet';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';

import { FreezeOfferSheet } from './freeze-offer-sheet';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const query = useDevices();
  const activeCards = useCards().data?.filter(({ status }) => status === 'active') ?? [];
  const [deviceToRevoke, setDeviceToRevoke] = useState<Device>();
  const [isFreezeOffered, setIsFreezeOffered] = useState(false);

  function handleRevoked(): void {
    setDeviceToRevoke(undefined);
    setIsFreezeOffered(true);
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
      {isFreezeOffered && activeCards.length > 0 ? (
        <FreezeOfferSheet activeCards={activeCards} onClose={() => setIsFreezeOffered(false)} />
      ) : null}
    </StackScreen>
  );
}
