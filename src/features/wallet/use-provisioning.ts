import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@/shared/api/api-client';
import { useApi } from '@/shared/api/api-context';
import { hasErrorCode } from '@/shared/api/api-error';
import { queryKeys } from '@/shared/api/query-keys';
import type { ProvisioningResult } from '@/shared/platform/wallet';
import { playHaptic } from '@/shared/ui/haptics';

import { createWalletDetailQuery, useWalletProvisioner } from './wallet-queries';

/** `error` is the refusal of a request. A `failed` attempt without one failed in the wallet. */
export type Attempt =
  | { step: 'idle' | 'inProgress' | ProvisioningResult; error?: unknown }
  | { step: 'verification'; challengeId: string };

type Provisioning = {
  attempt: Attempt;
  /** Opens the wallet's sheet, or first sends a one-time code when the server requires one. */
  startAttempt(): void;
  resetAttempt(): void;
};

/** Has the server email a one-time code. */
async function requestCode(api: ApiClient): Promise<Attempt> {
  const { challengeId } = await unwrapResponse(api.POST('/auth/step-up'));
  return { step: 'verification', challengeId };
}

export function useProvisioning(cardId: string): Provisioning {
  const api = useApi();
  const queryClient = useQueryClient();
  const provisioner = useWalletProvisioner();

  async function runAttempt(): Promise<Attempt> {
    const { isVerificationRequired } = await queryClient.fetchQuery({
      ...createWalletDetailQuery(api, cardId),
      staleTime: 0,
      networkMode: 'always',
    });
    if (isVerificationRequired) {
      return requestCode(api);
    }
    try {
      const result = await provisioner.provisionCard(cardId);
      // Awaited, so that the result never appears beside the status from before the sheet.
      await queryClient.invalidateQueries({ queryKey: queryKeys.wallet.status(cardId) });
      return { step: result };
    } catch (error) {
      // The verification can expire while the sheet is open.
      if (hasErrorCode(error, 'verification_required')) {
        return requestCode(api);
      }
      // The refetched card explains this refusal, which an unfreeze must not leave on screen.
      if (hasErrorCode(error, 'card_not_active')) {
        await queryClient.invalidateQueries({ queryKey: queryKeys.cards.all });
        return { step: 'idle' };
      }
      throw error;
    }
  }

  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: runAttempt,
    onSettled(attempt) {
      if (attempt?.step === 'added') {
        playHaptic('success');
      } else if (attempt === undefined || attempt.step === 'failed') {
        playHaptic('error');
      }
    },
  });

  function getAttempt(): Attempt {
    if (isPending) {
      return { step: 'inProgress' };
    }
    return error ? { step: 'failed', error } : (data ?? { step: 'idle' });
  }

  return { attempt: getAttempt(), startAttempt: () => mutate(), resetAttempt: reset };
}

type StepUpCode = { challengeId: string; code: string };

export function useVerifyStepUpCode(): UseMutationResult<unknown, Error, StepUpCode> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.POST('/auth/step-up/verify', { body }) });
}
