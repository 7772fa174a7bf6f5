import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMonth, getMonthRange } from '@/shared/format/calendar-date';
import { capitalizeText, joinDetails } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { Button } from '@/shared/ui/button';
import { ListRow } from '@/shared/ui/list-row';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { Money } from '@/shared/ui/money';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { Surface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';

import type { Alert } from './alert-queries';
import { type AlertLimit, getLimitCategory, useAlertDescription } from './use-alert-description';

interface LimitAlertProps {
  alert: Alert;
  limit: AlertLimit;
}

/** The limit's usage at the moment of the alert. */
export function LimitUsage({ alert, limit }: LimitAlertProps): ReactElement {
  const { t } = useTranslation('alerts', { keyPrefix: 'review.limit' });
  const { formatMoney, formatDate, formatMonth } = useFormatters();
  const { tone, summary, limitScopeName } = useAlertDescription(alert);
  const { limitCents, usedCents, periodStartDate } = limit;
  const category = getLimitCategory(limit);
  const remainingCents = limitCents - usedCents;
  const period =
    limit.period === 'daily'
      ? joinDetails(t('daily'), formatDate(periodStartDate))
      : joinDetails(t('monthly'), capitalizeText(formatMonth(getMonth(periodStartDate))));

  return (
    <Surface>
      <ListRow
        title={limitScopeName}
        subtitle={period}
        leading={
          <MerchantAvatar
            logoUrl={category ? null : alert.transaction?.merchant.logoUrl}
            category={category ?? alert.transaction?.category ?? 'other'}
          />
        }
      />
      <View className="gap-2.5 px-4 pb-4">
        <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Money cents={usedCents} variant="heading" />
          <Text variant="footnote" className="grow">
            {t('of', { limit: formatMoney(limitCents) })}
          </Text>
          <Text variant="label" tone={tone}>
            {t(remainingCents < 0 ? 'over' : 'left', {
              amount: formatMoney(Math.abs(remainingCents)),
            })}
          </Text>
        </View>
        <ProgressBar ratio={usedCents / limitCents} tone={tone} accessibilityLabel={summary} />
      </View>
    </Surface>
  );
}

export function LimitActions({ alert, limit }: LimitAlertProps): ReactElement {
  const { t } = useTranslation('alerts', { keyPrefix: 'review.limit' });
  const navigation = useNavigation();
  const { limitScopeName } = useAlertDescription(alert);
  const { cardId } = alert;

  function openPurchases(): void {
    const { period, periodStartDate, scopeValue } = limit;
    const category = getLimitCategory(limit);
    const scope = category ? { category: [category] } : { merchantId: scopeValue };
    const dates =
      period === 'daily'
        ? { startDate: periodStartDate, endDate: periodStartDate }
        : getMonthRange(getMonth(periodStartDate));
    navigation.navigate('TransactionList', {
      filter: { cardId, ...scope, ...dates },
      title: limitScopeName,
    });
  }

  return (
    <>
      <Button label={t('edit')} onPress={() => navigation.navigate('Limits', { cardId })} />
      <Button label={t('purchases')} variant="secondary" onPress={openPurchases} />
    </>
  );
}
