import { useApi } from '@/shared/api/api-context';
import { useAdapters } from '@/shared/platform/adapters';
import { useSession } from '@/shared/session/session-context';

/** Returns a function that signs this device out at once, also offline. */
export function useSignOut(): () => void {
  const api = useApi();
  const { push, location } = useAdapters();
  const endSession = useSession((state) => state.endSession);

  return () => {
    // Each step is independent. Offline, the server's session stays until it expires or is revoked.
    void Promise.allSettled([
      api.POST('/auth/logout'),
      push.unregisterToken(),
      location.stopBackgroundUpdates(),
      endSession('signOut'),
    ]);
  };
}
