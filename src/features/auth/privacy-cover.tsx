import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSession } from '@/shared/session/session-context';
import { useAppState } from '@/shared/session/use-app-state';
import { Wordmark } from '@/shared/ui/wordmark';

/** Hides card data while the app is not active, which is when the app switcher shows it. */
export function PrivacyCover(): ReactElement | null {
  const isUnlocked = useSession((state) => state.status === 'unlocked');
  const appState = useAppState();
  if (!isUnlocked || (appState !== 'inactive' && appState !== 'background')) {
    return null;
  }
  return (
    <View
      testID="privacy-cover"
      className="absolute inset-0 items-center justify-center bg-background"
    >
      <Wordmark variant="hero" />
    </View>
  );
}
