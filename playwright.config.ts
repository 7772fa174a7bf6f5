import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = 8082;

/** The address of a running preview, such as that of `npm run dev`. Without it, one is started. */
const runningPreviewUrl = process.env.ALDER_PREVIEW_URL;
const previewUrl = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'tests/browser',
  // Runs that share a checkout must not delete each other's output.
  outputDir: `test-results/${(process.env.ALDER_RUN_ID ??= String(process.pid))}`,
  reporter: 'list',
  workers: 1,
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' },
  },
  projects: [
    { name: 'smoke', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'scenes/*.ts' },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : { command: `npm run dev:app -- --port ${PREVIEW_PORT}`, url: previewUrl, timeout: 300_000 },
});
