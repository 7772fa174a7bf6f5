import * as Device from 'expo-device';
import { Platform } from 'react-native';

import type { Adapters } from '@/shared/platform/adapters';

import { appSwitcherPrivacy } from './app-switcher-privacy';
import { biometrics } from './biometrics';
import { readBuildSettings } from './build-settings';
import { createCrashReporter } from './crash-reporter';
import { createLocationProvider } from './location';
import { createMapProvider } from './maps';
import { createPushChannel } from './push';
import { secureStorage } from './secure-storage';
import { createWalletProvisioner } from './wallet/wallet-provisioner';

export function createNativeAdapters(): Adapters {
  const { apiBaseUrl, supportPhoneNumber, sentryDsn, hasGoogleMapsKey } = readBuildSettings();
  // First, so that it reports a crash in any other adapter.
  const crashReporter = createCrashReporter(sentryDsn);
  const isIos = Platform.OS === 'ios';

  return {
    config: { apiBaseUrl, supportPhoneNumber, WebSocket },
    // The model, because iOS gives apps only a generic name in place of the one that the user set.
    deviceName: Device.modelName ?? (isIos ? 'iPhone' : 'Android'),
    secureStorage,
    biometrics,
    push: createPushChannel(),
    location: createLocationProvider(apiBaseUrl),
    map: createMapProvider(isIos ? hasGoogleMapsKey.ios : hasGoogleMapsKey.android),
    crashReporter,
    appSwitcherPrivacy,
    createWalletProvisioner: (issuer) => createWalletProvisioner(issuer, crashReporter),
  };
}
