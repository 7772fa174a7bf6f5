import { i18n } from '@/shared/i18n/i18n';
import { languageTags, type Locale } from '@/shared/i18n/locale';

import {
  countDaysBetween,
  toCalendarDate,
  toUtcDate,
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
  type Instant,
} from './calendar-date';
import { getDateFormat, getNumberFormat } from './intl-cache';
import { formatAmountInput, formatForeignMoney, formatMoney, type MoneyOptions } from './money';
import { preventLineBreaks } from './text';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
} as const;

const MONTH_STYLES = {
  narrow: { month: 'narrow' },
  short: { month: 'short' },
  long: { month: 'long' },
  longWithYear: { month: 'long', year: 'numeric' },
} as const;

/** Indexed by the day offset from today, plus one. */
const RELATIVE_DAY_KEYS = ['days.yesterday', 'days.today', 'days.tomorrow'] as const;

const KM_PER_MILE = 1.609344;

export interface Formatters {
  /** Today in the user's time zone. */
  getToday: () => CalendarDate;
  /** The day of `instant` in the user's time zone. */
  getLocalDate: (instant: Instant) => CalendarDate;
  /** `$1,284.36` */
  formatMoney: (cents: number, options?: MoneyOptions) => string;
  /** `1284.36` */
  formatAmountInput: (cents: number) => string;
  /** `€12.50` */
  formatForeignMoney: (minorUnits: number, currency: string) => string;
  /** `36%` for a `ratio` of 0.36 */
  formatPercent: (ratio: number) => string;
  /** `Jan 14`, `Thu, Jan 14` or `Thursday, January 14, 2027`. Other years always show. */
  formatDate: (date: CalendarDate, style?: keyof typeof DATE_STYLES) => string;
  /** `Today`, `Yesterday`, `Tomorrow`, otherwise `Thu, Jan 14` */
  formatRelativeDate: (date: CalendarDate) => string;
  /** `Jan 22 – Jan 26` */
  formatDateRange: (range: DateRange) => string;
  /** `J`, `Jan`, `January` or `January 2027`. French names are lowercase. */
  formatMonth: (month: CalendarMonth, style?: keyof typeof MONTH_STYLES) => string;
  /** `10:41 AM` */
  formatTime: (instant: Instant) => string;
  /** `Today, 10:41 AM` or `Jan 4, 10:41 AM` */
  formatDateTime: (instant: Instant) => string;
  /** `Oregon, Washington, and Idaho` */
  formatList: (items: readonly string[]) => string;
  /** `50 km (31 mi)` */
  formatDistance: (kilometers: number) => string;
}

/** Binds every formatter to the user's `language` and `timeZone`. */
export function createFormatters({ language, timeZone }: Locale): Formatters {
  const languageTag = languageTags[language];
  const t = i18n.getFixedT(language, 'common');

  const getLocalDate: Formatters['getLocalDate'] = (instant) => toCalendarDate(instant, timeZone);
  const getToday: Formatters['getToday'] = () => getLocalDate(Date.now());

  function formatUtcDate(date: CalendarDate, options: Intl.DateTimeFormatOptions): string {
    return getDateFormat(languageTag, { ...options, timeZone: 'UTC' }).format(toUtcDate(date));
  }

  function getRelativeDayName(date: CalendarDate): string | undefined {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(getToday(), date) + 1];
    return key && t(key);
  }

  const formatDate: Formatters['formatDate'] = (date, style = 'short') => {
    const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
    const text = formatUtcDate(date, {
      ...DATE_STYLES[style],
      ...(!isCurrentYear && { year: 'numeric' }),
    });
    // French writes the first of a month as an ordinal, which `Intl` does not.
    const localText = language === 'fr' ? text.replace(/\b1\b/, '1er') : text;
    return style === 'short' ? preventLineBreaks(localText) : localText;
  };

  const formatTime: Formatters['formatTime'] = (instant) =>
    preventLineBreaks(
      getDateFormat(languageTag, { timeZone, hour: 'numeric', minute: '2-digit' }).format(
        new Date(instant),
      ),
    );

  return {
    getToday,
    getLocalDate,
    formatDate,
    formatTime,
    formatMoney: (cents, options) => formatMoney(cents, language, options),
    formatAmountInput: (cents) => formatAmountInput(cents, language),
    formatForeignMoney: (minorUnits, currency) =>
      formatForeignMoney(minorUnits, currency, language),
    formatPercent: (ratio) => getNumberFormat(languageTag, { style: 'percent' }).format(ratio),
    formatRelativeDate: (date) => getRelativeDayName(date) ?? formatDate(date, 'weekday'),
    formatDateRange: ({ startDate, endDate }) =>
      startDate === endDate
        ? formatDate(startDate)
        : `${formatDate(startDate)} – ${formatDate(endDate)}`,
    formatMonth: (month, style = 'long') => formatUtcDate(month, MONTH_STYLES[style]),
    formatDateTime: (instant) => {
      const date = getLocalDate(instant);
      return `${getRelativeDayName(date) ?? formatDate(date)}, ${formatTime(instant)}`;
    },
    formatList: (items) =>
      items.length < 2
        ? items.join('')
        : t(items.length === 2 ? 'list.pair' : 'list.series', {
            head: items.slice(0, -1).join(', '),
            last: items[items.length - 1],
          }),
    formatDistance: (kilometers) => {
      const format = getNumberFormat(languageTag, {
        maximumFractionDigits: kilometers < 10 ? 1 : 0,
      });
      return `${format.format(kilometers)}\u00A0km (${format.format(kilometers / KM_PER_MILE)}\u00A0mi)`;
    },
  };
}
