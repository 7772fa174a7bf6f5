import { createStore, type StoreApi } from 'zustand';

import type { SecureStorage } from '@/shared/platform/adapters';
import type { PermissionState } from '@/shared/platform/permission';
import type {
  PushChannel,
  PushLabels,
  PushMessage,
  PushTap,
  PushToken,
  Unsubscribe,
} from '@/shared/platform/push';

import type { PresetOutcome, SystemDialogs } from './system-dialogs';

/** An item of `GET /dev/pushes`. */
export type DeliveredPush = {
  id: string | number;
  title: string;
  body: string;
  alertId: string;
  alertType: string;
  category: string | null;
};

const SAMPLE_PUSHES = {
  suspicious: {
    title: 'Was this you?',
    body: 'A purchase on your card looks unusual.',
    category: 'suspicious',
  },
  declined: {
    title: 'Purchase declined',
    body: 'One of your controls stopped a purchase.',
    category: null,
  },
  overLimit: {
    title: 'Close to your limit',
    body: 'You have used 80% of a spending limit.',
    category: null,
  },
};

type PermissionOutcome = 'granted' | 'denied';

export type FakePush = PushChannel & {
  /** The delivered pushes that were neither tapped nor dismissed, oldest first. */
  banners: StoreApi<{ pushes: DeliveredPush[] }>;
  labels: PushLabels | null;
  permission: PermissionState;
  permissionOutcome: PresetOutcome<PermissionOutcome>;
  /** When set, `registerToken` rejects with it. */
  registrationError: Error | null;
  /** Null until `registerToken` and after `unregisterToken`. */
  token: PushToken | null;
  /** Delivers the pushes that the server sent since the last call, and returns them. */
  fetchPushes(): Promise<DeliveredPush[]>;
  /** Delivers a push without the server. */
  emitPush(alertType: keyof typeof SAMPLE_PUSHES, alertId: string): DeliveredPush;
  tapPush(push: DeliveredPush, action?: PushTap['action']): void;
  dismissPush(push: DeliveredPush): void;
  /** Replaces the token, as the OS may at any time. */
  rotateToken(): PushToken;
};

type FakePushOptions = {
  apiBaseUrl: string;
  secureStorage: SecureStorage;
  dialogs: SystemDialogs;
  isInteractive: boolean;
};

function createRandomId(): string {
  return Math.random().toString(16).slice(2);
}

function createToken(): PushToken {
  return { token: `fake-${createRandomId()}`, service: 'fcm' };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createFakePush(options: FakePushOptions): FakePush {
  const { apiBaseUrl, secureStorage, dialogs, isInteractive } = options;
  const tokenListeners = new Set<(token: PushToken) => void>();
  const messageListeners = new Set<(message: PushMessage) => void>();
  const tapListeners = new Set<(tap: PushTap) => void>();
  const deliveredIds = new Set<DeliveredPush['id']>();
  let pendingTap: PushTap | null = null;

  function deliverPush(push: DeliveredPush): void {
    deliveredIds.add(push.id);
    fake.banners.setState(({ pushes }) => ({ pushes: [...pushes, push] }));
    messageListeners.forEach((listener) => listener({ alertId: push.alertId }));
  }

  const fake: FakePush = {
    banners: createStore<{ pushes: DeliveredPush[] }>(() => ({ pushes: [] })),
    labels: null,
    permission: 'undetermined',
    permissionOutcome: 'granted',
    registrationError: null,
    token: null,

    async registerCategories(labels) {
      fake.labels = labels;
    },
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.permission = await dialogs.selectOutcome<PermissionOutcome>(fake.permissionOutcome, {
          icon: 'notifications',
          title: 'Notification permission',
          message: 'Alder would like to send you notifications.',
          options: [
            { label: 'Allow notifications', outcome: 'granted' },
            { label: 'Deny notifications', outcome: 'denied' },
          ],
        });
      }
      return fake.permission;
    },
    async registerToken() {
      if (fake.registrationError) {
        throw fake.registrationError;
      }
      fake.token ??= createToken();
      return fake.token;
    },
    async unregisterToken() {
      fake.token = null;
      pendingTap = null;
      fake.banners.setState({ pushes: [] });
    },
    onTokenChange: (listener) => addListener(tokenListeners, listener),
    onMessage: (listener) => addListener(messageListeners, listener),
    onTap(listener) {
      const tap = pendingTap;
      pendingTap = null;
      if (tap) {
        listener(tap);
      }
      return addListener(tapListeners, listener);
    },

    async fetchPushes() {
      const sessionToken = await secureStorage.getSessionToken();
      if (sessionToken === null || fake.token === null || fake.permission !== 'granted') {
        return [];
      }
      const response = await fetch(`${apiBaseUrl}/dev/pushes`, {
        headers: { Authorization: `Bearer ${sessionToken}` },
      });
      if (!response.ok) {
        throw new Error(`GET /dev/pushes returned status ${response.status}`);
      }
      const { items } = (await response.json()) as { items: DeliveredPush[] };
      const newPushes = items.filter(({ id }) => !deliveredIds.has(id));
      newPushes.forEach(deliverPush);
      return newPushes;
    },
    emitPush(alertType, alertId) {
      const push = { ...SAMPLE_PUSHES[alertType], id: createRandomId(), alertId, alertType };
      deliverPush(push);
      return push;
    },
    tapPush(push, action = 'open') {
      const tap = { alertId: push.alertId, action };
      fake.dismissPush(push);
      pendingTap = tapListeners.size === 0 ? tap : null;
      tapListeners.forEach((listener) => listener(tap));
    },
    dismissPush({ id }) {
      fake.banners.setState(({ pushes }) => ({ pushes: pushes.filter((push) => push.id !== id) }));
    },
    rotateToken() {
      const token = createToken();
      fake.token = token;
      tokenListeners.forEach((listener) => listener(token));
      return token;
    },
  };
  // The preview starts with the permission, so that no prompt follows each reload.
  if (isInteractive) {
    fake.permission = 'granted';
    fake.permissionOutcome = 'ask';
  }
  return fake;
}
