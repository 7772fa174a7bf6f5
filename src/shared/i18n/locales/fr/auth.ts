export default {
  fields: {
    username: 'Identifiant',
    usernameRequired: 'Saisissez votre identifiant.',
    password: 'Mot de passe',
    passwordRequired: 'Saisissez votre mot de passe.',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    newPasswordHint: 'Au moins {{count}} caractères. Quelques mots sans rapport font l’affaire.',
    newPasswordTooShort: 'Utilisez au moins {{count}} caractères.',
    newPasswordTooLong: 'Utilisez au plus {{count}} caractères.',
    code: 'Code à six chiffres',
  },
  signIn: {
    tagline: 'Votre carte de débit, sous votre contrôle.',
    submit: 'Se connecter',
    forgotPassword: 'Mot de passe oublié ?',
    sessionEnded: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
  },
  lockout: {
    title: 'Accès bloqué temporairement',
    advice: 'Pour geler une carte tout de suite, appelez-nous.',
  },
  verifyCode: {
    title: 'Saisissez le code',
    message:
      'Nous avons envoyé un code à l’adresse e\u2011mail de votre compte. Il est valable 5 minutes.',
    submit: 'Vérifier',
    resend: 'Envoyer un nouveau code',
    resendCountdown: 'Nouveau code dans {{seconds}} s',
    resent: 'Nouveau code envoyé. Le précédent n’est plus valable.',
  },
  forgotPassword: {
    title: 'Mot de passe oublié',
    username: {
      title: 'Quel est votre identifiant ?',
      message:
        'Nous vous enverrons un code par e\u2011mail. Gardez aussi une de vos cartes à portée de main.',
      submit: 'Envoyer le code',
    },
    codeMessage:
      'Si le compte {{username}} existe, nous lui avons envoyé un code valable 5 minutes.',
    password: {
      title: 'Confirmez avec votre carte',
      message:
        'Saisissez une de vos cartes de débit : ainsi, l’accès à vos e\u2011mails ne suffit pas. Tous vos appareils seront déconnectés.',
      submit: 'Réinitialiser',
    },
    success: 'Mot de passe réinitialisé. Connectez-vous avec le nouveau.',
  },
  biometrics: {
    names: { face: 'votre visage', fingerprint: 'votre empreinte', generic: 'la biométrie' },
    prompt: 'Déverrouiller Alder',
    failed: 'Votre téléphone n’a pas pu vous reconnaître.',
    unavailable:
      'Le déverrouillage biométrique est indisponible. Vérifiez les réglages du téléphone.',
  },
  biometricOffer: {
    title: 'Ouvrez Alder avec {{method}}',
    message:
      'Alder se verrouille après 5 minutes d’absence. Sans mot de passe à saisir, vous gelez une carte en quelques secondes.',
    accept: 'Utiliser {{method}}',
  },
  lock: {
    title: 'Bonjour',
    titleWithName: 'Bonjour, {{name}}',
    message: 'Alder est verrouillé pour protéger vos cartes.',
    unlockWith: 'Ouvrir avec {{method}}',
    passwordHint: 'Oublié ? Déconnectez-vous pour le réinitialiser.',
    usePassword: 'Utiliser le mot de passe',
    submit: 'Déverrouiller',
  },
  signOut: {
    title: 'Se déconnecter ?',
    message: 'Ce téléphone ne recevra plus d’alertes. Les contrôles de vos cartes restent actifs.',
    confirm: 'Se déconnecter',
  },
  changePassword: {
    title: 'Mot de passe',
    message: 'Votre session reste ouverte ici. Vos autres appareils seront déconnectés.',
    submit: 'Changer le mot de passe',
    success: 'Mot de passe changé.',
  },
};
