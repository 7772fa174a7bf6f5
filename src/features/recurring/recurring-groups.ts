import type { RecurringItem } from './recurring-queries';

/** In the order of the screen's sections. */
export const RECURRING_GROUPS = [
  'upcoming',
  'cardOnFile',
  'blocked',
  'inactive',
  'ignored',
] as const;
export type RecurringGroup = (typeof RECURRING_GROUPS)[number];

export function getRecurringGroup(item: RecurringItem): RecurringGroup {
  if (item.ignored) return 'ignored';
  if (item.isBlocked) return 'blocked';
  if (item.frequency === null) return 'cardOnFile';
  return item.isActive ? 'upcoming' : 'inactive';
}

/** A merchant may have several series, or none. */
export function getItemKey(item: RecurringItem): string {
  return item.id ?? item.merchantId;
}

export function countSubscriptions(items: readonly RecurringItem[]): number {
  return items.filter((item) => getRecurringGroup(item) === 'upcoming').length;
}

export function countStoringMerchants(items: readonly RecurringItem[]): number {
  return new Set(items.filter((item) => item.storesCard).map((item) => item.merchantId)).size;
}
