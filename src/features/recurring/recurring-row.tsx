import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { capitalizeText, joinDetails } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { Badge } from '@/shared/ui/badge';
import { RowContent } from '@/shared/ui/list-row';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { Money } from '@/shared/ui/money';
import { Text } from '@/shared/ui/text';
import { MIN_WIDE_ROW_WIDTH, useStackedLayout } from '@/shared/ui/use-stacked-layout';

import type { RecurringItem } from './recurring-queries';

/** Returns the main line of the schedule, then the date of the last charge if it is separate. */
function useScheduleParts({ latestCharge, nextExpectedAt, ...item }: RecurringItem): string[] {
  const { t } = useTranslation('recurring');
  const { formatDate, formatMoney, getLocalDate, getToday } = useFormatters();
  if (!latestCharge) return [t('noCharge')];

  const lastDate = formatDate(getLocalDate(latestCharge.occurredAt));
  if (!nextExpectedAt || !item.isActive || item.isBlocked) {
    // The row's amount column already shows `expectedAmountCents`.
    return latestCharge.amountCents === item.expectedAmountCents
      ? [t('lastChargeDate', { date: lastDate })]
      : [t('lastCharge', { amount: formatMoney(latestCharge.amountCents), date: lastDate })];
  }
  return [
    t(nextExpectedAt < getToday() ? 'dueDate' : 'nextDate', { date: formatDate(nextExpectedAt) }),
    t('lastDate', { date: lastDate }),
  ];
}

interface RecurringRowProps {
  item: RecurringItem;
  onPress: () => void;
}

export function RecurringRow({ item, onPress }: RecurringRowProps): ReactElement {
  const { t } = useTranslation('recurring');
  const { formatMoney } = useFormatters();
  const isStacked = useStackedLayout();
  const isNarrow = useStackedLayout(MIN_WIDE_ROW_WIDTH);
  const scheduleParts = useScheduleParts(item);
  const schedule = joinDetails(...scheduleParts);
  const { merchant, expectedAmountCents, priceRiseCents, isActive } = item;
  const frequency = item.frequency && t(`frequencies.${item.frequency}`);
  const storedLabel = item.storesCard && t('cardStored');
  const riseLabel =
    isActive && priceRiseCents ? t('priceRise', { amount: formatMoney(priceRiseCents) }) : null;
  const amount = expectedAmountCents === null ? null : formatMoney(expectedAmountCents);
  const spokenParts = [merchant.name, amount, frequency, schedule, storedLabel, riseLabel];

  return (
    <Pressable
      role="button"
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className="gap-2 px-4 py-3.5 active:bg-foreground/5"
    >
      <View className="flex-row items-center gap-3">
        <RowContent
          title={merchant.name}
          subtitle={isNarrow ? scheduleParts.map(capitalizeText).join('\n') : schedule}
          leading={<MerchantAvatar logoUrl={merchant.logoUrl} category={item.category} />}
          value={
            expectedAmountCents === null ? null : (
              <>
                <Money cents={expectedAmountCents} tone={isActive ? undefined : 'muted'} />
                <Text variant="footnote">{frequency}</Text>
              </>
            )
          }
        />
      </View>
      {storedLabel || riseLabel ? (
        <View className={`flex-row flex-wrap gap-1.5 ${isStacked ? '' : 'pl-[52px]'}`}>
          {storedLabel ? <Badge icon="key" label={storedLabel} /> : null}
          {riseLabel ? <Badge icon="trending-up" tone="warning" label={riseLabel} /> : null}
        </View>
      ) : null}
    </Pressable>
  );
}
