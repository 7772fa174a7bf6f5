import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type PlannedPurchase, useCardCheck } from '@/features/card-check/card-check-query';
import { CheckResult } from '@/features/card-check/check-result';
import { PlanSummary } from '@/features/card-check/plan-summary';
import type { KnownMerchant } from '@/shared/merchants/merchant-picker';
import { QueryView } from '@/shared/ui/query-view';
import { Skeleton } from '@/shared/ui/skeleton';
import { Text } from '@/shared/ui/text';

interface CheckAnswerProps {
  cardId: string;
  plan: PlannedPurchase;
  merchant: KnownMerchant | undefined;
}

function AnswerSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="mt-4 h-[72px] w-[72px] self-center rounded-full" />
      <Skeleton className="mt-2 h-6 w-56 self-center rounded-full" />
      <Skeleton className="h-3 w-44 self-center rounded-full" />
    </>
  );
}

export function CheckAnswer({ cardId, plan, merchant }: CheckAnswerProps): ReactElement {
  const { t } = useTranslation('cardCheck');
  const query = useCardCheck(cardId, plan);
  return (
    <>
      <PlanSummary plan={plan} merchant={merchant} />
      <QueryView query={query} skeleton={<AnswerSkeleton />}>
        {(result) => (
          <>
            <CheckResult cardId={cardId} result={result} />
            <Text variant="footnote" className="px-4 text-center">
              {t('result.disclaimer')}
            </Text>
          </>
        )}
      </QueryView>
    </>
  );
}
