import type { ProvisioningDetails, WalletIssuer } from '@/shared/platform/wallet';

export type ProvisioningContext = {
  issuer: WalletIssuer;
  cardId: string;
  card: ProvisioningDetails;
};

/** Long enough to read the terms and pass an identity check in the sheet. */
export const SHEET_TIMEOUT_MS = 10 * 60_000;

/** Separates an error of the `WalletIssuer`, which is its `cause`, from an error of the wallet. */
export class IssuerError extends Error {
  constructor(override readonly cause: unknown) {
    super('The issuer did not return a provisioning payload');
  }
}
