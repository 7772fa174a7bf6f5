import { i18n } from '@/shared/i18n/i18n';

/** The US time zones, which have translated names. */
export const US_TIME_ZONES = [
  'America/Los_Angeles',
  'America/Denver',
  'America/Phoenix',
  'America/Chicago',
  'America/New_York',
  'America/Anchorage',
  'Pacific/Honolulu',
] as const;

/** `Pacific` for a US time zone, and the city for any other: `Port of Spain`. */
export function getTimeZoneName(timeZone: string): string {
  const usTimeZone = US_TIME_ZONES.find((name) => name === timeZone);
  return usTimeZone
    ? i18n.t(`timeZone.names.${usTimeZone}`, { ns: 'settings' })
    : timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
