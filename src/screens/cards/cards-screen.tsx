import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertsButton } from '@/features/alerts/alerts-button';
import { PinnedAlert } from '@/features/alerts/pinned-alert';
import { PushOffer } from '@/features/alerts/push-notice';
import { useCards } from '@/features/cards/card-queries';
import { CardTileSkeleton } from '@/features/cards/card-tile';
import { ClosedCardNotice } from '@/features/cards/closed-card-notice';
import { LatestTransactions } from '@/features/transactions/latest-transactions';
import type { TabScreenProps } from '@/shared/routes/routes';
import { IconButton } from '@/shared/ui/icon-button';
import { QueryView } from '@/shared/ui/query-view';
import { TabScreen } from '@/shared/ui/screen';
import { SkeletonRows } from '@/shared/ui/skeleton';
import { SupportCallButton } from '@/shared/ui/support-call-button';
import { Wordmark } from '@/shared/ui/wordmark';

import { CardListItem } from './card-list-item';
import { FirstCardLink } from './first-card-link';

export function CardsScreen({ navigation }: TabScreenProps<'Cards'>): ReactElement {
  const { t } = useTranslation('cards');
  const queryClient = useQueryClient();
  const query = useCards();
  if (query.data?.length === 0) return <FirstCardLink />;

  return (
    <TabScreen
      title={<Wordmark />}
      actions={
        <>
          <IconButton
            icon="add"
            accessibilityLabel={t('link.title')}
            onPress={() => navigation.navigate('CardLink')}
          />
          <AlertsButton />
        </>
      }
      updatedAt={query.dataUpdatedAt}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <CardTileSkeleton />
            <CardTileSkeleton />
            <SkeletonRows rowCount={2} />
          </>
        }
      >
        {(cards) => (
          <>
            <PinnedAlert />
            {cards.map((card) => (
              <CardListItem
                key={card.id}
                card={card}
                updatedAt={query.dataUpdatedAt}
                onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
              />
            ))}
            {cards.every(({ status }) => status === 'closed') ? <ClosedCardNotice /> : null}
            <PushOffer />
            <LatestTransactions />
          </>
        )}
      </QueryView>
      {/* Without a tile, the support line is the only way to freeze. */}
      {query.isError && !query.data ? <SupportCallButton variant="text" /> : null}
    </TabScreen>
  );
}
