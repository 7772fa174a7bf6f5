import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCardLabel } from '@/shared/format/card-name';
import { useFormatters } from '@/shared/format/use-formatters';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { PagedList } from '@/shared/ui/paged-list';
import { SectionLabel } from '@/shared/ui/section';
import { RowGroupItem } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { useDetailsJoiner } from '@/shared/ui/use-details-joiner';

import { ACTION_STYLES } from './action-styles';
import type { AuditEvent } from './audit-queries';
import { useDetailsText } from './use-details-text';

function AuditEventRow({ event }: { event: AuditEvent }): ReactElement {
  const { t } = useTranslation('audit');
  const { formatTime } = useFormatters();
  const joinDetails = useDetailsJoiner();
  const detailsText = useDetailsText(event.details);
  const source = event.actor === 'issuer' ? t('issuer') : event.deviceName;

  return (
    <ListRow
      leading={<IconCircle {...ACTION_STYLES[event.action]} />}
      title={t(`actions.${event.action}`)}
      subtitle={
        <>
          {detailsText ? (
            <Text variant="footnote" tone="foreground">
              {detailsText}
            </Text>
          ) : null}
          <Text variant="footnote">
            {joinDetails(
              formatTime(event.createdAt),
              event.card && formatCardLabel(event.card),
              source,
            )}
          </Text>
        </>
      }
    />
  );
}

type AuditEventListProps = { query: UseInfiniteQueryResult<AuditEvent[]>; events: AuditEvent[] };

/** The events, grouped by day in the user's time zone. */
export function AuditEventList({ query, events }: AuditEventListProps): ReactElement {
  const { t } = useTranslation('audit');
  const { formatRelativeDate, getLocalDate } = useFormatters();

  function renderEvent({ item, index }: { item: AuditEvent; index: number }): ReactElement {
    const date = getLocalDate(item.createdAt);
    const isSameDay = (other?: AuditEvent): boolean =>
      other !== undefined && getLocalDate(other.createdAt) === date;
    const isFirst = !isSameDay(events[index - 1]);
    return (
      <>
        {isFirst ? (
          <View className="pt-2">
            <SectionLabel title={formatRelativeDate(date)} />
          </View>
        ) : null}
        <RowGroupItem isFirst={isFirst} isLast={!isSameDay(events[index + 1])}>
          <AuditEventRow event={item} />
        </RowGroupItem>
      </>
    );
  }

  return (
    <PagedList
      query={query}
      data={events}
      renderItem={renderEvent}
      keyExtractor={(event) => event.id}
      ListHeaderComponent={<Text variant="footnote">{t('introduction')}</Text>}
      ListEmptyComponent={
        <EmptyState icon="shield-checkmark" title={t('empty.title')} message={t('empty.message')} />
      }
    />
  );
}
