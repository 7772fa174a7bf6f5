export default {
  title: 'Portefeuille',
  vendors: { apple: 'Cartes d’Apple', google: 'Google Wallet' },
  entry: {
    notAdded: 'Ajouter au portefeuille',
    pending: 'Activation en cours',
    needsActivation: 'Activation requise',
    active: 'Dans le portefeuille',
    suspended: 'Suspendue dans le portefeuille',
  },
  actions: {
    add: 'Ajouter à {{wallet}}',
    activate: 'Terminer l’activation',
    unfreeze: 'Dégeler la carte',
  },
  states: {
    ready: {
      title: 'Payez avec votre téléphone',
      message: 'Avec {{wallet}}, votre carte peut rester à la maison.',
    },
    inProgress: {
      title: 'Ajout de votre carte…',
      message: 'Suivez les étapes à l’ouverture de {{wallet}}.',
    },
    added: {
      title: 'Ajoutée à {{wallet}}',
      message: 'Vous pouvez payer avec ce téléphone dès maintenant.',
    },
    inWallet: {
      title: 'Dans le portefeuille',
      message: 'Cette carte est prête à servir dans {{wallet}} sur ce téléphone.',
    },
    pending: {
      title: 'Presque prête',
      message: '{{wallet}} active cette carte. Inutile d’attendre ici.',
    },
    needsActivation: {
      title: 'Encore une étape',
      message:
        'Avant de payer, ouvrez cette carte dans {{wallet}} et confirmez qu’elle est à vous.',
    },
    suspended: {
      title: 'Suspendue dans {{wallet}}',
      message:
        'Ce téléphone ne peut pas payer avec la carte pour l’instant. Appelez-nous pour la rétablir.',
    },
    cancelled: {
      title: 'Carte non ajoutée',
      message: 'Vous avez fermé {{wallet}} avant la fin. Ajoutez la carte quand vous voulez.',
    },
    failed: {
      title: 'Impossible d’ajouter votre carte',
      message: '{{wallet}} n’a pas terminé l’ajout. Votre carte fonctionne comme avant.',
    },
    frozen: {
      title: 'Cette carte est gelée',
      message: 'Dégelez-la pour l’ajouter à {{wallet}}.',
    },
    frozenInWallet: {
      title: 'Cette carte est gelée',
      message:
        'Elle reste dans {{wallet}}, mais les paiements sont refusés tant qu’elle est gelée.',
    },
    closed: {
      title: 'Cette carte est clôturée',
      message: 'Elle ne peut plus payer. Associez sa remplaçante, puis ajoutez-la au portefeuille.',
    },
    offline: {
      title: 'Connectez-vous à Internet',
      message: 'L’ajout d’une carte à {{wallet}} demande une connexion.',
    },
  },
  unsupported: {
    title: 'Aucun portefeuille sur ce téléphone',
    message: 'Ce téléphone ne permet pas le paiement mobile. Votre carte fonctionne normalement.',
  },
  otherDevice: 'Cette carte est dans le portefeuille d’un autre appareil, mais pas de celui-ci.',
  tips: {
    pay: { title: 'Payez sans contact', message: 'Approchez votre téléphone du lecteur.' },
    privacy: {
      title: 'Votre numéro reste privé',
      message: 'Les commerçants ne le voient jamais.',
    },
    controls: {
      title: 'Vos contrôles s’appliquent',
      message: 'Vos plafonds et le gel aussi.',
    },
  },
  codeMessage:
    'Un portefeuille peut payer avec votre carte. Nous vous avons donc envoyé un code, valable 5 minutes.',
};
