import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Field, FIELD_BOX_CLASS, getFieldBorderClass, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';

interface SelectFieldProps extends FieldProps {
  /** The current choice as text. */
  value?: string;
  placeholder: string;
  leading?: ReactNode;
  onPress: () => void;
  disabled?: boolean;
}

/** A field that opens a picker or a calendar. */
export function SelectField({
  value,
  placeholder,
  leading,
  onPress,
  disabled = false,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        accessibilityLabel={`${fieldProps.label}, ${value ?? placeholder}`}
        disabled={disabled}
        onPress={() => onPress()}
        className={`${FIELD_BOX_CLASS} px-4 py-2 active:opacity-70 ${getFieldBorderClass(Boolean(fieldProps.error))} ${disabled ? 'opacity-50' : ''}`}
      >
        {leading}
        <Text
          tone={value ? 'foreground' : 'muted'}
          weight={value ? 'medium' : 'regular'}
          className="flex-1"
        >
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Pressable>
    </Field>
  );
}
