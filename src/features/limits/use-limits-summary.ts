import { useTranslation } from 'react-i18next';

import type { SettingSummary } from '@/shared/ui/setting-summary';

import { useLimits } from './limit-queries';
import { getLimitStatus } from './limit-status';

/** The most urgent fact about a card's limits: `1 limit reached`, `1 near its limit`, `3 limits`. */
export function useLimitsSummary(cardId: string): SettingSummary | undefined {
  const { t } = useTranslation('limits');
  const statuses = useLimits(cardId).data?.map(getLimitStatus);
  if (!statuses) return undefined;

  const reachedCount = statuses.filter((status) => ['reached', 'exceeded'].includes(status)).length;
  const nearCount = statuses.filter((status) => status === 'near').length;
  if (reachedCount > 0) {
    return { text: t('summary.reached', { count: reachedCount }), tone: 'danger' };
  }
  if (nearCount > 0) return { text: t('summary.near', { count: nearCount }), tone: 'warning' };
  return {
    text: statuses.length ? t('summary.all', { count: statuses.length }) : t('summary.none'),
  };
}
