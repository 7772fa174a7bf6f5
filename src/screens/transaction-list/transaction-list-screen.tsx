import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSelector } from '@/features/cards/card-selector';
import { TransactionBrowser } from '@/features/transactions/transaction-browser';
import { useTransactionBrowser } from '@/features/transactions/use-transaction-browser';
import type { StackScreenProps } from '@/shared/routes/routes';
import { StackScreen } from '@/shared/ui/screen';

export function TransactionListScreen({
  route: { params },
}: StackScreenProps<'TransactionList'>): ReactElement {
  const { t } = useTranslation('transactions');
  const state = useTransactionBrowser(params.filter);
  const { filter, setFilter, query } = state;
  const title = (state.isInitialFilter && params.title) || t('title');

  return (
    <StackScreen title={title} scrollable={false} updatedAt={query.dataUpdatedAt}>
      <TransactionBrowser
        state={state}
        subjectLabel={params.title}
        cardSelector={
          <CardSelector
            cardId={filter.cardId ?? undefined}
            onChange={(cardId) => setFilter({ ...filter, cardId })}
          />
        }
      />
    </StackScreen>
  );
}
