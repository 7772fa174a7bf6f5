/** `generic` is a device that does not tell which of its sensors is enrolled. */
export type BiometricType = 'face' | 'fingerprint' | 'generic';

/** `unavailable` covers a lockout, a removed enrollment and a denied Face ID permission. */
export type BiometricResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export type BiometricPrompt = {
  message: string;
  cancelLabel: string;
};

export type Biometrics = {
  /** Resolves to null when the device has no strong biometric enrolled. */
  getEnrolledType(): Promise<BiometricType | null>;
  /** Shows the system prompt, without the device passcode as a fallback. */
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
};
