import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import {
  filterByViolation,
  useSubscriptionChecks,
} from '@/shared/subscriptions/subscription-checks';
import { SubscriptionWarning } from '@/shared/subscriptions/subscription-warning';
import { Button } from '@/shared/ui/button';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow, ROW_CLASS, RowContent } from '@/shared/ui/list-row';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { QueryView } from '@/shared/ui/query-view';
import { Section } from '@/shared/ui/section';
import { SkeletonRows } from '@/shared/ui/skeleton';
import { RowGroup } from '@/shared/ui/surface';
import { showToast } from '@/shared/ui/toast';

import {
  type MerchantBlock,
  useMerchantBlocks,
  useSetMerchantBlocked,
} from './merchant-block-queries';

interface BlockedMerchantsSectionProps {
  cardId: string;
  disabled: boolean;
}

function BlockedMerchantRow({
  cardId,
  disabled,
  block: { merchant, createdAt },
}: BlockedMerchantsSectionProps & { block: MerchantBlock }): ReactElement {
  const { t } = useTranslation('controls');
  const { formatDate, getLocalDate } = useFormatters();
  const { mutateAsync: setBlocked, isPending } = useSetMerchantBlocked(cardId, merchant.id);
  const declinedCharges = filterByViolation(
    useSubscriptionChecks(cardId),
    (violation) => violation.rule === 'merchant' && violation.merchantId === merchant.id,
  );
  const names = { merchant: merchant.name };

  // The row is gone by the time of success, when a callback given to `mutate` would not run.
  function unblockMerchant(): void {
    setBlocked(false).then(
      () => showToast({ type: 'success', message: t('merchants.unblock.done', names) }),
      () => undefined,
    );
  }

  return (
    <View>
      <View className={ROW_CLASS}>
        <RowContent
          title={merchant.name}
          subtitle={t('merchants.blockedSince', { date: formatDate(getLocalDate(createdAt)) })}
          leading={<MerchantAvatar logoUrl={merchant.logoUrl} category={merchant.category} />}
          value={
            <View className="-mx-3.5">
              <Button
                label={t('merchants.unblock.confirm')}
                accessibilityLabel={t('merchants.unblock.label', names)}
                variant="text"
                size="sm"
                loading={isPending}
                disabled={disabled}
                onPress={unblockMerchant}
              />
            </View>
          }
        />
      </View>
      <SubscriptionWarning charges={declinedCharges} className="mx-4 mb-3" />
    </View>
  );
}

export function BlockedMerchantsSection(props: BlockedMerchantsSectionProps): ReactElement {
  const { t } = useTranslation('controls');
  const query = useMerchantBlocks(props.cardId);

  return (
    <Section
      title={t('merchants.title')}
      footnote={query.data?.length ? t('merchants.footnote') : undefined}
    >
      <QueryView compact query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(blocks) => (
          <RowGroup>
            {blocks.map((block) => (
              <BlockedMerchantRow key={block.merchant.id} block={block} {...props} />
            ))}
            {blocks.length === 0 ? (
              <ListRow
                title={t('merchants.emptyTitle')}
                subtitle={t('merchants.emptyMessage')}
                leading={<IconCircle icon="ban" tone="muted" />}
              />
            ) : null}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
