import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/shared/platform/adapters';

const SESSION_TOKEN_KEY = 'fakeKeychain.sessionToken';

export function createMemorySecureStorage(): SecureStorage {
  let sessionToken: string | null = null;
  return {
    getSessionToken: async () => sessionToken,
    async setSessionToken(token) {
      sessionToken = token;
    },
    async deleteSessionToken() {
      sessionToken = null;
    },
  };
}

/** Survives a reload of the preview. The token is stored unencrypted. */
export const persistentSecureStorage: SecureStorage = {
  getSessionToken: () => AsyncStorage.getItem(SESSION_TOKEN_KEY),
  setSessionToken: (token) => AsyncStorage.setItem(SESSION_TOKEN_KEY, token),
  deleteSessionToken: () => AsyncStorage.removeItem(SESSION_TOKEN_KEY),
};
