import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secure-storage';
import { mockAppState } from '../../tests/support/app-state';
import { keychain } from '../../tests/support/secure-store-double';

jest.mock(
  'expo-secure-store',
  () => jest.requireActual('../../tests/support/secure-store-double').secureStoreDouble,
);

beforeEach(async () => {
  mockAppState('active');
  keychain.clear();
  await AsyncStorage.clear();
});

it('returns the stored token', async () => {
  await secureStorage.setSessionToken('token-1');
  expect(await secureStorage.getSessionToken()).toBe('token-1');
});

it('stores the token for this device only, readable while it is unlocked', async () => {
  await secureStorage.setSessionToken('token-1');
  expect(keychain.get('sessionToken')?.options).toEqual({
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

it('returns null after the token is deleted', async () => {
  await secureStorage.setSessionToken('token-1');
  await secureStorage.deleteSessionToken();
  expect(await secureStorage.getSessionToken()).toBeNull();
});

it('deletes a token that survived a reinstall', async () => {
  await secureStorage.setSessionToken('token-1');
  await AsyncStorage.clear();
  expect(await secureStorage.getSessionToken()).toBeNull();
  expect(keychain.size).toBe(0);
});

it('reads the keychain only once a background launch reaches the foreground', async () => {
  await secureStorage.setSessionToken('token-1');
  const setAppState = mockAppState('background');
  const token = secureStorage.getSessionToken();
  const nextTask = new Promise((resolve) => setTimeout(() => resolve('pending')));
  expect(await Promise.race([token, nextTask])).toBe('pending');

  setAppState('active');
  expect(await token).toBe('token-1');
});
