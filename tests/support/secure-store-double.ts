import type { SecureStoreOptions } from 'expo-secure-store';

export const keychain = new Map<string, { value: string; options?: SecureStoreOptions }>();

/** The module factory for `jest.mock('expo-secure-store')`, backed by `keychain`. */
export const secureStoreDouble: Partial<typeof import('expo-secure-store')> = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: async (key) => keychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void keychain.set(key, { value, options }),
  deleteItemAsync: async (key) => void keychain.delete(key),
};
