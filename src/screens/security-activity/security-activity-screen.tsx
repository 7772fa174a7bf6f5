import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditEventList } from '@/features/audit/audit-event-list';
import { useAuditEvents } from '@/features/audit/audit-queries';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';
import { SkeletonRows } from '@/shared/ui/skeleton';

export function SecurityActivityScreen(): ReactElement {
  const { t } = useTranslation('audit');
  const query = useAuditEvents();
  return (
    <StackScreen title={t('title')} scrollable={!query.data} updatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={7} />}>
        {(events) => <AuditEventList query={query} events={events} />}
      </QueryView>
    </StackScreen>
  );
}
