import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedCardNotice } from '@/features/cards/closed-card-notice';
import { useCardEditability } from '@/features/cards/use-card-editability';
import { TravelNoticeList } from '@/features/travel/travel-notice-list';
import { TravelNoticeTileSkeleton } from '@/features/travel/travel-notice-tile';
import { isNoticeOpen, useTravelNotices } from '@/features/travel/travel-queries';
import type { StackScreenProps } from '@/shared/routes/routes';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconButton } from '@/shared/ui/icon-button';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';

export function TravelNoticesScreen({
  route,
  navigation,
}: StackScreenProps<'TravelNotices'>): ReactElement {
  const { cardId } = route.params;
  const { t } = useTranslation('travel');
  const query = useTravelNotices(cardId);
  const { isEditable, isClosed } = useCardEditability(cardId);
  const openForm = (noticeId?: string): void =>
    navigation.navigate('TravelNoticeForm', { cardId, noticeId });

  return (
    <StackScreen
      title={t('title')}
      action={
        <IconButton
          icon="add"
          accessibilityLabel={t('add')}
          disabled={!isEditable}
          onPress={openForm}
        />
      }
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      {isClosed ? <ClosedCardNotice /> : null}
      <QueryView
        query={query}
        skeleton={
          <>
            <TravelNoticeTileSkeleton />
            <TravelNoticeTileSkeleton />
          </>
        }
      >
        {(notices) => (
          <>
            {notices.some(isNoticeOpen) ? null : (
              <EmptyState
                icon="airplane"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('empty.action'), disabled: !isEditable, onPress: openForm }}
              />
            )}
            <TravelNoticeList notices={notices} onEdit={({ id }) => openForm(id)} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
