import alerts from './fr/alerts';
import audit from './fr/audit';
import auth from './fr/auth';
import cardCheck from './fr/card-check';
import cards from './fr/cards';
import common from './fr/common';
import controls from './fr/controls';
import errors from './fr/errors';
import insights from './fr/insights';
import limits from './fr/limits';
import navigation from './fr/navigation';
import recurring from './fr/recurring';
import settings from './fr/settings';
import transactions from './fr/transactions';
import travel from './fr/travel';
import wallet from './fr/wallet';

export const fr = {
  alerts,
  audit,
  auth,
  cardCheck,
  cards,
  common,
  controls,
  errors,
  insights,
  limits,
  navigation,
  recurring,
  settings,
  transactions,
  travel,
  wallet,
};
