import {
  type Mutation,
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { queryKeys } from '@/shared/api/query-keys';

import { type Card, storeCard } from './card-queries';

const FREEZE_MUTATION_KEY = ['setCardFrozen'];

interface FreezeChange {
  cardId: string;
  frozen: boolean;
}

interface FreezeProgress {
  /** The `frozen` value that is being saved. */
  pendingFrozen: boolean | undefined;
  /** True while the last request was a freeze that failed, and the card is still active. */
  hasFreezeFailed: boolean;
}

/** The cache is not updated optimistically: a card reads as frozen only once the server says so. */
export function useSetCardFrozen(): UseMutationResult<Card, Error, FreezeChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: FREEZE_MUTATION_KEY,
    // A failure outlives the screen that sent the request.
    gcTime: Infinity,
    mutationFn: ({ cardId, frozen }: FreezeChange) =>
      unwrapResponse(
        api.PATCH('/cards/{cardId}/freeze', { params: { path: { cardId } }, body: { frozen } }),
      ),
    onSuccess: (card) => storeCard(queryClient, card),
    // The server may have applied a change whose response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.cards.all }),
    // An alert holds its card's status, and a freeze cancels the card's overrides.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.alerts.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.overrides.all });
    },
  });
}

function getFreezeChange({ state }: Mutation): FreezeChange {
  return state.variables as FreezeChange;
}

/** The card's latest freeze or unfreeze request, whichever screen sent it. */
export function useFreezeProgress(card: Card): FreezeProgress {
  const mutationCache = useQueryClient().getMutationCache();
  const request = useMutationState({
    filters: { mutationKey: FREEZE_MUTATION_KEY },
    select: (mutation) => ({ ...getFreezeChange(mutation), status: mutation.state.status }),
  }).findLast(({ cardId }) => cardId === card.id);
  const isFailedFreeze = request?.status === 'error' && request.frozen;
  const isActive = card.status === 'active';

  // Once the card is frozen by any means, a later unfreeze must not bring the failure back.
  useEffect(() => {
    if (!isFailedFreeze || isActive) return;
    mutationCache
      .findAll({ mutationKey: FREEZE_MUTATION_KEY, status: 'error' })
      .filter((mutation) => getFreezeChange(mutation).cardId === card.id)
      .forEach((mutation) => mutationCache.remove(mutation));
  }, [isFailedFreeze, isActive, card.id, mutationCache]);

  return {
    pendingFrozen: request?.status === 'pending' ? request.frozen : undefined,
    hasFreezeFailed: isFailedFreeze && isActive,
  };
}
