// Raises each type of alert on the dev server. Jest and Playwright share this module.
import { changeControls, createLimit } from './card-settings';
import { GAS_PURCHASE } from './merchants';
import type { Account, ServerClient } from './server-client';

const ELECTRONICS_STORE = {
  id: 'mer_volt',
  name: 'VOLT ELECTRONICS',
  mcc: '5732',
  city: 'Miami',
  region: 'FL',
  lat: 25.77,
  lng: -80.19,
};

const ALERT_CAUSES = {
  async suspicious(server: ServerClient, { card }: Account) {
    const transactionId = 'txn_volt';
    const purchase = { transactionId, amountCents: 41290, merchant: ELECTRONICS_STORE };
    await server.authorizePurchase(card, purchase);
    await server.sendEvent(card, 'risk.flagged', { transactionId });
  },

  async declined(server: ServerClient, account: Account) {
    await changeControls(account, { blockedCategories: ['gas'] });
    await server.authorizePurchase(account.card, GAS_PURCHASE);
  },

  async purchase(server: ServerClient, { session, card }: Account) {
    const preferences = { everyPurchase: true, aboveAmountCents: null, declined: true };
    await session.sendRequest('PUT', '/me/alert-preferences', preferences);
    await server.authorizePurchase(card, { amountCents: 725 });
  },

  async overLimit(server: ServerClient, account: Account) {
    await createLimit(account);
    await server.authorizePurchase(account.card, { amountCents: 8500 });
  },

  async locationUnverified(server: ServerClient, account: Account) {
    await changeControls(account, { locationMode: 'nearPhone', radiusKm: 50 });
    await server.authorizePurchase(account.card, { amountCents: 450 });
  },

  async postedWhileBlocked(server: ServerClient, { session, card }: Account) {
    await session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: true });
    await server.postPurchase(card, { amountCents: 350 });
  },

  async walletAdded(server: ServerClient, { card }: Account) {
    const token = { tokenId: 'tok_1', wallet: 'google', status: 'active', deviceName: 'Pixel 9' };
    await server.sendEvent(card, 'wallet.updated', token);
  },
};

export type AlertType = keyof typeof ALERT_CAUSES;

export const ALERT_TYPES = Object.keys(ALERT_CAUSES) as AlertType[];

/** Causes an alert as the processor would, and resolves to its id. */
export async function raiseAlert(server: ServerClient, account: Account, type: AlertType) {
  await ALERT_CAUSES[type](server, account);
  const { items } = await account.session.sendRequest('GET', '/alerts');
  return (items as { id: string; type: string }[]).find((alert) => alert.type === type)!.id;
}

/** A new account with one alert, and the deep link to its review. */
export async function createAccountWithAlert(server: ServerClient, type: AlertType) {
  const account = await server.createAccount();
  const alertId = await raiseAlert(server, account, type);
  return { ...account, alertId, link: `alerts/${alertId}` };
}
