import { TurboModuleRegistry } from 'react-native';

export type WalletModule = typeof import('@expensify/react-native-wallet');

export function isWalletLinked(): boolean {
  return TurboModuleRegistry.get('RNWallet') !== null;
}

/** Call only in a build that links the native module: on iOS the import throws without it. */
export function loadWalletModule(): WalletModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@expensify/react-native-wallet');
}
