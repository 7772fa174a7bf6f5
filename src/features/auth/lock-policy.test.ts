import { shouldLockSession } from './lock-policy';

const start = { wallMs: 1_800_000_000_000, monotonicMs: 5000 };

test.each([
  ['just under 5 minutes', 299_999, 299_999, false],
  ['exactly 5 minutes', 300_000, 300_000, true],
  ['an hour of which the device slept most', 3_600_000, 10_000, true],
  ['a clock set before the start', -1, 1000, true],
  ['10 minutes with the clock set back to 1 minute', 60_000, 600_000, true],
  ['a minute with a clock correction of 2 seconds', 58_000, 60_000, false],
])('%s', (_, wallElapsedMs, monotonicElapsedMs, expected) => {
  const now = {
    wallMs: start.wallMs + wallElapsedMs,
    monotonicMs: start.monotonicMs + monotonicElapsedMs,
  };

  expect(shouldLockSession(start, now)).toBe(expected);
});
