import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';

import { getLinkAction } from './deep-links';

/**
 * Opens each incoming link through `dispatch`. While `isEnabled` is false, the latest link waits,
 * so it survives the lock screen and a sign-in.
 */
export function useDeepLinks(
  isEnabled: boolean,
  dispatch: (action: NavigationAction) => void,
): void {
  const pendingAction = useRef<NavigationAction>(undefined);

  const dispatchPendingAction = useEffectEvent(() => {
    if (isEnabled && pendingAction.current) {
      dispatch(pendingAction.current);
      pendingAction.current = undefined;
    }
  });

  useEffect(() => {
    function handleLink(url: string | null): void {
      if (url !== null) {
        pendingAction.current = getLinkAction(url);
        dispatchPendingAction();
      }
    }
    void Linking.getInitialURL().then(handleLink);
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => dispatchPendingAction(), [isEnabled]);
}
