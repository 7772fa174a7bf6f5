import { expect, type Page } from '@playwright/test';

import { type Preview, test } from './fixtures';
import { applyVariant, captureVariants } from './variants';
import type { RequestPattern } from '../support/request-pattern';
import type { ServerClient } from '../support/server-client';

type SceneContext = { page: Page; preview: Preview; server: ServerClient };

/** Offline and failing scenes cause these on purpose. */
const EXPECTED_CONSOLE_PROBLEM = /Failed to load resource|WebSocket connection/;

/** `arrangeScene` brings the app, in English, to the state that is captured in every variant. */
export function defineScene(
  name: string,
  arrangeScene: (context: SceneContext) => Promise<unknown>,
) {
  test(name, async ({ page, preview, server, devtools, consoleProblems }) => {
    await applyVariant(page, devtools, 'dark');
    await arrangeScene({ page, preview, server });
    await captureVariants(page, devtools, name);
    expect(consoleProblems.filter((text) => !EXPECTED_CONSOLE_PROBLEM.test(text))).toEqual([]);
  });
}

type ScreenAddress = { session: { token: string }; link: string };

type DataScreen = {
  /** The request whose response fills the screen. */
  request: RequestPattern;
  arrangeFilled(server: ServerClient): Promise<ScreenAddress>;
  arrangeEmpty?(server: ServerClient): Promise<ScreenAddress>;
};

/** Defines the scenes `<name>-filled`, `-empty`, `-loading`, `-error` and `-offline`. */
export function defineDataScenes(
  name: string,
  { request, arrangeFilled, arrangeEmpty }: DataScreen,
) {
  defineScene(`${name}-filled`, async ({ page, preview, server }) => {
    await preview.open(await arrangeFilled(server));
    await waitForContent(page);
  });

  if (arrangeEmpty) {
    defineScene(`${name}-empty`, async ({ page, preview, server }) => {
      await preview.open(await arrangeEmpty(server));
      await waitForContent(page);
    });
  }

  defineScene(`${name}-loading`, async ({ page, preview, server }) => {
    await preview.holdRequests(request);
    await preview.open(await arrangeFilled(server));
    await expect(getSkeletons(page).first()).toBeVisible();
  });

  defineScene(`${name}-error`, async ({ page, preview, server }) => {
    await preview.failRequests(request);
    await preview.open(await arrangeFilled(server));
    await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible();
  });

  defineScene(`${name}-offline`, async ({ page, preview, server }) => {
    await preview.open(await arrangeFilled(server));
    await waitForContent(page);
    await preview.goOffline();
  });
}

function getSkeletons(page: Page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

/** Waits until a screen is shown and none of its skeletons remains. */
export async function waitForContent(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(getSkeletons(page)).toHaveCount(0);
}
