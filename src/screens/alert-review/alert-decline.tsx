import type { ReactElement } from 'react';

import type { Alert } from '@/features/alerts/alert-queries';
import { DeclineExplanation } from '@/features/card-check/decline-explanation';
import { type Transaction, useTransaction } from '@/features/transactions/transaction-queries';

interface AlertDeclineProps {
  alert: Alert;
  transaction: Transaction;
}

/** Explains the transaction's latest decline. A `declined` alert's own copy shows until it loads. */
export function AlertDecline({ alert, transaction }: AlertDeclineProps): ReactElement | null {
  const query = useTransaction({ transactionId: transaction.id, cardId: transaction.cardId });
  const currentViolations = query.isPlaceholderData ? undefined : query.data?.violations;
  const alertViolations = alert.type === 'declined' ? alert.details.violations : undefined;
  const violations = currentViolations ?? alertViolations;

  return violations ? (
    <DeclineExplanation
      transaction={transaction}
      violations={violations}
      cardStatus={alert.card.status}
    />
  ) : null;
}
