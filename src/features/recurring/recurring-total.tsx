import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientTile } from '@/shared/ui/gradient-tile';
import { Money } from '@/shared/ui/money';
import { Text } from '@/shared/ui/text';
import { useDetailsJoiner } from '@/shared/ui/use-details-joiner';
import { MIN_WIDE_ROW_WIDTH } from '@/shared/ui/use-stacked-layout';

import { countStoringMerchants, countSubscriptions } from './recurring-groups';
import type { RecurringOverview } from './recurring-queries';

export function RecurringTotal({ overview }: { overview: RecurringOverview }): ReactElement {
  const { t } = useTranslation('recurring');
  const joinDetails = useDetailsJoiner(MIN_WIDE_ROW_WIDTH);
  const subscriptionCount = countSubscriptions(overview.items);
  const merchantCount = countStoringMerchants(overview.items);
  return (
    <GradientTile className="p-5">
      <View accessible className="gap-1">
        <Text variant="overline">{t('monthlyTotal')}</Text>
        <Money variant="display" cents={overview.monthlyTotalCents} />
        <Text variant="footnote">
          {joinDetails(
            subscriptionCount > 0 && t('subscriptions', { count: subscriptionCount }),
            merchantCount > 0 && t('storingMerchants', { count: merchantCount }),
          )}
        </Text>
      </View>
    </GradientTile>
  );
}
