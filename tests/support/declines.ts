// Arranges card rules and the purchases that they decline. Jest and Playwright share this module.
import { createLimit } from './card-settings';
import type { Account, ServerClient } from './server-client';

/** Sets a $100 monthly restaurant limit and uses $85 of it. */
export async function arrangeRestaurantLimit(server: ServerClient, account: Account) {
  await createLimit(account);
  await server.postPurchase(account.card, { amountCents: 8500 });
}

/** Sends a purchase that must be declined, and returns the link to its detail screen. */
export async function declinePurchase(server: ServerClient, { card }: Account, fields: object) {
  const transactionId = `txn_declined_${card.id}`;
  const { approved } = await server.authorizePurchase(card, { transactionId, ...fields });
  if (approved) throw new Error(`transactionId=${transactionId} was approved`);
  return `transactions/${transactionId}`;
}
