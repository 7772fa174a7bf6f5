import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushChannel, PushLabels, PushTap, PushToken } from '@/shared/platform/push';

import { toPermissionState } from './permission-state';
import { applyTimeout } from './timeout';

/** The server names these category, channel and action ids in its pushes. */
const SUSPICIOUS_ID = 'suspicious';
const ACTIVITY_ID = 'activity';

/** Offline, iOS neither delivers a token nor reports an error. */
const REGISTRATION_TIMEOUT_MS = 15_000;

async function registerCategories(labels: PushLabels): Promise<void> {
  const options = { opensAppToForeground: true, isAuthenticationRequired: true };
  await Notifications.setNotificationCategoryAsync(SUSPICIOUS_ID, [
    { identifier: 'mine', buttonTitle: labels.mineAction, options },
    {
      identifier: 'notMine',
      buttonTitle: labels.notMineAction,
      options: { ...options, isDestructive: true },
    },
  ]);
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(SUSPICIOUS_ID, {
      name: labels.suspiciousChannel,
      importance: Notifications.AndroidImportance.MAX,
    });
    await Notifications.setNotificationChannelAsync(ACTIVITY_ID, {
      name: labels.activityChannel,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function createPushToken(token: string): Promise<PushToken> {
  if (Platform.OS === 'android') {
    return { token, service: 'fcm' };
  }
  // An App Store build has no provisioning profile, and so reports no environment.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { token, service: environment === 'development' ? 'apnsSandbox' : 'apns' };
}

function getAlertId({ request }: Notifications.Notification): string | undefined {
  const alertId = request.content.data?.alertId;
  return typeof alertId === 'string' ? alertId : undefined;
}

function toTapAction(actionIdentifier: string): PushTap['action'] {
  return actionIdentifier === 'mine' || actionIdentifier === 'notMine' ? actionIdentifier : 'open';
}

export function createPushChannel(): PushChannel {
  let registeredToken: string | null = null;
  let lastTapKey: string | null = null;

  // Without a handler, a push that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    registerCategories,
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermissionState(await Notifications.requestPermissionsAsync()),

    async registerToken() {
      const { data } = await applyTimeout(
        Notifications.getDevicePushTokenAsync(),
        REGISTRATION_TIMEOUT_MS,
      );
      registeredToken = data;
      return createPushToken(data);
    },

    async unregisterToken() {
      registeredToken = null;
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onTokenChange(listener) {
      // The native event also fires for each registration, with an unchanged token.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (registeredToken !== null && registeredToken !== data) {
          registeredToken = data;
          void createPushToken(data).then(listener);
        }
      });
      return () => subscription.remove();
    },

    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const alertId = getAlertId(notification);
        if (alertId !== undefined) {
          listener({ alertId });
        }
      });
      return () => subscription.remove();
    },

    onTap(listener) {
      function reportTap(response: Notifications.NotificationResponse): void {
        const { notification, actionIdentifier } = response;
        Notifications.clearLastNotificationResponse();
        // On a cold start, one tap arrives both as the last response and as an event.
        const tapKey = [
          notification.request.identifier,
          notification.date,
          actionIdentifier,
        ].join();
        const alertId = getAlertId(notification);
        if (tapKey === lastTapKey || alertId === undefined) {
          return;
        }
        lastTapKey = tapKey;
        // Android keeps a notification on screen after a tap on one of its buttons.
        void Notifications.dismissNotificationAsync(notification.request.identifier);
        listener({ alertId, action: toTapAction(actionIdentifier) });
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse !== null) {
        reportTap(lastResponse);
      }
      return () => subscription.remove();
    },
  };
}
