import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { DetailRow } from '@/shared/ui/detail-row';
import { RowGroup } from '@/shared/ui/surface';

import type { TransactionDetail } from './transaction-queries';

export function TransactionFacts({
  transaction,
}: {
  transaction: TransactionDetail;
}): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const { formatForeignMoney } = useFormatters();
  const { category, channel, isRecurring, descriptor, transactionType } = transaction;
  const { originalAmountMinorUnits, originalCurrency } = transaction;
  const isForeign = originalAmountMinorUnits !== null && originalCurrency !== null;

  return (
    <RowGroup>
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
  );
}
