// Expo Go loads the same entry as the browser preview, but NativeWind compiles it differently.
import { expect, test } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

test('the bundle for Expo Go has its styles and no production adapter', async ({ request }) => {
  test.setTimeout(BUNDLE_TIMEOUT_MS);
  const options = { timeout: BUNDLE_TIMEOUT_MS, failOnStatusCode: true };
  const headers = { 'Expo-Platform': 'android', Accept: 'application/json' };
  const manifest = await (await request.get('/', { ...options, headers })).json();

  const bundle = await (await request.get(manifest.launchAsset.url, options)).text();

  // NativeWind passes its compiled styles, on one line, to `injectData`.
  expect(bundle.match(/injectData\)\(\{"\$compiled".*--color-accent/g)?.length).toBe(1);
  expect(bundle.match(/"\.\.\/src\/native\/[^"]+"/g)).toBeNull();
});
