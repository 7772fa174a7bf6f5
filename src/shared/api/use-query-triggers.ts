import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Tells TanStack Query when the device goes offline and when the app returns to the foreground. */
export function useQueryTriggers(): void {
  useEffect(() => {
    // The reachability check polls a third-party host, and says nothing about Alder's server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is unknown.
    return NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
