import type { PermissionState } from './permission';

export type PushToken = {
  token: string;
  service: 'apns' | 'apnsSandbox' | 'fcm';
};

/** Translated text for the notification buttons and the Android notification channels. */
export type PushLabels = {
  mineAction: string;
  notMineAction: string;
  suspiciousChannel: string;
  activityChannel: string;
};

export type PushMessage = {
  alertId: string;
};

export type PushTap = PushMessage & {
  /** `open` is a tap on the notification itself; the others are its buttons. */
  action: 'open' | 'mine' | 'notMine';
};

export type Unsubscribe = () => void;

export type PushChannel = {
  /** Call before `requestPermission`, and again when the language changes. */
  registerCategories(labels: PushLabels): Promise<void>;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Registers with the OS and returns the token for the server. Rejects when the OS refuses. */
  registerToken(): Promise<PushToken>;
  /** Stops delivery to this device without the server, and removes the delivered notifications. */
  unregisterToken(): Promise<void>;
  /** Reports a token that the OS issued after `registerToken` resolved. */
  onTokenChange(listener: (token: PushToken) => void): Unsubscribe;
  /** Reports a push that arrives while the app is in the foreground. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /**
   * Reports each tap once. The latest tap made without a listener (a cold start, a locked session)
   * is reported on subscription, so subscribe only while the session is unlocked.
   */
  onTap(listener: (tap: PushTap) => void): Unsubscribe;
};
