import { createHmac, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import type { ServerClient } from './server-client';

const LOGO_PATH = path.resolve(__dirname, '../../assets/notification-icon.png');

/** Reads the key that this Jest worker's dev server generated beside its database. */
function readWebhookKey() {
  const directory = path.join(process.env.ALDER_TEST_DIRECTORY!, process.env.JEST_WORKER_ID!);
  const stateDirectory = fs.readdirSync(directory).find((name) => name.startsWith('dev-state'))!;
  const secret = fs.readFileSync(path.join(directory, stateDirectory, 'webhook-secret'), 'utf8');
  return Buffer.from(secret, 'base64');
}

/** Uploads a logo as the processor does, and resolves to its path on the server. */
export async function uploadMerchantLogo(server: ServerClient, merchantId: string) {
  const body = fs.readFileSync(LOGO_PATH);
  const webhookId = randomUUID();
  const timestamp = String(Math.floor(Date.now() / 1000));
  const signature = createHmac('sha256', readWebhookKey())
    .update(`${webhookId}.${timestamp}.`)
    .update(body)
    .digest('base64');
  const response = await fetch(`${server.url}/processor/merchants/${merchantId}/logo`, {
    method: 'PUT',
    body: new Uint8Array(body),
    headers: {
      'content-type': 'image/png',
      'webhook-id': webhookId,
      'webhook-timestamp': timestamp,
      'webhook-signature': `v1,${signature}`,
    },
  });
  if (!response.ok) {
    throw new Error(`The logo upload returned status ${response.status}: ${await response.text()}`);
  }
  return (await response.json()).logoUrl as string;
}
