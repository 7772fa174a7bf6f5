import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/api-client';
import { useFormatters } from '@/shared/format/use-formatters';

const MAX_NAMED_CHARGE_COUNT = 3;

type Charges = readonly Schemas['SubscriptionCharge'][];

/** Returns a function that names the subscriptions that a rule stops, or undefined for none. */
export function useDeclinedChargesText(): (charges: Charges) => string | undefined {
  const { t } = useTranslation('controls');
  const { formatDate, formatList, formatMoney } = useFormatters();

  return (charges) => {
    if (charges.length === 0) return undefined;
    const names = charges.slice(0, MAX_NAMED_CHARGE_COUNT).map((charge) =>
      t('subscriptions.charge', {
        merchant: charge.merchantName,
        amount: formatMoney(charge.amountCents),
        date: formatDate(charge.dueDate),
      }),
    );
    const otherCount = charges.length - names.length;
    if (otherCount > 0) names.push(t('subscriptions.others', { count: otherCount }));
    return t('subscriptions.declined', { charges: formatList(names) });
  };
}
