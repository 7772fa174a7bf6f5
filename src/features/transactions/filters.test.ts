import { getPresetRange, toggleCategory } from './filters';

test.each([
  ['last7Days', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['last90Days', '2026-10-06', '2027-01-03'],
] as const)('on January 3, %s is %s to %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2027-01-03')).toEqual({ startDate, endDate });
});

test('removing the last category leaves the unfiltered query', () => {
  expect(toggleCategory({ category: ['gas'] }, 'gas')).toEqual({});
});
