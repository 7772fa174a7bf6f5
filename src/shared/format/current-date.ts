import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import { usePreferences } from '@/shared/preferences/preferences-store';
import { useAppState } from '@/shared/session/use-app-state';

import { type CalendarDate, toCalendarDate } from './calendar-date';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Re-renders its caller when the date changes in the user's time zone. */
export const useCurrentDate = create<CalendarDate | null>(() => null);

/** Keeps `useCurrentDate` current, and refetches at midnight, when limits and notices change. */
export function useDateUpdates(): void {
  const queryClient = useQueryClient();
  const timeZone = usePreferences((state) => state.timeZone);
  const isForeground = useAppState() !== 'background';

  useEffect(() => {
    if (!isForeground) return;
    const readDate = (): CalendarDate => toCalendarDate(Date.now(), timeZone);
    useCurrentDate.setState(readDate());
    const timer = setInterval(() => {
      if (readDate() === useCurrentDate.getState()) return;
      useCurrentDate.setState(readDate());
      void queryClient.invalidateQueries();
    }, DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground, timeZone, queryClient]);
}
