import type { ReactElement } from 'react';

import { Money } from '@/shared/ui/money';
import type { TextVariant } from '@/shared/ui/text';

import type { Transaction } from './transaction-queries';

interface TransactionAmountProps {
  transaction: Transaction;
  variant?: TextVariant;
}

/** A refund has a plus sign; money that did not move is struck through. */
export function TransactionAmount({ transaction, variant }: TransactionAmountProps): ReactElement {
  const { amountCents, status, transactionType } = transaction;
  if (status === 'declined' || status === 'reversed') {
    // In a large amount the line would break at the smaller cents.
    return (
      <Money
        cents={amountCents}
        variant={variant}
        tone="muted"
        strikethrough={variant !== 'hero'}
      />
    );
  }
  return transactionType === 'refund' ? (
    <Money cents={amountCents} variant={variant} tone="accent" showPlusSign />
  ) : (
    <Money cents={amountCents} variant={variant} />
  );
}
