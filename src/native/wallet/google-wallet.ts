import type { TokenizationStatus } from '@expensify/react-native-wallet';
import { AppState, type NativeEventSubscription } from 'react-native';

import { applyTimeout } from '../timeout';
import { IssuerError, type ProvisioningContext, SHEET_TIMEOUT_MS } from './provisioning';
import { loadWalletModule } from './wallet-module';

const RESULT_TIMEOUT_MS = 3000;

/**
 * The native module never settles the promise for some of the sheet's result codes. The sheet is
 * an activity of its own, so the result is overdue shortly after the app is active again.
 */
function waitForSheet(sheet: Promise<TokenizationStatus>): Promise<TokenizationStatus> {
  let subscription: NativeEventSubscription;
  const resultAfterReturn = new Promise<void>((resolve) => {
    subscription = AppState.addEventListener('change', (state) => state === 'active' && resolve());
  }).then(() => applyTimeout(sheet, RESULT_TIMEOUT_MS));

  return applyTimeout(Promise.race([sheet, resultAfterReturn]), SHEET_TIMEOUT_MS).finally(() =>
    subscription.remove(),
  );
}

async function resumeActivation({ card }: ProvisioningContext): Promise<TokenizationStatus> {
  const wallet = loadWalletModule();
  const tokens = await applyTimeout(wallet.listTokens(), SHEET_TIMEOUT_MS);
  const token = tokens.find(({ lastDigits }) => lastDigits === card.last4);
  if (token === undefined) {
    return 'error';
  }
  return waitForSheet(
    wallet.resumeAddCardToGoogleWallet({
      network: card.network,
      tokenReferenceID: token.identifier,
      cardHolderName: card.cardholderName,
      lastDigits: card.last4,
    }),
  );
}

export async function addToGoogleWallet(context: ProvisioningContext): Promise<TokenizationStatus> {
  const { issuer, cardId, card } = context;
  const wallet = loadWalletModule();
  const status = await applyTimeout(wallet.getCardStatusBySuffix(card.last4), SHEET_TIMEOUT_MS);
  if (status === 'requireActivation') {
    return resumeActivation(context);
  }

  // Shows Google's set-up sheet first when the device has no wallet yet.
  const { deviceID, walletAccountID } = await applyTimeout(
    wallet.getSecureWalletInfo(),
    SHEET_TIMEOUT_MS,
  );
  const { opaquePaymentCard, userAddress } = await issuer
    .createGooglePayload(cardId, { deviceId: deviceID, walletAccountId: walletAccountID })
    .catch((error: unknown) => Promise.reject(new IssuerError(error)));
  return waitForSheet(
    wallet.addCardToGoogleWallet({
      network: card.network,
      cardHolderName: card.cardholderName,
      lastDigits: card.last4,
      opaquePaymentCard,
      userAddress: { ...userAddress, addressTwo: userAddress.addressTwo ?? undefined },
    }),
  );
}
