import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import type { Category } from '@/shared/theme/categories';
import { useTheme } from '@/shared/theme/use-theme';
import { CategoryIcon } from '@/shared/ui/category-icon';
import { RowGroup } from '@/shared/ui/surface';

import { DonutChart } from './donut-chart';
import { DONUT_SIZE, RING_WIDTH } from './donut-geometry';
import { InsightRow } from './insight-row';
import { MonthBreakdown } from './month-breakdown';
import { RelatedFigures } from './related-figures';
import { SpendHeadline } from './spend-headline';
import { useDrillDown } from './use-drill-down';
import type { Insights, InsightsState } from './use-insights';

const MIN_SHARE = 0.01;
/** Above this font scale, the total overflows the donut's hole. */
const MAX_FONT_SCALE_FOR_CENTERED_TOTAL = 1.15;

interface CategoryBreakdownProps {
  state: InsightsState;
  insights: Insights;
}

function CategoryBreakdown({ state, insights }: CategoryBreakdownProps): ReactElement {
  const { t } = useTranslation(['insights', 'common']);
  const { formatPercent } = useFormatters();
  const { getCategoryColor } = useTheme();
  const openTransactions = useDrillDown(state.cardId, state.monthDates);
  const isTotalAbove = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_CENTERED_TOTAL;

  // A category with a net refund is listed, and has no slice and no share.
  const chartedCents = insights.items.reduce((sum, item) => sum + Math.max(item.amountCents, 0), 0);

  function formatShare(cents: number): string {
    const share = cents / chartedCents;
    const percent = formatPercent(Math.max(share, MIN_SHARE));
    return share < MIN_SHARE ? t('smallShare', { percent }) : percent;
  }

  const rows = insights.items.map((item) => {
    const category = item.groupKey as Category;
    const title = t(`common:categories.${category}`);
    const share = item.amountCents > 0 ? formatShare(item.amountCents) : undefined;
    const onPress = (): void => openTransactions(title, { category: [category] });
    return { item, category, title, share, onPress };
  });
  const chartedRows = rows.filter(({ share }) => share !== undefined);
  const shares = chartedRows.map(({ title, share }) => `${title} ${share}`).join(', ');

  return (
    <>
      <View className="items-center justify-center gap-3 pb-1">
        <View className={isTotalAbove ? 'self-stretch' : 'absolute z-10'}>
          <SpendHeadline
            insights={insights}
            layout={isTotalAbove ? 'row' : 'centered'}
            onPress={() => openTransactions()}
          />
        </View>
        <DonutChart
          accessibilityLabel={t('category.chart', { shares })}
          slices={chartedRows.map(({ item, category, onPress }) => ({
            key: category,
            amount: item.amountCents,
            color: getCategoryColor(category),
            onPress,
          }))}
        />
      </View>
      <RelatedFigures cardId={state.cardId} dates={state.monthDates} insights={insights} />
      <RowGroup>
        {rows.map(({ item, category, title, share, onPress }) => (
          <InsightRow
            key={category}
            item={item}
            title={title}
            detail={share}
            leading={<CategoryIcon category={category} />}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function CategoryTab({ state }: { state: InsightsState }): ReactElement {
  const chartSkeleton = (
    <View
      className="mb-1 self-center rounded-full border-border"
      style={{ width: DONUT_SIZE, height: DONUT_SIZE, borderWidth: RING_WIDTH }}
    />
  );
  return (
    <MonthBreakdown state={state} grouping="category" chartSkeleton={chartSkeleton}>
      {(insights) => <CategoryBreakdown state={state} insights={insights} />}
    </MonthBreakdown>
  );
}
