import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedCardNotice } from '@/features/cards/closed-card-notice';
import { useCardEditability } from '@/features/cards/use-card-editability';
import { useLimits } from '@/features/limits/limit-queries';
import { LimitTile, LimitTileSkeleton } from '@/features/limits/limit-tile';
import type { StackScreenProps } from '@/shared/routes/routes';
import {
  filterByViolation,
  useSubscriptionChecks,
} from '@/shared/subscriptions/subscription-checks';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconButton } from '@/shared/ui/icon-button';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';

const SKELETON = [0, 1, 2].map((index) => <LimitTileSkeleton key={index} />);

export function LimitsScreen({ route, navigation }: StackScreenProps<'Limits'>): ReactElement {
  const { cardId } = route.params;
  const { t } = useTranslation('limits');
  const query = useLimits(cardId);
  const checks = useSubscriptionChecks(cardId);
  const { isEditable, isClosed } = useCardEditability(cardId);
  const openForm = (limitId?: string): void =>
    navigation.navigate('LimitForm', { cardId, limitId });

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
      <QueryView query={query} skeleton={SKELETON}>
        {(limits) =>
          limits.length === 0 ? (
            <EmptyState
              icon="speedometer"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), disabled: !isEditable, onPress: openForm }}
            />
          ) : (
            <>
              {limits.map((limit) => (
                <LimitTile
                  key={limit.id}
                  limit={limit}
                  declinedCharges={filterByViolation(
                    checks,
                    (violation) => violation.rule === 'limit' && violation.limitId === limit.id,
                  )}
                  onPress={() => openForm(limit.id)}
                />
              ))}
              <Text variant="footnote" className="px-0.5">
                {t('footnote')}
              </Text>
            </>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
