import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  countDaysBetween,
  type DateRange,
  getMonth,
  getMonthRange,
} from '@/shared/format/calendar-date';
import { capitalizeText } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { Icon } from '@/shared/ui/icon';
import { Money } from '@/shared/ui/money';
import { PressableSurface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

import { useDrillDown } from './use-drill-down';
import type { Insights } from './use-insights';

interface FigureProps {
  label: string;
  cents: number;
  /** A figure that has the whole width sets its label and amount on one line. */
  isFullWidth: boolean;
  onPress: () => void;
}

function Figure({ label, cents, isFullWidth, onPress }: FigureProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <PressableSurface
      accessibilityLabel={`${label}, ${formatMoney(cents)}`}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-1 py-2.5 pl-4 pr-2.5 ${isFullWidth ? '' : 'flex-1'}`}
    >
      <View
        className={`flex-1 ${isFullWidth ? 'flex-row flex-wrap items-center justify-between gap-x-3' : ''}`}
      >
        <Text variant="footnote">{label}</Text>
        <Money cents={cents} />
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </PressableSurface>
  );
}

interface ComparisonFigureProps extends Pick<FigureProps, 'isFullWidth'> {
  cardId: string | undefined;
  comparison: NonNullable<Insights['comparison']>;
}

function ComparisonFigure({
  cardId,
  comparison,
  isFullWidth,
}: ComparisonFigureProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMonth } = useFormatters();
  const { totalCents, startDate, endDate } = comparison;
  const openTransactions = useDrillDown(cardId, { startDate, endDate });
  const month = getMonth(startDate);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const label =
    endDate === getMonthRange(month).endDate
      ? capitalizeText(formatMonth(month))
      : t('comparison.firstDays', { month: formatMonth(month, 'short'), count: dayCount });
  return (
    <Figure
      label={label}
      cents={totalCents}
      isFullWidth={isFullWidth}
      onPress={() => openTransactions(label)}
    />
  );
}

interface RelatedFiguresProps {
  cardId: string | undefined;
  /** The dates that `insights` covers. */
  dates: DateRange;
  insights: Insights;
}

/** The amounts that stand beside the spend: the previous month's, and the pending one. */
export function RelatedFigures({
  cardId,
  dates,
  insights,
}: RelatedFiguresProps): ReactElement | null {
  const { t } = useTranslation('insights');
  const openTransactions = useDrillDown(cardId, dates);
  const isStacked = useStackedLayout();
  const { comparison, pendingCents } = insights;
  if (!comparison && pendingCents === 0) return null;
  const isFullWidth = isStacked || !comparison || pendingCents === 0;

  return (
    <View className={`gap-3 ${isFullWidth ? '' : 'flex-row'}`}>
      {comparison ? (
        <ComparisonFigure cardId={cardId} comparison={comparison} isFullWidth={isFullWidth} />
      ) : null}
      {pendingCents > 0 ? (
        <Figure
          label={t('pending')}
          cents={pendingCents}
          isFullWidth={isFullWidth}
          onPress={() => openTransactions(t('pending'), { status: 'pending' })}
        />
      ) : null}
    </View>
  );
}
