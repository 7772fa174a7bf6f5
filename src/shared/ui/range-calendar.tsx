import { createContext, useContext, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import {
  addDays,
  getMonth,
  toUtcDate,
  type CalendarDate,
  type DateRange,
} from '@/shared/format/calendar-date';
import { getDateFormat } from '@/shared/format/intl-cache';
import { useFormatters } from '@/shared/format/use-formatters';
import { languageTags, type Language } from '@/shared/i18n/locale';
import { usePreferences } from '@/shared/preferences/preferences-store';

import { playHaptic } from './haptics';
import { MonthStepper } from './month-stepper';
import { Text } from './text';

const FIRST_WEEKDAYS: Record<Language, number> = { en: 0, fr: 1 };
const REFERENCE_SUNDAY = '2023-01-01';
const MAX_FONT_SCALE = 1.3;

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

const renderNoHeader = (): null => null;

/** The first press starts a range; a second press on or after its start completes it. */
function extendRange(range: Partial<DateRange>, date: CalendarDate): Partial<DateRange> {
  const { startDate, endDate } = range;
  return startDate && !endDate && date >= startDate
    ? { startDate, endDate: date }
    : { startDate: date };
}

function WeekdayRow({ language }: { language: Language }): ReactElement {
  const format = getDateFormat(languageTags[language], { weekday: 'narrow', timeZone: 'UTC' });
  return (
    <View aria-hidden className="flex-row pb-1 pt-3">
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1 text-center"
        >
          {format.format(toUtcDate(addDays(REFERENCE_SUNDAY, FIRST_WEEKDAYS[language] + index)))}
        </Text>
      ))}
    </View>
  );
}

interface DayContextValue extends Pick<RangeCalendarProps, 'range' | 'minDate' | 'maxDate'> {
  selectDate: (date: CalendarDate) => void;
}

// The library memoizes day cells on their markings, so the selection reaches them by context.
const DayContext = createContext<DayContextValue | null>(null);

function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const { formatDate, getToday } = useFormatters();
  const context = useContext(DayContext);
  if (!date || !context) return null;

  const { dateString, day } = date;
  const { range, minDate = dateString, maxDate = dateString, selectDate } = context;
  const disabled = dateString < minDate || dateString > maxDate;
  const { startDate, endDate = startDate } = range;
  const isStart = dateString === startDate;
  const isEnd = dateString === endDate;
  const isInRange = Boolean(
    startDate && endDate && dateString >= startDate && dateString <= endDate,
  );
  const isEndpoint = isStart || isEnd;

  return (
    <Pressable
      role="button"
      accessibilityLabel={formatDate(dateString, 'long')}
      aria-selected={isInRange}
      disabled={disabled}
      onPress={() => selectDate(dateString)}
      className={`h-11 w-full items-center justify-center active:opacity-60 ${disabled && !isInRange ? 'opacity-30' : ''}`}
    >
      {isInRange ? (
        <View
          className={`absolute h-10 bg-accent/15 ${isStart ? 'left-1/2' : 'left-0'} ${isEnd ? 'right-1/2' : 'right-0'}`}
        />
      ) : null}
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${isEndpoint ? 'bg-accent' : ''} ${dateString === getToday() ? 'border border-accent' : ''}`}
      >
        <Text
          tabular
          weight={isInRange ? 'semibold' : 'regular'}
          tone={isEndpoint ? 'onAccent' : 'foreground'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {day}
        </Text>
      </View>
    </Pressable>
  );
}

interface RangeCalendarProps {
  /** `endDate` is undefined between the first and the second press. */
  range: Partial<DateRange>;
  onChange: (range: Partial<DateRange>) => void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  /** `startDate` or `endDate` makes every press set that date alone. */
  selection?: 'range' | keyof DateRange;
}

/** A month grid for choosing dates. "Today" is that of the user's time zone. */
export function RangeCalendar({
  range,
  onChange,
  minDate,
  maxDate,
  selection = 'range',
}: RangeCalendarProps): ReactElement {
  const language = usePreferences((state) => state.language);
  const { getToday } = useFormatters();
  const [month, setMonth] = useState(() => getMonth(range.startDate ?? getToday()));

  function selectDate(date: CalendarDate): void {
    playHaptic('selection');
    onChange(selection === 'range' ? extendRange(range, date) : { ...range, [selection]: date });
  }

  return (
    <View>
      <MonthStepper
        month={month}
        onChange={setMonth}
        minMonth={minDate && getMonth(minDate)}
        maxMonth={maxDate && getMonth(maxDate)}
      />
      <WeekdayRow language={language} />
      <DayContext.Provider value={{ range, minDate, maxDate, selectDate }}>
        <Calendar
          // The library announces a month change in English, so each month mounts a new grid.
          key={month}
          current={`${month}-15`}
          customHeader={renderNoHeader}
          dayComponent={DayCell}
          firstDay={FIRST_WEEKDAYS[language]}
          hideExtraDays
          theme={CALENDAR_THEME}
          style={{ paddingLeft: 0, paddingRight: 0 }}
        />
      </DayContext.Provider>
    </View>
  );
}
