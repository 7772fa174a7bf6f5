export const DAY_MS = 24 * 60 * 60 * 1000;

/** A negative `dayCount` gives an instant in the future. */
export function getInstantDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}
