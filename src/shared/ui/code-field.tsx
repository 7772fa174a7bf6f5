import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ONE_TIME_CODE_LENGTH } from '@/shared/format/parse-input';

import { BaseInput } from './base-input';
import { Field, getFieldBorderClass } from './field';
import { Text } from './text';
import type { FormBinding } from './text-field';

interface CodeFieldProps<Values extends FieldValues, Output> extends FormBinding<Values, Output> {
  label: string;
  hint?: string;
  autoFocus?: boolean;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete?: () => void;
}

/** One box for each digit of a one-time code, over a single input that takes paste and autofill. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  autoFocus = true,
  onComplete,
}: CodeFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const code: string = value;
  const activeIndex = Math.min(code.length, ONE_TIME_CODE_LENGTH - 1);

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH);
    onChange(digits);
    if (digits.length === ONE_TIME_CODE_LENGTH && digits !== code) onComplete?.();
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: ONE_TIME_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-[60px] flex-1 items-center justify-center rounded-control border bg-input ${getFieldBorderClass(Boolean(error), isFocused && index === activeIndex)}`}
            >
              <Text variant="largeTitle" weight="semibold" tabular>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <BaseInput
          ref={ref}
          accessibilityLabel={label}
          accessibilityHint={error?.message ?? hint}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          keyboardType="number-pad"
          caretHidden
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // iOS delivers no touches to a view whose opacity is 0.01 or less.
          style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
        />
      </View>
    </Field>
  );
}
