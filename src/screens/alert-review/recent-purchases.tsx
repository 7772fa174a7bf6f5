import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@/features/alerts/alert-queries';
import { useTransactions } from '@/features/transactions/transaction-queries';
import { TransactionRow } from '@/features/transactions/transaction-row';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { QueryView } from '@/shared/ui/query-view';
import { Section } from '@/shared/ui/section';
import { RowGroup } from '@/shared/ui/surface';

const MAX_PURCHASE_COUNT = 5;

/** The newest purchases on the alert's card, without the alert's own. */
export function RecentPurchases({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const filter = { cardId: alert.cardId };
  const query = useTransactions(filter);
  const purchases = (query.data?.pages[0]?.items ?? []).filter(
    ({ id, transactionType }) => id !== alert.transactionId && transactionType === 'purchase',
  );
  const seeAllButton = (
    <Button
      size="sm"
      variant="text"
      label={t('common:actions.seeAll')}
      onPress={() => navigation.navigate('TransactionList', { filter })}
    />
  );

  return (
    <Section
      title={t(alert.transaction ? 'review.otherPurchases' : 'review.recentPurchases')}
      trailing={purchases.length > MAX_PURCHASE_COUNT ? seeAllButton : null}
    >
      <QueryView compact query={query}>
        {() =>
          purchases.length === 0 ? (
            <Notice message={t('review.noOtherPurchases')} />
          ) : (
            <RowGroup>
              {purchases.slice(0, MAX_PURCHASE_COUNT).map((purchase) => (
                <TransactionRow key={purchase.id} transaction={purchase} showDate />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
