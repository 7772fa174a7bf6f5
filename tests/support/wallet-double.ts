import type { Spec } from '@expensify/react-native-wallet/lib/typescript/src/NativeWallet';
import { TurboModuleRegistry } from 'react-native';

import type { WalletIssuer } from '@/shared/platform/wallet';

/** The numeric codes of the native module, which the package's JavaScript translates. */
export const CARD_STATE = {
  notFound: -1,
  active: 0,
  requireActivation: 1,
  pending: 2,
  suspended: 3,
  deactivated: 4,
};
export const SHEET_RESULT = { error: -1, success: 0, canceled: 1 };

export const PASS_DATA = { status: 0, nonce: 'n1', nonceSignature: 's1', certificates: ['c1'] };
export const APPLE_PAYLOAD = {
  activationData: 'a',
  encryptedPassData: 'e',
  ephemeralPublicKey: 'k',
};
export const USER_ADDRESS = {
  name: 'Maya Chen',
  addressOne: '12 Example St',
  locality: 'Portland',
  administrativeArea: 'OR',
  countryCode: 'US',
  postalCode: '97201',
  phoneNumber: '+15035550142',
};

const successfulWallet: Spec = {
  checkWalletAvailability: async () => true,
  ensureGoogleWalletInitialized: async () => true,
  getSecureWalletInfo: async () => ({ deviceID: 'device', walletAccountID: 'account' }),
  getCardStatusBySuffix: async () => CARD_STATE.notFound,
  getCardStatusByIdentifier: async () => CARD_STATE.notFound,
  addCardToGoogleWallet: async () => SHEET_RESULT.success,
  resumeAddCardToGoogleWallet: async () => SHEET_RESULT.success,
  listTokens: async () => [],
  IOSPresentAddPaymentPassView: async () => PASS_DATA,
  IOSHandleAddPaymentPassResponse: async () => null,
  addListener: () => undefined,
  removeListeners: () => undefined,
};

/** One object for a whole test file, because the package keeps the module that it first loads. */
export const nativeWallet = {} as jest.Mocked<Spec>;

/** Links a native module whose calls all succeed. The package's own JavaScript runs above it. */
export function linkNativeWallet(): void {
  for (const [name, implementation] of Object.entries(successfulWallet)) {
    Object.assign(nativeWallet, { [name]: jest.fn(implementation) });
  }
  for (const method of ['get', 'getEnforcing'] as const) {
    const getModule = TurboModuleRegistry[method];
    jest
      .spyOn(TurboModuleRegistry, method)
      .mockImplementation((name) => (name === 'RNWallet' ? nativeWallet : getModule(name)));
  }
}

export function createIssuerDouble() {
  const issuer: WalletIssuer = {
    getCardDetails: jest.fn(async () => ({
      cardholderName: 'Maya Chen',
      last4: '4821',
      network: 'visa',
    })),
    createApplePayload: jest.fn(async () => APPLE_PAYLOAD),
    createGooglePayload: jest.fn(async () => ({
      opaquePaymentCard: 'opaque',
      userAddress: { ...USER_ADDRESS, addressTwo: null },
    })),
  };
  return jest.mocked(issuer);
}
