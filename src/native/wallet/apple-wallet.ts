import type { IOSEncryptPayload, TokenizationStatus } from '@expensify/react-native-wallet';

import { applyTimeout } from '../timeout';
import { IssuerError, type ProvisioningContext, SHEET_TIMEOUT_MS } from './provisioning';
import { loadWalletModule } from './wallet-module';

/** The native module closes the sheet on this payload. A callback that throws leaves it open. */
const EMPTY_PAYLOAD: IOSEncryptPayload = {
  activationData: '',
  encryptedPassData: '',
  ephemeralPublicKey: '',
};

export async function addToAppleWallet(context: ProvisioningContext): Promise<TokenizationStatus> {
  const { issuer, cardId, card } = context;
  let issuerError: IssuerError | undefined;

  // Runs again, with a new nonce, when the user retries in the sheet.
  async function requestPayload(
    nonce: string,
    nonceSignature: string,
    certificates: string[],
  ): Promise<IOSEncryptPayload> {
    try {
      return await issuer.createApplePayload(cardId, { nonce, nonceSignature, certificates });
    } catch (error) {
      issuerError = new IssuerError(error);
      return EMPTY_PAYLOAD;
    }
  }

  const sheet = loadWalletModule().addCardToAppleWallet(
    {
      network: card.network,
      cardHolderName: card.cardholderName,
      lastDigits: card.last4,
      cardDescription: 'Alder',
    },
    requestPayload,
  );
  return applyTimeout(sheet, SHEET_TIMEOUT_MS).finally(() => {
    // The module's own result for an empty payload would hide the cause.
    if (issuerError) {
      throw issuerError;
    }
  });
}
