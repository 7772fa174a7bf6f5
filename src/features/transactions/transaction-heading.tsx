import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { Skeleton, SkeletonRows } from '@/shared/ui/skeleton';
import { Text } from '@/shared/ui/text';

import { TransactionAmount } from './transaction-amount';
import type { Transaction } from './transaction-queries';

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
  const { merchant, category, occurredAt } = transaction;
  return (
    <View className="items-center gap-0.5 pb-2">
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
    </View>
  );
}

export function TransactionDetailSkeleton(): ReactElement {
  return (
    <>
      <View className="items-center gap-3.5 pb-3">
        <Skeleton className="h-16 w-16 rounded-full" />
        <Skeleton className="h-4 w-40 rounded-full" />
        <Skeleton className="h-9 w-32 rounded-control" />
        <Skeleton className="h-2.5 w-52 rounded-full" />
      </View>
      <Skeleton className="h-52 rounded-card" />
      <SkeletonRows />
    </>
  );
}
