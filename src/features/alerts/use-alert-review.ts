import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@/shared/ui/haptics';
import { useIsOnline } from '@/shared/ui/use-is-online';

import {
  type Alert,
  type AlertAnswer,
  useAlert,
  useAnswerAlert,
  useMarkAlertRead,
} from './alert-queries';

export interface AlertReview {
  query: UseQueryResult<Alert>;
  sendAnswer(answer: AlertAnswer): void;
  pendingAnswer: AlertAnswer | undefined;
  /** The last answer, if it failed and the server's alert does not show it either. */
  failure: { answer: AlertAnswer; error: Error } | undefined;
}

function isAnswerApplied({ response, card }: Alert, answer: AlertAnswer): boolean {
  return response === answer && (answer === 'mine' || card.status !== 'active');
}

/** Loads an alert, marks it read and sends the cardholder's answer. */
export function useAlertReview(alertId: string): AlertReview {
  const { t } = useTranslation('alerts');
  const isOnline = useIsOnline();
  const query = useAlert(alertId);
  const answerMutation = useAnswerAlert(alertId);
  const { mutate: markAlertRead } = useMarkAlertRead();

  const isUnread = query.data?.read === false;
  useEffect(() => {
    if (isUnread && isOnline) markAlertRead(alertId);
  }, [isUnread, isOnline, alertId, markAlertRead]);

  function sendAnswer(answer: AlertAnswer): void {
    answerMutation.mutate(answer, {
      onSuccess({ card }) {
        playHaptic('success');
        AccessibilityInfo.announceForAccessibility(
          t(answer === 'mine' ? 'review.confirmed.title' : `review.reported.${card.status}Title`),
        );
      },
      onError: () => playHaptic('error'),
    });
  }

  const { variables: answer, error, isError, isPending } = answerMutation;
  const hasFailed = isError && !(query.data && isAnswerApplied(query.data, answer));
  return {
    query,
    sendAnswer,
    pendingAnswer: isPending ? answer : undefined,
    failure: hasFailed ? { answer, error } : undefined,
  };
}
