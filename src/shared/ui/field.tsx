import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
  className?: string;
}

/** Returns the border class of a field's control. */
export function getFieldBorderClass(hasError: boolean, isFocused = false): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-border';
}

export const FIELD_BOX_CLASS =
  'min-h-[52px] flex-row items-center gap-2 rounded-control border bg-input';

/** A label above any control, with its hint or error below. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" weight="medium" tone="muted" className="px-0.5">
        {label}
      </Text>
      {children}
      {error ? (
        <View accessible role="alert" className="flex-row gap-1.5 px-0.5">
          <Icon inline name="alert-circle" size={16} tone="danger" />
          <Text variant="footnote" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="footnote" className="px-0.5">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
