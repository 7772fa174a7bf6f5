import {
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PrivacyCover } from '@/features/auth/privacy-cover';
import { BiometricOfferScreen } from '@/screens/biometric-offer/biometric-offer-screen';
import { LockScreen } from '@/screens/lock/lock-screen';
import { ApiContext } from '@/shared/api/api-context';
import type { RootStackParamList } from '@/shared/routes/routes';
import { useSession } from '@/shared/session/session-context';
import { UiProvider } from '@/shared/ui/ui-provider';

import { RootStack } from './root-stack';
import { SessionEffects } from './session-effects';
import { useDeepLinks } from './use-deep-links';
import { useNavigationTheme } from './use-navigation-theme';

/** Mounts a new tree for each session, so no screen, sheet or query outlives a sign-out. */
export function SessionNavigator(): ReactElement {
  const token = useSession((state) => state.token);
  const api = useSession((state) => state.api);
  const queryClient = useSession((state) => state.queryClient);
  const isUnlocked = useSession((state) => state.status === 'unlocked');
  const navigationRef = useNavigationContainerRef<RootStackParamList>();

  // Each session has its own navigator, which accepts actions only after its `onReady`.
  const [readyToken, setReadyToken] = useState<string | null>(null);
  const isSessionActive = isUnlocked && readyToken === token;
  useDeepLinks(isSessionActive, (action) => navigationRef.dispatch(action));

  return (
    <ApiContext key={token} value={api}>
      <QueryClientProvider client={queryClient}>
        <LockableNavigator
          navigationRef={navigationRef}
          isSessionActive={isSessionActive}
          onReady={() => setReadyToken(token)}
        />
        <PrivacyCover />
      </QueryClientProvider>
    </ApiContext>
  );
}

type LockableNavigatorProps = {
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>;
  isSessionActive: boolean;
  onReady(): void;
};

/**
 * The lock screen and the biometric offer cover the navigator and are not routes: no navigation
 * action can bypass them, and the screens underneath keep their state and typed text.
 */
function LockableNavigator({
  navigationRef,
  isSessionActive,
  onReady,
}: LockableNavigatorProps): ReactElement {
  const theme = useNavigationTheme();
  const isLocked = useSession((state) => state.status === 'locked');
  const isBiometricOfferPending = useSession((state) => state.isBiometricOfferPending);
  const isCovered = isLocked || isBiometricOfferPending;

  // After a cold start, no screen mounts before the first unlock.
  const [hasBeenUncovered, setHasBeenUncovered] = useState(false);
  if (!isCovered && !hasBeenUncovered) {
    setHasBeenUncovered(true);
  }

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {hasBeenUncovered ? (
          <NavigationContainer
            ref={navigationRef}
            theme={theme}
            documentTitle={{ enabled: false }}
            onReady={onReady}
          >
            <UiProvider>
              <RootStack />
              {isSessionActive ? <SessionEffects /> : null}
            </UiProvider>
          </NavigationContainer>
        ) : null}
      </View>
      {isCovered ? (
        <View className="absolute inset-0">
          <UiProvider>{isLocked ? <LockScreen /> : <BiometricOfferScreen />}</UiProvider>
        </View>
      ) : null}
    </>
  );
}
