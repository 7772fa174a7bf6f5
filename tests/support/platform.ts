import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

/** Declares a suite only in the Jest project of `os`, so that the other reports nothing skipped. */
export function describeOn(os: 'ios' | 'android', name: string, defineTests: () => void): void {
  if (Platform.OS === os) {
    describe(name, defineTests);
  }
}
