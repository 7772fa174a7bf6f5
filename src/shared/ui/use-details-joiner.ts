import { joinDetails } from '@/shared/format/text';

import { useStackedLayout } from './use-stacked-layout';

/** Returns `joinDetails`, or under `minWidth` a function that gives each part its own line. */
export function useDetailsJoiner(minWidth?: number): typeof joinDetails {
  const isStacked = useStackedLayout(minWidth);
  return isStacked ? (...parts) => parts.filter(Boolean).join('\n') : joinDetails;
}
