import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertList } from '@/features/alerts/alert-list';
import { useAlerts } from '@/features/alerts/alert-queries';
import type { StackScreenProps } from '@/shared/routes/routes';
import { IconButton } from '@/shared/ui/icon-button';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';
import { SkeletonRows } from '@/shared/ui/skeleton';

export function AlertsScreen({ navigation }: StackScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const query = useAlerts();

  return (
    <StackScreen
      title={t('title')}
      scrollable={false}
      updatedAt={query.dataUpdatedAt}
      action={
        <IconButton
          icon="settings-outline"
          accessibilityLabel={t('inbox.settings')}
          onPress={() => navigation.navigate('AlertPreferences')}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonRows rowCount={6} />}>
        {(alerts) => <AlertList alerts={alerts} query={query} />}
      </QueryView>
    </StackScreen>
  );
}
