import { render, screen } from '@testing-library/react-native';

import { RecurringPolicy } from './recurring-policy';

const upcomingCharges = ['A', 'B', 'C', 'D', 'E'].map((letter) => ({
  merchantName: `Merchant ${letter}`,
  amountCents: 999,
  date: '2027-01-14',
}));

test('names no charge when a frozen card allows recurring charges', () => {
  render(
    <RecurringPolicy
      card={{ allowsRecurringWhenFrozen: true }}
      upcomingCharges={upcomingCharges}
    />,
  );

  expect(screen.getByText(/still go through/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Merchant/)).toBeNull();
});

test('names the first three declined charges and counts the others', () => {
  render(
    <RecurringPolicy
      card={{ allowsRecurringWhenFrozen: false }}
      upcomingCharges={upcomingCharges}
    />,
  );

  expect(screen.getAllByText(/^Merchant/)).toHaveLength(3);
  expect(screen.getByText('and 2 more')).toBeOnTheScreen();
});
