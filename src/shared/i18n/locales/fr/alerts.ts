export default {
  title: 'Alertes',
  bell: {
    unread_one: 'Alertes, {{count}} non lue',
    unread_other: 'Alertes, {{count}} non lues',
  },
  dispute: 'Achat inconnu\u00A0?',
  inbox: {
    settings: 'Préférences d’alerte',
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
    postedWhileBlocked: 'Débité malgré un blocage',
    walletAdded: 'Nouveau portefeuille',
  },
  summaries: {
    purchase: '{{amount}} chez {{merchant}}',
    activity: 'Activité inhabituelle sur {{card}}',
    limit: '{{scope}}\u00A0: {{used}} sur {{limit}}',
    wallet: '{{card}} ajoutée à {{wallet}}',
  },
  wallets: { apple: 'Cartes d’Apple', google: 'Google Wallet', unknown: 'un portefeuille' },
  review: {
    title: 'Vérification',
    question: 'Reconnaissez-vous cet achat\u00A0?',
    messages: {
      suspicious: 'Cet achat semble inhabituel pour votre carte.',
      activity:
        'Nous avons remarqué une activité inhabituelle sur votre carte. Vérifiez ses derniers achats.',
      declined: 'Cet achat n’a pas abouti.',
      purchase: 'Cet achat a été fait avec votre carte.',
      locationUnverified:
        'Nous avons accepté cet achat sans pouvoir vérifier qu’il a eu lieu près de votre téléphone.',
      postedWhileBlocked:
        'Le commerçant a débité votre carte sans notre accord, ce qu’aucun contrôle n’empêche.',
      walletAdded:
        'Votre carte a été ajoutée à un portefeuille et peut payer depuis l’appareil ci-dessous.',
      near: 'Il restait {{amount}} après cet achat. Tout dépassement est refusé.',
      reached: 'Cet achat a épuisé le plafond. Tout dépassement est refusé.',
      exceeded: 'Un débit a dépassé le montant accepté, ou a eu lieu sans notre accord.',
    },
    mine: 'C’était moi',
    notMine: 'Pas moi',
    freezeHint: '«\u00A0Pas moi\u00A0» gèle aussitôt votre carte.',
    changeToNotMine: 'En fait, ce n’était pas moi',
    changeToMine: 'Finalement, c’était moi',
    unknownDevice: 'Appareil inconnu',
    recentPurchases: 'Achats récents',
    otherPurchases: 'Vérifiez vos autres achats',
    noOtherPurchases: 'Aucun achat à vérifier.',
    confirmed: {
      title: 'Merci d’avoir confirmé',
      message: 'Votre réponse est enregistrée.',
      declinedMessage: 'L’achat a été refusé\u00A0: votre compte n’a pas été débité.',
      stillFrozenTitle: 'Votre carte est toujours gelée',
      stillFrozenMessage: 'Elle le reste jusqu’à ce que vous la dégeliez.',
      openCard: 'Ouvrir la carte',
    },
    reported: {
      frozenTitle: 'Votre carte est gelée',
      frozenMessage:
        'Les nouveaux achats sont refusés. Appelez-nous pour signaler la fraude et changer de carte.',
      activeTitle: 'Vous l’avez signalé',
      activeMessage:
        'Votre carte n’est plus gelée. Appelez-nous s’il vous faut une nouvelle carte.',
      closedTitle: 'Cette carte est clôturée',
      closedMessage:
        'Elle ne peut plus servir. Appelez-nous pour tout achat que vous n’avez pas fait.',
      freezeAgain: 'Geler de nouveau',
    },
    failure: {
      mine: 'Votre réponse n’a pas été enregistrée',
      notMine: 'Nous n’avons pas pu confirmer le gel',
    },
    location: {
      title: 'Aucune position à comparer',
      message:
        'La position de votre téléphone était absente ou ancienne, ou le commerçant n’a pas indiqué la sienne.',
      action: 'Vérifier la localisation',
    },
    posted:
      'Si vous refusez ce débit, demandez au commerçant de le rembourser et de résilier tout contrat, ou appelez-nous pour le contester.',
    limit: {
      daily: 'Plafond quotidien',
      monthly: 'Plafond mensuel',
      of: 'sur {{limit}}',
      left: 'Reste {{amount}}',
      over: 'Dépassé de {{amount}}',
      lastPurchase: 'Achat',
      edit: 'Voir les plafonds',
      purchases: 'Voir les achats',
    },
  },
  preferences: {
    security: 'Sécurité',
    suspicious: 'Activité suspecte',
    suspiciousDescription: 'Toujours signalée, pour vous protéger',
    securityFootnote:
      'Nous vous signalons aussi toujours un nouveau portefeuille, un plafond bientôt atteint et un contrôle qui n’a pas pu s’appliquer.',
    optional: 'Achats',
    everyPurchase: 'Chaque achat',
    everyPurchaseDescription: 'Dès que votre carte est utilisée',
    aboveAmount: 'Achats importants',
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
      title: 'Des alertes en temps réel',
      message:
        'Recevez une notification quand un achat semble inhabituel, et gelez votre carte d’un geste.',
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
