import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { normalizeSearchText } from '@/shared/format/text';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { OptionRow } from './option-row';
import { SearchField } from './search-field';
import { Sheet, type SheetProps } from './sheet';
import { Divider, RowGroup } from './surface';

export interface PickerOption<Value extends string> {
  value: Value;
  label: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Extra text that the search matches, such as a code or the name in another language. */
  keywords?: string;
  disabled?: boolean;
}

interface PickerSheetProps<Value extends string> extends Pick<
  SheetProps,
  'visible' | 'onClose' | 'title'
> {
  options: readonly PickerOption<Value>[];
  selectedValues: readonly Value[];
  /** Called with the pressed option. Without `multiple`, `onClose` follows. */
  onSelect: (value: Value) => void;
  multiple?: boolean;
  /** Adds a search field with this label, and virtualizes the options. */
  searchLabel?: string;
  /** Delegates the search to the caller, who then passes filtered `options`. */
  onSearchChange?: (searchText: string) => void;
  /** Replaces "No matches", for example with a loading or error state. */
  emptyContent?: ReactElement;
}

function filterOptions<Value extends string>(
  options: readonly PickerOption<Value>[],
  searchText: string,
): PickerOption<Value>[] {
  const term = normalizeSearchText(searchText);
  return options.filter(({ label, subtitle, keywords }) =>
    normalizeSearchText([label, subtitle, keywords].join(' ')).includes(term),
  );
}

interface SearchableOptionsProps<Value extends string> extends Pick<
  PickerSheetProps<Value>,
  'options' | 'onSearchChange' | 'emptyContent'
> {
  searchLabel: string;
  renderOption: (option: PickerOption<Value>) => ReactElement;
}

/**
 * Holds the search text inside the sheet's portal. Props cross the portal one commit late, and a
 * native input whose `value` is late reverts each keystroke.
 */
function SearchableOptions<Value extends string>({
  options,
  renderOption,
  searchLabel,
  onSearchChange,
  emptyContent,
}: SearchableOptionsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function changeSearchText(text: string): void {
    setSearchText(text);
    onSearchChange?.(text);
  }

  return (
    <>
      <SearchField label={searchLabel} value={searchText} onChangeText={changeSearchText} />
      <View className="-mx-4 flex-1">
        <BottomSheetFlatList<PickerOption<Value>>
          data={onSearchChange ? options : filterOptions(options, searchText)}
          keyExtractor={(option: PickerOption<Value>) => option.value}
          renderItem={({ item }: { item: PickerOption<Value> }) => renderOption(item)}
          initialNumToRender={15}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            emptyContent ?? (
              <EmptyState
                icon="search"
                tone="muted"
                title={t('search.noResultsTitle')}
                message={t('search.noResultsMessage')}
              />
            )
          }
        />
      </View>
    </>
  );
}

export function PickerSheet<Value extends string>({
  options,
  selectedValues,
  onSelect,
  multiple = false,
  searchLabel,
  onSearchChange,
  emptyContent,
  visible,
  onClose,
  title,
}: PickerSheetProps<Value>): ReactElement | null {
  const { t } = useTranslation();
  if (!visible) return null;

  function closePicker(): void {
    onSearchChange?.('');
    onClose();
  }

  function renderOption({
    value,
    label,
    subtitle,
    leading,
    disabled,
  }: PickerOption<Value>): ReactElement {
    return (
      <OptionRow
        key={value}
        role={multiple ? 'checkbox' : 'radio'}
        title={label}
        subtitle={subtitle}
        leading={leading}
        disabled={disabled}
        selected={selectedValues.includes(value)}
        onPress={() => {
          onSelect(value);
          if (!multiple) closePicker();
        }}
      />
    );
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={closePicker}
      fullHeight={searchLabel !== undefined}
      footer={multiple ? <Button label={t('actions.done')} onPress={closePicker} /> : null}
    >
      {searchLabel === undefined ? (
        <RowGroup>{options.map(renderOption)}</RowGroup>
      ) : (
        <SearchableOptions
          options={options}
          renderOption={renderOption}
          searchLabel={searchLabel}
          onSearchChange={onSearchChange}
          emptyContent={emptyContent}
        />
      )}
    </Sheet>
  );
}
