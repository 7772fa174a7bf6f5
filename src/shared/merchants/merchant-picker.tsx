import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';
import { EmptyState } from '@/shared/ui/empty-state';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { PickerSheet } from '@/shared/ui/picker-sheet';
import { QueryView } from '@/shared/ui/query-view';
import { useDebouncedValue } from '@/shared/ui/use-debounced-value';

const MAX_SEARCH_LENGTH = 100;

export type KnownMerchant = Schemas['KnownMerchant'];

interface MerchantPickerProps {
  cardId: string;
  visible: boolean;
  onClose: () => void;
  selectedId?: string;
  onSelect: (merchant: KnownMerchant) => void;
}

function useKnownMerchants(cardId: string, search: string): UseQueryResult<KnownMerchant[]> {
  const api = useApi();
  const params = { path: { cardId }, query: { search } };
  return useQuery({
    queryKey: queryKeys.merchants.list({ cardId, search }),
    queryFn: async () =>
      (await unwrapResponse(api.GET('/cards/{cardId}/merchants', { params }))).items,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}

function OpenMerchantPicker({
  cardId,
  selectedId,
  onSelect,
  onClose,
}: MerchantPickerProps): ReactElement {
  const { t } = useTranslation(['limits', 'common']);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim().slice(0, MAX_SEARCH_LENGTH));
  const query = useKnownMerchants(cardId, search);
  const merchants = query.data ?? [];

  return (
    <PickerSheet
      visible
      title={t('scopeTypes.merchant')}
      searchLabel={t('merchantPicker.search')}
      onSearchChange={setSearchText}
      options={merchants.map(({ id, name, logoUrl, category }) => ({
        value: id,
        label: name,
        subtitle: t(`common:categories.${category}`),
        leading: <MerchantAvatar logoUrl={logoUrl} category={category} />,
      }))}
      selectedValues={selectedId ? [selectedId] : []}
      onSelect={(merchantId) => {
        const merchant = merchants.find(({ id }) => id === merchantId);
        if (merchant) onSelect(merchant);
      }}
      onClose={onClose}
      emptyContent={
        <View className="px-4">
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={search ? 'search' : 'storefront'}
                tone="muted"
                title={t(search ? 'common:search.noResultsTitle' : 'merchantPicker.emptyTitle')}
                message={t('merchantPicker.emptyMessage')}
              />
            )}
          </QueryView>
        </View>
      }
    />
  );
}

/** A searchable list of the merchants in a card's history, the most recently used first. */
export function MerchantPicker(props: MerchantPickerProps): ReactElement | null {
  return props.visible ? <OpenMerchantPicker {...props} /> : null;
}
