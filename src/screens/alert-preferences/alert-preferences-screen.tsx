import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertPreferences } from '@/features/alerts/preference-queries';
import { PreferenceSwitches } from '@/features/alerts/preference-switches';
import { PushNotice } from '@/features/alerts/push-notice';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';
import { SkeletonRows } from '@/shared/ui/skeleton';

export function AlertPreferencesScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const query = useAlertPreferences();

  return (
    <StackScreen title={t('inbox.settings')} updatedAt={query.dataUpdatedAt}>
      <PushNotice />
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonRows rowCount={1} />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {(preferences) => <PreferenceSwitches saved={preferences} />}
      </QueryView>
    </StackScreen>
  );
}
