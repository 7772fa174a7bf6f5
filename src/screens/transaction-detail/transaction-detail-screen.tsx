import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisputeRow } from '@/features/alerts/dispute-row';
import { DeclineExplanation } from '@/features/card-check/decline-explanation';
import { useCards } from '@/features/cards/card-queries';
import { BlockMerchantRow } from '@/features/controls/block-merchant-row';
import { MerchantCard } from '@/features/transactions/merchant-card';
import { TransactionFacts } from '@/features/transactions/transaction-facts';
import {
  TransactionDetailSkeleton,
  TransactionHeading,
} from '@/features/transactions/transaction-heading';
import { useTransaction } from '@/features/transactions/transaction-queries';
import { formatCardLabel } from '@/shared/format/card-name';
import type { StackScreenProps } from '@/shared/routes/routes';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { Notice } from '@/shared/ui/notice';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';
import { RowGroup } from '@/shared/ui/surface';

export function TransactionDetailScreen({
  navigation,
  route: { params },
}: StackScreenProps<'TransactionDetail'>): ReactElement {
  const { t } = useTranslation('transactions');
  const query = useTransaction(params);
  const card = useCards().data?.find(({ id }) => id === query.data?.cardId);

  return (
    <StackScreen onRefresh={query.refetch} updatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<TransactionDetailSkeleton />}>
        {(transaction) => {
          const { cardId, merchantId, merchant } = transaction;
          return (
            <>
              <TransactionHeading
                transaction={transaction}
                cardLabel={card && formatCardLabel(card)}
              />
              <DeclineExplanation
                transaction={transaction}
                violations={transaction.violations}
                cardStatus={card?.status}
              />
              <MerchantCard transaction={transaction} />
              <RowGroup>
                <DisputeRow cardId={cardId} transactionId={transaction.id} />
                <ListRow
                  leading={<IconCircle icon="receipt" tone="muted" size="sm" />}
                  title={t('detail.merchantHistory')}
                  onPress={() =>
                    navigation.push('TransactionList', {
                      filter: { cardId, merchantId },
                      title: merchant.name,
                    })
                  }
                />
                {card?.status === 'closed' ? null : (
                  <BlockMerchantRow cardId={cardId} merchant={merchant} />
                )}
              </RowGroup>
              <TransactionFacts transaction={transaction} />
              {query.isPlaceholderData && query.isPaused ? (
                <Notice icon="cloud-offline" message={t('detail.partialOffline')} />
              ) : null}
            </>
          );
        }}
      </QueryView>
    </StackScreen>
  );
}
