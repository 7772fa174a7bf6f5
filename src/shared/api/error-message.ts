import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import errorMessages from '@/shared/i18n/locales/en/errors';

import { ApiError } from './api-error';

const SECONDS_PER_MINUTE = 60;

type ErrorCode = keyof typeof errorMessages.codes;

function isTranslatedCode(code: string): code is ErrorCode {
  return Object.hasOwn(errorMessages.codes, code);
}

function translateError(t: TFunction<'errors'>, error: unknown): string {
  if (!(error instanceof ApiError) || !isTranslatedCode(error.code)) {
    return t('unknown');
  }
  const message = t(`codes.${error.code}`);
  if (error.retryAfterSeconds === undefined) {
    return message;
  }
  const count = Math.ceil(error.retryAfterSeconds / SECONDS_PER_MINUTE);
  return `${message} ${t('retryAfter', { count })}`;
}

/** Returns a function that describes any error in the user's language, by its `code`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback((error) => translateError(t, error), [t]);
}
