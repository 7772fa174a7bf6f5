import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertsButton } from '@/features/alerts/alerts-button';
import { CardSelector } from '@/features/cards/card-selector';
import { TransactionBrowser } from '@/features/transactions/transaction-browser';
import { useTransactionBrowser } from '@/features/transactions/use-transaction-browser';
import { TabScreen } from '@/shared/ui/screen';

export function TransactionsScreen(): ReactElement {
  const { t } = useTranslation('transactions');
  const state = useTransactionBrowser();
  const { filter, setFilter, query } = state;

  return (
    <TabScreen
      title={t('title')}
      actions={<AlertsButton />}
      scrollable={false}
      updatedAt={query.dataUpdatedAt}
    >
      <TransactionBrowser
        state={state}
        cardSelector={
          <CardSelector
            cardId={filter.cardId ?? undefined}
            onChange={(cardId) => setFilter({ ...filter, cardId })}
          />
        }
      />
    </TabScreen>
  );
}
