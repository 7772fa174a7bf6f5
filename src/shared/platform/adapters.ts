import { createContext, useContext } from 'react';

import type { Biometrics } from './biometrics';
import type { LocationProvider } from './location';
import type { MapProvider } from './map';
import type { PushChannel } from './push';
import type { WalletIssuer, WalletProvisioner } from './wallet';

export type AppConfig = {
  /** The server's URL, without a trailing slash. */
  apiBaseUrl: string;
  /** The institution's support line in E.164 format. */
  supportPhoneNumber: string;
  WebSocket: new (url: string) => WebSocket;
};

/** Keeps the session token on this device only, readable only while the device is unlocked. */
export type SecureStorage = {
  getSessionToken(): Promise<string | null>;
  setSessionToken(token: string): Promise<void>;
  deleteSessionToken(): Promise<void>;
};

export type CrashReporter = {
  /** Never throws and never waits for the network. */
  captureError(error: unknown): void;
};

/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
export type AppSwitcherPrivacy = {
  enable(): Promise<void>;
  disable(): Promise<void>;
};

/** Everything that the app needs from the device. An entry point passes it to `createApp`. */
export type Adapters = {
  config: AppConfig;
  /** The name under which this device is listed among the signed-in devices. */
  deviceName: string;
  secureStorage: SecureStorage;
  biometrics: Biometrics;
  push: PushChannel;
  location: LocationProvider;
  map: MapProvider;
  crashReporter: CrashReporter;
  appSwitcherPrivacy: AppSwitcherPrivacy;
  createWalletProvisioner(issuer: WalletIssuer): WalletProvisioner;
};

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters requires an enclosing AdaptersContext provider');
  }
  return adapters;
}
