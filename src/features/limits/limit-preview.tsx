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
import { RowGroup } from '@/shared/ui/surface';
import { useDebouncedValue } from '@/shared/ui/use-debounced-value';

import {
  limitAmountSchema,
  type LimitForm,
  MAX_LIMIT_CENTS,
  toScopeTerms,
} from './limit-form-schema';
import { type LimitPreview as Preview, type LimitTerms, useLimitPreview } from './limit-queries';

function PreviewRows({ preview }: { preview: Preview }): ReactElement {
  const { terms, dayCount, purchaseCount, declinedCount, usualSpendCents } = preview;
  const { t } = useTranslation('limits');
  const { formatMoney } = useFormatters();
  const hasAmount = terms.amountCents < MAX_LIMIT_CENTS;
  const hasDeclines = declinedCount > 0;

  return (
    <RowGroup>
      {purchaseCount === 0 ? (
        <ListRow
          title={t('preview.noPurchases', { dayCount })}
          subtitle={t('preview.noPurchasesMessage')}
          leading={<IconCircle icon="time" tone="muted" />}
        />
      ) : null}
      {purchaseCount > 0 && hasAmount ? (
        <ListRow
          title={
            hasDeclines
              ? t('preview.declined', { count: declinedCount })
              : t('preview.noneDeclined')
          }
          subtitle={t('preview.basis', { count: purchaseCount, dayCount })}
          leading={
            <IconCircle
              icon={hasDeclines ? 'hand-left' : 'checkmark'}
              tone={hasDeclines ? 'warning' : 'accent'}
            />
          }
        />
      ) : null}
      {purchaseCount > 0 && usualSpendCents !== null ? (
        <ListRow
          title={t(`preview.usual.${terms.period}`, { amount: formatMoney(usualSpendCents) })}
          subtitle={t(`preview.usualCaptions.${terms.period}`)}
          leading={<IconCircle icon="stats-chart" tone="muted" />}
        />
      ) : null}
    </RowGroup>
  );
}

function PreviewQuery({ cardId, terms }: { cardId: string; terms: LimitTerms }): ReactElement {
  const query = useLimitPreview(cardId, terms);
  return (
    <QueryView compact query={query} skeleton={<SkeletonRows rowCount={1} />}>
      {(preview) => (
        <View aria-live="polite" className={`gap-3 ${query.isPlaceholderData ? 'opacity-60' : ''}`}>
          <PreviewRows preview={preview} />
          <SubscriptionWarning charges={preview.declinedCharges} />
        </View>
      )}
    </QueryView>
  );
}

interface LimitPreviewProps {
  cardId: string;
  control: LimitForm['control'];
}

/** Replays recent purchases against the form's values as the user types. */
export function LimitPreview({ cardId, control }: LimitPreviewProps): ReactElement | null {
  const [scope, period, amount] = useWatch({ control, name: ['scope', 'period', 'amount'] });
  // Until a valid amount is typed, the largest one still gives the usual spend.
  const amountCents = useDebouncedValue(
    limitAmountSchema.safeParse(amount).data ?? MAX_LIMIT_CENTS,
  );
  if (!scope) return null;
  return <PreviewQuery cardId={cardId} terms={{ ...toScopeTerms(scope), period, amountCents }} />;
}
