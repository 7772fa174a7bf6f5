import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import type { SubscriptionCheck } from '@/shared/subscriptions/subscription-checks';
import { SubscriptionWarning } from '@/shared/subscriptions/subscription-warning';
import { useDeclinedChargesText } from '@/shared/subscriptions/use-declined-charges-text';
import { Icon } from '@/shared/ui/icon';
import { ROW_CLASS, RowContent } from '@/shared/ui/list-row';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { Skeleton } from '@/shared/ui/skeleton';
import { PressableSurface, Surface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';

import type { SpendLimit } from './limit-queries';
import { getLimitScope, ScopeIcon, useScopeName } from './limit-scope';
import { getLimitStatus, LIMIT_STATUS_TONES } from './limit-status';

interface LimitTileProps {
  limit: SpendLimit;
  /** The subscription charges that this limit will decline. */
  declinedCharges: readonly SubscriptionCheck[];
  onPress: () => void;
}

export function LimitTile({ limit, declinedCharges, onPress }: LimitTileProps): ReactElement {
  const { amountCents, usedCents, period, resetsAt } = limit;
  const { t } = useTranslation('limits');
  const { formatDate, formatMoney, getLocalDate } = useFormatters();
  const scope = getLimitScope(limit);
  const name = useScopeName()(scope);
  const status = getLimitStatus(limit);
  const tone = LIMIT_STATUS_TONES[status];
  const amounts = { used: formatMoney(usedCents), limit: formatMoney(amountCents) };

  const terms = t(`terms.${period}`, {
    ...amounts,
    date: resetsAt && formatDate(getLocalDate(resetsAt)),
  });
  const usage = t('usage', amounts);
  const remainder = t(`status.${status}`, {
    amount: formatMoney(Math.abs(amountCents - usedCents)),
  });
  const warning = useDeclinedChargesText()(declinedCharges);
  const hasUsage = period !== 'perTxn';
  const label = [name, terms, ...(hasUsage ? [usage, remainder] : []), warning].filter(Boolean);

  return (
    <PressableSurface accessibilityLabel={label.join(', ')} onPress={onPress}>
      <View className={ROW_CLASS}>
        <RowContent title={name} subtitle={terms} leading={<ScopeIcon scope={scope} />} />
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
      {hasUsage ? (
        <View className="gap-2.5 px-4 pb-4">
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="heading" weight="bold" tabular>
              {amounts.used}
            </Text>
            <Text variant="footnote" tabular className="grow">
              {t('ofLimit', amounts)}
            </Text>
            <Text variant="label" tone={tone} tabular>
              {remainder}
            </Text>
          </View>
          <ProgressBar ratio={usedCents / amountCents} tone={tone} accessibilityLabel={usage} />
        </View>
      ) : null}
      <SubscriptionWarning charges={declinedCharges} className="mx-4 mb-4" />
    </PressableSurface>
  );
}

export function LimitTileSkeleton(): ReactElement {
  return (
    <Surface className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-10 w-10 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3 w-2/5 rounded-full" />
          <Skeleton className="h-2.5 w-3/5 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-4 w-1/2 rounded-full" />
      <Skeleton className="h-2 rounded-full" />
    </Surface>
  );
}
