import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '@/shared/format/use-formatters';
import { usePreferences } from '@/shared/preferences/preferences-store';
import { fontFamilies } from '@/shared/theme/tokens';

import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';

/** A dollar amount as typed text. Validate it with `createAmountSchema`. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const language = usePreferences((state) => state.language);
  const { formatAmountInput } = useFormatters();
  const currencySymbol = (
    <Text aria-hidden variant="heading" tone="muted">
      $
    </Text>
  );

  return (
    <TextField
      keyboardType="decimal-pad"
      autoComplete="off"
      placeholder={formatAmountInput(0)}
      prefix={language === 'en' ? currencySymbol : null}
      suffix={language === 'fr' ? currencySymbol : null}
      size="2xl"
      style={{ fontFamily: fontFamilies.bold }}
      {...props}
    />
  );
}
