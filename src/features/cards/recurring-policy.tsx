import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import type { UpcomingCharge } from '@/shared/subscriptions/upcoming-charge';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

import type { Card } from './card-queries';

const MAX_LISTED_CHARGES = 3;

interface RecurringPolicyProps {
  card: Pick<Card, 'allowsRecurringWhenFrozen'>;
  /** Earliest first. The policy is stated while they load or if they fail to. */
  upcomingCharges: UpcomingCharge[] | undefined;
}

/** States what a freeze does to recurring charges, and names the next ones that it declines. */
export function RecurringPolicy({
  card,
  upcomingCharges = [],
}: RecurringPolicyProps): ReactElement {
  const { t } = useTranslation('cards');
  const { formatDate, formatMoney } = useFormatters();
  const isStacked = useStackedLayout();
  const declinedCharges = card.allowsRecurringWhenFrozen ? [] : upcomingCharges;
  const unlistedCount = declinedCharges.length - MAX_LISTED_CHARGES;

  function getPolicyText(): string {
    if (card.allowsRecurringWhenFrozen) return t('freeze.recurringAllowed');
    return t(
      declinedCharges.length > 0 ? 'freeze.recurringDeclinedNext' : 'freeze.recurringDeclined',
    );
  }

  return (
    <View accessible className="flex-row gap-3 p-4">
      {isStacked ? null : <Icon name="warning" size={18} tone="warning" />}
      <View className="flex-1 gap-2">
        <Text variant="footnote" tone="foreground">
          {getPolicyText()}
        </Text>
        {declinedCharges
          .slice(0, MAX_LISTED_CHARGES)
          .map(({ merchantName, amountCents, date }, index) => (
            <View key={index} className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="label" className="shrink">
                {merchantName}
              </Text>
              <Text variant="footnote" tabular className="shrink">
                {t('freeze.chargeDue', {
                  amount: formatMoney(amountCents),
                  date: formatDate(date),
                })}
              </Text>
            </View>
          ))}
        {unlistedCount > 0 ? (
          <Text variant="footnote">{t('freeze.moreCharges', { count: unlistedCount })}</Text>
        ) : null}
      </View>
    </View>
  );
}
