import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
  getMonth,
  getMonthRange,
} from '@/shared/format/calendar-date';
import type { TransactionFilter } from '@/shared/routes/routes';

export const FILTER_GROUPS = ['category', 'dates', 'status'] as const;
export type FilterGroup = (typeof FILTER_GROUPS)[number];

export const STATUSES = ['pending', 'posted', 'declined', 'reversed'] as const;

export const DATE_PRESETS = ['last7Days', 'thisMonth', 'lastMonth', 'last90Days'] as const;
type DatePreset = (typeof DATE_PRESETS)[number];

/** Spread over a filter, each value removes one group. */
export const EMPTY_GROUPS: Record<FilterGroup, TransactionFilter> = {
  category: { category: undefined },
  dates: { startDate: undefined, endDate: undefined },
  status: { status: undefined },
};

export function getPresetRange(preset: DatePreset, today: CalendarDate): DateRange {
  switch (preset) {
    case 'last7Days':
      return { startDate: addDays(today, -6), endDate: today };
    case 'last90Days':
      return { startDate: addDays(today, -89), endDate: today };
    case 'thisMonth':
      return getMonthRange(getMonth(today));
    case 'lastMonth':
      return getMonthRange(addMonths(getMonth(today), -1));
  }
}

export function findDatePreset(
  { startDate, endDate }: TransactionFilter,
  today: CalendarDate,
): DatePreset | undefined {
  return DATE_PRESETS.find((preset) => {
    const range = getPresetRange(preset, today);
    return range.startDate === startDate && range.endDate === endDate;
  });
}

/** An empty selection becomes undefined, so that it shares the unfiltered list's cache. */
export function toggleCategory(
  filter: TransactionFilter,
  category: NonNullable<TransactionFilter['category']>[number],
): TransactionFilter {
  const selected = filter.category ?? [];
  const categories = selected.includes(category)
    ? selected.filter((other) => other !== category)
    : [...selected, category];
  return { ...filter, category: categories.length > 0 ? categories : undefined };
}

/** Counts the removable chips: every filter but the card and the search. */
export function countFilters(filter: TransactionFilter): number {
  const { category = [], startDate, endDate, status, locationKey, merchantId } = filter;
  const others = [startDate ?? endDate, status, locationKey?.length, merchantId];
  return category.length + others.filter(Boolean).length;
}
