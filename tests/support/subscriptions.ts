import type { ServerClient } from './server-client';
import { getInstantDaysAgo } from './time';

const INTERVAL_DAYS = 30;

type Subscription = { name: string; amountCents: number; daysUntilNext: number };

/** Posts the three monthly charges that make a recurring series, and waits for its detection. */
export async function postSubscription(
  server: ServerClient,
  card: { processorCardId: string },
  { name, amountCents, daysUntilNext }: Subscription,
) {
  for (const intervalCount of [3, 2, 1]) {
    await server.postPurchase(card, {
      amountCents,
      channel: 'online',
      isRecurring: true,
      occurredAt: getInstantDaysAgo(intervalCount * INTERVAL_DAYS - daysUntilNext),
      merchant: { id: `mer_${name.replace(/\W/g, '')}`, name, mcc: '4899' },
    });
  }
  await server.waitForJobs();
}
