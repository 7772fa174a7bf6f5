import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';
import { useErrorToast } from '@/shared/api/use-error-toast';

export type AlertPreferences = Schemas['AlertPreferences'];
export type PreferenceChange = Partial<Omit<AlertPreferences, 'suspicious'>>;

const queryKey = queryKeys.alertPreferences.all;

export function isSuspiciousOnly(preferences: AlertPreferences): boolean {
  const { everyPurchase, aboveAmountCents, declined } = preferences;
  return !everyPurchase && aboveAmountCents === null && !declined;
}

export function useAlertPreferences(): UseQueryResult<AlertPreferences> {
  const api = useApi();
  return useQuery({ queryKey, queryFn: () => unwrapResponse(api.GET('/me/alert-preferences')) });
}

interface PreferenceEditor {
  /** The `saved` preferences with the changes that are being sent. */
  preferences: AlertPreferences;
  /** A failure restores the previous value and shows a toast. */
  changePreferences(change: PreferenceChange, options?: { onSuccess(): void }): void;
  isSaving: boolean;
}

export function usePreferenceEditor(saved: AlertPreferences): PreferenceEditor {
  const api = useApi();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const { mutate, variables, isPending } = useMutation({
    // Each request replaces all preferences, so requests must arrive in order.
    scope: { id: 'alertPreferences' },
    mutationFn: (body: AlertPreferences) =>
      unwrapResponse(api.PUT('/me/alert-preferences', { body })),
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, preferences);
    },
    onError(error) {
      showErrorToast(error);
      void queryClient.invalidateQueries({ queryKey });
    },
  });

  const preferences = isPending ? variables : saved;
  return {
    preferences,
    changePreferences: (change, options) => mutate({ ...preferences, ...change }, options),
    isSaving: isPending,
  };
}
