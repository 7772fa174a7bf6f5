import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import { SubscriptionWarning } from '@/shared/subscriptions/subscription-warning';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { QueryView } from '@/shared/ui/query-view';
import { SkeletonRows } from '@/shared/ui/skeleton';
import { Surface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { useAnnouncement } from '@/shared/ui/use-announcement';
import { useDebouncedValue } from '@/shared/ui/use-debounced-value';

import {
  limitAmountSchema,
  type LimitForm,
  MAX_LIMIT_CENTS,
  toScopeTerms,
} from './limit-form-schema';
import { type LimitPreview, useLimitPreview } from './limit-queries';

/** Previews the form's values as the user types. Undefined until a scope is chosen. */
export function useFormPreview(
  cardId: string,
  control: LimitForm['control'],
): UseQueryResult<LimitPreview> | undefined {
  const [scope, period, amount] = useWatch({ control, name: ['scope', 'period', 'amount'] });
  // Until a valid amount is typed, the largest one still gives the usual spend.
  const amountCents = useDebouncedValue(
    limitAmountSchema.safeParse(amount).data ?? MAX_LIMIT_CENTS,
  );
  const terms = scope ? { ...toScopeTerms(scope), period, amountCents } : undefined;
  const query = useLimitPreview(cardId, terms);
  return terms && query;
}

function UsualSpendRow({
  terms,
  dayCount,
  purchaseCount,
  usualSpendCents,
}: LimitPreview): ReactElement {
  const { t } = useTranslation('limits');
  const { formatMoney } = useFormatters();
  return purchaseCount === 0 || usualSpendCents === null ? (
    <ListRow
      title={t('preview.noPurchases', { dayCount })}
      subtitle={t('preview.noPurchasesMessage')}
      leading={<IconCircle icon="time" tone="muted" />}
    />
  ) : (
    <ListRow
      title={t(`preview.usual.${terms.period}`, { amount: formatMoney(usualSpendCents) })}
      subtitle={t(`preview.usualCaptions.${terms.period}`)}
      leading={<IconCircle icon="stats-chart" />}
    />
  );
}

/** The usual spend in the limit's scope, and the subscriptions that the limit will decline. */
export function SpendPreview({ query }: { query: UseQueryResult<LimitPreview> }): ReactElement {
  return (
    <QueryView compact query={query} skeleton={<SkeletonRows rowCount={1} />}>
      {(preview) => (
        <>
          <SubscriptionWarning charges={preview.declinedCharges} />
          <Surface>
            <UsualSpendRow {...preview} />
          </Surface>
        </>
      )}
    </QueryView>
  );
}

/** How many recent purchases the limit would have declined. It fits in a pinned footer. */
export function BacktestSummary({ preview }: { preview: LimitPreview }): ReactElement | null {
  const { terms, dayCount, purchaseCount, declinedCount } = preview;
  const { t } = useTranslation('limits');
  const hasDeclines = declinedCount > 0;
  const isShown = purchaseCount > 0 && (hasDeclines || terms.amountCents < MAX_LIMIT_CENTS);
  const title = hasDeclines
    ? t('preview.declined', { count: declinedCount })
    : t('preview.noneDeclined');
  useAnnouncement(isShown ? title : undefined);
  if (!isShown) return null;

  return (
    <View accessible className="flex-row items-center gap-3 px-0.5 pb-1">
      <IconCircle
        size="sm"
        icon={hasDeclines ? 'hand-left' : 'checkmark'}
        tone={hasDeclines ? 'warning' : 'accent'}
      />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="footnote">{t('preview.basis', { count: purchaseCount, dayCount })}</Text>
      </View>
    </View>
  );
}
