export default {
  title: 'Alertes',
  bell: {
    unread_one: 'Alertes, {{count}} non lue',
    unread_other: 'Alertes, {{count}} non lues',
  },
  dispute: 'Achat inconnu\u00A0?',
  inbox: {
    settings: 'Réglages des alertes',
    markAllRead: 'Tout marquer comme lu',
    unread: 'Non lue',
    needsAnswer: 'Réponse attendue',
    mine: 'C’était vous',
    notMine: 'Signalé',
    emptyTitle: 'Aucune alerte',
    emptyMessage: 'Si un achat semble inhabituel ou est refusé, vous le verrez ici en premier.',
    emptyAction: 'Choisir mes alertes',
  },
  titles: {
    question: 'Était-ce vous\u00A0?',
    suspicious: 'Activité inhabituelle',
    declined: 'Achat refusé',
    purchase: 'Achat',
    near: 'Plafond bientôt atteint',
    reached: 'Plafond atteint',
    exceeded: 'Plafond dépassé',
    locationUnverified: 'Position non vérifiée',
    postedWhileBlocked: 'Débité malgré vos contrôles',
    walletAdded: 'Carte ajoutée à un portefeuille',
  },
  summaries: {
    purchase: '{{amount}} chez {{merchant}}',
    activity: 'Activité inhabituelle sur {{card}}',
    limit: '{{scope}}\u00A0: {{used}} sur {{limit}}',
    wallet: '{{card}} a été ajoutée à {{wallet}}',
  },
  wallets: { apple: 'Cartes d’Apple', google: 'Google Wallet', unknown: 'un portefeuille' },
  review: {
    title: 'Vérification',
    question: 'Reconnaissez-vous cet achat\u00A0?',
    messages: {
      suspicious: 'Cet achat semble inhabituel pour {{card}}.',
      activity:
        'Nous avons remarqué une activité inhabituelle sur {{card}}. Vérifiez ses derniers achats ci-dessous.',
      declined: 'Un achat avec {{card}} n’a pas abouti.',
      purchase: 'Cet achat a été fait avec {{card}}.',
      locationUnverified:
        'Nous avons accepté cet achat avec {{card}}, sans pouvoir vérifier qu’il a eu lieu près de votre téléphone.',
      postedWhileBlocked:
        'Le commerçant a débité {{card}} sans notre accord\u00A0: vos contrôles n’ont pas pu l’arrêter.',
      walletAdded: '{{card}} peut désormais payer depuis cet appareil.',
      near: 'Il vous reste {{amount}}. Un achat plus élevé sera refusé.',
      reached: 'Les prochains achats seront refusés jusqu’à la remise à zéro du plafond.',
      exceeded: 'Un achat a été débité pour plus que le montant accepté, ou sans accord.',
    },
    mine: 'C’était moi',
    notMine: 'Pas moi',
    freezeHint: '«\u00A0Pas moi\u00A0» gèle aussitôt votre carte.',
    changeToNotMine: 'En fait, ce n’était pas moi',
    changeToMine: 'Finalement, c’était moi',
    unknownDevice: 'Appareil sans nom',
    recentPurchases: 'Achats récents',
    otherPurchases: 'Vérifiez vos autres achats',
    noOtherPurchases: 'Cette carte n’a aucun autre achat.',
    confirmed: {
      title: 'Merci d’avoir confirmé',
      message: 'Vous n’avez rien d’autre à faire.',
      declinedMessage: 'L’achat a été refusé\u00A0: votre compte n’a pas été débité.',
      stillFrozenTitle: 'Votre carte est toujours gelée',
      stillFrozenMessage: 'Elle le reste jusqu’à ce que vous la dégeliez.',
      openCard: 'Ouvrir la carte',
    },
    reported: {
      frozenTitle: 'Votre carte est gelée',
      frozenMessage:
        'Les nouveaux achats avec {{card}} sont refusés. Appelez-nous pour le signaler et recevoir une nouvelle carte.',
      activeTitle: 'Vous l’avez signalé',
      activeMessage:
        '{{card}} a été dégelée depuis. Appelez-nous s’il vous faut une nouvelle carte.',
      closedTitle: 'Cette carte est résiliée',
      closedMessage:
        '{{card}} ne peut plus servir. Appelez-nous pour tout achat que vous n’avez pas fait.',
      freezeAgain: 'Geler de nouveau',
    },
    failure: {
      mine: 'Votre réponse n’a pas été enregistrée',
      notMine: 'Nous n’avons pas pu confirmer le gel',
    },
    location: {
      title: 'Ce mode exige une position récente',
      message:
        'La position de votre téléphone était absente ou ancienne, ou le commerçant n’a pas indiqué la sienne.',
      action: 'Vérifier la localisation',
    },
    posted: {
      title: 'Vous refusez ce débit\u00A0?',
      message:
        'Demandez au commerçant de le rembourser et de résilier tout contrat, ou appelez-nous pour le contester.',
    },
    limit: {
      daily: 'Plafond quotidien',
      monthly: 'Plafond mensuel',
      of: 'sur {{limit}}',
      left: 'Reste {{amount}}',
      over: 'Dépassé de {{amount}}',
      lastPurchase: 'L’achat en cause',
      edit: 'Voir les plafonds',
      purchases: 'Voir les achats',
    },
  },
  preferences: {
    security: 'Sécurité',
    suspicious: 'Activité suspecte',
    suspiciousDescription: 'Achats inhabituels et nouveaux portefeuilles',
    alwaysOn: 'Toujours',
    securityFootnote:
      'Nous vous prévenons aussi à l’approche d’un plafond, et quand un contrôle n’a pas pu s’appliquer.',
    optional: 'Achats',
    everyPurchase: 'Chaque achat',
    everyPurchaseDescription: 'Dès que votre carte sert',
    aboveAmount: 'Gros achats',
    aboveAmountDescription: 'Au-delà du montant de votre choix',
    aboveAmountValue: 'Plus de {{amount}}',
    aboveAmountCovered: 'Compris dans chaque achat',
    declined: 'Achats refusés',
    declinedDescription: 'Avec le motif et la solution',
    suspiciousOnly: 'Activité suspecte seulement',
    suspiciousOnlyDescription: 'Désactive les trois types ci-dessus',
    footnote: 'Ces choix s’appliquent à toutes vos cartes et à tous vos téléphones.',
    amountLabel: 'M’alerter au-delà de',
    summaryDeclined: 'Refus',
    summaryPushOff: 'Notifications désactivées',
  },
  push: {
    suspiciousChannel: 'Activité suspecte',
    activityChannel: 'Activité de la carte',
    enable: 'Activer les notifications',
    undetermined: {
      title: 'Sachez-le à l’instant',
      message:
        'Recevez une notification quand un achat semble inhabituel, et réagissez d’un geste.',
    },
    denied: {
      title: 'Notifications désactivées',
      message:
        'Les alertes n’arrivent que dans l’application. Pour les recevoir aussitôt, autorisez les notifications d’Alder dans les réglages du téléphone.',
    },
    failed: {
      title: 'Les notifications ne fonctionnent pas',
      message:
        'Nous n’avons pas pu les activer sur ce téléphone. Vérifiez votre connexion et réessayez. Les alertes arrivent toujours dans l’application.',
    },
  },
};
