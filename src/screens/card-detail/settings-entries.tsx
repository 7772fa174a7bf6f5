import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryGrid } from '@/features/cards/summary-grid';
import { useRecurringSummary } from '@/features/recurring/use-recurring-summary';

export function SettingsEntries({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const entries = [
    { name: 'controls', icon: 'options', route: 'Controls', summary: undefined },
    { name: 'limits', icon: 'speedometer', route: 'Limits', summary: undefined },
    { name: 'recurring', icon: 'repeat', route: 'Recurring', summary: useRecurringSummary(cardId) },
    { name: 'travel', icon: 'airplane', route: 'TravelNotices', summary: undefined },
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
