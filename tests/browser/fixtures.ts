import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { test as base, type CDPSession, expect, type Page } from '@playwright/test';

import { startDevServer, stopDevServer } from '../support/dev-server';
import { matchesRequest, type RequestPattern } from '../support/request-pattern';
import { createServerClient, type ServerClient } from '../support/server-client';

type OpenOptions = {
  /** Opens with this session, unlocked. Without it, the app opens at Sign-in. */
  session?: { token: string };
  /** The deep link to open, such as `cards/42/limits`. */
  link?: string;
  /** Leaves the session locked, with the fake biometric prompt open. */
  isLocked?: boolean;
};

export type Preview = ReturnType<typeof createPreview>;

function createPreview(page: Page, server: ServerClient) {
  function routeRequests(pattern: RequestPattern, handleRoute: Parameters<Page['route']>[1]) {
    return page.route(`${server.url}/**`, (route, request) =>
      matchesRequest(pattern, request.method(), request.url())
        ? handleRoute(route, request)
        : route.fallback(),
    );
  }

  return {
    async open({ session, link = '', isLocked = false }: OpenOptions = {}) {
      await page.addInitScript(
        ({ serverUrl, token }) => {
          Object.assign(globalThis, { devServerUrl: serverUrl });
          if (token) {
            localStorage.setItem('fakeKeychain.sessionToken', token);
            localStorage.setItem('isBiometricUnlockEnabled', 'true');
          }
        },
        { serverUrl: server.url, token: session?.token },
      );
      await page.goto(`/${link}`);
      if (session && !isLocked) {
        await page.getByRole('button', { name: 'Recognize me', exact: true }).click();
        await expect(page.getByTestId('lock-screen')).toBeHidden();
      }
    },

    /** Matching requests never get a response. */
    holdRequests: (pattern: RequestPattern) => routeRequests(pattern, () => undefined),

    failRequests: (pattern: RequestPattern, { status = 500, code = 'internal_error' } = {}) =>
      routeRequests(pattern, (route) =>
        route.fulfill({
          status,
          json: { code, message: 'Injected by the test' },
          headers: { 'Access-Control-Allow-Origin': '*' },
        }),
      ),

    async goOffline() {
      await page.context().setOffline(true);
      // NetInfo listens to this event, which Chromium's emulation does not always send.
      await page.evaluate(`navigator.connection.dispatchEvent(new Event('change'))`);
    },
  };
}

type TestFixtures = { preview: Preview; devtools: CDPSession; consoleProblems: string[] };
type WorkerFixtures = { server: ServerClient };

export const test = base.extend<TestFixtures, WorkerFixtures>({
  /** The dev server at `ALDER_SERVER_URL`, or a new one with a throwaway database. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, provide) => {
      if (process.env.ALDER_SERVER_URL) {
        await provide(createServerClient(process.env.ALDER_SERVER_URL));
        return;
      }
      const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'alder-browser-'));
      const address = await startDevServer(directory, { hasDemoData: true });
      await provide(createServerClient(address.url));
      stopDevServer(address);
      fs.rmSync(directory, { recursive: true, maxRetries: 3 });
    },
    { scope: 'worker' },
  ],

  async preview({ page, server }, provide) {
    // Without Metro's sockets, a source change cannot reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await provide(createPreview(page, server));
  },

  async devtools({ page }, provide) {
    await provide(await page.context().newCDPSession(page));
  },

  async consoleProblems({ page }, provide) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error)));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await provide(problems);
  },
});
