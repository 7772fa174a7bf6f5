import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CalendarMonth, getMonth, getMonthRange } from '@/shared/format/calendar-date';
import { capitalizeText } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { Money } from '@/shared/ui/money';
import { QueryView } from '@/shared/ui/query-view';
import { Section } from '@/shared/ui/section';
import { Skeleton, SkeletonRows } from '@/shared/ui/skeleton';
import { RowGroup, Surface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';

import { BarChart, ReferenceLineKey } from './bar-chart';
import { EmptyInsights } from './empty-insights';
import { InsightRow } from './insight-row';
import { RelatedFigures } from './related-figures';
import { useDrillDown } from './use-drill-down';
import type { Insights, InsightsState } from './use-insights';

interface TrendProps {
  state: InsightsState;
  insights: Insights;
}

function TrendHeadline({ state, insights }: TrendProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMoney, formatMonth } = useFormatters();
  const { items, monthlyAverageCents } = insights;
  return (
    <View accessible className="gap-1">
      <Text variant="overline">{t('trend.soFar', { month: formatMonth(state.currentMonth) })}</Text>
      <Money variant="display" cents={items[items.length - 1]?.amountCents ?? 0} />
      {monthlyAverageCents !== null && monthlyAverageCents > 0 ? (
        <View className="flex-row items-center gap-2">
          <ReferenceLineKey />
          <Text variant="footnote" className="shrink">
            {t('trend.average', { amount: formatMoney(monthlyAverageCents) })}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

function Trend({ state, insights }: TrendProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMoney, formatMonth } = useFormatters();
  const dates = {
    startDate: getMonthRange(insights.items[0]?.groupKey ?? state.currentMonth).startDate,
    endDate: getMonthRange(state.currentMonth).endDate,
  };
  const openTransactions = useDrillDown(state.cardId, dates);
  const getTitle = (month: CalendarMonth): string =>
    capitalizeText(formatMonth(month, 'longWithYear'));
  const openMonth = (month: CalendarMonth): void =>
    openTransactions(getTitle(month), getMonthRange(month));

  const firstMonth = getMonth(insights.firstPostedDate ?? '');
  const listedItems = insights.items.filter(({ groupKey }) => groupKey >= firstMonth).reverse();

  return (
    <>
      <Surface className="gap-5 p-4">
        <TrendHeadline state={state} insights={insights} />
        <BarChart
          key={state.cardId}
          referenceAmount={insights.monthlyAverageCents ?? 0}
          bars={insights.items.map(({ groupKey: month, amountCents }) => ({
            key: month,
            amount: amountCents,
            label: formatMonth(month, 'narrow'),
            accessibilityLabel: `${getTitle(month)}, ${formatMoney(amountCents)}`,
            isCurrent: month === state.currentMonth,
            onPress: () => openMonth(month),
          }))}
        />
      </Surface>
      <RelatedFigures cardId={state.cardId} dates={dates} insights={insights} />
      <Section
        title={t('trend.history')}
        trailing={formatMoney(insights.totalCents)}
        footnote={t('footnote')}
      >
        <RowGroup>
          {listedItems.map((item) => (
            <InsightRow
              key={item.groupKey}
              item={item}
              title={getTitle(item.groupKey)}
              onPress={() => openMonth(item.groupKey)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function TrendTab({ state }: { state: InsightsState }): ReactElement {
  const skeleton = (
    <>
      <Skeleton className="h-80 rounded-card" />
      <SkeletonRows rowCount={4} />
    </>
  );
  return (
    <QueryView query={state.queries.month} skeleton={skeleton}>
      {(insights) =>
        insights.items.some((item) => item.purchaseCount > 0 || item.amountCents !== 0) ? (
          <Trend state={state} insights={insights} />
        ) : (
          <EmptyInsights state={state} insights={insights} />
        )
      }
    </QueryView>
  );
}
