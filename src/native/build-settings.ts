import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

/** The `extra` field of app.config.ts, which validates it. */
type ConfigExtra = {
  apiBaseUrl?: string;
  supportPhoneNumber: string;
  sentryDsn?: string;
  hasGoogleMapsKey: Record<'ios' | 'android', boolean>;
};

export type BuildSettings = ConfigExtra & { apiBaseUrl: string };

const DEVELOPMENT_SERVER_PORT = 8000;

/** `hostUri` of expo-constants is set only in Expo Go, so the host comes from the bundle's URL. */
function getServerUrlOnBundlerHost(): string {
  const scriptURL: string = NativeModules.SourceCode.getConstants().scriptURL;
  const host = /^https?:\/\/([^/]+?)(:\d+)?\//.exec(scriptURL)?.[1];
  if (host === undefined) {
    throw new Error(`ALDER_API_URL is unset, and the bundle URL ${scriptURL} names no host`);
  }
  return `http://${host}:${DEVELOPMENT_SERVER_PORT}`;
}

export function readBuildSettings(): BuildSettings {
  const extra = Constants.expoConfig?.extra as ConfigExtra;
  return { ...extra, apiBaseUrl: extra.apiBaseUrl ?? getServerUrlOnBundlerHost() };
}
