import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { DetailRow } from '@/shared/ui/detail-row';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { Notice } from '@/shared/ui/notice';
import { Sheet } from '@/shared/ui/sheet';
import { RowGroup } from '@/shared/ui/surface';

import type { RecurringItem } from './recurring-queries';

interface RecurringSheetProps extends PropsWithChildren {
  item: RecurringItem;
  onClose: () => void;
}

/** The figures of one item. `children` are its action rows. Mount it to open it. */
export function RecurringSheet({ item, onClose, children }: RecurringSheetProps): ReactElement {
  const { t } = useTranslation('recurring');
  const { formatDate, formatMoney, getLocalDate } = useFormatters();
  const { merchant, frequency, typicalAmountCents, latestCharge, nextExpectedAt } = item;
  const lastChargeText = latestCharge
    ? joinDetails(
        formatMoney(latestCharge.amountCents),
        formatDate(getLocalDate(latestCharge.occurredAt)),
      )
    : t('noCharge');

  return (
    <Sheet
      visible
      title={merchant.name}
      leading={<MerchantAvatar logoUrl={merchant.logoUrl} category={item.category} />}
      onClose={onClose}
    >
      {item.isActive && item.priceRiseCents && latestCharge ? (
        <Notice
          tone="warning"
          icon="trending-up"
          message={t('sheet.priceRise', {
            previous: formatMoney(latestCharge.amountCents - item.priceRiseCents),
            current: formatMoney(latestCharge.amountCents),
          })}
        />
      ) : null}
      <RowGroup>
        {frequency && typicalAmountCents !== null ? (
          <DetailRow
            label={t('sheet.typicalAmount')}
            value={joinDetails(formatMoney(typicalAmountCents), t(`frequencies.${frequency}`))}
          />
        ) : null}
        <DetailRow label={t('sheet.lastCharge')} value={lastChargeText} />
        {nextExpectedAt && item.isActive ? (
          <DetailRow label={t('sheet.nextCharge')} value={formatDate(nextExpectedAt, 'weekday')} />
        ) : null}
      </RowGroup>
      <RowGroup>{children}</RowGroup>
    </Sheet>
  );
}
