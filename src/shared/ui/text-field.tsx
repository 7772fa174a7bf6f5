import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BaseInput, type BaseInputProps } from './base-input';
import { Field, FIELD_BOX_CLASS, getFieldBorderClass, type FieldProps } from './field';
import { IconButton } from './icon-button';

/** Binds a field to the string value `name` of a react-hook-form form. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FormBinding<Values, Output>,
    Omit<FieldProps, 'error'>,
    Omit<BaseInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'ref'> {
  /** Rewrites the text on each change, for example to group digits. */
  mask?: (text: string) => string;
  prefix?: ReactNode;
  suffix?: ReactNode;
}

/** A labeled input with its validation error. `secureTextEntry` adds a reveal button. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  mask,
  prefix,
  suffix,
  secureTextEntry = false,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error?.message} className={className}>
      <View
        className={`${FIELD_BOX_CLASS} pl-4 ${secureTextEntry ? 'pr-1' : 'pr-4'} ${getFieldBorderClass(Boolean(error), isFocused)}`}
      >
        {prefix}
        <BaseInput
          ref={ref}
          accessibilityLabel={label}
          accessibilityHint={error?.message ?? hint}
          value={value}
          onChangeText={(text) => onChange(mask ? mask(text) : text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[inputProps.multiline && { minHeight: 96, textAlignVertical: 'top' }, style]}
          {...inputProps}
        />
        {suffix}
        {secureTextEntry ? (
          <IconButton
            plain
            tone="muted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(isRevealed ? 'secret.hide' : 'secret.show', { label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        ) : null}
      </View>
    </Field>
  );
}
