import type { ComponentType } from 'react';

export type WalletVendor = 'apple' | 'google';

/** The state of a card in the wallet of this device. */
export type WalletStatus = 'notAdded' | 'pending' | 'needsActivation' | 'active' | 'suspended';

export type ProvisioningResult = 'added' | 'cancelled' | 'failed';

export type ProvisioningDetails = {
  cardholderName: string;
  last4: string;
  network: string;
};

/** All values are base64. */
export type AppleProvisioningRequest = {
  nonce: string;
  nonceSignature: string;
  certificates: string[];
};

/** All values are base64. */
export type AppleProvisioningPayload = {
  activationData: string;
  encryptedPassData: string;
  ephemeralPublicKey: string;
};

export type GoogleProvisioningRequest = {
  deviceId: string;
  walletAccountId: string;
};

export type GoogleProvisioningPayload = {
  opaquePaymentCard: string;
  userAddress: {
    name: string;
    addressOne: string;
    addressTwo?: string | null;
    locality: string;
    administrativeArea: string;
    countryCode: string;
    postalCode: string;
    phoneNumber: string;
  };
};

/** The server's side of provisioning. Each method rejects when the server refuses. */
export type WalletIssuer = {
  getCardDetails(cardId: string): Promise<ProvisioningDetails>;
  createApplePayload(
    cardId: string,
    request: AppleProvisioningRequest,
  ): Promise<AppleProvisioningPayload>;
  createGooglePayload(
    cardId: string,
    request: GoogleProvisioningRequest,
  ): Promise<GoogleProvisioningPayload>;
};

export type WalletButtonProps = {
  accessibilityLabel: string;
  onPress(): void;
};

export type WalletProvisioner = {
  vendor: WalletVendor;
  /** The vendor's own button, which both vendors require. */
  Button: ComponentType<WalletButtonProps>;
  /** Never rejects: a build without the wallet module is unsupported. */
  isSupported(): Promise<boolean>;
  getStatus(cardId: string): Promise<WalletStatus>;
  /**
   * Shows the system sheet. An error of the wallet resolves to `failed`. An error of the
   * `WalletIssuer` closes the sheet and is rethrown, so that the caller can name its cause.
   */
  provisionCard(cardId: string): Promise<ProvisioningResult>;
};
