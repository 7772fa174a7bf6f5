import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/format/use-formatters';
import { EmptyState } from '@/shared/ui/empty-state';
import { Icon } from '@/shared/ui/icon';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { Section } from '@/shared/ui/section';
import { RowGroup } from '@/shared/ui/surface';
import { useIsOnline } from '@/shared/ui/use-is-online';
import { MIN_WIDE_ROW_WIDTH, useStackedLayout } from '@/shared/ui/use-stacked-layout';

import type { Device } from './device-queries';

type DeviceListProps = { devices: Device[]; onRevoke(device: Device): void };

export function DeviceList({ devices, onRevoke }: DeviceListProps): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const isNarrow = useStackedLayout(MIN_WIDE_ROW_WIDTH);
  const currentDevice = devices.find((device) => device.isCurrent);
  const otherDevices = devices.filter((device) => !device.isCurrent);

  function renderOtherDevice(device: Device): ReactElement {
    const name = device.deviceName ?? t('devices.unnamed');
    const times = [
      t('devices.lastUsedAt', { time: formatDateTime(device.lastUsedAt) }),
      t('devices.signedInAt', { time: formatDateTime(device.createdAt) }),
    ];
    return (
      <ListRow
        key={device.id}
        leading={isNarrow ? null : <IconCircle icon="phone-portrait" tone="muted" />}
        title={name}
        subtitle={times.join('\n')}
        trailing={<Icon name="log-out-outline" size={22} tone="danger" />}
        accessibilityLabel={[t('devices.revoke.label', { name }), ...times].join('. ')}
        disabled={!isOnline}
        onPress={() => onRevoke(device)}
      />
    );
  }

  return (
    <>
      {currentDevice ? (
        <Section title={t('devices.current')}>
          <RowGroup>
            <ListRow
              leading={isNarrow ? null : <IconCircle icon="phone-portrait" />}
              title={currentDevice.deviceName ?? t('devices.unnamed')}
              subtitle={t('devices.signedInAt', { time: formatDateTime(currentDevice.createdAt) })}
            />
          </RowGroup>
        </Section>
      ) : null}
      {otherDevices.length > 0 ? (
        <Section title={t('devices.others')} footnote={t('devices.footnote')}>
          <RowGroup>{otherDevices.map(renderOtherDevice)}</RowGroup>
        </Section>
      ) : (
        <EmptyState
          icon="shield-checkmark"
          title={t('devices.noOthersTitle')}
          message={t('devices.noOthersMessage')}
        />
      )}
    </>
  );
}
