// Changes a card's settings on the server, as the cardholder's other phone would.
import type { Account } from './server-client';
import { DAY_MS } from './time';

type Fields = Record<string, unknown>;

/** The cardholder's date `dayOffset` days from today, as `YYYY-MM-DD`. */
export function getLocalDate(dayOffset = 0) {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'America/Los_Angeles' });
  return new Date(Date.parse(today) + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

export function getControls({ session, card }: Account) {
  return session.sendRequest('GET', `/cards/${card.id}/controls`);
}

export async function changeControls(account: Account, fields: object) {
  const body = { ...(await getControls(account)), ...fields };
  return account.session.sendRequest('PUT', `/cards/${account.card.id}/controls`, body);
}

export function blockMerchant({ session, card }: Account, merchantId: string) {
  return session.sendRequest('PUT', `/cards/${card.id}/merchant-blocks/${merchantId}`);
}

/** The default is $100 a month for restaurants. */
export function createLimit({ session, card }: Account, fields: Fields = {}) {
  return session.sendRequest('POST', '/limits', {
    cardId: card.id,
    scopeType: 'category',
    scopeValue: 'restaurants',
    period: 'monthly',
    amountCents: 10_000,
    ...fields,
  });
}

export async function listLimits({ session, card }: Account) {
  return (await session.sendRequest('GET', `/limits?cardId=${card.id}`)).items;
}

/** The default is five days in California, starting today. */
export function createTravelNotice({ session, card }: Account, fields: Fields = {}) {
  return session.sendRequest('POST', '/travel-notices', {
    cardId: card.id,
    destinations: ['US-CA'],
    startDate: getLocalDate(),
    endDate: getLocalDate(4),
    ...fields,
  });
}

export async function listTravelNotices({ session, card }: Account) {
  return (await session.sendRequest('GET', `/travel-notices?cardId=${card.id}`)).items;
}
