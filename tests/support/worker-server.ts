import fs from 'node:fs';
import path from 'node:path';

import { startDevServer } from './dev-server';
import { createServerClient } from './server-client';
import { addTeardown } from './teardown';

/**
 * Returns a client of this Jest worker's dev server, which starts on first use. Test files share
 * no memory, so they find the server through a file, as the global teardown does.
 */
export async function connectToServer() {
  const directory = path.join(process.env.ALDER_TEST_DIRECTORY!, process.env.JEST_WORKER_ID!);
  const addressPath = `${directory}.json`;
  if (!fs.existsSync(addressPath)) {
    fs.mkdirSync(directory, { recursive: true });
    const address = await startDevServer(directory, { hasDemoData: false });
    fs.writeFileSync(addressPath, JSON.stringify(address));
  }
  const server = createServerClient(JSON.parse(fs.readFileSync(addressPath, 'utf8')).url);
  addTeardown(() => server.setClock(null));
  return server;
}
