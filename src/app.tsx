import './global.css';
import './shared/i18n/i18n';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useSessionLifecycle } from '@/features/auth/use-session-lifecycle';
import { ErrorBoundary } from '@/navigation/error-boundary';
import { SessionNavigator } from '@/navigation/session-navigator';
import { useQueryTriggers } from '@/shared/api/use-query-triggers';
import { type Adapters, AdaptersContext } from '@/shared/platform/adapters';
import { usePreferencesHydrated } from '@/shared/preferences/preferences-store';
import { SessionContext, useSession } from '@/shared/session/session-context';
import { createSessionStore } from '@/shared/session/session-store';
import { fontAssets } from '@/shared/theme/fonts';
import { ThemeProvider } from '@/shared/theme/theme-provider';

/** Returns the root component. The entry point decides which `adapters` it runs on. */
export function createApp(adapters: Adapters): ComponentType {
  const sessionStore = createSessionStore(adapters);
  void SplashScreen.preventAutoHideAsync();

  return function App(): ReactElement {
    return (
      <AdaptersContext value={adapters}>
        <SessionContext value={sessionStore}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <AppContent crashReporter={adapters.crashReporter} />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </SessionContext>
      </AdaptersContext>
    );
  };
}

/** Keeps the splash screen up until the first frame can be final. */
function AppContent({ crashReporter }: Pick<Adapters, 'crashReporter'>): ReactElement | null {
  useQueryTriggers();
  useSessionLifecycle();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const arePreferencesLoaded = usePreferencesHydrated();
  const isSessionRestored = useSession((state) => state.status !== 'restoring');
  const isReady =
    (areFontsLoaded || fontError !== null) && arePreferencesLoaded && isSessionRestored;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? (
    <ErrorBoundary onError={crashReporter.captureError}>
      <SessionNavigator />
    </ErrorBoundary>
  ) : null;
}
