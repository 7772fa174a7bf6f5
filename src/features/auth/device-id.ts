import AsyncStorage from '@react-native-async-storage/async-storage';

const DEVICE_ID_STORAGE_KEY = 'deviceId';

/** Identifies this installation, so the server announces only its first sign-in. Not a credential. */
export async function getDeviceId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(DEVICE_ID_STORAGE_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const deviceId = Array.from({ length: 32 }, () =>
    Math.floor(Math.random() * 16).toString(16),
  ).join('');
  await AsyncStorage.setItem(DEVICE_ID_STORAGE_KEY, deviceId);
  return deviceId;
}
