import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { capitalizeText } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { Surface } from '@/shared/ui/surface';
import { useDetailsJoiner } from '@/shared/ui/use-details-joiner';
import { MIN_WIDE_ROW_WIDTH } from '@/shared/ui/use-stacked-layout';

import type { Alert } from './alert-queries';

/** The device and wallet of a `walletAdded` alert. */
export function AddedWallet({ alert: { details, createdAt } }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatDateTime } = useFormatters();
  const joinDetails = useDetailsJoiner(MIN_WIDE_ROW_WIDTH);
  const walletName = capitalizeText(t(`wallets.${details.wallet ?? 'unknown'}`));
  return (
    <Surface>
      <ListRow
        title={details.walletDeviceName ?? t('review.unknownDevice')}
        subtitle={joinDetails(walletName, formatDateTime(createdAt))}
        leading={<IconCircle icon="phone-portrait" tone="muted" />}
      />
    </Surface>
  );
}
