import type { queryKeys } from '@/shared/api/query-keys';

export type QueryDomain = keyof typeof queryKeys;

/** The domains whose responses depend on the data of each of the server's topics. */
const DOMAINS_BY_TOPIC: Record<string, QueryDomain[]> = {
  alerts: ['alerts', 'alertPreferences', 'auditEvents'],
  cards: ['cards', 'alerts', 'wallet', 'cardChecks', 'auditEvents'],
  controls: ['controls', 'merchantBlocks', 'recurring', 'cardChecks', 'auditEvents'],
  limits: ['limits', 'controls', 'cardChecks', 'auditEvents'],
  overrides: ['overrides', 'cardChecks', 'auditEvents'],
  recurring: ['recurring', 'controls'],
  sessions: ['devices', 'auditEvents'],
  transactions: [
    'transactions',
    'cards',
    'alerts',
    'limits',
    'controls',
    'insights',
    'merchants',
    'recurring',
    'cardChecks',
  ],
  travel: ['travelNotices', 'controls', 'cardChecks', 'auditEvents'],
  wallet: ['wallet', 'auditEvents'],
};

export const LIVE_DOMAINS: QueryDomain[] = [
  'profile',
  ...new Set(Object.values(DOMAINS_BY_TOPIC).flat()),
];

/** `profile` holds the time zone, on which all dates depend. An unknown topic may affect anything. */
export function getTopicDomains(topic: string): QueryDomain[] {
  return DOMAINS_BY_TOPIC[topic] ?? LIVE_DOMAINS;
}
