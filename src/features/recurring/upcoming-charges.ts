import type { CalendarDate } from '@/shared/format/calendar-date';

import { type RecurringItem, useRecurring } from './recurring-queries';

export interface UpcomingCharge extends Pick<
  RecurringItem,
  'merchantId' | 'merchant' | 'category' | 'channel'
> {
  id: string;
  merchantName: string;
  amountCents: number;
  /** In the past for a charge that is late. */
  date: CalendarDate;
}

/** Ignored merchants are included, since they keep charging; blocked ones are not. */
export function listUpcomingCharges(items: readonly RecurringItem[]): UpcomingCharge[] {
  return items.flatMap((item) => {
    const { id, merchantId, merchant, category, channel } = item;
    const { expectedAmountCents: amountCents, nextExpectedAt: date } = item;
    if (!item.isActive || item.isBlocked || !id || !date || amountCents === null) return [];
    const merchantName = merchant.name;
    return [{ id, merchantId, merchant, merchantName, category, channel, amountCents, date }];
  });
}

/** The next charge of each active series, soonest first. Undefined until it has loaded. */
export function useUpcomingCharges(cardId: string): UpcomingCharge[] | undefined {
  const { data } = useRecurring(cardId);
  return data && listUpcomingCharges(data.items);
}
