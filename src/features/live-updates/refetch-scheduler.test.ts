import { MutationObserver, QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';

import { BATCH_DELAY_MS, createRefetchScheduler } from './refetch-scheduler';

const RESPONSE_TIME_MS = 10 * BATCH_DELAY_MS;

function respondSlowly() {
  return new Promise((resolve) => setTimeout(() => resolve('response'), RESPONSE_TIME_MS));
}

/** Mounts one query of the `cards` domain. */
async function mountQuery(fetchCards: () => Promise<unknown> = async () => 'response') {
  const queryClient = createQueryClient();
  const queryFn = jest.fn(fetchCards);
  new QueryObserver(queryClient, { queryKey: queryKeys.cards.list(), queryFn }).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  return { queryClient, queryFn, ...createRefetchScheduler(queryClient) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of changes causes one refetch', async () => {
  const { queryFn, scheduleRefetch } = await mountQuery();

  scheduleRefetch(['cards'], { includeFailed: true });
  scheduleRefetch(['cards', 'alerts'], { includeFailed: true });
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a change in another domain causes none', async () => {
  const { queryFn, scheduleRefetch } = await mountQuery();

  scheduleRefetch(['alerts'], { includeFailed: true });
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a change during the first load is fetched after it', async () => {
  const { queryFn, scheduleRefetch } = await mountQuery(respondSlowly);

  scheduleRefetch(['cards'], { includeFailed: true });
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS + BATCH_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a running mutation, such as a position lookup, delays no refetch', async () => {
  const { queryClient, queryFn, scheduleRefetch } = await mountQuery();
  void new MutationObserver(queryClient, { mutationFn: respondSlowly }).mutate();

  scheduleRefetch(['cards'], { includeFailed: true });
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test.each([
  { includeFailed: true, expectedCallCount: 2 },
  { includeFailed: false, expectedCallCount: 1 },
])('a failed query with includeFailed=$includeFailed', async (testCase) => {
  const { queryFn, scheduleRefetch } = await mountQuery(() => Promise.reject(new Error('outage')));

  scheduleRefetch(['cards'], testCase);
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(testCase.expectedCallCount);
});
