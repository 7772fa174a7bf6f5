import { expect, type Page } from '@playwright/test';

import type { Credentials, ServerClient } from '../support/server-client';

export async function submitCredentials(page: Page, { username, password }: Credentials) {
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function enterMailedCode(page: Page, server: ServerClient, username: string) {
  const codeField = page.getByLabel('Six-digit code');
  await expect(codeField).toBeVisible();
  await codeField.fill(await server.getOneTimeCode(username));
}
