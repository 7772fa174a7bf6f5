import type { CardStatus, TokenizationStatus } from '@expensify/react-native-wallet';
import { Platform } from 'react-native';

import type { CrashReporter } from '@/shared/platform/adapters';
import type {
  ProvisioningResult,
  WalletIssuer,
  WalletProvisioner,
  WalletStatus,
} from '@/shared/platform/wallet';

import { applyTimeout, TimeoutError } from '../timeout';
import { addToAppleWallet } from './apple-wallet';
import { addToGoogleWallet } from './google-wallet';
import { IssuerError } from './provisioning';
import { WalletButton } from './wallet-button';
import { isWalletLinked, loadWalletModule } from './wallet-module';

const QUERY_TIMEOUT_MS = 10_000;

const WALLET_STATUSES: Record<CardStatus, WalletStatus> = {
  'not found': 'notAdded',
  deactivated: 'notAdded',
  pending: 'pending',
  requireActivation: 'needsActivation',
  active: 'active',
  suspended: 'suspended',
};

const PROVISIONING_RESULTS: Record<TokenizationStatus, ProvisioningResult> = {
  success: 'added',
  canceled: 'cancelled',
  error: 'failed',
};

async function isSupported(): Promise<boolean> {
  try {
    return (
      isWalletLinked() &&
      (await applyTimeout(loadWalletModule().checkWalletAvailability(), QUERY_TIMEOUT_MS))
    );
  } catch {
    return false;
  }
}

async function getStatusByLast4(last4: string): Promise<WalletStatus> {
  const query = loadWalletModule().getCardStatusBySuffix(last4);
  return WALLET_STATUSES[await applyTimeout(query, QUERY_TIMEOUT_MS)];
}

export function createWalletProvisioner(
  issuer: WalletIssuer,
  crashReporter: CrashReporter,
): WalletProvisioner {
  async function provisionCard(cardId: string): Promise<ProvisioningResult> {
    const card = await issuer.getCardDetails(cardId);
    const addToWallet = Platform.OS === 'ios' ? addToAppleWallet : addToGoogleWallet;
    try {
      return PROVISIONING_RESULTS[await addToWallet({ issuer, cardId, card })];
    } catch (error) {
      if (error instanceof IssuerError) {
        throw error.cause;
      }
      crashReporter.captureError(error);
      // A sheet that never answered may still have added the card.
      const isAdded =
        error instanceof TimeoutError &&
        (await getStatusByLast4(card.last4).catch(() => 'notAdded')) !== 'notAdded';
      return isAdded ? 'added' : 'failed';
    }
  }

  return {
    vendor: Platform.OS === 'ios' ? 'apple' : 'google',
    Button: WalletButton,
    isSupported,
    getStatus: async (cardId) => getStatusByLast4((await issuer.getCardDetails(cardId)).last4),
    provisionCard,
  };
}
