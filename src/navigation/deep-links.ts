import {
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
  type PathConfigMap,
} from '@react-navigation/native';

import type { RootStackParamList } from '@/shared/routes/routes';

/** `alder://cards/42/limits` opens Limits for the card 42. */
const screens: PathConfigMap<RootStackParamList> = {
  Tabs: {
    screens: {
      Cards: 'cards',
      Transactions: 'transactions',
      Insights: 'insights',
      Settings: 'settings',
    },
  },
  CardLink: 'link-card',
  CardDetail: 'cards/:cardId',
  Wallet: 'cards/:cardId/wallet',
  CardCheck: 'cards/:cardId/check',
  Controls: 'cards/:cardId/controls',
  Limits: 'cards/:cardId/limits',
  TravelNotices: 'cards/:cardId/travel',
  CardInsights: 'cards/:cardId/insights',
  Recurring: 'cards/:cardId/recurring',
  TransactionDetail: 'transactions/:transactionId',
  Alerts: 'alerts',
  AlertReview: 'alerts/:alertId',
  AlertPreferences: 'settings/alerts',
  ChangePassword: 'settings/password',
  Devices: 'settings/devices',
  SecurityActivity: 'settings/activity',
};

/** Matches an `alder://` link or the browser preview's address, and captures the path. */
const LINK_PATTERN = /^(?:alder:\/\/|http:\/\/[^/]+\/)([\w/-]+)(?:[?#]|$)/;

/**
 * Returns the action that opens `url`, or undefined when it names no screen. Any app or web page
 * can send a link, so its query is ignored: it would set params such as AlertReview's `response`.
 */
export function getLinkAction(url: string): NavigationAction | undefined {
  const path = LINK_PATTERN.exec(url)?.[1];
  const state = path === undefined ? undefined : getStateFromPath(path, { screens });
  return state && getActionFromState(state, { screens });
}
