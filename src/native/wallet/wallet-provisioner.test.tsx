import { render, screen, userEvent } from '@testing-library/react-native';

import { SHEET_TIMEOUT_MS } from './provisioning';
import { createWalletProvisioner } from './wallet-provisioner';
import { mockAppState } from '../../../tests/support/app-state';
import { describeOn, isIos } from '../../../tests/support/platform';
import {
  APPLE_PAYLOAD,
  CARD_STATE,
  createIssuerDouble,
  linkNativeWallet,
  nativeWallet,
  PASS_DATA,
  SHEET_RESULT,
  USER_ADDRESS,
} from '../../../tests/support/wallet-double';

function setUpWallet() {
  linkNativeWallet();
  const setAppState = mockAppState('active');
  const issuer = createIssuerDouble();
  const captureError = jest.fn();
  const wallet = createWalletProvisioner(issuer, { captureError });
  return { wallet, issuer, captureError, setAppState };
}

function getSheetMock() {
  return isIos ? nativeWallet.IOSPresentAddPaymentPassView : nativeWallet.addCardToGoogleWallet;
}

function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('isSupported', () => {
  it('is false in a build without the native module', async () => {
    const wallet = createWalletProvisioner(createIssuerDouble(), { captureError: jest.fn() });
    expect(await wallet.isSupported()).toBe(false);
  });

  it.each([true, false])('is %s when the device says so', async (isAvailable) => {
    const { wallet } = setUpWallet();
    nativeWallet.checkWalletAvailability.mockResolvedValue(isAvailable);
    expect(await wallet.isSupported()).toBe(isAvailable);
  });

  it('is false when the check rejects', async () => {
    const { wallet } = setUpWallet();
    nativeWallet.checkWalletAvailability.mockRejectedValue(new Error('No Play services'));
    expect(await wallet.isSupported()).toBe(false);
  });
});

describe('getStatus', () => {
  it.each([
    ['notFound', 'notAdded'],
    ['deactivated', 'notAdded'],
    ['pending', 'pending'],
    ['requireActivation', 'needsActivation'],
    ['active', 'active'],
    ['suspended', 'suspended'],
  ] as const)('reports the native state %s as %s', async (state, expected) => {
    const { wallet } = setUpWallet();
    nativeWallet.getCardStatusBySuffix.mockResolvedValue(CARD_STATE[state]);
    expect(await wallet.getStatus('card-1')).toBe(expected);
    expect(nativeWallet.getCardStatusBySuffix).toHaveBeenCalledWith('4821');
  });
});

describe('provisionCard', () => {
  it('fails, and reports the error, when the native call rejects', async () => {
    const { wallet, captureError } = setUpWallet();
    const error = new Error('Could not add card');
    getSheetMock().mockRejectedValue(error);
    expect(await wallet.provisionCard('card-1')).toBe('failed');
    expect(captureError).toHaveBeenCalledWith(error);
  });

  it("rethrows the issuer's error", async () => {
    const { wallet, issuer, captureError } = setUpWallet();
    const error = new Error('verification_required');
    issuer.createApplePayload.mockRejectedValue(error);
    issuer.createGooglePayload.mockRejectedValue(error);
    await expect(wallet.provisionCard('card-1')).rejects.toBe(error);
    expect(captureError).not.toHaveBeenCalled();
  });

  it.each([
    ['notFound', 'failed'],
    ['active', 'added'],
  ] as const)('with a silent sheet and a card that is %s, is %s', async (state, expected) => {
    const { wallet } = setUpWallet();
    getSheetMock().mockReturnValue(createPendingPromise());
    const result = wallet.provisionCard('card-1');
    await jest.advanceTimersByTimeAsync(0);
    nativeWallet.getCardStatusBySuffix.mockResolvedValue(CARD_STATE[state]);
    await jest.advanceTimersByTimeAsync(SHEET_TIMEOUT_MS);
    expect(await result).toBe(expected);
  });
});

describeOn('ios', 'Apple Wallet', () => {
  it("exchanges the sheet's nonce and certificates for the issuer's payload", async () => {
    const { wallet, issuer } = setUpWallet();
    expect(await wallet.provisionCard('card-1')).toBe('added');
    expect(nativeWallet.IOSPresentAddPaymentPassView).toHaveBeenCalledWith(
      expect.objectContaining({ network: 'visa', cardHolderName: 'Maya Chen', lastDigits: '4821' }),
    );
    expect(issuer.createApplePayload).toHaveBeenCalledWith('card-1', {
      nonce: 'n1',
      nonceSignature: 's1',
      certificates: ['c1'],
    });
    expect(nativeWallet.IOSHandleAddPaymentPassResponse).toHaveBeenCalledWith(APPLE_PAYLOAD);
  });

  it('requests a new payload when the user retries in the sheet', async () => {
    const { wallet, issuer } = setUpWallet();
    nativeWallet.IOSHandleAddPaymentPassResponse.mockResolvedValueOnce({
      ...PASS_DATA,
      nonce: 'n2',
    });
    expect(await wallet.provisionCard('card-1')).toBe('added');
    const nonces = issuer.createApplePayload.mock.calls.map(([, { nonce }]) => nonce);
    expect(nonces).toEqual(['n1', 'n2']);
  });

  it('requests no payload when the user cancels', async () => {
    const { wallet, issuer } = setUpWallet();
    nativeWallet.IOSPresentAddPaymentPassView.mockResolvedValue({
      ...PASS_DATA,
      status: SHEET_RESULT.canceled,
    });
    expect(await wallet.provisionCard('card-1')).toBe('cancelled');
    expect(issuer.createApplePayload).not.toHaveBeenCalled();
  });

  it('closes the sheet with an empty payload when the issuer refuses', async () => {
    const { wallet, issuer } = setUpWallet();
    issuer.createApplePayload.mockRejectedValue(new Error('throttled'));
    nativeWallet.IOSHandleAddPaymentPassResponse.mockRejectedValue(new Error('Invalid payload'));
    await expect(wallet.provisionCard('card-1')).rejects.toThrow('throttled');
    expect(nativeWallet.IOSHandleAddPaymentPassResponse).toHaveBeenCalledWith({
      activationData: '',
      encryptedPassData: '',
      ephemeralPublicKey: '',
    });
  });
});

describeOn('android', 'Google Wallet', () => {
  it("exchanges the device's ids for the issuer's opaque card", async () => {
    const { wallet, issuer } = setUpWallet();
    expect(await wallet.provisionCard('card-1')).toBe('added');
    expect(issuer.createGooglePayload).toHaveBeenCalledWith('card-1', {
      deviceId: 'device',
      walletAccountId: 'account',
    });
    expect(nativeWallet.addCardToGoogleWallet).toHaveBeenCalledWith({
      network: 'visa',
      cardHolderName: 'Maya Chen',
      lastDigits: '4821',
      opaquePaymentCard: 'opaque',
      userAddress: USER_ADDRESS,
    });
  });

  it.each([
    ['canceled', 'cancelled'],
    ['error', 'failed'],
  ] as const)('reports the sheet result %s as %s', async (result, expected) => {
    const { wallet } = setUpWallet();
    nativeWallet.addCardToGoogleWallet.mockResolvedValue(SHEET_RESULT[result]);
    expect(await wallet.provisionCard('card-1')).toBe(expected);
  });

  it('resumes the token that needs activation, without a new payload', async () => {
    const { wallet, issuer } = setUpWallet();
    nativeWallet.getCardStatusBySuffix.mockResolvedValue(CARD_STATE.requireActivation);
    nativeWallet.listTokens.mockResolvedValue([
      { identifier: 'other-token', lastDigits: '0937', tokenState: 5 },
      { identifier: 'own-token', lastDigits: '4821', tokenState: 3 },
    ]);
    expect(await wallet.provisionCard('card-1')).toBe('added');
    expect(nativeWallet.resumeAddCardToGoogleWallet).toHaveBeenCalledWith(
      expect.objectContaining({ tokenReferenceID: 'own-token' }),
    );
    expect(issuer.createGooglePayload).not.toHaveBeenCalled();
  });

  it('fails when the user declines to set up a wallet', async () => {
    const { wallet, issuer } = setUpWallet();
    nativeWallet.ensureGoogleWalletInitialized.mockResolvedValue(false);
    expect(await wallet.provisionCard('card-1')).toBe('failed');
    expect(issuer.createGooglePayload).not.toHaveBeenCalled();
  });

  it('fails seconds after a sheet closes without a result', async () => {
    const { wallet, setAppState } = setUpWallet();
    nativeWallet.addCardToGoogleWallet.mockReturnValue(createPendingPromise());
    const onResult = jest.fn();
    void wallet.provisionCard('card-1').then(onResult);
    await jest.advanceTimersByTimeAsync(0);
    setAppState('background');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(onResult).not.toHaveBeenCalled();

    setAppState('active');
    await jest.advanceTimersByTimeAsync(3000);
    expect(onResult).toHaveBeenCalledWith('failed');
  });
});

it("gives the vendor's button a role and a label", async () => {
  const { wallet } = setUpWallet();
  const onPress = jest.fn();
  render(<wallet.Button accessibilityLabel="Add to wallet" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Add to wallet' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});
