import Constants from 'expo-constants';

declare global {
  /** The browser tests set this before the bundle runs, to use their own server. */
  var devServerUrl: string | undefined;
}

/** A phone reaches the dev server at the bundler's host, since `localhost` is the phone itself. */
export function getDevServerUrl(): string {
  const { hostUri, extra } = Constants.expoConfig ?? {};
  const host = hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return globalThis.devServerUrl ?? `http://${host}:${extra?.serverPort}`;
}
