import { QueryClient } from '@tanstack/react-query';

/** How long unused server data is kept, in memory and on disk. */
export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** For a query that the device answers: it also runs offline, and its data is never stored. */
export const DEVICE_QUERY_OPTIONS = { networkMode: 'always', meta: { persist: false } } as const;

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failed query shows its cause and a retry button at once. It also runs again when the app
      // returns to the foreground or the device reconnects.
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_MAX_AGE_MS, retry: false },
      // A change is sent now or fails now, since a delayed security change is unsafe. `gcTime: 0`
      // releases its variables, which can hold a password or a card number.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
