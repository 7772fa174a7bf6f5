import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ApiClient,
  REQUEST_TIMEOUT_MS,
  type Schemas,
  unwrapResponse,
} from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { ApiError, hasErrorCode } from '@/shared/api/api-error';
import { queryKeys } from '@/shared/api/query-keys';
import { useErrorToast } from '@/shared/api/use-error-toast';

import { applyControlChange, type ControlChange, type ControlSet } from './control-change';

const MAX_SAVE_ATTEMPT_COUNT = 3;

const latestSaveByCardId = new Map<string, Promise<unknown>>();

/**
 * Runs `save` after the card's previous save has settled, so that taps apply in their order. Unlike
 * a mutation `scope`, it drops a save that waited too long, as when the OS suspended the app.
 */
function runAfterPreviousSave(cardId: string, save: () => Promise<void>): Promise<void> {
  const deadline = Date.now() + REQUEST_TIMEOUT_MS;
  const saveBeforeDeadline = (): Promise<void> => {
    if (Date.now() <= deadline) return save();
    const message = `The change waited more than ${REQUEST_TIMEOUT_MS} ms for the previous save`;
    throw new ApiError({ code: 'timeout', message });
  };
  const previousSave = latestSaveByCardId.get(cardId) ?? Promise.resolve();
  const currentSave = previousSave.then(saveBeforeDeadline, saveBeforeDeadline);
  latestSaveByCardId.set(cardId, currentSave);
  return currentSave;
}

function fetchControls(api: ApiClient, cardId: string): Promise<ControlSet> {
  return unwrapResponse(api.GET('/cards/{cardId}/controls', { params: { path: { cardId } } }));
}

/** If another phone has saved since `base` was read, applies `change` on top of its version. */
async function saveChange(
  api: ApiClient,
  base: ControlSet,
  change: ControlChange,
  attemptCount = 1,
): Promise<ControlSet> {
  const { cardId } = base;
  const body = { ...applyControlChange(base, change), useThisPhone: change.useThisPhone ?? false };
  try {
    return await unwrapResponse(
      api.PUT('/cards/{cardId}/controls', { params: { path: { cardId } }, body }),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'stale_version') || attemptCount === MAX_SAVE_ATTEMPT_COUNT) {
      throw error;
    }
    return saveChange(api, await fetchControls(api, cardId), change, attemptCount + 1);
  }
}

/** The saved controls with the pending changes applied. A failed change drops out by itself. */
export function useControls(cardId: string): UseQueryResult<ControlSet> {
  const api = useApi();
  const queryKey = queryKeys.controls.detail(cardId);
  const pendingChanges = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as ControlChange,
  });
  return useQuery({
    queryKey,
    queryFn: () => fetchControls(api, cardId),
    select: (controls) => pendingChanges.reduce(applyControlChange, controls),
  });
}

/** Saves one change at once, and shows a toast if that fails. */
export function useChangeControls(cardId: string): UseMutationResult<void, Error, ControlChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const queryKey = queryKeys.controls.detail(cardId);

  return useMutation({
    mutationKey: queryKey,
    mutationFn: (change: ControlChange) =>
      runAfterPreviousSave(cardId, async () => {
        const base =
          queryClient.getQueryData<ControlSet>(queryKey) ?? (await fetchControls(api, cardId));
        const controls = await saveChange(api, base, change);
        // A response that is already in flight may predate the change.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, controls);
      }),
    onError: showErrorToast,
    // Also after a failure: the server may have applied a change whose response was lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.controls.all }),
  });
}

export function useCategoryUsage(cardId: string): UseQueryResult<Schemas['CategoryUsage'][]> {
  const api = useApi();
  const params = { path: { cardId } };
  return useQuery({
    queryKey: queryKeys.controls.categoryUsage(cardId),
    queryFn: async () =>
      (await unwrapResponse(api.GET('/cards/{cardId}/category-usage', { params }))).items,
  });
}
