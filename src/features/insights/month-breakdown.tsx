import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthStepper } from '@/shared/ui/month-stepper';
import { QueryView } from '@/shared/ui/query-view';
import { SkeletonRows } from '@/shared/ui/skeleton';
import { Text } from '@/shared/ui/text';

import { EmptyInsights } from './empty-insights';
import type { Insights, InsightsState } from './use-insights';

interface MonthBreakdownProps {
  state: InsightsState;
  grouping: 'category' | 'location';
  chartSkeleton: ReactNode;
  children: (insights: Insights) => ReactNode;
}

/** The month stepper and the states that the category and location tabs share. */
export function MonthBreakdown({
  state,
  grouping,
  chartSkeleton,
  children,
}: MonthBreakdownProps): ReactElement {
  const { t } = useTranslation('insights');
  const { month } = state;
  const skeleton = (
    <>
      {chartSkeleton}
      <SkeletonRows rowCount={4} />
    </>
  );

  return (
    <>
      <MonthStepper
        month={month}
        minMonth={state.firstMonth}
        maxMonth={state.currentMonth}
        onChange={state.setMonth}
      />
      {/* The key replays the chart's animation for each month and card. */}
      <QueryView
        key={`${state.cardId}:${month}`}
        query={state.queries[grouping]}
        skeleton={skeleton}
      >
        {(insights) =>
          insights.items.length === 0 ? (
            <EmptyInsights state={state} insights={insights} month={month} />
          ) : (
            <>
              {children(insights)}
              <Text variant="footnote" className="px-0.5">
                {t('footnote')}
              </Text>
            </>
          )
        }
      </QueryView>
    </>
  );
}
