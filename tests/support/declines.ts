// Arranges card rules and the purchases that they decline. Jest and Playwright share this module.
import type { ServerClient } from './server-client';

type Account = Awaited<ReturnType<ServerClient['createAccount']>>;

export const GAS_STATION = { id: 'mer_ridgeline_fuel', name: 'RIDGELINE FUEL #17', mcc: '5541' };
export const GAS_PURCHASE = { amountCents: 4800, merchant: GAS_STATION };

export async function changeControls({ session, card }: Account, fields: object) {
  const path = `/cards/${card.id}/controls`;
  await session.sendRequest('PUT', path, {
    ...(await session.sendRequest('GET', path)),
    ...fields,
  });
}

/** Sets a $100 monthly restaurant limit and uses $85 of it. */
export async function arrangeRestaurantLimit(server: ServerClient, { session, card }: Account) {
  await session.sendRequest('POST', '/limits', {
    cardId: card.id,
    scopeType: 'category',
    scopeValue: 'restaurants',
    period: 'monthly',
    amountCents: 10_000,
  });
  await server.postPurchase(card, { amountCents: 8500 });
}

/** Sends a purchase that must be declined, and returns the link to its detail screen. */
export async function declinePurchase(server: ServerClient, { card }: Account, fields: object) {
  const transactionId = `txn_declined_${card.id}`;
  const { approved } = await server.authorizePurchase(card, { transactionId, ...fields });
  if (approved) throw new Error(`transactionId=${transactionId} was approved`);
  return `transactions/${transactionId}`;
}
