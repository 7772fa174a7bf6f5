import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/shared/theme/color';
import type { IconName } from '@/shared/theme/icon-name';
import type { Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { Button, type ButtonProps } from './button';
import { IconCircle } from './icon-circle';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** A centered icon, explanation and next action, for empty, failed and completed states. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-8">
      <View
        className="mb-3 rounded-full border p-3.5"
        style={{ borderColor: applyOpacity(colors[tone], 0.1) }}
      >
        <View
          className="rounded-full border p-3"
          style={{ borderColor: applyOpacity(colors[tone], 0.22) }}
        >
          <IconCircle icon={icon} tone={tone} size="lg" />
        </View>
      </View>
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {action ? <Button className="mt-4 min-w-44" {...action} /> : null}
      {children}
    </View>
  );
}
