import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLimit } from '@/features/limits/limit-queries';
import type { StackScreenProps } from '@/shared/routes/routes';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';

import { LimitEditor } from './limit-editor';

function SavedLimitEditor({ cardId, limitId }: { cardId: string; limitId: string }): ReactElement {
  const { t } = useTranslation('limits');
  const query = useLimit(cardId, limitId);
  if (query.data) return <LimitEditor cardId={cardId} limit={query.data} />;
  return (
    <StackScreen title={t('form.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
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
