import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertsButton } from '@/features/alerts/alerts-button';
import { useCards } from '@/features/cards/card-queries';
import { CardSelector } from '@/features/cards/card-selector';
import { InsightsTabs } from '@/features/insights/insights-tabs';
import { useInsights } from '@/features/insights/use-insights';
import type { TabScreenProps } from '@/shared/routes/routes';
import { EmptyState } from '@/shared/ui/empty-state';
import { TabScreen } from '@/shared/ui/screen';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

/** The window width, divided by the font scale, under which the header has no room for a chip. */
const MIN_WIDTH_FOR_HEADER_SELECTOR = 360;

export function InsightsScreen({ navigation }: TabScreenProps<'Insights'>): ReactElement {
  const { t } = useTranslation('insights');
  const cardCount = useCards().data?.length;
  const [cardId, setCardId] = useState<string>();
  const state = useInsights(cardId);
  const isSelectorBelowHeader = useStackedLayout(MIN_WIDTH_FOR_HEADER_SELECTOR);
  const selector = cardCount === 1 ? null : <CardSelector cardId={cardId} onChange={setCardId} />;

  if (cardCount === 0) {
    return (
      <TabScreen title={t('title')} actions={<AlertsButton />}>
        <EmptyState
          icon="pie-chart"
          title={t('empty.noCardTitle')}
          message={t('empty.noCardMessage')}
          action={{ label: t('empty.linkCard'), onPress: () => navigation.navigate('CardLink') }}
        />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('title')}
      scrollable={false}
      updatedAt={state.queries.category.dataUpdatedAt}
      actions={
        <>
          {isSelectorBelowHeader ? null : <View className="max-w-[46%]">{selector}</View>}
          <AlertsButton />
        </>
      }
    >
      <InsightsTabs state={state} cardSelector={isSelectorBelowHeader ? selector : null} />
    </TabScreen>
  );
}
