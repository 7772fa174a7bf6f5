import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import type { SecureStorage } from '@/shared/platform/adapters';

const SESSION_TOKEN_KEY = 'sessionToken';

/** The iOS keychain survives an uninstall and AsyncStorage does not, so this marks the install. */
const INSTALL_MARKER_KEY = 'hasLaunched';

/** iOS starts the app for a location update while the device, and so the keychain, is locked. */
function waitUntilForeground(): Promise<void> {
  if (AppState.currentState !== 'background') {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export const secureStorage: SecureStorage = {
  async getSessionToken() {
    await waitUntilForeground();
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await SecureStore.deleteItemAsync(SESSION_TOKEN_KEY);
      return null;
    }
    return SecureStore.getItemAsync(SESSION_TOKEN_KEY);
  },
  async setSessionToken(token) {
    await SecureStore.setItemAsync(SESSION_TOKEN_KEY, token, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },
  deleteSessionToken: () => SecureStore.deleteItemAsync(SESSION_TOKEN_KEY),
};
