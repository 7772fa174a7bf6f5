import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DestinationPicker } from '@/shared/destinations/destination-picker';
import { useDestinationName } from '@/shared/destinations/destinations';
import { Chip, ChipRow, RemovableChip } from '@/shared/ui/chip';
import { Field } from '@/shared/ui/field';
import { SelectField } from '@/shared/ui/select-field';
import { showToast } from '@/shared/ui/toast';

import { MAX_DESTINATION_COUNT, type TripFormControl } from './trip-form-schema';

export function DestinationsField({ control }: { control: TripFormControl }): ReactElement {
  const { t } = useTranslation(['travel', 'common']);
  const getName = useDestinationName();
  const { field, fieldState } = useController({ control, name: 'destinations' });
  const destinations = field.value;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);

  function toggleDestination(destination: string): void {
    if (destinations.includes(destination)) {
      field.onChange(destinations.filter((code) => code !== destination));
    } else if (destinations.length < MAX_DESTINATION_COUNT) {
      field.onChange([...destinations, destination]);
    } else {
      const message = t('form.tooManyDestinations', { max: MAX_DESTINATION_COUNT });
      showToast({ type: 'error', message });
    }
  }

  return (
    <>
      {destinations.length === 0 ? (
        <SelectField
          label={t('form.destinations')}
          placeholder={t('form.destinationsPlaceholder')}
          hint={t('form.destinationsHint')}
          error={fieldState.error?.message}
          onPress={openPicker}
        />
      ) : (
        <Field label={t('form.destinations')} hint={t('form.destinationsHint')}>
          <ChipRow>
            {destinations.map((code) => (
              <RemovableChip
                key={code}
                label={getName(code)}
                onRemove={() => toggleDestination(code)}
              />
            ))}
            <Chip
              icon="add"
              label={t('common:actions.add')}
              accessibilityLabel={t('form.addDestination')}
              onPress={openPicker}
            />
          </ChipRow>
        </Field>
      )}
      <DestinationPicker
        multiple
        visible={isPickerVisible}
        title={t('form.destinations')}
        selectedValues={destinations}
        onSelect={toggleDestination}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
