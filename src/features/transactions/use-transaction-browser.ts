import { useState } from 'react';

import type { TransactionFilter } from '@/shared/routes/routes';
import { useDebouncedValue } from '@/shared/ui/use-debounced-value';

import { type TransactionListQuery, useTransactions } from './transaction-queries';

export interface TransactionBrowserState {
  /** The card and the chips. */
  filter: TransactionFilter;
  setFilter: (filter: TransactionFilter) => void;
  isInitialFilter: boolean;
  searchText: string;
  setSearchText: (text: string) => void;
  /** `filter` with the debounced search, as `query` sends it. */
  appliedFilter: TransactionFilter;
  query: TransactionListQuery;
}

export function useTransactionBrowser(
  initialFilter: TransactionFilter = {},
): TransactionBrowserState {
  const [editedFilter, setFilter] = useState<TransactionFilter>();
  const filter = editedFilter ?? initialFilter;
  const [searchText, setSearchText] = useState('');
  const debouncedSearch = useDebouncedValue(searchText.trim());
  // Clearing the field needs no delay.
  const search = (searchText && debouncedSearch) || undefined;
  const appliedFilter = { ...filter, search };
  const query = useTransactions(appliedFilter);
  const isInitialFilter = editedFilter === undefined;
  return { filter, setFilter, isInitialFilter, searchText, setSearchText, appliedFilter, query };
}
