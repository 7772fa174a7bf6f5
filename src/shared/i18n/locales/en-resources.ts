import alerts from './en/alerts';
import audit from './en/audit';
import auth from './en/auth';
import cardCheck from './en/card-check';
import cards from './en/cards';
import common from './en/common';
import controls from './en/controls';
import errors from './en/errors';
import insights from './en/insights';
import limits from './en/limits';
import navigation from './en/navigation';
import recurring from './en/recurring';
import settings from './en/settings';
import transactions from './en/transactions';
import travel from './en/travel';
import wallet from './en/wallet';

export const en = {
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
