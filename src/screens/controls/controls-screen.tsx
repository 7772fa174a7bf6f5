import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedCardNotice } from '@/features/cards/closed-card-notice';
import { useCardEditability } from '@/features/cards/use-card-editability';
import { BlockedMerchantsSection } from '@/features/controls/blocked-merchants-section';
import { CategoriesSection } from '@/features/controls/categories-section';
import { ChannelsSection } from '@/features/controls/channels-section';
import { useChangeControls, useControls } from '@/features/controls/control-queries';
import { LocationSection } from '@/features/controls/location-section';
import { useTravelNotices } from '@/features/travel/travel-queries';
import { queryKeys } from '@/shared/api/query-keys';
import type { StackScreenProps } from '@/shared/routes/routes';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';
import { Skeleton, SkeletonRows } from '@/shared/ui/skeleton';

function ControlsSkeleton(): ReactElement {
  const label = <Skeleton className="mt-3 h-2.5 w-32 rounded-full" />;
  return (
    <>
      {label}
      <Skeleton className="h-[46px] rounded-control" />
      <Skeleton className="h-20 rounded-card" />
      {label}
      <SkeletonRows rowCount={2} />
      {label}
      <SkeletonRows rowCount={5} />
    </>
  );
}

export function ControlsScreen({ route, navigation }: StackScreenProps<'Controls'>): ReactElement {
  const { cardId } = route.params;
  const { t } = useTranslation('controls');
  const queryClient = useQueryClient();
  const query = useControls(cardId);
  const notices = useTravelNotices(cardId).data ?? [];
  const { mutate: changeControls } = useChangeControls(cardId);
  const { isEditable, isClosed } = useCardEditability(cardId);

  const refreshScreen = (): Promise<unknown> =>
    Promise.all(
      [queryKeys.controls, queryKeys.merchantBlocks, queryKeys.travelNotices].map(({ all }) =>
        queryClient.invalidateQueries({ queryKey: all }),
      ),
    );

  return (
    <StackScreen title={t('title')} onRefresh={refreshScreen} updatedAt={query.dataUpdatedAt}>
      {isClosed ? <ClosedCardNotice /> : null}
      <QueryView query={query} skeleton={<ControlsSkeleton />}>
        {(controls) => {
          const sectionProps = { controls, onChange: changeControls, disabled: !isEditable };
          return (
            <>
              <LocationSection
                {...sectionProps}
                notices={notices}
                onAddNotice={() => navigation.navigate('TravelNoticeForm', { cardId })}
              />
              <ChannelsSection {...sectionProps} />
              <CategoriesSection {...sectionProps} />
              <BlockedMerchantsSection cardId={cardId} disabled={!isEditable} />
            </>
          );
        }}
      </QueryView>
    </StackScreen>
  );
}
