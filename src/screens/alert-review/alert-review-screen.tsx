import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertAnswer } from '@/features/alerts/alert-queries';
import {
  AnswerFailureNotice,
  ChangeAnswerButton,
  ReviewActions,
} from '@/features/alerts/review-actions';
import { ReviewHeading, ReviewSkeleton } from '@/features/alerts/review-heading';
import { useAlertReview } from '@/features/alerts/use-alert-review';
import type { StackScreenProps } from '@/shared/routes/routes';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';
import { SupportCallButton } from '@/shared/ui/support-call-button';

import { ReviewBody } from './review-body';

type AlertReviewProps = StackScreenProps<'AlertReview'>;

export function AlertReviewScreen(props: AlertReviewProps): ReactElement {
  // A push for another alert replaces the params of this screen, whose state must not carry over.
  return <AlertReview key={props.route.params.alertId} {...props} />;
}

function AlertReview({ navigation, route }: AlertReviewProps): ReactElement {
  const { alertId, response: notificationAnswer } = route.params;
  const { t } = useTranslation('alerts');
  const review = useAlertReview(alertId);
  const { query } = review;

  // The answer does not wait for the alert to load, and is sent only once.
  const sendNotificationAnswer = useEffectEvent((answer: AlertAnswer) => {
    navigation.setParams({ response: undefined });
    review.sendAnswer(answer);
  });
  useEffect(() => {
    if (notificationAnswer) sendNotificationAnswer(notificationAnswer);
  }, [notificationAnswer]);

  return (
    <StackScreen
      title={t('review.title')}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={
        <>
          <AnswerFailureNotice review={review} />
          {query.data ? <ReviewActions alert={query.data} review={review} /> : null}
        </>
      }
    >
      <QueryView query={query} skeleton={<ReviewSkeleton />}>
        {(alert) => (
          <>
            <ReviewHeading alert={alert} />
            <ReviewBody alert={alert} />
            <ChangeAnswerButton alert={alert} review={review} />
          </>
        )}
      </QueryView>
      {query.isError && !query.data && !review.failure ? (
        <SupportCallButton variant="text" />
      ) : null}
    </StackScreen>
  );
}
