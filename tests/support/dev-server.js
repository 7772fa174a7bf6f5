// Starts and stops the dev server. Jest and Playwright share this module.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function isHealthy(url) {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts a server whose database and log are in `dataDirectory`, and resolves once it is ready. */
async function startDevServer(dataDirectory, { hasDemoData }) {
  const port = await findFreePort();
  const logPath = path.join(dataDirectory, 'server.log');
  const logFile = fs.openSync(logPath, 'a');
  const options = ['--host', '127.0.0.1', ...(hasDemoData ? [] : ['--no-demo-data'])];
  const child = spawn('server/.venv/bin/python', ['-m', 'dev.server', ...options], {
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      ALDER_PORT: String(port),
      ALDER_DATABASE_URL: `sqlite:///${path.join(dataDirectory, 'alder.db')}`,
    },
  });
  fs.closeSync(logFile);
  child.unref();

  const url = `http://127.0.0.1:${port}`;
  const deadline = performance.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || performance.now() > deadline) {
      child.kill('SIGKILL');
      throw new Error(`The dev server did not start:\n${fs.readFileSync(logPath, 'utf8')}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, pid: child.pid };
}

/** The database is disposable, so the server gets no time for a graceful shutdown. */
function stopDevServer({ pid }) {
  process.kill(pid, 'SIGKILL');
}

module.exports = { startDevServer, stopDevServer };
