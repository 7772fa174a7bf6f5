import type { Tone } from '@/shared/theme/tokens';

import type { SpendLimit } from './limit-queries';

export type LimitStatus = 'available' | 'near' | 'reached' | 'exceeded';

export const LIMIT_STATUS_TONES: Record<LimitStatus, Tone> = {
  available: 'accent',
  near: 'warning',
  reached: 'danger',
  exceeded: 'danger',
};

/** A tip or a late clearing can take `usedCents` above the limit. */
export function getLimitStatus({ usedCents, amountCents, isNearLimit }: SpendLimit): LimitStatus {
  if (usedCents > amountCents) return 'exceeded';
  if (usedCents === amountCents) return 'reached';
  return isNearLimit ? 'near' : 'available';
}
