import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorToast } from '@/shared/api/use-error-toast';
import { useFormatters } from '@/shared/format/use-formatters';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { PagedList } from '@/shared/ui/paged-list';
import { SectionLabel } from '@/shared/ui/section';
import { RowGroupItem } from '@/shared/ui/surface';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { type Alert, useAlertSummary, useMarkAllAlertsRead } from './alert-queries';
import { AlertRow } from './alert-row';
import { PushNotice } from './push-notice';

interface AlertListProps {
  alerts: Alert[];
  query: UseInfiniteQueryResult<Alert[]>;
}

/** The inbox, grouped by day. */
export function AlertList({ alerts, query }: AlertListProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { getLocalDate, formatRelativeDate } = useFormatters();
  const navigation = useNavigation();
  const dates = alerts.map(({ createdAt }) => getLocalDate(createdAt));

  function renderAlert({ item: alert, index }: { item: Alert; index: number }): ReactElement {
    const date = getLocalDate(alert.createdAt);
    const isFirst = date !== dates[index - 1];
    const isLast = date !== dates[index + 1];
    return (
      <View className={isLast ? 'pb-3' : ''}>
        {isFirst ? (
          <SectionLabel
            title={formatRelativeDate(date)}
            trailing={index === 0 ? <MarkAllReadButton /> : null}
          />
        ) : null}
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <AlertRow
            alert={alert}
            onPress={() => navigation.navigate('AlertReview', { alertId: alert.id })}
          />
        </RowGroupItem>
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      data={alerts}
      keyExtractor={({ id }) => id}
      renderItem={renderAlert}
      ListHeaderComponent={<PushNotice className="pb-3" />}
      ListEmptyComponent={
        <EmptyState
          icon="notifications"
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
          action={{
            label: t('inbox.emptyAction'),
            variant: 'secondary',
            onPress: () => navigation.navigate('AlertPreferences'),
          }}
        />
      }
    />
  );
}

function MarkAllReadButton(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const isOnline = useIsOnline();
  const showErrorToast = useErrorToast();
  const unreadCount = useAlertSummary().data?.unreadCount ?? 0;
  const { mutate, isPending } = useMarkAllAlertsRead();

  return unreadCount > 0 ? (
    <Button
      variant="text"
      size="sm"
      label={t('inbox.markAllRead')}
      loading={isPending}
      disabled={!isOnline}
      onPress={() => mutate(undefined, { onError: showErrorToast })}
    />
  ) : null;
}
