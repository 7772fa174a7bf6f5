import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/shared/api/query-keys';
import { useAdapters } from '@/shared/platform/adapters';
import { useAppState } from '@/shared/session/use-app-state';

import { usePushRegistration } from './push-queries';

/** Registers for pushes and follows their taps. Mount it only while the session is unlocked. */
export function usePushNotifications(): void {
  const { t } = useTranslation('alerts');
  const { push, crashReporter } = useAdapters();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isAppActive = useAppState() === 'active';

  useEffect(() => {
    push
      .registerCategories({
        mineAction: t('review.mine'),
        notMineAction: t('review.notMine'),
        suspiciousChannel: t('push.suspiciousChannel'),
        activityChannel: t('push.activityChannel'),
      })
      .catch(crashReporter.captureError);
  }, [push, crashReporter, t]);

  usePushRegistration();

  useEffect(
    () =>
      push.onTokenChange(
        () => void queryClient.invalidateQueries({ queryKey: queryKeys.push.registration() }),
      ),
    [push, queryClient],
  );

  useEffect(
    () =>
      push.onMessage(() => void queryClient.invalidateQueries({ queryKey: queryKeys.alerts.all })),
    [push, queryClient],
  );

  useEffect(() => {
    // A tap from the background arrives before the app is active, which is when the session
    // decides to lock. The channel keeps that tap until the next subscription.
    if (!isAppActive) {
      return;
    }
    return push.onTap(({ alertId, action }) =>
      navigation.navigate('AlertReview', {
        alertId,
        response: action === 'open' ? undefined : action,
      }),
    );
  }, [push, navigation, isAppActive]);
}
