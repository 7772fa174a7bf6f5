import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/shared/ui/text-field';

export function UsernameField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField autoCapitalize="none" autoCorrect={false} autoComplete="username" {...props} />;
}
