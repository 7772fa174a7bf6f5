import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { QueryView } from '@/shared/ui/query-view';
import { Section } from '@/shared/ui/section';
import { RowGroup } from '@/shared/ui/surface';

import { getTransactionKey } from './list-entries';
import { useLatestTransactions } from './transaction-queries';
import { TransactionRow } from './transaction-row';

export function LatestTransactions(): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const navigation = useNavigation();
  const query = useLatestTransactions();
  const seeAllButton = query.data?.nextCursor ? (
    <Button
      size="sm"
      variant="text"
      label={t('common:actions.seeAll')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Transactions' })}
    />
  ) : null;

  return (
    <Section title={t('latest')} trailing={seeAllButton}>
      <QueryView compact query={query}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 ? (
              <ListRow
                leading={<IconCircle icon="receipt" tone="muted" />}
                title={t('empty.title')}
                subtitle={t('empty.message')}
              />
            ) : (
              items.map((item) => (
                <TransactionRow key={getTransactionKey(item)} transaction={item} showDate />
              ))
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
