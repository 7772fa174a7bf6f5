import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryGrid } from '@/features/cards/summary-grid';
import { useControlsSummary } from '@/features/controls/use-controls-summary';
import { useLimitsSummary } from '@/features/limits/use-limits-summary';
import { useRecurringSummary } from '@/features/recurring/use-recurring-summary';
import { useTravelSummary } from '@/features/travel/use-travel-summary';

export function SettingsEntries({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const entries = [
    { name: 'controls', icon: 'options', route: 'Controls', summary: useControlsSummary(cardId) },
    { name: 'limits', icon: 'speedometer', route: 'Limits', summary: useLimitsSummary(cardId) },
    { name: 'recurring', icon: 'repeat', route: 'Recurring', summary: useRecurringSummary(cardId) },
    { name: 'travel', icon: 'airplane', route: 'TravelNotices', summary: useTravelSummary(cardId) },
  ] as const;

  return (
    <SummaryGrid
      entries={entries.map(({ name, icon, route, summary }) => ({
        icon,
        summary,
        title: t(`entries.${name}`),
        description: t(`entryDescriptions.${name}`),
        onPress: () => navigation.navigate(route, { cardId }),
      }))}
    />
  );
}
