import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { Badge } from '@/shared/ui/badge';
import { DetailRow } from '@/shared/ui/detail-row';
import { RowGroup } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';

import type { TransactionDetail } from './transaction-queries';

const STATUS_BADGES = {
  pending: { icon: 'time', tone: 'warning' },
  posted: { icon: 'checkmark-circle', tone: 'accent' },
  declined: { icon: 'close-circle', tone: 'danger' },
  reversed: { icon: 'arrow-undo', tone: 'muted' },
} as const;

export function TransactionFacts({
  transaction,
}: {
  transaction: TransactionDetail;
}): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const { formatForeignMoney } = useFormatters();
  const { status, category, channel, isRecurring, descriptor, transactionType } = transaction;
  const { originalAmountMinorUnits, originalCurrency } = transaction;
  const isForeign = originalAmountMinorUnits !== null && originalCurrency !== null;

  return (
    <View>
      <RowGroup>
        <DetailRow
          label={t('detail.status')}
          value={<Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />}
        />
        <DetailRow label={t('detail.category')} value={t(`common:categories.${category}`)} />
        <DetailRow
          label={t('detail.type')}
          value={joinDetails(
            transactionType === 'refund' && t('refund'),
            t(`channels.${channel}`),
            isRecurring && t('recurring'),
          )}
        />
        {isForeign && originalCurrency !== 'USD' ? (
          <DetailRow
            label={t('detail.originalAmount')}
            value={formatForeignMoney(originalAmountMinorUnits, originalCurrency)}
          />
        ) : null}
        {descriptor ? <DetailRow label={t('detail.descriptor')} value={descriptor} /> : null}
      </RowGroup>
      {status === 'pending' || status === 'reversed' ? (
        <Text variant="footnote" className="px-0.5 pb-1 pt-2.5">
          {t(`detail.statusNotes.${status}`)}
        </Text>
      ) : null}
    </View>
  );
}
