import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/api-client';
import { useDestinationName } from '@/shared/destinations/destinations';
import { capitalizeText } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import type { Category } from '@/shared/theme/categories';

export type RuleViolation = Schemas['CardCheckResult']['violations'][number];

export interface ViolationText {
  /** Starts in lower case, to continue a sentence. */
  reason: string;
  /** `reason` as a line of its own. */
  title: string;
  /** The figures or the place. */
  detail?: string;
}

/** Describes a violation for a purchase that was declined (`past`) or would be (`planned`). */
export function useViolationText(
  tense: 'past' | 'planned' = 'past',
): (violation: RuleViolation) => ViolationText {
  const { t } = useTranslation(['cardCheck', 'common']);
  const { formatDistance, formatMoney } = useFormatters();
  const getDestinationName = useDestinationName();

  function getLimitDetail(violation: Schemas['LimitViolation']): string {
    const limit =
      violation.scopeType === 'category'
        ? t('details.categoryLimit', {
            category: t(`common:categories.${violation.scopeValue as Category}`),
          })
        : t('details.merchantLimit');
    const kind = violation.period === 'perTxn' ? 'perTxn' : 'period';
    return t(tense === 'past' ? `details.${kind}` : `details.${kind}Planned`, {
      limit,
      used: formatMoney(violation.usedCents),
      total: formatMoney(violation.limitCents),
      amount: formatMoney(violation.amountCents),
    });
  }

  function getParts(violation: RuleViolation): Omit<ViolationText, 'title'> {
    switch (violation.rule) {
      case 'frozen':
        return { reason: t(tense === 'past' ? 'reasons.frozenThen' : 'reasons.frozen') };
      case 'closed':
      case 'merchant':
      case 'online':
        return { reason: t(`reasons.${violation.rule}`) };
      case 'international':
      case 'region':
        return {
          reason: t(`reasons.${violation.rule}`),
          detail:
            violation.destination === 'US'
              ? t('details.unknownState')
              : t('details.destination', { place: getDestinationName(violation.destination) }),
        };
      case 'nearPhone':
        return {
          reason: t('reasons.nearPhone'),
          detail: t('details.nearPhone', {
            distance: formatDistance(violation.distanceKm),
            radius: formatDistance(violation.radiusKm),
          }),
        };
      case 'category':
        return {
          reason: t('reasons.category', { merchants: t(`blockedMerchants.${violation.category}`) }),
        };
      case 'limit':
        return { reason: t(`reasons.${violation.period}`), detail: getLimitDetail(violation) };
    }
  }

  return (violation) => {
    const parts = getParts(violation);
    return { ...parts, title: capitalizeText(parts.reason) };
  };
}
