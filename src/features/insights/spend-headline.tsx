import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getMonth } from '@/shared/format/calendar-date';
import { useFormatters } from '@/shared/format/use-formatters';
import { Money } from '@/shared/ui/money';
import { Text } from '@/shared/ui/text';

import type { Insights } from './use-insights';

/** From this amount on, the large type is wider than the donut's hole. */
const LONG_AMOUNT_CENTS = 10_000_000;

interface ComparisonTextProps {
  insights: Insights;
  className: string;
}

function ComparisonText({ insights, className }: ComparisonTextProps): ReactElement | null {
  const { t } = useTranslation('insights');
  const { formatMonth, formatPercent } = useFormatters();
  const { comparison, totalCents } = insights;
  // A percentage of nothing, or of a net refund, has no meaning.
  if (!comparison || comparison.totalCents <= 0 || totalCents < 0) return null;

  const percentChange = Math.round((totalCents / comparison.totalCents - 1) * 100);
  const direction = percentChange < 0 ? 'less' : 'more';
  return (
    <Text variant="footnote" tone={percentChange < 0 ? 'accent' : 'muted'} className={className}>
      {t(`comparison.${percentChange === 0 ? 'same' : direction}`, {
        percent: formatPercent(Math.abs(percentChange) / 100),
        month: formatMonth(getMonth(comparison.startDate), 'short'),
      })}
    </Text>
  );
}

interface SpendHeadlineProps {
  insights: Insights;
  /** `centered` fits the donut's hole. */
  layout: 'centered' | 'row';
  onPress: () => void;
}

/** A month's total and its change from the previous month. */
export function SpendHeadline({ insights, layout, onPress }: SpendHeadlineProps): ReactElement {
  const { t } = useTranslation('insights');
  const isCentered = layout === 'centered';
  const isLong = Math.abs(insights.totalCents) >= LONG_AMOUNT_CENTS;
  const rowClass = 'flex-row flex-wrap items-end justify-between gap-x-3';
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-60 ${isCentered ? 'items-center' : rowClass}`}
    >
      <View className={isCentered ? 'items-center' : ''}>
        <Text variant="footnote">{t('spent')}</Text>
        <Money cents={insights.totalCents} variant={isLong ? 'heading' : 'largeTitle'} />
      </View>
      <ComparisonText
        insights={insights}
        className={isCentered ? 'max-w-[132px] text-center' : 'pb-1'}
      />
    </Pressable>
  );
}
