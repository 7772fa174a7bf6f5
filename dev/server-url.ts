import Constants from 'expo-constants';

const DEFAULT_PORT = '8000';

declare global {
  /** The browser tests set this before the bundle runs, to use their own server. */
  var devServerUrl: string | undefined;
}

/** A phone reaches the dev server at the bundler's host, since `localhost` is the phone itself. */
export function getDevServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  // Not from the app config, which Metro caches inside the web bundle across restarts.
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT || DEFAULT_PORT;
  return globalThis.devServerUrl ?? `http://${host}:${port}`;
}
