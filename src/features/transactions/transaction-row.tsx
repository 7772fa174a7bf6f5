import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinDetails } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { Icon } from '@/shared/ui/icon';
import { PRESSABLE_ROW_CLASS } from '@/shared/ui/list-row';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { Text } from '@/shared/ui/text';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

import { TransactionAmount } from './transaction-amount';
import type { Transaction } from './transaction-queries';

interface TransactionRowProps {
  transaction: Transaction;
  /** Shows when it happened instead of where, for a list without day headers. */
  showDate?: boolean;
}

type DeclineReasonKey = NonNullable<Transaction['declineReason']> | 'online' | 'international';

/** The `channel` reason covers two switches; an online purchase abroad can fail either. */
function getDeclineReasonKey({ declineReason, channel, country }: Transaction): DeclineReasonKey {
  if (declineReason !== 'channel') return declineReason ?? 'other';
  if (channel !== 'online') return 'international';
  return country === 'US' ? 'online' : 'channel';
}

function useSubtitle({ transaction, showDate }: TransactionRowProps): string {
  const { t } = useTranslation(['transactions', 'common']);
  const { formatRelativeDate, formatTime, getToday } = useFormatters();
  const { status, channel, city, localDate, occurredAt } = transaction;
  const category = t(`common:categories.${transaction.category}`);

  if (status === 'declined') {
    return joinDetails(
      t('status.declined'),
      t(`declineReasons.${getDeclineReasonKey(transaction)}`, { category }),
    );
  }
  const kind = transaction.transactionType === 'refund' ? t('refund') : category;
  if (showDate) {
    const isToday = localDate === getToday();
    return joinDetails(kind, isToday ? formatTime(occurredAt) : formatRelativeDate(localDate));
  }
  return joinDetails(kind, channel === 'online' ? t('channels.online') : city);
}

/** Opens Transaction detail. */
export const TransactionRow = memo(function TransactionRow(
  props: TransactionRowProps,
): ReactElement {
  const { transaction } = props;
  const { id, cardId, merchant, category, status, amountCents, isRecurring } = transaction;
  const { t } = useTranslation('transactions');
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const subtitle = useSubtitle(props);
  const isStacked = useStackedLayout();
  const lineClass = isStacked ? '' : 'flex-row justify-between gap-3';
  const isDeclined = status === 'declined';
  const statusNote = status === 'pending' || status === 'reversed' ? t(`status.${status}`) : null;
  const spokenParts = [
    merchant.name,
    formatMoney(amountCents),
    statusNote,
    subtitle,
    isRecurring && t('recurring'),
  ];

  return (
    <Pressable
      role="button"
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('TransactionDetail', { transactionId: id, cardId })}
      className={PRESSABLE_ROW_CLASS}
    >
      {isStacked ? null : <MerchantAvatar logoUrl={merchant.logoUrl} category={category} />}
      {/* Two lines rather than two columns, so that the subtitle can run below the amount. */}
      <View className="flex-1">
        <View className={lineClass}>
          <Text
            variant="headline"
            numberOfLines={isStacked ? undefined : 2}
            className="min-w-0 shrink"
          >
            {merchant.name}
          </Text>
          <TransactionAmount transaction={transaction} />
        </View>
        <View className={lineClass}>
          <View className="shrink flex-row items-center gap-1">
            {isRecurring && !isDeclined ? (
              <Icon inline name="repeat" size={14} tone="muted" />
            ) : null}
            <Text variant="footnote" tone={isDeclined ? 'danger' : 'muted'} className="shrink">
              {subtitle}
            </Text>
          </View>
          {statusNote ? <Text variant="footnote">{statusNote}</Text> : null}
        </View>
      </View>
    </Pressable>
  );
});
