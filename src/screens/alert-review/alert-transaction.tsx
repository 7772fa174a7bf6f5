import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionAmount } from '@/features/transactions/transaction-amount';
import type { Transaction } from '@/features/transactions/transaction-queries';
import { useLocality } from '@/features/transactions/use-locality';
import { useFormatters } from '@/shared/format/use-formatters';
import { useAdapters } from '@/shared/platform/adapters';
import { ListRow } from '@/shared/ui/list-row';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { RowGroup } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { useDetailsJoiner } from '@/shared/ui/use-details-joiner';
import { MIN_WIDE_ROW_WIDTH } from '@/shared/ui/use-stacked-layout';

const MAP_HEIGHT = 170;

interface AlertTransactionProps {
  transaction: Transaction;
  /** The color of the map's pin. Without it, there is no map. */
  pinTone?: 'accent' | 'warning';
}

/** Who charged how much, where and when. It opens Transaction detail. */
export function AlertTransaction({ transaction, pinTone }: AlertTransactionProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { map } = useAdapters();
  const { formatDateTime } = useFormatters();
  const joinDetails = useDetailsJoiner(MIN_WIDE_ROW_WIDTH);
  const navigation = useNavigation();
  const { id, cardId, merchant, category, status, lat, lng } = transaction;
  const isOnline = transaction.channel === 'online';
  const locality = useLocality(transaction);

  return (
    <RowGroup>
      <ListRow
        title={merchant.name}
        subtitle={joinDetails(
          isOnline ? t('channels.online') : locality,
          formatDateTime(transaction.occurredAt),
        )}
        leading={<MerchantAvatar logoUrl={merchant.logoUrl} category={category} />}
        value={
          <>
            <TransactionAmount transaction={transaction} />
            {status === 'posted' ? null : <Text variant="footnote">{t(`status.${status}`)}</Text>}
          </>
        }
        trailing={null}
        onPress={() => navigation.navigate('TransactionDetail', { transactionId: id, cardId })}
      />
      {pinTone && map.isAvailable && !isOnline && lat !== null && lng !== null ? (
        <map.PinMap
          coordinate={{ lat, lng }}
          tone={pinTone}
          height={MAP_HEIGHT}
          accessibilityLabel={t('detail.map', { name: merchant.name, locality })}
        />
      ) : null}
    </RowGroup>
  );
}
