import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/shared/theme/icon-name';
import { useTheme } from '@/shared/theme/use-theme';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { type PickerOption, PickerSheet } from '@/shared/ui/picker-sheet';

type PickerRowProps<Value extends string> = {
  icon: IconName;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  isSaving?: boolean;
  disabled?: boolean;
};

/** A row that shows a setting's value, and opens a sheet to choose another. */
export function PickerRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
  isSaving = false,
  disabled = false,
}: PickerRowProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconCircle icon={icon} tone="muted" size="sm" />}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        trailing={isSaving ? <ActivityIndicator color={colors.muted} /> : undefined}
        disabled={disabled || isSaving}
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        visible={isPickerVisible}
        title={title}
        options={options}
        selectedValues={[value]}
        onSelect={(selectedValue) => selectedValue !== value && onChange(selectedValue)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
