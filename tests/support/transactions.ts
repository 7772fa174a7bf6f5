import { fireEvent, screen } from '@testing-library/react-native';

const DAY_MS = 24 * 60 * 60 * 1000;
const VIEWPORT = { width: 390, height: 844 };

export const GAS_STATION = { id: 'mer_fuel', name: 'RIDGELINE FUEL #17', mcc: '5541' };

export function getInstantDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** A transaction's row is a button whose name starts with the merchant and the amount. */
export function findTransactionRow(merchantName: string) {
  return screen.findByRole('button', { name: new RegExp(`^${merchantName}, \\$`) });
}

export function queryTransactionRow(merchantName: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${merchantName}, \\$`) });
}

export function scrollTransactionList(offset: number) {
  fireEvent.scroll(screen.getByTestId('transaction-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { ...VIEWPORT, height: offset + VIEWPORT.height },
      layoutMeasurement: VIEWPORT,
    },
  });
}
