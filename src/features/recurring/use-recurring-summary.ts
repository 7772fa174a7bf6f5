import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/format/use-formatters';
import type { SettingSummary } from '@/shared/ui/setting-summary';

import { countStoringMerchants } from './recurring-groups';
import { useRecurring } from './recurring-queries';

/** One short line for Card detail. Undefined until it has loaded. */
export function useRecurringSummary(cardId: string): SettingSummary | undefined {
  const { t } = useTranslation('recurring');
  const { formatMoney } = useFormatters();
  const { data } = useRecurring(cardId);
  if (!data) return undefined;
  if (data.monthlyTotalCents > 0) {
    return { text: t('summary.monthlyTotal', { amount: formatMoney(data.monthlyTotalCents) }) };
  }
  const count = countStoringMerchants(data.items);
  return { text: count > 0 ? t('storingMerchants', { count }) : t('summary.none') };
}
