import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/format/use-formatters';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { IconButton } from './icon-button';
import { Notice } from './notice';
import { SkeletonGroup, SkeletonRows } from './skeleton';
import { StatusBanner } from './status-banner';
import { useIsOnline } from './use-is-online';

/** The fields that the results of `useQuery` and `useInfiniteQuery` have in common. */
interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  isError: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Placeholders in the shape of the content. */
  skeleton?: ReactNode;
  /** For a secondary section: inline failure notices, and no banner for a failed refresh. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query as content (cached or fresh), offline notice, error or skeleton. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  compact = false,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const retryQuery = (): void => void query.refetch();

  if (query.data !== undefined) {
    return (
      <>
        {query.isError && isOnline && !compact ? (
          <StatusBanner
            icon="warning"
            title={t('refreshFailed')}
            message={t('lastUpdated', { time: formatDateTime(query.dataUpdatedAt) })}
          >
            <IconButton
              icon="refresh"
              accessibilityLabel={t('actions.retry')}
              disabled={query.isFetching}
              onPress={retryQuery}
            />
          </StatusBanner>
        ) : null}
        {children(query.data)}
      </>
    );
  }

  if (!isOnline) {
    const OfflineView = compact ? Notice : EmptyState;
    return (
      <OfflineView
        icon="cloud-offline"
        tone="muted"
        title={t('offline.noCacheTitle')}
        message={t('offline.noCacheMessage')}
      />
    );
  }

  if (query.isError) {
    return (
      <ErrorState
        error={query.error}
        compact={compact}
        isRetrying={query.isFetching}
        onRetry={retryQuery}
      />
    );
  }

  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
