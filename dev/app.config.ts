import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

/** Enough for the browser preview and Expo Go. */
const config: ExpoConfig = {
  name: 'Alder',
  slug: 'alder',
  version,
  scheme: 'alder',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
