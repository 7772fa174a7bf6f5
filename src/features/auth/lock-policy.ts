export const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

/** The system corrects its clock by small steps, which are no reason to lock. */
const CLOCK_CORRECTION_TOLERANCE_MS = 5000;

/** The user can set the wall clock. The monotonic clock may pause while the device sleeps. */
export type ClockReading = { wallMs: number; monotonicMs: number };

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** Decides on return to the foreground, at `now`, after going to the background at `start`. */
export function shouldLockSession(start: ClockReading, now: ClockReading): boolean {
  const wallElapsedMs = now.wallMs - start.wallMs;
  const monotonicElapsedMs = now.monotonicMs - start.monotonicMs;
  const hasClockMovedBackwards =
    wallElapsedMs < 0 || wallElapsedMs < monotonicElapsedMs - CLOCK_CORRECTION_TOLERANCE_MS;
  return hasClockMovedBackwards || wallElapsedMs >= LOCK_TIMEOUT_MS;
}
