export default {
  fields: {
    username: 'Username',
    usernameRequired: 'Enter your username.',
    password: 'Password',
    passwordRequired: 'Enter your password.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint: 'At least {{count}} characters. A few unrelated words work well.',
    newPasswordTooShort: 'Use at least {{count}} characters.',
    newPasswordTooLong: 'Use at most {{count}} characters.',
    code: 'Six-digit code',
  },
  signIn: {
    tagline: 'Your debit card, under your control.',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    sessionEnded: 'Your session has ended. Sign in again to continue.',
  },
  lockout: {
    title: 'Locked for now',
    advice: 'To freeze a card right away, call us.',
  },
  verifyCode: {
    title: 'Check your email',
    message: 'We sent a code to the address on your account. It works for 5\u00A0minutes.',
    submit: 'Verify',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{seconds}} s',
    resent: 'New code sent. The earlier one no longer works.',
  },
  forgotPassword: {
    title: 'Reset password',
    username: {
      title: 'What’s your username?',
      message: 'We’ll email you a code. Keep one of your debit cards at hand, too.',
      submit: 'Send code',
    },
    codeMessage: 'If {{username}} has an account, we sent it a code. It works for 5\u00A0minutes.',
    password: {
      title: 'Confirm with your card',
      message:
        'Enter any of your debit cards, so that your email alone can’t open your account. All your devices will be signed out.',
      submit: 'Reset password',
    },
    success: 'Password reset. Sign in with your new one.',
  },
  biometrics: {
    names: { face: 'face recognition', fingerprint: 'your fingerprint', generic: 'biometrics' },
    prompt: 'Unlock Alder',
    failed: 'Your phone didn’t recognize you.',
    unavailable: 'Biometric unlock isn’t available right now. Check your phone’s settings.',
  },
  biometricOffer: {
    title: 'Open Alder with {{method}}',
    message:
      'Alder locks after 5\u00A0minutes away. Skip the password, so you can freeze a card in seconds.',
    accept: 'Use {{method}}',
  },
  lock: {
    title: 'Welcome back',
    titleWithName: 'Welcome back, {{name}}',
    message: 'Alder is locked to protect your cards.',
    unlockWith: 'Unlock with {{method}}',
    passwordHint: 'Forgot it? Sign out to reset it.',
    usePassword: 'Use password',
    submit: 'Unlock',
  },
  signOut: {
    title: 'Sign out?',
    message: 'This phone will stop getting alerts. Your card controls stay in force.',
    confirm: 'Sign out',
  },
  changePassword: {
    title: 'Change password',
    message: 'You’ll stay signed in here and be signed out on your other devices.',
    submit: 'Change password',
    success: 'Password changed.',
  },
};
