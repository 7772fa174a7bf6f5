import type { Schemas } from '@/shared/api/api-client';
import type { WalletStatus } from '@/shared/platform/wallet';

import type { Attempt } from './use-provisioning';

export type WalletState =
  | 'ready'
  | 'inProgress'
  | 'added'
  | 'inWallet'
  | 'pending'
  | 'needsActivation'
  | 'suspended'
  | 'cancelled'
  | 'failed'
  | 'frozen'
  | 'frozenInWallet'
  | 'closed'
  | 'offline';

type WalletFacts = {
  cardStatus: Schemas['Card']['status'];
  walletStatus: WalletStatus;
  step: Exclude<Attempt['step'], 'verification'>;
  isOnline: boolean;
};

/** The checks run from what the user can least change to what they can retry at once. */
export function getWalletState(facts: WalletFacts): WalletState {
  const { cardStatus, walletStatus, step, isOnline } = facts;
  if (step === 'inProgress') return 'inProgress';
  if (cardStatus === 'closed') return 'closed';
  if (cardStatus === 'frozen') return walletStatus === 'notAdded' ? 'frozen' : 'frozenInWallet';
  if (walletStatus === 'pending' || walletStatus === 'suspended') return walletStatus;
  if (walletStatus === 'active') return step === 'added' ? 'added' : 'inWallet';
  if (!isOnline) return 'offline';
  if (step === 'failed') return 'failed';
  if (walletStatus === 'needsActivation') return 'needsActivation';
  // The wallet may list a card only some time after its sheet has added it.
  return step === 'idle' ? 'ready' : step;
}
