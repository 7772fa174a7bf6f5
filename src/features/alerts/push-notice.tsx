import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/shared/platform/adapters';
import { Button, type ButtonProps, ButtonRow } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';

import {
  type PushProblem,
  usePushOfferDismissal,
  usePushRegistration,
  useRequestPushPermission,
} from './push-queries';

interface PushNoticeProps {
  className?: string;
  /** Adds a "Not now" button. */
  onDismiss?: () => void;
}

/** Says why pushes do not reach this device and how to turn them on. Empty while they do. */
export function PushNotice({ className, onDismiss }: PushNoticeProps): ReactElement | null {
  const { t } = useTranslation(['alerts', 'common']);
  const { crashReporter } = useAdapters();
  const { problem, isRegistering, retryRegistration } = usePushRegistration();
  const permissionRequest = useRequestPushPermission();
  if (problem === undefined) return null;

  const remedies: Record<PushProblem, ButtonProps> = {
    undetermined: { label: t('push.enable'), onPress: permissionRequest.mutate },
    denied: {
      label: t('common:actions.openSettings'),
      variant: 'secondary',
      onPress: () => void Linking.openSettings().catch(crashReporter.captureError),
    },
    failed: {
      label: t('common:actions.retry'),
      variant: 'secondary',
      loading: isRegistering,
      onPress: retryRegistration,
    },
  };
  const isOffer = problem === 'undetermined';

  return (
    <View className={className}>
      <Notice
        tone={isOffer ? 'accent' : 'warning'}
        icon={isOffer ? 'notifications' : 'notifications-off'}
        title={t(`push.${problem}.title`)}
        message={t(`push.${problem}.message`)}
      >
        <ButtonRow>
          <Button size="sm" className="grow" {...remedies[problem]} />
          {onDismiss ? (
            <Button
              size="sm"
              variant="secondary"
              className="grow"
              label={t('common:actions.notNow')}
              onPress={onDismiss}
            />
          ) : null}
        </ButtonRow>
      </Notice>
    </View>
  );
}

/** Explains pushes before the system's one-time prompt, until the user answers either. */
export function PushOffer(): ReactElement | null {
  const { problem } = usePushRegistration();
  const { isDismissed, dismissOffer } = usePushOfferDismissal();
  return problem === 'undetermined' && !isDismissed ? (
    <PushNotice onDismiss={dismissOffer} />
  ) : null;
}
