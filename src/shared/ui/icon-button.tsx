import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/shared/theme/icon-name';
import type { Tone } from '@/shared/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** Must state `badgeCount` too, which screen readers do not see. */
  accessibilityLabel: string;
  onPress: () => void;
  badgeCount?: number;
  tone?: Tone;
  /** Omits the round fill, for use inside a field or a row. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  badgeCount = 0,
  tone,
  plain = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${plain ? '' : 'bg-foreground/[0.07]'} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={21} tone={tone} />
      {badgeCount > 0 ? (
        <View className="absolute -right-1 -top-1 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-background bg-accent px-1">
          <Text variant="caption" weight="bold" tone="onAccent" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      ) : null}
    </Pressable>
  );
}
