import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@/shared/ui/chip';
import { IconButton } from '@/shared/ui/icon-button';
import { SearchField } from '@/shared/ui/search-field';

import { FilterChips } from './filter-chips';
import { FilterSheet } from './filter-sheet';
import { countFilters, type FilterGroup } from './filters';
import { TransactionResults } from './transaction-results';
import type { TransactionBrowserState } from './use-transaction-browser';

interface TransactionBrowserProps {
  state: TransactionBrowserState;
  /** The first chip. */
  cardSelector: ReactNode;
  subjectLabel?: string;
}

/** The body of a transaction screen with `scrollable={false}`: search, filters and the list. */
export function TransactionBrowser({
  state: { filter, setFilter, searchText, setSearchText, appliedFilter, query },
  cardSelector,
  subjectLabel,
}: TransactionBrowserProps): ReactElement {
  const { t } = useTranslation('transactions');
  const [sheetScope, setSheetScope] = useState<FilterGroup | 'all'>();
  const filterCount = countFilters(filter);

  function clearFilter(): void {
    setSearchText('');
    setFilter({ cardId: filter.cardId });
  }

  return (
    <>
      <View className="gap-2">
        <View className="flex-row items-center gap-2">
          <SearchField
            className="flex-1"
            label={t('search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <IconButton
            icon="options-outline"
            badgeCount={filterCount}
            accessibilityLabel={
              filterCount > 0 ? t('filters.open', { total: filterCount }) : t('filters.all')
            }
            onPress={() => setSheetScope('all')}
          />
        </View>
        <ChipRow scrollable>
          {cardSelector}
          <FilterChips
            filter={filter}
            subjectLabel={subjectLabel}
            onChange={setFilter}
            onOpenGroup={setSheetScope}
          />
        </ChipRow>
      </View>
      <TransactionResults filter={appliedFilter} query={query} onClearFilter={clearFilter} />
      {sheetScope ? (
        <FilterSheet
          scope={sheetScope}
          filter={filter}
          onChange={setFilter}
          onClose={() => setSheetScope(undefined)}
        />
      ) : null}
    </>
  );
}
