import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TextFieldProps } from '@/shared/ui/text-field';

import { MIN_PASSWORD_LENGTH } from './auth-schemas';
import { PasswordField } from './password-field';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      label={t('fields.newPassword')}
      hint={t('fields.newPasswordHint', { count: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}
