import { Platform } from 'react-native';

import type { SecureStorage } from '@/shared/platform/adapters';
import type {
  ProvisioningResult,
  WalletIssuer,
  WalletProvisioner,
  WalletStatus,
  WalletVendor,
} from '@/shared/platform/wallet';

import { FakeWalletButton } from './fake-wallet-button';
import type { PresetOutcome, SystemDialogs } from './system-dialogs';

/** `needsActivation` adds the card, but leaves it waiting for the issuer's identity check. */
type SheetOutcome = ProvisioningResult | 'needsActivation';

const SAMPLE_BASE64 = 'c3RhbmQtaW4=';

export type FakeWallet = {
  vendor: WalletVendor;
  isSupported: boolean;
  outcome: PresetOutcome<SheetOutcome>;
  /** The status of each card by card id. A missing card is `notAdded`. */
  statuses: Map<string, WalletStatus>;
  createProvisioner(issuer: WalletIssuer): WalletProvisioner;
};

type FakeWalletOptions = {
  apiBaseUrl: string;
  secureStorage: SecureStorage;
  dialogs: SystemDialogs;
  isInteractive: boolean;
};

export function createFakeWallet(options: FakeWalletOptions): FakeWallet {
  const { apiBaseUrl, secureStorage, dialogs, isInteractive } = options;

  /** A real wallet reports to the processor, which then sends the server `wallet.updated`. */
  async function notifyProcessor(cardId: string, status: 'active' | 'pending'): Promise<void> {
    const path = `/dev/cards/${cardId}/wallet-token`;
    const response = await fetch(apiBaseUrl + path, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${await secureStorage.getSessionToken()}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ wallet: fake.vendor, status }),
    });
    if (!response.ok) {
      throw new Error(`PUT ${path} returned status ${response.status}`);
    }
  }

  async function requestPayload(issuer: WalletIssuer, cardId: string): Promise<void> {
    if (fake.vendor === 'apple') {
      await issuer.createApplePayload(cardId, {
        nonce: SAMPLE_BASE64,
        nonceSignature: SAMPLE_BASE64,
        certificates: [SAMPLE_BASE64],
      });
    } else {
      await issuer.createGooglePayload(cardId, {
        deviceId: 'fake-device',
        walletAccountId: 'fake-wallet-account',
      });
    }
  }

  async function provisionCard(issuer: WalletIssuer, cardId: string): Promise<ProvisioningResult> {
    const { cardholderName, last4 } = await issuer.getCardDetails(cardId);
    const outcome = await dialogs.selectOutcome<SheetOutcome>(fake.outcome, {
      icon: 'wallet',
      title: fake.vendor === 'apple' ? 'Apple Wallet sheet' : 'Google Wallet sheet',
      message: `${cardholderName}, card ending in ${last4}`,
      options: [
        { label: 'Add the card', outcome: 'added' },
        { label: 'Add it, pending activation', outcome: 'needsActivation' },
        { label: 'Fail with an error', outcome: 'failed' },
        { label: 'Close the sheet', outcome: 'cancelled' },
      ],
    });
    if (outcome === 'cancelled' || outcome === 'failed') {
      return outcome;
    }
    await requestPayload(issuer, cardId);
    fake.statuses.set(cardId, outcome === 'added' ? 'active' : 'needsActivation');
    await notifyProcessor(cardId, outcome === 'added' ? 'active' : 'pending');
    return 'added';
  }

  const fake: FakeWallet = {
    vendor: Platform.OS === 'android' ? 'google' : 'apple',
    isSupported: true,
    outcome: isInteractive ? 'ask' : 'added',
    statuses: new Map(),
    createProvisioner: (issuer) => ({
      vendor: fake.vendor,
      Button: FakeWalletButton,
      isSupported: async () => fake.isSupported,
      async getStatus(cardId) {
        // The native adapter needs these details too: it finds the card by its last four digits.
        await issuer.getCardDetails(cardId);
        return fake.statuses.get(cardId) ?? 'notAdded';
      },
      provisionCard: (cardId) => provisionCard(issuer, cardId),
    }),
  };
  return fake;
}
