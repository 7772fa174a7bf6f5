import type { ServerClient } from './server-client';

const DAY_MS = 24 * 60 * 60 * 1000;
const INTERVAL_DAYS = 30;

type Subscription = { name: string; amountCents: number; daysUntilNext: number };

/** Posts the three monthly charges that make a recurring series, and waits for its detection. */
export async function postSubscription(
  server: ServerClient,
  card: { processorCardId: string },
  { name, amountCents, daysUntilNext }: Subscription,
) {
  for (const intervalCount of [3, 2, 1]) {
    const dayOffset = daysUntilNext - intervalCount * INTERVAL_DAYS;
    await server.postPurchase(card, {
      amountCents,
      channel: 'online',
      isRecurring: true,
      occurredAt: new Date(Date.now() + dayOffset * DAY_MS).toISOString(),
      merchant: { id: `mer_${name.replace(/\W/g, '')}`, name, mcc: '4899' },
    });
  }
  await server.waitForJobs();
}
