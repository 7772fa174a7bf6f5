import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/shared/session/session-context';

import { type ClockReading, readClocks, shouldLockSession } from './lock-policy';

/** Locks the session when the app returns from a long stay in the background, or unmounts. */
export function useAutoLock(): void {
  const lockSession = useSession((state) => state.lockSession);

  useEffect(() => {
    let backgroundStart: ClockReading | undefined;
    // `inactive` starts no timer: it is also the state behind Face ID and permission prompts.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        backgroundStart ??= readClocks();
      } else if (appState === 'active' && backgroundStart) {
        if (shouldLockSession(backgroundStart, readClocks())) {
          lockSession();
        }
        backgroundStart = undefined;
      }
    });
    return () => {
      subscription.remove();
      // Android can destroy the activity and keep the JavaScript runtime, with the session in it.
      lockSession();
    };
  }, [lockSession]);
}
