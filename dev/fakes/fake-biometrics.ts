import type { BiometricResult, Biometrics, BiometricType } from '@/shared/platform/biometrics';

import type { PresetOutcome, SystemDialogs } from './system-dialogs';

export type FakeBiometrics = Biometrics & {
  /** Null is a device without an enrolled biometric. */
  enrolledType: BiometricType | null;
  outcome: PresetOutcome<BiometricResult>;
  promptCount: number;
};

export function createFakeBiometrics(
  dialogs: SystemDialogs,
  isInteractive: boolean,
): FakeBiometrics {
  const fake: FakeBiometrics = {
    enrolledType: 'face',
    outcome: isInteractive ? 'ask' : 'success',
    promptCount: 0,
    getEnrolledType: async () => fake.enrolledType,
    async authenticate({ message }) {
      if (fake.enrolledType === null) {
        return 'unavailable';
      }
      fake.promptCount += 1;
      return dialogs.selectOutcome<BiometricResult>(fake.outcome, {
        icon: fake.enrolledType === 'face' ? 'scan' : 'finger-print',
        title: 'Biometric prompt',
        message,
        options: [
          { label: 'Recognize me', outcome: 'success' },
          { label: 'Do not recognize me', outcome: 'failed' },
          { label: 'Lock out the sensor', outcome: 'unavailable' },
          { label: 'Cancel the prompt', outcome: 'cancelled' },
        ],
      });
    },
  };
  return fake;
}
