import type { UpcomingCharge } from '@/shared/subscriptions/upcoming-charge';

import { useRecurring } from './recurring-queries';

/**
 * The next charge of each active series, soonest first. Undefined until it has loaded. Ignored
 * merchants are included, since they keep charging; blocked ones are not.
 */
export function useUpcomingCharges(cardId: string): UpcomingCharge[] | undefined {
  return useRecurring(cardId).data?.items.flatMap((item) => {
    const { merchant, expectedAmountCents: amountCents, nextExpectedAt: date } = item;
    if (!item.isActive || item.isBlocked || !date || amountCents === null) return [];
    return [{ merchantName: merchant.name, amountCents, date }];
  });
}
