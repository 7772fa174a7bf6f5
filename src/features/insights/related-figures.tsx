import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMonth, getMonthRange } from '@/shared/format/calendar-date';
import { capitalizeText } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { Icon } from '@/shared/ui/icon';
import { Money } from '@/shared/ui/money';
import { PressableSurface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

import { useDrillDown } from './use-drill-down';
import type { Insights, InsightsState } from './use-insights';

interface FigureProps {
  label: string;
  cents: number;
  onPress: () => void;
}

function Figure({ label, cents, onPress }: FigureProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <PressableSurface
      accessibilityLabel={`${label}, ${formatMoney(cents)}`}
      onPress={onPress}
      className={`flex-row items-center py-2.5 pl-4 pr-2.5 ${useStackedLayout() ? '' : 'flex-1'}`}
    >
      <View className="flex-1">
        <Text variant="footnote">{label}</Text>
        <Money cents={cents} />
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </PressableSurface>
  );
}

interface RelatedFiguresProps {
  state: InsightsState;
  insights: Insights;
}

/** The amounts that stand beside a month's spend: the previous month's, and the pending one. */
export function RelatedFigures({ state, insights }: RelatedFiguresProps): ReactElement | null {
  const { t } = useTranslation('insights');
  const { formatDate, formatMonth } = useFormatters();
  const openTransactions = useDrillDown(state.cardId, state.month);
  const isStacked = useStackedLayout();
  const { comparison, pendingCents } = insights;
  if (!comparison && pendingCents === 0) return null;

  function renderComparison({
    totalCents,
    ...dates
  }: NonNullable<typeof comparison>): ReactElement {
    const month = getMonth(dates.startDate);
    const title = capitalizeText(formatMonth(month, 'longWithYear'));
    const isWholeMonth = dates.endDate === getMonthRange(month).endDate;
    const partialLabel = t('comparison.partialMonth', { date: formatDate(dates.endDate) });
    return (
      <Figure
        label={isWholeMonth ? title : partialLabel}
        cents={totalCents}
        onPress={() => openTransactions(title, dates)}
      />
    );
  }

  return (
    <View className={`gap-3 ${isStacked ? '' : 'flex-row'}`}>
      {comparison ? renderComparison(comparison) : null}
      {pendingCents > 0 ? (
        <Figure
          label={t('pending')}
          cents={pendingCents}
          onPress={() => openTransactions(t('pending'), { status: 'pending' })}
        />
      ) : null}
    </View>
  );
}
