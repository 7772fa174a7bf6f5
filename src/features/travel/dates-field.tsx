import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { countDaysBetween, type DateRange } from '@/shared/format/calendar-date';
import { useFormatters } from '@/shared/format/use-formatters';
import { Field } from '@/shared/ui/field';
import { RangeCalendar } from '@/shared/ui/range-calendar';
import { Surface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

import { getDateRangeError, type TripFormControl } from './trip-form-schema';

const DATE_KEYS = ['startDate', 'endDate'] as const;

type DateKey = keyof DateRange;

interface DatesFieldProps {
  control: TripFormControl;
  /** For a trip under way, a press on a day moves the last day and keeps the past first day. */
  hasStarted: boolean;
}

/** Two presses choose a range. Pressing "First day" or "Last day" changes that date alone. */
export function DatesField({ control, hasStarted }: DatesFieldProps): ReactElement {
  const { t } = useTranslation('travel');
  const { formatDate, getToday } = useFormatters();
  const isStacked = useStackedLayout();
  const { field, fieldState } = useController({ control, name: 'dates' });
  const { startDate, endDate } = field.value;
  const [chosenKey, setChosenKey] = useState<DateKey | undefined>(
    hasStarted ? 'endDate' : undefined,
  );
  const nextKey = chosenKey ?? (startDate && !endDate ? 'endDate' : 'startDate');
  const range = startDate && endDate ? { startDate, endDate } : undefined;
  const error = (range && getDateRangeError(range)) ?? fieldState.error?.message;
  const hint = range
    ? t('form.duration', { count: countDaysBetween(range.startDate, range.endDate) + 1 })
    : t(`form.prompts.${nextKey}`);

  function renderDateButton(key: DateKey): ReactElement {
    const date = field.value[key];
    const label = t(`form.${key}`);
    const value = date ? formatDate(date, 'weekday') : t('form.noDate');
    return (
      <Pressable
        key={key}
        role="button"
        accessibilityLabel={`${label}, ${value}`}
        aria-selected={key === nextKey}
        onPress={() => setChosenKey(key)}
        className={`rounded-control border bg-input px-3.5 py-2 active:opacity-70 ${isStacked ? '' : 'flex-1'} ${key === nextKey ? 'border-accent' : 'border-border'}`}
      >
        <Text variant="footnote">{label}</Text>
        <Text variant="headline" tone={date ? 'foreground' : 'muted'}>
          {value}
        </Text>
      </Pressable>
    );
  }

  return (
    <>
      <Field label={t('form.dates')} hint={hint} error={error}>
        <View className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
          {DATE_KEYS.map(renderDateButton)}
        </View>
      </Field>
      <Surface className="p-2">
        <RangeCalendar
          range={field.value}
          minDate={getToday()}
          selection={chosenKey ?? 'range'}
          onChange={(dates) => {
            field.onChange(dates);
            if (chosenKey === 'startDate') setChosenKey('endDate');
          }}
        />
      </Surface>
    </>
  );
}
