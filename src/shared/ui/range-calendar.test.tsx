import { render, screen, userEvent } from '@testing-library/react-native';

import { usePreferences } from '@/shared/preferences/preferences-store';

import { RangeCalendar } from './range-calendar';

const getDay = (day: number) =>
  screen.getByRole('button', { name: new RegExp(`March ${day}, 2027`) });

beforeEach(() => usePreferences.setState({ language: 'en', timeZone: 'America/Los_Angeles' }));

test.each([
  [
    'completes the range',
    { startDate: '2027-03-10' },
    28,
    { startDate: '2027-03-10', endDate: '2027-03-28' },
  ],
  [
    'selects one day',
    { startDate: '2027-03-10' },
    10,
    { startDate: '2027-03-10', endDate: '2027-03-10' },
  ],
  ['restarts before the start', { startDate: '2027-03-10' }, 5, { startDate: '2027-03-05' }],
  [
    'restarts a complete range',
    { startDate: '2027-03-10', endDate: '2027-03-12' },
    28,
    { startDate: '2027-03-28' },
  ],
])('a press %s', async (_, range, day, expected) => {
  const onChange = jest.fn();
  render(<RangeCalendar range={range} onChange={onChange} />);

  await userEvent.press(getDay(day));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('days before minDate are disabled', () => {
  render(
    <RangeCalendar range={{ startDate: '2027-03-10' }} minDate="2027-03-10" onChange={jest.fn()} />,
  );

  expect(getDay(9)).toBeDisabled();
  expect(getDay(10)).toBeEnabled();
});

test('steps to the next month in French', async () => {
  usePreferences.setState({ language: 'fr' });
  render(<RangeCalendar range={{ startDate: '2027-03-10' }} onChange={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Mois suivant' }));

  expect(screen.getByRole('heading', { name: 'Avril 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'jeudi 1er avril 2027' })).toBeOnTheScreen();
});
