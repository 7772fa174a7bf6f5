import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddedWallet } from '@/features/alerts/added-wallet';
import type { Alert } from '@/features/alerts/alert-queries';
import { LimitUsage } from '@/features/alerts/limit-usage';
import { NextStepNotice } from '@/features/alerts/next-step-notice';
import { Section } from '@/shared/ui/section';

import { AlertDecline } from './alert-decline';
import { AlertTransaction } from './alert-transaction';
import { FreezeCaveats } from './freeze-caveats';
import { RecentPurchases } from './recent-purchases';

/** A map helps to recognize a purchase. The other types need the room for their remedy. */
const PIN_TONES: Partial<Record<Alert['type'], 'accent' | 'warning'>> = {
  suspicious: 'warning',
  purchase: 'accent',
};

/** The facts behind an alert, and the next step for its type and its answer. */
export function ReviewBody({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const { type, response, transaction, details } = alert;

  if (details.limit) {
    return (
      <>
        <LimitUsage alert={alert} limit={details.limit} />
        {transaction ? (
          <Section title={t('review.limit.lastPurchase')}>
            <AlertTransaction transaction={transaction} />
          </Section>
        ) : null}
      </>
    );
  }

  const wallet = type === 'walletAdded' ? <AddedWallet alert={alert} /> : null;
  if (response === 'notMine') {
    return (
      <>
        <FreezeCaveats cardId={alert.cardId} />
        {wallet}
        {transaction ? <AlertTransaction transaction={transaction} /> : null}
        <RecentPurchases alert={alert} />
      </>
    );
  }

  // A suspicious purchase is offered "Allow once" only after the cardholder has claimed it.
  const showsDecline =
    type === 'declined' || (response === 'mine' && transaction?.status === 'declined');
  return (
    <>
      {wallet}
      {transaction ? (
        <AlertTransaction
          transaction={transaction}
          pinTone={response === 'none' ? PIN_TONES[type] : undefined}
        />
      ) : null}
      {transaction && showsDecline ? (
        <AlertDecline alert={alert} transaction={transaction} />
      ) : null}
      <NextStepNotice alert={alert} />
      {!transaction && response === 'none' ? <RecentPurchases alert={alert} /> : null}
    </>
  );
}
