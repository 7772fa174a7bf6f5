import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/ui/icon-button';

import { useAlertSummary } from './alert-queries';

/** The header's bell, with the number of unread alerts. */
export function AlertsButton(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const count = useAlertSummary().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      accessibilityLabel={count > 0 ? t('bell.unread', { count }) : t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
