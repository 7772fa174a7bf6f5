import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = AuthenticationType;
const PROMPT = { message: 'Unlock Alder', cancelLabel: 'Use password' };

it.each([
  ['face', SecurityLevel.BIOMETRIC_STRONG, [FACIAL_RECOGNITION]],
  ['fingerprint', SecurityLevel.BIOMETRIC_STRONG, [FINGERPRINT]],
  ['generic', SecurityLevel.BIOMETRIC_STRONG, [FINGERPRINT, FACIAL_RECOGNITION]],
  [null, SecurityLevel.BIOMETRIC_WEAK, [FACIAL_RECOGNITION]],
  [null, SecurityLevel.SECRET, [FINGERPRINT]],
])('reports the type %s for level %s and sensors %j', async (expected, level, types) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue(types);
  expect(await biometrics.getEnrolledType()).toBe(expected);
});

it('accepts only a strong biometric, never the device passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  expect(await biometrics.authenticate(PROMPT)).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      promptMessage: 'Unlock Alder',
      cancelLabel: 'Use password',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    }),
  );
});

it.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'unavailable'],
  ['not_enrolled', 'unavailable'],
  ['authentication_failed', 'failed'],
  ['unknown', 'failed'],
] as const)('reports the error %s as %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  expect(await biometrics.authenticate(PROMPT)).toBe(expected);
});
