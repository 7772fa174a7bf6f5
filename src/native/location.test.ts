import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';

import { createLocationProvider } from './location';
import { isIos } from '../../tests/support/platform';
import { keychain } from '../../tests/support/secure-store-double';

jest.mock(
  'expo-secure-store',
  () => jest.requireActual('../../tests/support/secure-store-double').secureStoreDouble,
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const fetchMock = jest.spyOn(globalThis, 'fetch');
const ROUNDED_POSITION = { lat: 45.52, lng: -122.68, accuracyMeters: 13 };

function createLocation(coords: Partial<Location.LocationObjectCoords> = {}) {
  const preciseCoords = { latitude: 45.518_93, longitude: -122.679_31, accuracy: 12.4 };
  return { coords: { ...preciseCoords, ...coords } } as Location.LocationObject;
}

function setPermissions(foreground: object, background: object) {
  type Response = Location.LocationPermissionResponse;
  native.getForegroundPermissionsAsync.mockResolvedValue(foreground as Response);
  native.getBackgroundPermissionsAsync.mockResolvedValue(background as Response);
}

async function runBackgroundTask(data: unknown) {
  const executeTask = jest.mocked(TaskManager.defineTask).mock.lastCall?.[1];
  await executeTask?.({ data, error: null, executionInfo: { eventId: '1', taskName: 'task' } });
}

function setUpLocation() {
  return createLocationProvider('https://cards.example.com');
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  keychain.clear();
  fetchMock.mockResolvedValue(new Response(null, { status: 204 }));
  native.getLastKnownPositionAsync.mockResolvedValue(null);
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(true);
});

describe('getPermission', () => {
  it('reports a grant of approximate location', async () => {
    const details = isIos ? { ios: { accuracy: 'reduced' } } : { android: { accuracy: 'coarse' } };
    setPermissions({ granted: true, ...details }, { granted: false, canAskAgain: true });
    expect(await setUpLocation().getPermission()).toEqual({
      foreground: 'granted',
      background: 'undetermined',
      isApproximate: true,
    });
  });

  it('does not call a denied permission approximate', async () => {
    const denied = { granted: false, canAskAgain: false };
    setPermissions({ ...denied, ios: { accuracy: 'reduced' } }, denied);
    expect(await setUpLocation().getPermission()).toEqual({
      foreground: 'denied',
      background: 'denied',
      isApproximate: false,
    });
  });
});

describe('getCurrentPosition', () => {
  it('rounds the coordinate to two decimals', async () => {
    native.getCurrentPositionAsync.mockResolvedValue(createLocation());
    expect(await setUpLocation().getCurrentPosition()).toEqual(ROUNDED_POSITION);
  });

  it('uses a recent position without waiting for a new fix', async () => {
    native.getLastKnownPositionAsync.mockResolvedValue(createLocation());
    expect(await setUpLocation().getCurrentPosition()).toEqual(ROUNDED_POSITION);
    expect(native.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('reports an unknown accuracy as kilometres', async () => {
    native.getCurrentPositionAsync.mockResolvedValue(createLocation({ accuracy: null }));
    expect(await setUpLocation().getCurrentPosition()).toMatchObject({ accuracyMeters: 5000 });
  });

  it('is null when location services are off', async () => {
    native.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    expect(await setUpLocation().getCurrentPosition()).toBeNull();
  });

  it('is null when no fix arrives', async () => {
    native.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    const position = setUpLocation().getCurrentPosition();
    await jest.runAllTimersAsync();
    expect(await position).toBeNull();
  });
});

describe('background updates', () => {
  it('stores the credential so that it is readable on a locked device', async () => {
    await setUpLocation().startBackgroundUpdates('credential-1');
    expect(keychain.get('locationCredential')).toEqual({
      value: 'credential-1',
      options: { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    });
    expect(native.startLocationUpdatesAsync).toHaveBeenCalled();
  });

  it('uploads only the newest position, rounded, with the credential', async () => {
    await setUpLocation().startBackgroundUpdates('credential-1');
    await runBackgroundTask({ locations: [createLocation({ latitude: 47.6 }), createLocation()] });
    expect(fetchMock.mock.calls).toEqual([
      [
        'https://cards.example.com/me/position',
        {
          method: 'PUT',
          headers: expect.objectContaining({ Authorization: 'Bearer credential-1' }),
          body: JSON.stringify(ROUNDED_POSITION),
        },
      ],
    ]);
  });

  it('stops when the server rejects the credential', async () => {
    fetchMock.mockResolvedValue(new Response(null, { status: 401 }));
    await setUpLocation().startBackgroundUpdates('credential-1');
    await runBackgroundTask({ locations: [createLocation()] });
    expect(native.stopLocationUpdatesAsync).toHaveBeenCalled();
    expect(keychain.size).toBe(0);
  });

  it('continues when the server is unreachable', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));
    await setUpLocation().startBackgroundUpdates('credential-1');
    await runBackgroundTask({ locations: [createLocation()] });
    expect(native.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('stops without an upload when it has no credential', async () => {
    setUpLocation();
    await runBackgroundTask({ locations: [createLocation()] });
    expect(fetchMock).not.toHaveBeenCalled();
    expect(native.stopLocationUpdatesAsync).toHaveBeenCalled();
  });

  it('uploads nothing for an event without locations', async () => {
    await setUpLocation().startBackgroundUpdates('credential-1');
    await runBackgroundTask(null);
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('does not stop a task that is not registered, which would throw', async () => {
    jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(false);
    await setUpLocation().stopBackgroundUpdates();
    expect(native.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
