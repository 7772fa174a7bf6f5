import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import { Badge } from '@/shared/ui/badge';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { Skeleton, SkeletonRows } from '@/shared/ui/skeleton';
import { Text } from '@/shared/ui/text';
import { useDetailsJoiner } from '@/shared/ui/use-details-joiner';

import { TransactionAmount } from './transaction-amount';
import type { Transaction } from './transaction-queries';

const STATUS_BADGES = {
  pending: { icon: 'time', tone: 'warning' },
  posted: { icon: 'checkmark-circle', tone: 'accent' },
  declined: { icon: 'close-circle', tone: 'danger' },
  reversed: { icon: 'arrow-undo', tone: 'muted' },
} as const;

interface TransactionHeadingProps {
  transaction: Transaction;
  cardLabel?: string;
}

export function TransactionHeading({
  transaction,
  cardLabel,
}: TransactionHeadingProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatDateTime } = useFormatters();
  const joinDetails = useDetailsJoiner();
  const { merchant, category, occurredAt, status } = transaction;
  return (
    <View className="items-center gap-0.5 pb-1">
      <MerchantAvatar
        size="lg"
        logoUrl={merchant.logoUrl}
        category={category}
        accessibilityLabel={t('detail.logo', { name: merchant.name })}
      />
      <Text variant="heading" role="heading" className="pt-2.5 text-center">
        {merchant.name}
      </Text>
      <TransactionAmount transaction={transaction} variant="hero" />
      <Text variant="footnote" className="text-center">
        {joinDetails(formatDateTime(occurredAt), cardLabel)}
      </Text>
      <View className="pt-2">
        <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />
      </View>
      {status === 'pending' || status === 'reversed' ? (
        <Text variant="footnote" className="max-w-80 pt-2 text-center">
          {t(`detail.statusNotes.${status}`)}
        </Text>
      ) : null}
    </View>
  );
}

export function TransactionDetailSkeleton(): ReactElement {
  return (
    <>
      <View className="items-center gap-3.5 pb-3">
        <Skeleton className="h-[72px] w-[72px] rounded-full" />
        <Skeleton className="h-4 w-40 rounded-full" />
        <Skeleton className="h-9 w-32 rounded-control" />
        <Skeleton className="h-2.5 w-52 rounded-full" />
      </View>
      <Skeleton className="h-52 rounded-card" />
      <SkeletonRows />
    </>
  );
}
