import fs from 'node:fs/promises';
import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

import { durations } from '@/shared/theme/tokens';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const DEFAULT_FONT_SIZE_PX = 16;

/** Longer than the slowest animation, which a change of layout can restart. */
const SETTLE_DELAY_MS = durations.slow + 100;

const largePhone = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const smallPhone = { width: 320, height: 640, insets: { top: 24, bottom: 16 } };

const VARIANTS = {
  dark: { ...largePhone, colorScheme: 'dark', language: 'en', fontScale: 1 },
  light: { ...largePhone, colorScheme: 'light', language: 'en', fontScale: 1 },
  french: { ...smallPhone, colorScheme: 'dark', language: 'fr', fontScale: 1 },
  'large-text': { ...largePhone, colorScheme: 'light', language: 'en', fontScale: 2 },
} as const;

type VariantName = keyof typeof VARIANTS;

function getSelectedVariants() {
  const names: string[] = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  const unknownName = names.find((name) => !(name in VARIANTS));
  if (unknownName !== undefined) {
    throw new Error(`VARIANTS has "${unknownName}"; expected ${Object.keys(VARIANTS).join(', ')}`);
  }
  return names as VariantName[];
}

/** Switches the running app to a variant. A reload would cost far more and lose the scene. */
export async function applyVariant(page: Page, session: CDPSession, name: VariantName) {
  const { width, height, insets, colorScheme, language, fontScale } = VARIANTS[name];
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE_PX * fontScale },
  });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: Number(process.env.SCREEN_HEIGHT ?? height) });
  await page.evaluate(`
    globalThis.preferences?.setState({ language: '${language}' });
    visualViewport.dispatchEvent(new Event('resize'));
  `);
}

/** Writes `screenshots/<variant>/<scene>.png`, and all variants side by side as `<scene>.png`. */
export async function captureVariants(page: Page, session: CDPSession, sceneName: string) {
  const images: Buffer[] = [];
  // A pointer left over a control would show its hover style.
  await page.mouse.move(0, 0);
  for (const name of getSelectedVariants()) {
    await applyVariant(page, session, name);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    images.push(
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${sceneName}.png`) }),
    );
  }
  const overview = await composeOverview(page, images);
  await fs.writeFile(path.join(OUTPUT_DIRECTORY, `${sceneName}.png`), overview);
}

async function composeOverview(page: Page, images: Buffer[]) {
  const overviewPage = await page.context().newPage();
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await overviewPage.setContent(`
    <body style="display: inline-flex; align-items: start; gap: 12px; margin: 0; padding: 12px;
      background: gray">${imageTags.join('')}</body>
  `);
  return overviewPage.locator('body').screenshot();
}
