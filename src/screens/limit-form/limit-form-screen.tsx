import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLimit } from '@/features/limits/limit-queries';
import { hasErrorCode } from '@/shared/api/api-error';
import type { StackScreenProps } from '@/shared/routes/routes';
import { EmptyState } from '@/shared/ui/empty-state';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';

import { LimitEditor } from './limit-editor';

/** An old decline still links to the limit that caused it. */
function DeletedLimit({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation('limits');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="speedometer"
      tone="muted"
      title={t('deleted.title')}
      message={t('deleted.message')}
      action={{
        label: t('deleted.action'),
        onPress: () => navigation.dispatch(StackActions.popTo('Limits', { cardId })),
      }}
    />
  );
}

function SavedLimitEditor({ cardId, limitId }: { cardId: string; limitId: string }): ReactElement {
  const { t } = useTranslation('limits');
  const query = useLimit(cardId, limitId);
  if (query.data) return <LimitEditor cardId={cardId} limit={query.data} />;
  return (
    <StackScreen title={t('form.editTitle')}>
      {hasErrorCode(query.error, 'not_found') ? (
        <DeletedLimit cardId={cardId} />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </StackScreen>
  );
}

export function LimitFormScreen({ route }: StackScreenProps<'LimitForm'>): ReactElement {
  const { cardId, limitId } = route.params;
  return limitId === undefined ? (
    <LimitEditor cardId={cardId} />
  ) : (
    <SavedLimitEditor cardId={cardId} limitId={limitId} />
  );
}
