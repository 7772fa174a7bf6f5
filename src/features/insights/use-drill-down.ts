import { useNavigation } from '@react-navigation/native';

import type { DateRange } from '@/shared/format/calendar-date';
import type { TransactionFilter } from '@/shared/routes/routes';

type OpenTransactions = (title?: string, filter?: TransactionFilter) => void;

/**
 * Returns a function that opens the transactions behind a figure of `dates`: the posted ones,
 * unless `filter` says otherwise.
 */
export function useDrillDown(cardId: string | undefined, dates: DateRange): OpenTransactions {
  const { navigate } = useNavigation();
  return (title, filter) =>
    navigate('TransactionList', {
      title,
      filter: { cardId, status: 'posted', ...dates, ...filter },
    });
}
