import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import type { TransactionFilter } from '@/shared/routes/routes';
import { GradientTile } from '@/shared/ui/gradient-tile';
import { Money } from '@/shared/ui/money';
import { Skeleton } from '@/shared/ui/skeleton';
import { Text } from '@/shared/ui/text';

import { useTransactionTotals } from './transaction-queries';

/** What the filtered rows add up to, over all pages. It hides when the sum is unavailable. */
export function FilterTotals({ filter }: { filter: TransactionFilter }): ReactElement | null {
  const { t } = useTranslation('transactions');
  const { formatMoney } = useFormatters();
  const { data: totals, isFetching } = useTransactionTotals(filter);
  if (!totals && !isFetching) return null;
  const isPendingOnly = filter.status === 'pending';

  return (
    <GradientTile className="mt-3 px-5 py-4">
      <View accessible testID="filter-totals" className="gap-1">
        <Text variant="overline">{t(isPendingOnly ? 'totals.pending' : 'totals.spent')}</Text>
        {totals ? (
          <Money
            variant="largeTitle"
            cents={isPendingOnly ? totals.pendingCents : totals.spendCents}
          />
        ) : (
          <Skeleton className="my-1 h-[26px] w-32 rounded-full" />
        )}
        {totals?.pendingCents && !isPendingOnly ? (
          <Text variant="footnote">
            {t('totals.plusPending', { amount: formatMoney(totals.pendingCents) })}
          </Text>
        ) : null}
      </View>
    </GradientTile>
  );
}
