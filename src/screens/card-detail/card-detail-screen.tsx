import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCard } from '@/features/cards/card-queries';
import { CardTile, CardTileSkeleton } from '@/features/cards/card-tile';
import { ClosedCardNotice } from '@/features/cards/closed-card-notice';
import { NicknameSheet } from '@/features/cards/nickname-sheet';
import { SummaryGridSkeleton } from '@/features/cards/summary-grid';
import { getCardName } from '@/shared/format/card-name';
import type { StackScreenProps } from '@/shared/routes/routes';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconButton } from '@/shared/ui/icon-button';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';
import { SkeletonRows } from '@/shared/ui/skeleton';
import { SupportCallButton } from '@/shared/ui/support-call-button';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { EntryRows } from './entry-rows';
import { FreezeSection } from './freeze-section';
import { SettingsEntries } from './settings-entries';

export function CardDetailScreen({
  navigation,
  route,
}: StackScreenProps<'CardDetail'>): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useCard(route.params.cardId);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <StackScreen
      title={query.data ? getCardName(query.data) : t('common:card.defaultName')}
      action={
        query.data ? (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('nickname.title')}
            disabled={!isOnline}
            onPress={() => setIsRenaming(true)}
          />
        ) : null
      }
      updatedAt={query.dataUpdatedAt}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <CardTileSkeleton />
            <SkeletonRows rowCount={1} />
            <SummaryGridSkeleton />
            <SkeletonRows rowCount={2} />
          </>
        }
      >
        {(card) =>
          card ? (
            <>
              <CardTile card={card} updatedAt={query.dataUpdatedAt} />
              {card.status === 'closed' ? (
                <ClosedCardNotice />
              ) : (
                <>
                  <FreezeSection card={card} />
                  <SettingsEntries cardId={card.id} />
                </>
              )}
              <EntryRows card={card} />
              {isRenaming ? (
                <NicknameSheet card={card} onClose={() => setIsRenaming(false)} />
              ) : null}
            </>
          ) : (
            <EmptyState
              icon="card"
              tone="muted"
              title={t('notFound.title')}
              message={t('notFound.message')}
              action={{
                label: t('notFound.action'),
                variant: 'secondary',
                onPress: () => navigation.popTo('Tabs', { screen: 'Cards' }),
              }}
            />
          )
        }
      </QueryView>
      {query.isError && !query.data ? <SupportCallButton variant="text" /> : null}
    </StackScreen>
  );
}
