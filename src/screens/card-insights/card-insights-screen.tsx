import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCards } from '@/features/cards/card-queries';
import { InsightsTabs } from '@/features/insights/insights-tabs';
import { useInsights } from '@/features/insights/use-insights';
import { getCardName } from '@/shared/format/card-name';
import { joinDetails } from '@/shared/format/text';
import type { StackScreenProps } from '@/shared/routes/routes';
import { StackScreen } from '@/shared/ui/screen';

export function CardInsightsScreen({
  route: { params },
}: StackScreenProps<'CardInsights'>): ReactElement {
  const { t } = useTranslation('insights');
  const card = useCards().data?.find(({ id }) => id === params.cardId);
  const state = useInsights(params.cardId);

  return (
    <StackScreen
      title={joinDetails(t('title'), card && getCardName(card))}
      scrollable={false}
      updatedAt={state.queries.category.dataUpdatedAt}
    >
      <InsightsTabs state={state} />
    </StackScreen>
  );
}
