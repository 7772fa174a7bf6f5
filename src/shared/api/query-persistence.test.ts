import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient } from './query-client';
import { queryKeys } from './query-keys';
import { CACHE_STORAGE_KEY, MAX_CACHE_LENGTH, startQueryPersistence } from './query-persistence';

/** Longer than the interval to which cache writes are throttled. */
const WRITE_DELAY_MS = 5000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Fills a persisted cache, and returns the cache that the next launch restores. */
async function restoreCache(fillCache: (queryClient: QueryClient) => unknown) {
  const queryClient = createQueryClient();
  await startQueryPersistence(queryClient);
  await fillCache(queryClient);
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  const restoredClient = createQueryClient();
  await startQueryPersistence(restoredClient);
  return restoredClient;
}

test('keeps the data of a query whose last refetch failed', async () => {
  const queryKey = queryKeys.cards.list();

  const restoredClient = await restoreCache(async (queryClient) => {
    queryClient.setQueryData(queryKey, ['card']);
    await queryClient.prefetchQuery({
      queryKey,
      queryFn: () => Promise.reject(new Error()),
      staleTime: 0,
    });
  });

  expect(restoredClient.getQueryState(queryKey)).toMatchObject({
    status: 'success',
    data: ['card'],
  });
});

test('keeps only the first page of a paged list', async () => {
  const queryKey = queryKeys.transactions.list({});

  const restoredClient = await restoreCache((queryClient) =>
    queryClient.setQueryData(queryKey, {
      pages: ['first', 'second'],
      pageParams: [null, 'cursor'],
    }),
  );

  expect(restoredClient.getQueryData(queryKey)).toEqual({ pages: ['first'], pageParams: [null] });
});

test('above the size limit, evicts the oldest queries but never the cards', async () => {
  const detailCount = 30;
  const detail = 'x'.repeat(MAX_CACHE_LENGTH / 10);

  const restoredClient = await restoreCache((queryClient) => {
    queryClient.setQueryData(queryKeys.cards.list(), detail, { updatedAt: Date.now() - 1000 });
    for (let index = 0; index < detailCount; index += 1) {
      const updatedAt = Date.now() - index;
      queryClient.setQueryData(queryKeys.transactions.detail(`${index}`), detail, { updatedAt });
    }
  });

  expect((await AsyncStorage.getItem(CACHE_STORAGE_KEY))?.length).toBeLessThan(MAX_CACHE_LENGTH);
  expect(restoredClient.getQueryData(queryKeys.cards.list())).toBeDefined();
  expect(restoredClient.getQueryData(queryKeys.transactions.detail('0'))).toBeDefined();
  expect(restoredClient.getQueryData(queryKeys.transactions.detail('29'))).toBeUndefined();
});

test('stores neither a query marked `persist: false` nor a mutation’s variables', async () => {
  await restoreCache(async (queryClient) => {
    await queryClient.prefetchQuery({
      queryKey: ['search'],
      queryFn: () => 'secret',
      meta: { persist: false },
    });
    void queryClient
      .getMutationCache()
      .build(queryClient, { mutationFn: () => new Promise(() => undefined) })
      .execute('secret');
  });

  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).not.toContain('secret');
});

test('stopping also discards a write that is still throttled', async () => {
  const queryClient = createQueryClient();
  const stopPersistence = await startQueryPersistence(queryClient);
  queryClient.setQueryData(queryKeys.cards.list(), ['first']);
  await jest.advanceTimersByTimeAsync(1);
  queryClient.setQueryData(queryKeys.cards.list(), ['second']);

  await stopPersistence();
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
});
