import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import type { IconName } from '@/shared/theme/icon-name';

import { Icon } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** A theme color for `icon`, such as a category's. */
  iconColor?: string;
  /** For example `chevron-down` on a chip that opens a picker. */
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** A 36 pt pill in a 44 pt touch target. */
export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  iconColor,
  trailingIcon,
  disabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const tone = selected ? 'accent' : 'foreground';
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`max-w-full py-1 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-tile border px-3.5 py-1 ${selected ? 'border-accent bg-accent/10' : 'border-border bg-card'}`}
      >
        {icon ? <Icon inline name={icon} size={15} tone={tone} color={iconColor} /> : null}
        <Text
          variant="label"
          weight={selected ? 'semibold' : 'medium'}
          tone={tone}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon ? <Icon inline name={trailingIcon} size={15} tone={tone} /> : null}
      </View>
    </Pressable>
  );
}

interface RemovableChipProps extends Pick<ChipProps, 'label' | 'icon' | 'disabled'> {
  onRemove: () => void;
}

export function RemovableChip({ onRemove, ...props }: RemovableChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      selected
      trailingIcon="close"
      accessibilityLabel={t('actions.remove', { name: props.label })}
      onPress={onRemove}
      {...props}
    />
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** Scrolls one line to the screen's edges, instead of wrapping. */
  scrollable?: boolean;
}

export function ChipRow({ scrollable = false, children }: ChipRowProps): ReactElement {
  if (!scrollable) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
