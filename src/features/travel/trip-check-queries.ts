import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';

import type { TravelNotice } from './travel-queries';

/** What a traveller typically pays for. */
const SAMPLE_PURCHASES = [
  { key: 'hotel', category: 'travel', channel: 'inPerson', amountCents: 30_000 },
  { key: 'meal', category: 'restaurants', channel: 'inPerson', amountCents: 5000 },
  { key: 'ride', category: 'transport', channel: 'online', amountCents: 3000 },
  { key: 'fuel', category: 'gas', channel: 'inPerson', amountCents: 5000 },
  { key: 'groceries', category: 'grocery', channel: 'inPerson', amountCents: 5000 },
  { key: 'cash', category: 'atm', channel: 'atm', amountCents: 10_000 },
] as const;

export type TripCheckItem = (typeof SAMPLE_PURCHASES)[number] &
  Pick<Schemas['CardCheckResult'], 'violations'>;

/**
 * Asks the server about each sample purchase on the trip's next day. The notice covers all of its
 * destinations alike, so the first one stands for the rest.
 */
export function useTripCheck(notice: TravelNotice): UseQueryResult<TripCheckItem[]> {
  const api = useApi();
  const { cardId, destinations, startDate, status } = notice;
  const trip = { destination: destinations[0], date: status === 'active' ? null : startDate };

  async function checkPurchase(sample: (typeof SAMPLE_PURCHASES)[number]): Promise<TripCheckItem> {
    const { category, channel, amountCents } = sample;
    const body = { ...trip, category, channel, amountCents, isRecurring: false };
    const { violations } = await unwrapResponse(
      api.POST('/cards/{cardId}/check', { params: { path: { cardId } }, body }),
    );
    return { ...sample, violations };
  }

  return useQuery({
    queryKey: queryKeys.cardChecks.trip({ cardId, ...trip }),
    queryFn: () => Promise.all(SAMPLE_PURCHASES.map(checkPurchase)),
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
}
