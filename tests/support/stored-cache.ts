import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '@/shared/api/query-persistence';

/** Cache writes are throttled, so a test waits for one before it restarts the app. */
export function waitForStoredCache(text: string) {
  return waitFor(async () => expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toContain(text));
}
