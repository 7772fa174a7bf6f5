import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/api-client';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { SupportCallButton } from '@/shared/ui/support-call-button';
import { useIsOnline } from '@/shared/ui/use-is-online';
import type { RuleViolation } from '@/shared/violations/use-violation-text';

import { DeclineReasons } from './decline-reasons';
import { OverrideCountdown } from './override-countdown';
import { useCreateOverride, useOverride } from './override-queries';

interface DeclineExplanationProps {
  transaction: Pick<Schemas['TransactionItem'], 'id' | 'cardId' | 'status' | 'declineReason'> & {
    merchant: { name: string };
  };
  violations: RuleViolation[];
  /** A frozen or closed card is offered no override. Undefined while the card loads. */
  cardStatus: Schemas['Card']['status'] | undefined;
}

function isWaivable({ rule }: RuleViolation): boolean {
  return rule !== 'frozen' && rule !== 'closed';
}

function RuleDecline({
  transaction: { id: transactionId, cardId, status, merchant },
  violations,
  cardStatus,
}: DeclineExplanationProps): ReactElement {
  const { t } = useTranslation('cardCheck');
  const isOnline = useIsOnline();
  const { data: override, dataUpdatedAt } = useOverride(cardId, transactionId);
  const creation = useCreateOverride();

  if (override?.isUsed) {
    return <Notice tone="accent" title={t('override.used')} message={t('override.usedMessage')} />;
  }

  const allowButton = (
    <Button
      className="grow"
      label={t('override.allow')}
      loading={creation.isPending}
      disabled={!isOnline}
      onPress={() => creation.mutate({ cardId, transactionId })}
    />
  );
  const reasons = (
    <DeclineReasons
      cardId={cardId}
      violations={violations}
      isIncrement={status !== 'declined'}
      primaryAction={cardStatus === 'active' && violations.some(isWaivable) ? allowButton : null}
    />
  );
  if (!override) return reasons;
  return (
    <OverrideCountdown
      override={override}
      receivedAt={dataUpdatedAt}
      merchantName={merchant.name}
      expiredContent={reasons}
    />
  );
}

/** Why a purchase was declined and what to do about it. Null if nothing was declined. */
export function DeclineExplanation(props: DeclineExplanationProps): ReactElement | null {
  const { t } = useTranslation('cardCheck');
  const { declineReason } = props.transaction;

  if (props.violations.length > 0) return <RuleDecline {...props} />;
  if (declineReason === 'other') {
    return (
      <Notice tone="warning" title={t('decline.byIssuer')} message={t('decline.byIssuerMessage')}>
        <SupportCallButton variant="secondary" />
      </Notice>
    );
  }
  // An imported decline names no rule.
  return declineReason ? (
    <Notice tone="warning" title={t('decline.withoutRule')} message={t('decline.noMoneyMoved')} />
  ) : null;
}
