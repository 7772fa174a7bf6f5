import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import type { TransactionFilter } from '@/shared/routes/routes';
import { Chip, ChipRow } from '@/shared/ui/chip';
import { RangeCalendar } from '@/shared/ui/range-calendar';

import { DATE_PRESETS, EMPTY_GROUPS, findDatePreset, getPresetRange } from './filters';

interface DateFilterProps {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
}

/** Common periods as chips, and a calendar for any other. */
export function DateFilter({ filter, onChange }: DateFilterProps): ReactElement {
  const { t } = useTranslation('transactions');
  const today = useFormatters().getToday();
  const preset = findDatePreset(filter, today);
  const [isCalendarOpen, setIsCalendarOpen] = useState(Boolean(filter.startDate) && !preset);
  const selectedPreset = isCalendarOpen ? undefined : preset;

  function changeDates(dates: TransactionFilter): void {
    onChange({ ...filter, ...EMPTY_GROUPS.dates, ...dates });
  }

  return (
    <View className="gap-2">
      <ChipRow>
        {DATE_PRESETS.map((name) => (
          <Chip
            key={name}
            label={t(`filters.presets.${name}`)}
            selected={name === selectedPreset}
            onPress={() => {
              setIsCalendarOpen(false);
              changeDates(name === selectedPreset ? {} : getPresetRange(name, today));
            }}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={t('filters.chooseDates')}
          selected={isCalendarOpen}
          onPress={() => {
            setIsCalendarOpen(!isCalendarOpen);
            changeDates({});
          }}
        />
      </ChipRow>
      {isCalendarOpen ? (
        <RangeCalendar
          range={{ startDate: filter.startDate ?? undefined, endDate: filter.endDate ?? undefined }}
          maxDate={today}
          onChange={changeDates}
        />
      ) : null}
    </View>
  );
}
