import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import {
  type LocationPermission,
  type LocationProvider,
  type RoundedPosition,
  roundPosition,
} from '@/shared/platform/location';

import { toPermissionState } from './permission-state';
import { applyTimeout } from './timeout';

const TASK_NAME = 'uploadPosition';
const CREDENTIAL_KEY = 'locationCredential';

const TIMEOUT_MS = 15_000;
const MAX_CACHED_POSITION_AGE_MS = 2 * 60_000;

/** Reported when the OS gives no accuracy. A wider radius declines nobody by mistake. */
const UNKNOWN_ACCURACY_METERS = 5000;

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  // iOS reports by distance only. Android reports by time, so a phone at rest stays fresh there.
  distanceInterval: Platform.OS === 'ios' ? 500 : 0,
  timeInterval: 10 * 60_000,
  // iOS does not resume paused updates until the app is opened.
  pausesUpdatesAutomatically: false,
};

function toRoundedPosition({ coords }: Location.LocationObject): RoundedPosition {
  return roundPosition(
    { lat: coords.latitude, lng: coords.longitude },
    coords.accuracy ?? UNKNOWN_ACCURACY_METERS,
  );
}

async function getPermission(): Promise<LocationPermission> {
  const foreground = await Location.getForegroundPermissionsAsync();
  const background = await Location.getBackgroundPermissionsAsync();
  const isReduced =
    foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse';
  return {
    foreground: toPermissionState(foreground),
    background: toPermissionState(background),
    isApproximate: foreground.granted && isReduced,
  };
}

async function getCurrentPosition(): Promise<RoundedPosition | null> {
  try {
    const location =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
      (await applyTimeout(
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Balanced,
          mayShowUserSettingsDialog: false,
        }),
        TIMEOUT_MS,
      ));
    return toRoundedPosition(location);
  } catch {
    return null;
  }
}

async function stopBackgroundUpdates(): Promise<void> {
  await SecureStore.deleteItemAsync(CREDENTIAL_KEY);
  if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

async function uploadPosition(apiBaseUrl: string, position: RoundedPosition): Promise<void> {
  const credential = await SecureStore.getItemAsync(CREDENTIAL_KEY);
  if (credential === null) {
    return stopBackgroundUpdates();
  }
  const request = fetch(`${apiBaseUrl}/me/position`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${credential}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(position),
  });
  // A failed upload is not retried: the next update carries a newer position.
  const response = await applyTimeout(request, TIMEOUT_MS).catch(() => null);
  if (response?.status === 401) {
    await stopBackgroundUpdates();
  }
}

/** Call while the entry module loads: the OS may start the app only to run the task. */
export function createLocationProvider(apiBaseUrl: string): LocationProvider {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK_NAME,
    async ({ data }) => {
      const location = data?.locations?.at(-1);
      if (location !== undefined) {
        await uploadPosition(apiBaseUrl, toRoundedPosition(location));
      }
    },
  );

  return {
    getPermission,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
      return getPermission();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
      return getPermission();
    },
    getCurrentPosition,
    async startBackgroundUpdates(credential) {
      // The task runs while the device is locked, when the session token is unreadable.
      await SecureStore.setItemAsync(CREDENTIAL_KEY, credential, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await Location.startLocationUpdatesAsync(TASK_NAME, BACKGROUND_OPTIONS);
    },
    stopBackgroundUpdates,
    hasBackgroundUpdates: () => TaskManager.isTaskRegisteredAsync(TASK_NAME),
  };
}
