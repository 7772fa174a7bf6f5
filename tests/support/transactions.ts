import { fireEvent, screen } from '@testing-library/react-native';

const VIEWPORT = { width: 390, height: 844 };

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
