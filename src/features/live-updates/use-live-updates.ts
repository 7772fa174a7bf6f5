import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/shared/platform/adapters';
import { useSession } from '@/shared/session/session-context';
import { useAppState } from '@/shared/session/use-app-state';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { openLiveConnection } from './live-connection';
import { getTopicDomains, LIVE_DOMAINS } from './live-topics';
import { createRefetchScheduler } from './refetch-scheduler';

/** Refetches what changes on the server, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { config } = useAdapters();
  const queryClient = useQueryClient();
  const token = useSession((state) => state.token);
  const endSession = useSession((state) => state.endSession);
  const isOnline = useIsOnline();
  const isInBackground = useAppState() === 'background';

  useEffect(() => {
    if (token === null || !isOnline || isInBackground) {
      return;
    }
    const scheduler = createRefetchScheduler(queryClient);
    const closeConnection = openLiveConnection({
      config,
      token,
      // After an outage, the failed queries can succeed. On a first connect they have just failed.
      onReady: ({ isReconnect }) =>
        scheduler.scheduleRefetch(LIVE_DOMAINS, { includeFailed: isReconnect }),
      onChange: (topics) =>
        scheduler.scheduleRefetch(topics.flatMap(getTopicDomains), { includeFailed: true }),
      onUnauthorized: () => void endSession('unauthorized'),
    });
    return () => {
      closeConnection();
      scheduler.stop();
    };
  }, [config, queryClient, token, endSession, isOnline, isInBackground]);
}
