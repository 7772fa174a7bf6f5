import { useEffect } from 'react';

import { useAdapters } from '@/shared/platform/adapters';
import { useSession } from '@/shared/session/session-context';

import { useAutoLock } from './use-auto-lock';

/** Restores the session at launch, locks it in the background and hides it in the app switcher. */
export function useSessionLifecycle(): void {
  const { appSwitcherPrivacy, crashReporter } = useAdapters();
  const restoreSession = useSession((state) => state.restoreSession);
  const isRestoring = useSession((state) => state.status === 'restoring');
  const isSignedIn = useSession((state) => state.token !== null);

  useEffect(() => {
    if (isRestoring) {
      void restoreSession();
    }
  }, [isRestoring, restoreSession]);

  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    appSwitcherPrivacy.enable().catch(crashReporter.captureError);
    return () => void appSwitcherPrivacy.disable().catch(crashReporter.captureError);
  }, [isSignedIn, appSwitcherPrivacy, crashReporter]);

  useAutoLock();
}
