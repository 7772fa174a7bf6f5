import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import type { SettingSummary } from '@/shared/ui/setting-summary';

import { isSuspiciousOnly, useAlertPreferences } from './preference-queries';
import { usePushRegistration } from './push-queries';

/** One line for the Settings row: the chosen kinds of alert, or that pushes are off. */
export function useAlertPreferencesSummary(): SettingSummary | undefined {
  const { t } = useTranslation('alerts');
  const { formatMoney } = useFormatters();
  const { problem } = usePushRegistration();
  const preferences = useAlertPreferences().data;

  if (problem) return { text: t('preferences.summaryPushOff'), tone: 'warning' };
  if (!preferences) return undefined;
  if (isSuspiciousOnly(preferences)) return { text: t('preferences.suspiciousOnly') };

  const { everyPurchase, aboveAmountCents, declined } = preferences;
  const purchases = everyPurchase
    ? t('preferences.everyPurchase')
    : aboveAmountCents !== null &&
      t('preferences.aboveAmountValue', { amount: formatMoney(aboveAmountCents) });
  return {
    text: joinDetails(
      purchases || t('preferences.suspicious'),
      declined && t('preferences.summaryDeclined'),
    ),
  };
}
