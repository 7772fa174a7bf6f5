import { act } from '@testing-library/react-native';
import { type AppStateStatus, Linking } from 'react-native';

import { mockAppState } from './app-state';
import { addTeardown } from './teardown';

export type Device = ReturnType<typeof createDevice>;

/** Plays the operating system for the current test: app state, wall clock and deep links. */
export function createDevice() {
  const setAppState = mockAppState('active');
  const linkListeners = new Set<(event: { url: string }) => void>();
  const getRealTime = Date.now;
  let clockOffsetMs = 0;

  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) } as never;
  });
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  addTeardown(() => (Date.now = getRealTime));

  return {
    setAppState(appState: AppStateStatus) {
      act(() => setAppState(appState));
    },

    /** Moves the device's wall clock. A negative `offsetMs` moves it backwards. */
    moveClock(offsetMs: number) {
      clockOffsetMs += offsetMs;
      Date.now = () => getRealTime() + clockOffsetMs;
    },

    /** Sets the link that the next launch starts from. */
    setLaunchLink(path: string | undefined) {
      jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `alder://${path}` : null);
    },

    openLink(path: string) {
      act(() => linkListeners.forEach((listener) => listener({ url: `alder://${path}` })));
    },
  };
}
