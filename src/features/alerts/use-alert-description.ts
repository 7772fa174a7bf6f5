import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/api-client';
import { formatCardLabel } from '@/shared/format/card-name';
import { useFormatters } from '@/shared/format/use-formatters';
import type { Category } from '@/shared/theme/categories';
import type { IconName } from '@/shared/theme/icon-name';
import type { Tone } from '@/shared/theme/tokens';

import type { Alert } from './alert-queries';

export type AlertLimit = Schemas['LimitAlertDetails'];
type LimitLevel = 'near' | 'reached' | 'exceeded';
type AlertKind = Exclude<Alert['type'], 'overLimit'> | LimitLevel;

const STYLES_BY_KIND: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  suspicious: { icon: 'shield-half', tone: 'warning' },
  walletAdded: { icon: 'wallet', tone: 'warning' },
  declined: { icon: 'close-circle', tone: 'danger' },
  postedWhileBlocked: { icon: 'alert-circle', tone: 'danger' },
  purchase: { icon: 'card', tone: 'accent' },
  locationUnverified: { icon: 'location', tone: 'muted' },
  near: { icon: 'speedometer', tone: 'warning' },
  reached: { icon: 'speedometer', tone: 'danger' },
  exceeded: { icon: 'speedometer', tone: 'danger' },
};

function getAlertKind({ type, details: { limit } }: Alert): AlertKind {
  if (type !== 'overLimit') return type;
  return limit?.usedCents === limit?.limitCents ? 'reached' : (limit?.threshold ?? 'near');
}

export function isAwaitingAnswer({ type, response }: Alert): boolean {
  return response === 'none' && (type === 'suspicious' || type === 'walletAdded');
}

export function getLimitCategory({ scopeType, scopeValue }: AlertLimit): Category | undefined {
  return scopeType === 'category' ? (scopeValue as Category) : undefined;
}

interface AlertDescription {
  kind: AlertKind;
  icon: IconName;
  tone: Tone;
  title: string;
  /** One line of facts: `$412.90 at Volt Electronics`. */
  summary: string;
  /** The category or merchant that an `overLimit` alert's limit applies to. */
  limitScopeName: string;
}

export function useAlertDescription(alert: Alert): AlertDescription {
  const { t } = useTranslation(['alerts', 'common']);
  const { formatMoney } = useFormatters();
  const { details, transaction } = alert;
  const kind = getAlertKind(alert);
  // A risk flag that preceded its transaction has no details of its own.
  const merchant = details.merchantName ?? transaction?.merchant.name;
  const amountCents = details.amountCents ?? transaction?.amountCents;
  const limitCategory = details.limit && getLimitCategory(details.limit);
  const limitScopeName = limitCategory ? t(`common:categories.${limitCategory}`) : (merchant ?? '');

  function getSummary(): string {
    const card = formatCardLabel(alert.card);
    if (details.limit) {
      return t('summaries.limit', {
        scope: limitScopeName,
        used: formatMoney(details.limit.usedCents),
        limit: formatMoney(details.limit.limitCents),
      });
    }
    if (kind === 'walletAdded') {
      return t('summaries.wallet', { card, wallet: t(`wallets.${details.wallet ?? 'unknown'}`) });
    }
    return merchant === undefined || amountCents === undefined
      ? t('summaries.activity', { card })
      : t('summaries.purchase', { amount: formatMoney(amountCents), merchant });
  }

  return {
    ...STYLES_BY_KIND[kind],
    kind,
    title: t(`titles.${isAwaitingAnswer(alert) ? 'question' : kind}`),
    summary: getSummary(),
    limitScopeName,
  };
}
