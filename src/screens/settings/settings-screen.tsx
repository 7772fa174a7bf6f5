import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertsButton } from '@/features/alerts/alerts-button';
import { useAlertPreferencesSummary } from '@/features/alerts/use-alert-preferences-summary';
import { BiometricUnlockRow } from '@/features/auth/biometric-unlock-row';
import { SignOutSheet } from '@/features/auth/sign-out-sheet';
import { LanguageRow, ThemeRow, TimeZoneRow } from '@/features/settings/preference-rows';
import { ProfileTile } from '@/features/settings/profile-tile';
import { formatPhoneNumber } from '@/shared/format/text';
import { useAdapters } from '@/shared/platform/adapters';
import { useProfile } from '@/shared/profile/profile-queries';
import type { TabScreenProps } from '@/shared/routes/routes';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { QueryView } from '@/shared/ui/query-view';
import { TabScreen } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { Skeleton } from '@/shared/ui/skeleton';
import { dialPhoneNumber } from '@/shared/ui/support-call-button';
import { RowGroup } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { supportPhoneNumber } = useAdapters().config;
  const profileQuery = useProfile();
  const alertSummary = useAlertPreferencesSummary();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <TabScreen title={t('title')} actions={<AlertsButton />} updatedAt={profileQuery.dataUpdatedAt}>
      <QueryView compact query={profileQuery} skeleton={<Skeleton className="h-24 rounded-tile" />}>
        {(profile) => <ProfileTile profile={profile} />}
      </QueryView>

      <Section title={t('sections.alerts')}>
        <RowGroup>
          <ListRow
            leading={<IconCircle icon="notifications" size="sm" />}
            title={t('alertPreferences.title')}
            subtitle={alertSummary?.text ?? t('alertPreferences.subtitle')}
            subtitleTone={alertSummary?.tone}
            onPress={() => navigation.navigate('AlertPreferences')}
          />
        </RowGroup>
      </Section>

      <Section title={t('sections.security')}>
        <RowGroup>
          <BiometricUnlockRow />
          <ListRow
            leading={<IconCircle icon="key" size="sm" />}
            title={t('changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            leading={<IconCircle icon="phone-portrait" size="sm" />}
            title={t('devices.title')}
            onPress={() => navigation.navigate('Devices')}
          />
          <ListRow
            leading={<IconCircle icon="shield-checkmark" size="sm" />}
            title={t('securityActivity')}
            onPress={() => navigation.navigate('SecurityActivity')}
          />
        </RowGroup>
      </Section>

      <Section title={t('sections.preferences')} footnote={t('timeZone.footnote')}>
        <RowGroup>
          <ThemeRow />
          <LanguageRow />
          <TimeZoneRow />
        </RowGroup>
      </Section>

      <Section title={t('sections.help')}>
        <RowGroup>
          <ListRow
            leading={<IconCircle icon="call" size="sm" />}
            title={t('common:support.call')}
            subtitle={formatPhoneNumber(supportPhoneNumber)}
            onPress={() => dialPhoneNumber(supportPhoneNumber)}
          />
        </RowGroup>
      </Section>

      <RowGroup>
        <ListRow
          leading={<IconCircle icon="log-out" tone="danger" size="sm" />}
          title={t('signOut')}
          titleTone="danger"
          trailing={null}
          onPress={() => setIsSignOutVisible(true)}
        />
      </RowGroup>
      <Text variant="footnote" className="pt-1 text-center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
      <SignOutSheet visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </TabScreen>
  );
}
