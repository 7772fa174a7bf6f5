import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCard } from '@/features/cards/card-queries';
import { BlockMerchantRow } from '@/features/controls/block-merchant-row';
import { IgnoreMerchantRow } from '@/features/recurring/ignore-merchant-row';
import { getItemKey } from '@/features/recurring/recurring-groups';
import { type RecurringItem, useRecurring } from '@/features/recurring/recurring-queries';
import { RecurringSections } from '@/features/recurring/recurring-sections';
import { RecurringSheet } from '@/features/recurring/recurring-sheet';
import { RecurringTotal } from '@/features/recurring/recurring-total';
import type { StackScreenProps } from '@/shared/routes/routes';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';
import { Skeleton, SkeletonRows } from '@/shared/ui/skeleton';

const SKELETON = (
  <>
    <Skeleton className="h-[122px] rounded-tile" />
    <Skeleton className="mt-3 h-2.5 w-20 rounded-full" />
    <SkeletonRows rowCount={4} />
  </>
);

export function RecurringScreen({
  navigation,
  route,
}: StackScreenProps<'Recurring'>): ReactElement {
  const { cardId } = route.params;
  const { t } = useTranslation('recurring');
  const query = useRecurring(cardId);
  const isCardClosed = useCard(cardId).data?.status === 'closed';
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedItem = query.data?.items.find((item) => getItemKey(item) === selectedKey);
  const closeSheet = (): void => setSelectedKey(undefined);

  function openCharges({ merchantId, merchant }: RecurringItem): void {
    closeSheet();
    navigation.push('TransactionList', { filter: { cardId, merchantId }, title: merchant.name });
  }

  return (
    <StackScreen title={t('title')} onRefresh={query.refetch} updatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={SKELETON}>
        {(overview) =>
          overview.items.length === 0 ? (
            <EmptyState
              icon="repeat"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('empty.action'),
                variant: 'secondary',
                onPress: () => navigation.push('TransactionList', { filter: { cardId } }),
              }}
            />
          ) : (
            <>
              <RecurringTotal overview={overview} />
              <RecurringSections
                items={overview.items}
                onSelect={(item) => setSelectedKey(getItemKey(item))}
              />
            </>
          )
        }
      </QueryView>
      {selectedItem ? (
        <RecurringSheet item={selectedItem} onClose={closeSheet}>
          <ListRow
            leading={<IconCircle icon="receipt" tone="muted" size="sm" />}
            title={t('sheet.seeCharges')}
            onPress={() => openCharges(selectedItem)}
          />
          <IgnoreMerchantRow item={selectedItem} onSaved={closeSheet} />
          {isCardClosed ? null : (
            <BlockMerchantRow cardId={cardId} merchant={selectedItem.merchant} />
          )}
        </RecurringSheet>
      ) : null}
    </StackScreen>
  );
}
