import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDestinationName } from '@/shared/destinations/destinations';
import { useFormatters } from '@/shared/format/use-formatters';
import type { KnownMerchant } from '@/shared/merchants/merchant-picker';
import { ListRow } from '@/shared/ui/list-row';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { Money } from '@/shared/ui/money';
import { Surface } from '@/shared/ui/surface';
import { useDetailsJoiner } from '@/shared/ui/use-details-joiner';
import { MIN_WIDE_ROW_WIDTH } from '@/shared/ui/use-stacked-layout';

import type { PlannedPurchase } from './card-check-query';

interface PlanSummaryProps {
  plan: PlannedPurchase;
  /** The merchant that `plan.merchantId` names. */
  merchant: KnownMerchant | undefined;
}

export function PlanSummary({ plan, merchant }: PlanSummaryProps): ReactElement {
  const { t } = useTranslation(['cardCheck', 'common']);
  const { formatRelativeDate } = useFormatters();
  const getDestinationName = useDestinationName();
  const joinDetails = useDetailsJoiner(MIN_WIDE_ROW_WIDTH);
  const category = merchant?.category ?? plan.category ?? 'other';

  return (
    <Surface>
      <ListRow
        leading={<MerchantAvatar logoUrl={merchant?.logoUrl} category={category} />}
        title={merchant?.name ?? t(`common:categories.${category}`)}
        subtitle={joinDetails(
          t(`channels.${plan.channel}`),
          plan.destination && getDestinationName(plan.destination),
          plan.date && formatRelativeDate(plan.date),
        )}
        value={<Money cents={plan.amountCents} />}
      />
    </Surface>
  );
}
