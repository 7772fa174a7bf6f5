import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { useAdapters } from '@/shared/platform/adapters';
import { useAppState } from '@/shared/session/use-app-state';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { useIsPositionUsed, useLocationPermission, useSharePosition } from './position-queries';

const FOREGROUND_INTERVAL_MS = 10 * 60_000;

/** Uploads the position while a card follows this phone. A failed upload is not retried. */
export function usePositionUpdates(): void {
  const api = useApi();
  const { location, crashReporter } = useAdapters();
  const isUsed = useIsPositionUsed();
  const permission = useLocationPermission();
  const isForeground = useAppState() !== 'background';
  const isOnline = useIsOnline();
  const { mutate: sharePosition } = useSharePosition();
  const { mutate: startBackgroundUpdates } = useMutation({
    async mutationFn() {
      const { token } = await unwrapResponse(api.POST('/me/location-credential'));
      await location.startBackgroundUpdates(token).catch(crashReporter.captureError);
    },
  });

  const canShare = isUsed && isForeground && isOnline && permission?.foreground === 'granted';
  const canShareInBackground = canShare && permission.background === 'granted';

  useEffect(() => {
    if (!canShare) return;
    sharePosition();
    const timer = setInterval(() => sharePosition(), FOREGROUND_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canShare, sharePosition]);

  // Also when the task is running, since it may hold the credential of an earlier session.
  useEffect(() => {
    if (canShareInBackground) startBackgroundUpdates();
  }, [canShareInBackground, startBackgroundUpdates]);

  useEffect(() => {
    if (isUsed === false) location.stopBackgroundUpdates().catch(crashReporter.captureError);
  }, [isUsed, location, crashReporter]);
}
