import type { Adapters, AppConfig } from '@/shared/platform/adapters';

import { createFakeBiometrics } from './fake-biometrics';
import { createFakeLocation } from './fake-location';
import { createFakePush } from './fake-push';
import { createMemorySecureStorage, persistentSecureStorage } from './fake-secure-storage';
import { createFakeWallet } from './fake-wallet';
import { FakeClusterMap, FakePinMap } from './map/fake-maps';
import { createSystemDialogs } from './system-dialogs';

type FakeAdapterOptions = {
  apiBaseUrl: string;
  WebSocket?: AppConfig['WebSocket'];
  /**
   * True for the preview: prompts are dialogs that `FakeDevice` renders, and the session token
   * survives a reload. False for tests: each prompt returns the fake's preset outcome.
   */
  isInteractive?: boolean;
};

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** A test controls a fake by assigning its fields, such as `biometrics.outcome = 'failed'`. */
export function createFakeAdapters({
  apiBaseUrl,
  WebSocket = globalThis.WebSocket,
  isInteractive = false,
}: FakeAdapterOptions) {
  const dialogs = createSystemDialogs();
  const secureStorage = isInteractive ? persistentSecureStorage : createMemorySecureStorage();
  const wallet = createFakeWallet({ apiBaseUrl, secureStorage, dialogs, isInteractive });

  const crashReporter = {
    errors: [] as unknown[],
    captureError(error: unknown): void {
      crashReporter.errors.push(error);
    },
  };

  const appSwitcherPrivacy = {
    isEnabled: false,
    async enable(): Promise<void> {
      appSwitcherPrivacy.isEnabled = true;
    },
    async disable(): Promise<void> {
      appSwitcherPrivacy.isEnabled = false;
    },
  };

  const adapters = {
    config: { apiBaseUrl, supportPhoneNumber: '+18005550199', WebSocket },
    deviceName: 'Preview phone',
    secureStorage,
    biometrics: createFakeBiometrics(dialogs, isInteractive),
    push: createFakePush({ apiBaseUrl, secureStorage, dialogs, isInteractive }),
    location: createFakeLocation(dialogs, isInteractive),
    map: { isAvailable: true as boolean, PinMap: FakePinMap, ClusterMap: FakeClusterMap },
    crashReporter,
    appSwitcherPrivacy,
    createWalletProvisioner: wallet.createProvisioner,
  } satisfies Adapters;

  return { ...adapters, wallet, dialogs };
}
