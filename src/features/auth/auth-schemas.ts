import type { TFunction } from 'i18next';
import { z } from 'zod';

import { oneTimeCodeSchema } from '@/shared/format/input-schemas';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 1024;

export function createUsernameSchema(t: TFunction<'auth'>): z.ZodString {
  return z.string().trim().min(1, t('fields.usernameRequired'));
}

/** Spaces are part of a password, so it is never trimmed. */
export function createPasswordSchema(t: TFunction<'auth'>): z.ZodString {
  return z.string().min(1, t('fields.passwordRequired'));
}

export function createNewPasswordSchema(t: TFunction<'auth'>): z.ZodString {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('fields.newPasswordTooShort', { count: MIN_PASSWORD_LENGTH }))
    .max(MAX_PASSWORD_LENGTH, t('fields.newPasswordTooLong', { count: MAX_PASSWORD_LENGTH }));
}

export const codeFormSchema = z.object({ code: oneTimeCodeSchema });
