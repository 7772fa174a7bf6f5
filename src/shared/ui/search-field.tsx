import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BaseInput } from './base-input';
import { Icon } from './icon';
import { IconButton } from './icon-button';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChangeText,
  className = '',
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2 rounded-control bg-input pl-3.5 ${className}`}
    >
      <Icon name="search" size={18} tone="muted" />
      <BaseInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        size="base"
        maxFontSizeMultiplier={1.4}
      />
      {value === '' ? null : (
        <IconButton
          plain
          icon="close-circle"
          tone="muted"
          accessibilityLabel={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
