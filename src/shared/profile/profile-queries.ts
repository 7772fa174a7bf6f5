import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { type Schemas, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';
import { usePreferences } from '@/shared/preferences/preferences-store';

export type Profile = Schemas['Profile'];
type ProfileUpdate = Schemas['ProfileUpdate'];

/** The signed-in cardholder: name, language, time zone and home states. */
export function useProfile(): UseQueryResult<Profile> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.profile.all,
    queryFn: () => unwrapResponse(api.GET('/me')),
  });
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ProfileUpdate) => unwrapResponse(api.PATCH('/me', { body })),
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: queryKeys.profile.all });
      queryClient.setQueryData(queryKeys.profile.all, profile);
      // The server computes days, months and limit periods in the profile's time zone.
      void queryClient.invalidateQueries();
    },
  });
}

/** Applies the profile's language and time zone to all translations and formatters. */
export function useProfileLocale(): void {
  const { language, timeZone } = useProfile().data ?? {};
  const setLocale = usePreferences((state) => state.setLocale);
  useEffect(() => setLocale({ language, timeZone }), [language, timeZone, setLocale]);
}
