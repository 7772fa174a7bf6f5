import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { countDaysBetween, type DateRange } from '@/shared/format/calendar-date';
import { i18n } from '@/shared/i18n/i18n';

import type { Trip } from './travel-queries';

export const MAX_DESTINATION_COUNT = 10;
export const MAX_NOTE_LENGTH = 200;
const MAX_DAY_COUNT = 180;

/** Whether a date is in the past is left to the server, whose clock decides. */
export function getDateRangeError({ startDate, endDate }: DateRange): string | undefined {
  if (endDate < startDate) return i18n.t('errors:codes.travel_end_before_start');
  const isTooLong = countDaysBetween(startDate, endDate) + 1 > MAX_DAY_COUNT;
  return isTooLong ? i18n.t('errors:codes.travel_too_long') : undefined;
}

const datesSchema = z.custom<Partial<DateRange>>().transform(({ startDate, endDate }, context) => {
  const range = startDate && endDate ? { startDate, endDate } : undefined;
  const message = range
    ? getDateRangeError(range)
    : i18n.t(startDate ? 'travel:form.endDateRequired' : 'travel:form.startDateRequired');
  if (range && message === undefined) return range;
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

export const tripFormSchema = z
  .object({
    destinations: z.array(z.string()).refine(
      (destinations) => destinations.length > 0,
      () => ({ message: i18n.t('travel:form.destinationRequired') }),
    ),
    dates: datesSchema,
    note: z
      .string()
      .trim()
      .refine(
        (note) => [...note].length <= MAX_NOTE_LENGTH,
        () => ({ message: i18n.t('travel:form.noteTooLong', { max: MAX_NOTE_LENGTH }) }),
      ),
  })
  .transform(({ dates, ...fields }): Trip => ({ ...fields, ...dates }));

export type TripFormValues = z.input<typeof tripFormSchema>;
export type TripFormControl = UseFormReturn<TripFormValues, unknown, Trip>['control'];
