import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import type { IconName } from '@/shared/theme/icon-name';
import { useTheme } from '@/shared/theme/use-theme';

import { Icon } from './icon';
import { Text, type TextTone } from './text';
import { useStackedLayout } from './use-stacked-layout';

const VARIANTS = {
  primary: { className: 'border-accent bg-accent', tone: 'onAccent' },
  secondary: { className: 'border-foreground/10 bg-foreground/5', tone: 'foreground' },
  destructive: { className: 'border-destructive bg-destructive', tone: 'onDestructive' },
  frozen: { className: 'border-frozen bg-frozen', tone: 'onAccent' },
  text: { className: 'border-transparent', tone: 'accent' },
  destructiveText: { className: 'border-transparent', tone: 'danger' },
} as const satisfies Record<string, { className: string; tone: TextTone }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'md' | 'sm';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. Set it when several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'md',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { className: variantClass, tone } = VARIANTS[variant];
  // At large font scales the icon yields its width to the label.
  const showsIcon = !useStackedLayout() && !loading;
  const sizeClass = size === 'md' ? 'min-h-[52px] px-5' : 'min-h-11 px-3.5';

  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-control border py-2 active:opacity-70 ${sizeClass} ${variantClass} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {loading ? <ActivityIndicator aria-hidden size="small" color={colors[tone]} /> : null}
      {icon && showsIcon ? <Icon name={icon} size={size === 'md' ? 18 : 16} tone={tone} /> : null}
      <Text
        variant={size === 'md' ? 'headline' : 'label'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Lays out buttons side by side and wraps those that do not fit. Give each `className="grow"`. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
