import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TravelNotice, useTravelNotices } from '@/features/travel/travel-queries';
import type { StackScreenProps } from '@/shared/routes/routes';
import { EmptyState } from '@/shared/ui/empty-state';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';

import { SavedTrip } from './saved-trip';
import { TravelNoticeEditor } from './travel-notice-editor';

export function TravelNoticeFormScreen({
  route,
}: StackScreenProps<'TravelNoticeForm'>): ReactElement {
  const { cardId, noticeId, destinations } = route.params;
  const { t } = useTranslation(['travel', 'errors']);
  const query = useTravelNotices(cardId);
  const notice = query.data?.find(({ id }) => id === noticeId);
  const [savedNotice, setSavedNotice] = useState<TravelNotice>();

  if (savedNotice) return <SavedTrip notice={savedNotice} />;

  if (noticeId !== undefined && !notice) {
    return (
      <StackScreen title={t('form.editTitle')}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="airplane"
              tone="muted"
              title={t('form.notFound')}
              message={t('errors:codes.not_found')}
            />
          )}
        </QueryView>
      </StackScreen>
    );
  }

  return (
    <TravelNoticeEditor
      cardId={cardId}
      notice={notice}
      initialDestinations={destinations}
      onSaved={setSavedNotice}
    />
  );
}
