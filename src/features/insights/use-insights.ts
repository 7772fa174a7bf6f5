import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';
import type { paths } from '@/shared/api/schema';
import {
  type CalendarMonth,
  type DateRange,
  getMonth,
  getMonthRange,
} from '@/shared/format/calendar-date';
import { useFormatters } from '@/shared/format/use-formatters';

export type Insights = Schemas['Insights'];
export type InsightItem = Schemas['InsightItem'];

type InsightQuery = paths['/insights']['get']['parameters']['query'];
export type InsightGrouping = InsightQuery['groupBy'];

export interface InsightsState {
  /** Undefined selects all cards. */
  cardId: string | undefined;
  currentMonth: CalendarMonth;
  /** The month of the first posted transaction, undefined until a response has told it. */
  firstMonth: CalendarMonth | undefined;
  /** The month of the category and location tabs. */
  month: CalendarMonth;
  monthDates: DateRange;
  setMonth: (month: CalendarMonth) => void;
  queries: Record<InsightGrouping, UseQueryResult<Insights>>;
  refetchAll: () => Promise<unknown>;
}

function useInsightQuery(query: InsightQuery): UseQueryResult<Insights> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.insights.summary(query),
    queryFn: () => unwrapResponse(api.GET('/insights', { params: { query } })),
  });
}

/** Loads all three tabs at once, so that each opens instantly and is cached for offline use. */
export function useInsights(cardId: string | undefined): InsightsState {
  const currentMonth = getMonth(useFormatters().getToday());
  // Undefined follows the current month past midnight of its last day.
  const [selectedMonth, setMonth] = useState<CalendarMonth>();
  const month = selectedMonth ?? currentMonth;

  const monthDates = getMonthRange(month);
  const { endDate } = getMonthRange(currentMonth);
  const queries = {
    category: useInsightQuery({ cardId, groupBy: 'category', ...monthDates }),
    location: useInsightQuery({ cardId, groupBy: 'location', ...monthDates }),
    month: useInsightQuery({ cardId, groupBy: 'month', endDate }),
  };
  const insights = queries.month.data ?? queries.category.data;

  return {
    cardId,
    currentMonth,
    firstMonth: insights && getMonth(insights.firstPostedDate ?? endDate),
    month,
    monthDates,
    setMonth,
    queries,
    refetchAll: () => Promise.all(Object.values(queries).map((query) => query.refetch())),
  };
}
