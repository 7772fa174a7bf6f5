type QueryParams = Readonly<Record<string, unknown>>;

/**
 * The key of every query. Each key starts with its domain's `all`, so a feature can invalidate
 * another's data without importing it: `invalidateQueries({ queryKey: queryKeys.limits.all })`.
 */
export const queryKeys = {
  profile: {
    all: ['profile'],
  },
  cards: {
    all: ['cards'],
    list: () => ['cards', 'list'],
  },
  controls: {
    all: ['controls'],
    detail: (cardId: string) => ['controls', 'detail', cardId],
    categoryUsage: (cardId: string) => ['controls', 'categoryUsage', cardId],
    subscriptionChecks: (cardId: string) => ['controls', 'subscriptionChecks', cardId],
    positionSharing: () => ['controls', 'positionSharing'],
  },
  locationPermission: {
    all: ['locationPermission'],
  },
  merchantBlocks: {
    all: ['merchantBlocks'],
    list: (cardId: string) => ['merchantBlocks', cardId],
  },
  overrides: {
    all: ['overrides'],
    list: (cardId: string) => ['overrides', cardId],
  },
  cardChecks: {
    all: ['cardChecks'],
    trip: (params: QueryParams) => ['cardChecks', 'trip', params],
    plan: (cardId: string, plan: QueryParams) => ['cardChecks', cardId, plan],
  },
  limits: {
    all: ['limits'],
    list: (cardId: string) => ['limits', 'list', cardId],
    detail: (limitId: string) => ['limits', 'detail', limitId],
    backtest: (params: QueryParams) => ['limits', 'backtest', params],
  },
  travelNotices: {
    all: ['travelNotices'],
    list: (cardId: string) => ['travelNotices', 'list', cardId],
  },
  transactions: {
    all: ['transactions'],
    list: (filter: QueryParams) => ['transactions', 'list', filter],
    latest: () => ['transactions', 'latest'],
    totals: (filter: QueryParams) => ['transactions', 'totals', filter],
    detail: (transactionId: string) => ['transactions', 'detail', transactionId],
  },
  merchants: {
    all: ['merchants'],
    list: (params: QueryParams) => ['merchants', params],
  },
  insights: {
    all: ['insights'],
    summary: (params: QueryParams) => ['insights', params],
  },
  recurring: {
    all: ['recurring'],
    list: (cardId: string) => ['recurring', cardId],
  },
  alerts: {
    all: ['alerts'],
    list: () => ['alerts', 'list'],
    summary: () => ['alerts', 'summary'],
    detail: (alertId: string) => ['alerts', 'detail', alertId],
  },
  alertPreferences: {
    all: ['alertPreferences'],
  },
  push: {
    all: ['push'],
    permission: () => ['push', 'permission'],
    registration: () => ['push', 'registration'],
    offer: () => ['push', 'offer'],
  },
  wallet: {
    all: ['wallet'],
    support: () => ['wallet', 'support'],
    detail: (cardId: string) => ['wallet', 'detail', cardId],
    status: (cardId: string) => ['wallet', 'status', cardId],
  },
  biometrics: {
    all: ['biometrics'],
  },
  devices: {
    all: ['devices'],
  },
  auditEvents: {
    all: ['auditEvents'],
  },
} as const;
