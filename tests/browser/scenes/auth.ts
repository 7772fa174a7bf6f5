import { expect, type Page } from '@playwright/test';

import { defineScene } from '../scene';
import { enterMailedCode, submitCredentials } from '../sign-in';

async function openForgotPassword(page: Page, username: string) {
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
}

defineScene('sign-in-empty', async ({ page, preview }) => {
  await preview.open();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

defineScene('sign-in-error', async ({ page, preview }) => {
  await preview.open();
  await submitCredentials(page, { username: 'nobody', password: 'wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('sign-in-lockout', async ({ page, preview, server }) => {
  const cardholder = await server.createCardholder();
  await server.lockSignIn(cardholder.username);
  await preview.open();
  await submitCredentials(page, cardholder);
  await expect(page.getByText('Locked for now')).toBeVisible();
});

defineScene('sign-in-offline', async ({ page, preview }) => {
  await preview.open();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await preview.goOffline();
});

defineScene('verify-code', async ({ page, preview, server }) => {
  await preview.open();
  await submitCredentials(page, await server.createCardholder());
  await page.getByLabel('Six-digit code').fill('482');
});

defineScene('verify-code-error', async ({ page, preview, server }) => {
  await preview.failRequests('POST /auth/verify', { status: 400, code: 'invalid_code' });
  await preview.open();
  await submitCredentials(page, await server.createCardholder());
  await page.getByLabel('Six-digit code').fill('482913');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('biometric-offer', async ({ page, preview, server }) => {
  const cardholder = await server.createCardholder();
  await preview.open();
  await submitCredentials(page, cardholder);
  await enterMailedCode(page, server, cardholder.username);
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
});

defineScene('forgot-password', async ({ page, preview }) => {
  await preview.open();
  await openForgotPassword(page, 'maya');
});

defineScene('reset-code', async ({ page, preview, server }) => {
  const { username } = await server.createCardholder();
  await preview.open();
  await openForgotPassword(page, username);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
});

defineScene('reset-password', async ({ page, preview, server }) => {
  const { username } = await server.createCardholder();
  await preview.open();
  await openForgotPassword(page, username);
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterMailedCode(page, server, username);
  await expect(page.getByLabel('Card number')).toBeVisible();
});

defineScene('lock-biometric', async ({ page, preview, server }) => {
  await preview.open({ ...(await server.signInToDemoAccount()), isLocked: true });
  await page.getByRole('button', { name: 'Cancel the prompt' }).click();
});

defineScene('lock-offline', async ({ page, preview, server }) => {
  await preview.open({ ...(await server.signInToDemoAccount()), isLocked: true });
  await page.getByRole('button', { name: 'Cancel the prompt' }).click();
  await preview.goOffline();
});

defineScene('lock-password', async ({ page, preview, server }) => {
  await preview.open({ ...(await server.signInToDemoAccount()), isLocked: true });
  await page.getByRole('button', { name: 'Do not recognize me' }).click();
});
