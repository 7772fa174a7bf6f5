import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';

import { createPushChannel } from './push';
import { describeOn } from '../../tests/support/platform';

jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const native = jest.mocked(Notifications);
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const LABELS = {
  mineAction: 'This was me',
  notMineAction: 'Not me',
  suspiciousChannel: 'Suspicious activity',
  activityChannel: 'Card activity',
};

function createNotification(data: object | undefined = { alertId: 'alert-1' }) {
  const notification = { date: 1, request: { identifier: 'push-1', content: { data } } };
  return notification as Notifications.Notification;
}

function emitNotification(notification: Notifications.Notification) {
  native.addNotificationReceivedListener.mock.lastCall?.[0](notification);
}

function emitResponse(actionIdentifier: string, notification = createNotification()) {
  const listener = native.addNotificationResponseReceivedListener.mock.lastCall?.[0];
  listener?.({ actionIdentifier, notification });
}

function emitToken(data: string) {
  native.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  native.getLastNotificationResponse.mockReturnValue(null);
  native.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' });
});

describe('set-up', () => {
  it('shows a push that arrives in the foreground', async () => {
    createPushChannel();
    const handler = native.setNotificationHandler.mock.lastCall?.[0];
    expect(await handler?.handleNotification(createNotification())).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('gives a suspicious push two buttons that open the app after a device unlock', async () => {
    await createPushChannel().registerCategories(LABELS);
    const options = expect.objectContaining({
      opensAppToForeground: true,
      isAuthenticationRequired: true,
    });
    expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith('suspicious', [
      { identifier: 'mine', buttonTitle: 'This was me', options },
      { identifier: 'notMine', buttonTitle: 'Not me', options },
    ]);
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reports the permission %j as %s', async (response, expected) => {
    const status = response as Notifications.NotificationPermissionsStatus;
    native.getPermissionsAsync.mockResolvedValue(status);
    native.requestPermissionsAsync.mockResolvedValue(status);
    expect(await createPushChannel().getPermission()).toBe(expected);
    expect(await createPushChannel().requestPermission()).toBe(expected);
  });
});

describeOn('ios', 'APNs', () => {
  it.each([
    ['development', 'apnsSandbox'],
    ['production', 'apns'],
    [null, 'apns'],
  ] as const)('registers the environment %s as %s', async (environment, service) => {
    jest.mocked(getIosPushNotificationServiceEnvironmentAsync).mockResolvedValue(environment);
    expect(await createPushChannel().registerToken()).toEqual({ token: 'token-1', service });
  });
});

describeOn('android', 'FCM', () => {
  it('registers the token as fcm', async () => {
    expect(await createPushChannel().registerToken()).toEqual({ token: 'token-1', service: 'fcm' });
  });

  it('creates the channels that the server names', async () => {
    await createPushChannel().registerCategories(LABELS);
    expect(native.setNotificationChannelAsync.mock.calls).toEqual([
      ['suspicious', { name: 'Suspicious activity', importance: 7 }],
      ['activity', { name: 'Card activity', importance: 6 }],
    ]);
  });
});

describe('token', () => {
  it('rejects when the OS never answers', async () => {
    native.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));
    const assertion = expect(createPushChannel().registerToken()).rejects.toThrow('did not settle');
    await jest.runAllTimersAsync();
    await assertion;
  });

  it('reports a changed token, and not the one that was registered', async () => {
    const push = createPushChannel();
    const listener = jest.fn();
    push.onTokenChange(listener);
    await push.registerToken();
    emitToken('token-1');
    emitToken('token-2');
    await jest.runAllTimersAsync();
    expect(listener.mock.calls).toEqual([[expect.objectContaining({ token: 'token-2' })]]);
  });

  it("removes the user's notifications even when the OS cannot unregister", async () => {
    native.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));
    await expect(createPushChannel().unregisterToken()).rejects.toThrow('offline');
    expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('onMessage', () => {
  it('reports only pushes that name an alert', () => {
    const listener = jest.fn();
    createPushChannel().onMessage(listener);
    emitNotification(createNotification({}));
    emitNotification(createNotification());
    expect(listener.mock.calls).toEqual([[{ alertId: 'alert-1' }]]);
  });
});

describe('onTap', () => {
  it.each([
    [DEFAULT_ACTION, 'open'],
    ['mine', 'mine'],
    ['notMine', 'notMine'],
  ])('reports the action %s as %s and removes the notification', (actionIdentifier, action) => {
    const listener = jest.fn();
    createPushChannel().onTap(listener);
    emitResponse(actionIdentifier);
    expect(listener.mock.calls).toEqual([[{ alertId: 'alert-1', action }]]);
    expect(native.dismissNotificationAsync).toHaveBeenCalledWith('push-1');
  });

  it('reports the tap of a cold start once, and clears it', () => {
    native.getLastNotificationResponse.mockReturnValue({
      actionIdentifier: 'notMine',
      notification: createNotification(),
    });
    const listener = jest.fn();
    createPushChannel().onTap(listener);
    emitResponse('notMine');
    expect(listener.mock.calls).toEqual([[{ alertId: 'alert-1', action: 'notMine' }]]);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    native.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = createPushChannel().onTap(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalled();
  });
});
