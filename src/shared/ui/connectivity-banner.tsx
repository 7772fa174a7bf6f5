import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/format/use-formatters';

import { StatusBanner } from './status-banner';
import { SupportCallButton } from './support-call-button';

interface ConnectivityBannerProps {
  /** The `dataUpdatedAt` of the screen's main query; 0 when it has no data. */
  updatedAt?: number;
}

/** States that the device is offline and offers the support line, the only way left to freeze. */
export function ConnectivityBanner({ updatedAt }: ConnectivityBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const lines = [
    updatedAt ? t('lastUpdated', { time: formatDateTime(updatedAt) }) : undefined,
    t('offline.callToFreeze'),
  ];

  return (
    <StatusBanner
      icon="cloud-offline"
      title={t('offline.title')}
      message={lines.filter(Boolean).join('\n')}
    >
      <SupportCallButton iconOnly />
    </StatusBanner>
  );
}
