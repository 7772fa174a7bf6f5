import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import { ListRow } from '@/shared/ui/list-row';
import { Money } from '@/shared/ui/money';

import type { InsightItem } from './use-insights';

interface InsightRowProps {
  item: InsightItem;
  title: string;
  /** Precedes the purchase count. */
  detail?: string;
  leading?: ReactNode;
  onPress: () => void;
}

export function InsightRow({
  item,
  title,
  detail,
  leading,
  onPress,
}: InsightRowProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMoney } = useFormatters();
  const { amountCents, purchaseCount } = item;
  const countText = purchaseCount ? t('purchaseCount', { count: purchaseCount }) : t('noPurchases');
  const subtitle = joinDetails(detail, amountCents < 0 ? t('netRefund') : countText);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      value={<Money cents={amountCents} tone={amountCents < 0 ? 'accent' : undefined} />}
      trailing={null}
      accessibilityLabel={[title, formatMoney(amountCents), subtitle].join(', ')}
      onPress={onPress}
    />
  );
}
