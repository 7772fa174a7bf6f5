import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';

export type AuditEvent = Schemas['AuditEvent'];

/** The user's security activity, newest first. */
export function useAuditEvents(): UseInfiniteQueryResult<AuditEvent[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.auditEvents.all,
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/audit-events', { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    // Any change in the app adds an event, so each visit refetches.
    staleTime: 0,
  });
}
