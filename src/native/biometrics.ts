import * as LocalAuthentication from 'expo-local-authentication';

import type { BiometricResult, Biometrics } from '@/shared/platform/biometrics';

/** Any other error is `failed`. */
const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>
> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  lockout: 'unavailable',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const biometrics: Biometrics = {
  async getEnrolledType() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level !== LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG) {
      return null;
    }
    // Android lists the sensors that exist, not the enrolled ones: only a single one is certain.
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    switch (types.length === 1 ? types[0] : undefined) {
      case LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION:
        return 'face';
      case LocalAuthentication.AuthenticationType.FINGERPRINT:
        return 'fingerprint';
      default:
        return 'generic';
    }
  },

  async authenticate({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      // A thief may have seen the device passcode. The fallback is the account's password.
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
  },
};
