import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { playHaptic } from './haptics';
import { Icon } from './icon';
import { PRESSABLE_ROW_CLASS, RowContent, type RowContentProps } from './list-row';

const INDICATOR_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface OptionRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
  role?: keyof typeof INDICATOR_ICONS;
  disabled?: boolean;
}

export function OptionRow({
  selected,
  onPress,
  role = 'radio',
  disabled = false,
  ...content
}: OptionRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      accessibilityLabel={content.title}
      accessibilityHint={typeof content.subtitle === 'string' ? content.subtitle : undefined}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={`${PRESSABLE_ROW_CLASS} ${disabled ? 'opacity-50' : ''}`}
    >
      <RowContent {...content} />
      <Icon
        name={INDICATOR_ICONS[role][selected ? 'checked' : 'unchecked']}
        size={24}
        tone={selected ? 'accent' : 'muted'}
      />
    </Pressable>
  );
}
