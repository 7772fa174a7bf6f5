import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen, waitFor } from '@testing-library/react-native';

import { createApp } from '@/app';
import { usePreferences } from '@/shared/preferences/preferences-store';
import { BIOMETRIC_UNLOCK_STORAGE_KEY } from '@/shared/session/session-store';

import { findUnlabelledControls } from './accessibility';
import { createDevice } from './device';
import { createNetwork, type Network } from './network';
import { addTeardown } from './teardown';
import { connectToServer } from './worker-server';
import { createFakeAdapters, type FakeAdapters } from '../../dev/fakes/fake-adapters';

configure({ asyncUtilTimeout: 15_000 });

type RenderAppOptions = {
  /** Launches with this session, unlocked. Without it, the app opens at Sign-in. */
  session?: { token: string };
  /** The deep link to launch with, such as `cards/42/limits`. */
  link?: string;
  /** Runs before the launch, to preset a fake or to fail or hold one of the first requests. */
  prepare?(app: { adapters: FakeAdapters; network: Network }): unknown;
};

/**
 * Mounts the whole app on fake adapters, against this worker's dev server. The test fails if it
 * ends with a mounted control that has no role or name.
 */
export async function renderApp({ session, link, prepare }: RenderAppOptions = {}) {
  const server = await connectToServer();
  const network = createNetwork();
  const device = createDevice();
  const adapters = createFakeAdapters({ apiBaseUrl: server.url, WebSocket: network.WebSocket });

  // Real responses arrive at any time, so their updates cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  usePreferences.setState({ ...usePreferences.getInitialState(), timeZone: 'America/Los_Angeles' });
  if (session) {
    await adapters.secureStorage.setSessionToken(session.token);
    await AsyncStorage.setItem(BIOMETRIC_UNLOCK_STORAGE_KEY, 'true');
  }
  await prepare?.({ adapters, network });

  async function launchApp(launchLink?: string) {
    device.setLaunchLink(launchLink);
    const App = createApp(adapters);
    render(<App />);
    await waitFor(() => expect(screen.root.findAllByType('Text' as never)).not.toHaveLength(0));
    const { outcome, enrolledType } = adapters.biometrics;
    const isBiometricUnlockEnabled = await AsyncStorage.getItem(BIOMETRIC_UNLOCK_STORAGE_KEY);
    if (isBiometricUnlockEnabled === 'true' && outcome === 'success' && enrolledType !== null) {
      await waitFor(() => expect(screen.queryByTestId('lock-screen')).not.toBeOnTheScreen());
    }
  }

  await launchApp(link);
  addTeardown(() => expect(findUnlabelledControls()).toEqual([]));

  return {
    adapters,
    device,
    network,
    /** A cold start: only the device's storage and the fakes keep their state. */
    async restartApp(launchLink?: string) {
      screen.unmount();
      await launchApp(launchLink);
    },
  };
}
