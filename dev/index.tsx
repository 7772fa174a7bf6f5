import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createApp } from '@/app';
import { usePreferences } from '@/shared/preferences/preferences-store';

import { followBrowserFontSize } from './browser-font-size';
import { createFakeAdapters } from './fakes/fake-adapters';
import { FakeDevice } from './fakes/fake-device';
import { getDevServerUrl } from './server-url';

followBrowserFontSize();

// For the JavaScript console and the screenshots: `preferences.setState({ language: 'fr' })`.
Object.assign(globalThis, { preferences: usePreferences });

const adapters = createFakeAdapters({ apiBaseUrl: getDevServerUrl(), isInteractive: true });
const App = createApp(adapters);

function DevApp(): ReactElement {
  return (
    <FakeDevice adapters={adapters}>
      <App />
    </FakeDevice>
  );
}

registerRootComponent(DevApp);
