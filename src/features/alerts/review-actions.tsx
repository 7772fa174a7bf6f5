import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api/error-message';
import { Button, type ButtonProps, ButtonRow } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { SupportCallButton } from '@/shared/ui/support-call-button';
import { Text } from '@/shared/ui/text';
import { useIsOnline } from '@/shared/ui/use-is-online';

import type { Alert, AlertAnswer } from './alert-queries';
import { LimitActions } from './limit-usage';
import type { AlertReview } from './use-alert-review';

interface ReviewProps {
  alert: Alert;
  review: AlertReview;
}

interface AnswerButtonProps extends Omit<ButtonProps, 'onPress'> {
  review: AlertReview;
  answer: AlertAnswer;
}

function AnswerButton({ review, answer, ...buttonProps }: AnswerButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const { pendingAnswer = answer } = review;
  return (
    <Button
      {...buttonProps}
      loading={review.pendingAnswer === answer}
      disabled={!isOnline || pendingAnswer !== answer}
      onPress={() => review.sendAnswer(answer)}
    />
  );
}

/** The footer of Alert review: the two answers, or what follows from the one that was given. */
export function ReviewActions({ alert, review }: ReviewProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const isCardActive = alert.card.status === 'active';
  const mine = { review, answer: 'mine', label: t('review.mine') } as const;
  const notMine = { review, answer: 'notMine', label: t('review.notMine') } as const;

  if (alert.details.limit) {
    return <LimitActions alert={alert} limit={alert.details.limit} />;
  }
  if (alert.response === 'notMine') {
    return (
      <>
        {isCardActive ? (
          <AnswerButton {...notMine} variant="frozen" label={t('review.reported.freezeAgain')} />
        ) : null}
        <SupportCallButton showNumber variant={isCardActive ? 'secondary' : 'primary'} />
      </>
    );
  }
  if (alert.response === 'mine') {
    return (
      <Button variant="secondary" label={t('common:actions.done')} onPress={navigation.goBack} />
    );
  }

  // The primary action of these alerts is their remedy, so the answers are secondary.
  const isSecondary = alert.type === 'declined' || alert.type === 'locationUnverified';
  return (
    <>
      {isCardActive && !review.failure ? (
        <Text variant="footnote" className="pb-0.5 text-center">
          {t('review.freezeHint')}
        </Text>
      ) : null}
      {isSecondary ? (
        <ButtonRow>
          <AnswerButton {...notMine} variant="secondary" icon="snow" className="grow" />
          <AnswerButton {...mine} variant="secondary" className="grow" />
        </ButtonRow>
      ) : (
        <>
          <AnswerButton {...notMine} variant="destructive" />
          <AnswerButton {...mine} variant="secondary" />
        </>
      )}
    </>
  );
}

/** Belongs outside the footer, where the second press of a double tap would reverse the answer. */
export function ChangeAnswerButton({ alert, review }: ReviewProps): ReactElement | null {
  const { t } = useTranslation('alerts');
  if (alert.response === 'none' || alert.details.limit) return null;
  return alert.response === 'mine' ? (
    <AnswerButton
      review={review}
      answer="notMine"
      variant="destructiveText"
      label={t('review.changeToNotMine')}
    />
  ) : (
    <AnswerButton review={review} answer="mine" variant="text" label={t('review.changeToMine')} />
  );
}

/** Stays on screen, unlike a toast: after a failed "Not me" the card may still work. */
export function AnswerFailureNotice({ review }: { review: AlertReview }): ReactElement | null {
  const { t } = useTranslation(['alerts', 'common']);
  const getErrorMessage = useErrorMessage();
  if (!review.failure) return null;

  const { answer, error } = review.failure;
  return (
    <Notice tone="danger" title={t(`review.failure.${answer}`)} message={getErrorMessage(error)}>
      {answer === 'notMine' ? <SupportCallButton size="sm" variant="primary" /> : null}
      {/* A notification's answer can fail before the alert, and so its buttons, have loaded. */}
      {review.query.data ? null : (
        <AnswerButton
          review={review}
          answer={answer}
          label={t('common:actions.retry')}
          size="sm"
          variant="secondary"
        />
      )}
    </Notice>
  );
}
