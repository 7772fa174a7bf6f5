import { useDestinationName } from '@/shared/destinations/destinations';

import type { Transaction } from './transaction-queries';

/** `Portland, OR` or `Lisbon, Portugal`. Without a city, the state or the country alone. */
export function useLocality({ city, region, country }: Transaction): string {
  const getDestinationName = useDestinationName();
  const area = country === 'US' && region ? region : getDestinationName(country);
  return [city, area].filter(Boolean).join(', ');
}
