import { addDays, addMonths, countDaysBetween, getMonthRange } from './calendar-date';
import { createFormatters } from './formatters';
import { formatPhoneNumber, normalizeSearchText } from './text';

const english = createFormatters({ language: 'en', timeZone: 'America/Los_Angeles' });
const french = createFormatters({ language: 'fr', timeZone: 'Europe/Paris' });

/** `Intl` emits several kinds of no-break space. */
const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

// 19:00 on January 11 in Los Angeles; 04:00 on January 12 in Paris.
beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-12T03:00:00Z') }));
afterAll(() => jest.useRealTimers());

describe('money', () => {
  test.each([
    [0, '$0.00', '0,00 $'],
    [5, '$0.05', '0,05 $'],
    [128436, '$1,284.36', '1 284,36 $'],
    [10000000, '$100,000.00', '100 000,00 $'],
    [-3000, '−$30.00', '−30,00 $'],
  ])('formats %i cents in full', (cents, expectedEnglish, expectedFrench) => {
    expect(english.formatMoney(cents)).toBe(expectedEnglish);
    expect(normalizeSpaces(french.formatMoney(cents))).toBe(expectedFrench);
  });

  test('shows a plus sign on request', () => {
    expect(english.formatMoney(3000, { showPlusSign: true })).toBe('+$30.00');
  });

  test.each([
    ['EUR', '€12.50'],
    ['JPY', '¥1,250'],
  ])('uses the exponent of %s', (currency, expected) => {
    expect(english.formatForeignMoney(1250, currency)).toBe(expected);
  });

  test('prefills an amount field in the notation of the language', () => {
    expect(french.formatAmountInput(123450)).toBe('1234,50');
  });
});

describe('dates', () => {
  test.each([
    ['2026-04-01T06:59:00Z', '2026-03-31'],
    ['2026-04-01T07:00:00Z', '2026-04-01'],
    ['2026-03-09T07:30:00Z', '2026-03-09'],
  ])('%s is %s in Los Angeles', (instant, expected) => {
    expect(english.getLocalDate(instant)).toBe(expected);
  });

  test('today depends on the time zone of the profile', () => {
    expect([english.getToday(), french.getToday()]).toEqual(['2027-01-11', '2027-01-12']);
  });

  test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
    'the 28th is the 28th in %s',
    (timeZone) => {
      expect(createFormatters({ language: 'en', timeZone }).formatDate('2027-01-28')).toBe(
        'Jan\u00A028',
      );
    },
  );

  test.each([
    ['2027-01-10', 'Yesterday'],
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-04', 'Mon, Jan 4'],
    ['2026-12-31', 'Thu, Dec 31, 2026'],
  ])('names %s %j', (date, expected) => {
    expect(english.formatRelativeDate(date)).toBe(expected);
  });

  test('formats one instant for each locale', () => {
    const instant = '2027-01-11T18:41:00Z';
    expect(normalizeSpaces(english.formatDateTime(instant))).toBe('Today, 10:41 AM');
    expect(french.formatDateTime(instant)).toBe('Hier, 19:41');
  });

  test.each([
    ['2027-02-01', '1er févr.'],
    ['2027-02-11', '11 févr.'],
    ['2027-02-21', '21 févr.'],
  ])('writes %s as %j in French', (date, expected) => {
    expect(normalizeSpaces(french.formatDate(date))).toBe(expected);
  });

  test('formats a month', () => {
    expect(french.formatMonth('2027-02', 'longWithYear')).toBe('février 2027');
  });

  test('counts whole days across a DST change', () => {
    expect(countDaysBetween('2026-03-07', addDays('2026-03-07', 3))).toBe(3);
  });

  test('steps months across a year boundary', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });

  test('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
  });
});

describe('text', () => {
  test.each([
    [[], '', ''],
    [['A'], 'A', 'A'],
    [['A', 'B'], 'A and B', 'A et B'],
    [['A', 'B', 'C'], 'A, B, and C', 'A, B et C'],
  ])('joins the list %j', (items, expectedEnglish, expectedFrench) => {
    expect(english.formatList(items)).toBe(expectedEnglish);
    expect(french.formatList(items)).toBe(expectedFrench);
  });

  test.each([
    [50, '50 km (31 mi)'],
    [1, '1 km (0.6 mi)'],
  ])('shows %i km in miles too', (kilometers, expected) => {
    expect(normalizeSpaces(english.formatDistance(kilometers))).toBe(expected);
  });

  test('search text ignores case and accents', () => {
    expect(normalizeSearchText(' CAFÉ ')).toBe('cafe');
  });

  test('groups a North American phone number', () => {
    expect(normalizeSpaces(formatPhoneNumber('+15035550142'))).toBe('(503) 555-0142');
  });
});
