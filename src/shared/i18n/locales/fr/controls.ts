export default {
  title: 'Contrôles',
  blockedCount_one: '{{count}}\u00A0blocage',
  blockedCount_other: '{{count}}\u00A0blocages',
  location: {
    title: 'Où payer en personne',
    modes: { anywhere: 'Partout', region: 'Ma région', nearPhone: 'Près de moi' },
    anywhere:
      'Aucune limite de lieu pour les magasins et les distributeurs. Réduisez la zone pour bloquer une carte volée loin de vous.',
    region:
      'Ailleurs, la carte est refusée en magasin et au distributeur. Les achats en ligne ne sont pas concernés.',
    nearPhone:
      'Hors du rayon autour de votre téléphone, la carte est refusée en magasin et au distributeur. Les achats en ligne ne sont pas concernés.',
    tripUntil: '{{place}} jusqu’au {{date}}',
    addNotice: 'Ajouter un avis de voyage',
    unavailable: '« Près de moi » est indisponible tant qu’Alder n’a pas accès à la localisation.',
  },
  radius: {
    title: 'Rayon',
    label: 'Distance du téléphone',
    unit: 'km',
    invalid: 'Saisissez un nombre entier de {{min}} à {{max}}.',
  },
  nearPhone: {
    thisPhone: 'Ce téléphone',
    otherPhone: 'Un autre téléphone',
    updatedAt: 'Dernière position : {{time}}',
    noPosition: 'Aucune position récente',
    locating: 'Recherche de votre position…',
    update: 'Actualiser la position',
    updated: 'Votre position est à jour.',
    updateFailed: 'Position introuvable. Vérifiez que la localisation est activée.',
    useThisPhone: 'Utiliser ce téléphone',
    useRegion: 'Passer à « Ma région »',
    allow: { foreground: 'Autoriser la localisation', background: 'Autoriser en arrière-plan' },
    notices: {
      noPhone: {
        title: 'Aucun téléphone ne partage sa position',
        message:
          'Le téléphone que suivait cette carte s’est déconnecté. En attendant, la distance ne limite pas les achats, et nous vous signalons chacun d’eux.',
      },
      otherPhone: {
        title: 'Cette carte suit un autre téléphone',
        message: 'Si c’est celui-ci que vous emportez, utilisez plutôt sa position.',
      },
      noPermission: {
        title: 'Localisation désactivée pour Alder',
        message:
          'Votre dernière position sert pendant 24 heures. Ensuite, la distance ne limite plus les achats, et nous vous signalons chacun d’eux.',
      },
      foregroundOnly: {
        title: 'Position actualisée seulement dans Alder',
        message:
          'Si vous quittez le rayon sans ouvrir Alder, vos propres achats peuvent être refusés. Réglez la localisation sur « Toujours » pour l’actualiser même quand l’application est fermée.',
      },
      approximate: {
        title: 'Votre position est approximative',
        message:
          'Nous ajoutons quelques kilomètres à votre rayon pour compenser. Activez la position exacte pour le resserrer.',
      },
    },
  },
  consent: {
    title: 'Partager votre position ?',
    message: 'Elle sert à refuser les achats faits loin de ce téléphone.',
    confirm: 'Partager ma position',
    points: {
      rounded: {
        title: 'Arrondie à 1 km environ',
        message: 'Votre position exacte ne quitte jamais ce téléphone.',
      },
      deleted: {
        title: 'Aucun historique',
        message: 'Seule la dernière position est gardée, 24 heures au plus.',
      },
      missing: {
        title: 'Si votre position est inconnue',
        message: 'L’achat est accepté et nous vous alertons.',
      },
    },
    deniedTitle: 'Localisation désactivée pour Alder',
    deniedMessage:
      '« Près de moi » a besoin de votre position. Autorisez-la dans les réglages du téléphone, ou choisissez « Ma région », qui s’en passe.',
  },
  channelsTitle: 'Canaux',
  online: {
    title: 'En ligne',
    allowed: 'Sites et apps',
    subscriptions_one: 'Dont {{count}} abonnement',
    subscriptions_other: 'Dont {{count}} abonnements',
    blocked: 'Désactivé, abonnements compris',
  },
  international: {
    title: 'À l’étranger',
    allowed: 'Hors États-Unis, même en ligne',
    blocked: 'Désactivé, sauf avis de voyage',
  },
  categories: {
    title: 'Types de commerce',
    usage_one: '{{count}} achat en 90 jours',
    usage_other: '{{count}} achats en 90 jours',
    unused: 'Rien en 90 jours',
    allowed: 'Autorisé',
    blocked: 'Bloqué',
    blockedUsage_one: 'Bloqué · {{count}}\u00A0achat',
    blockedUsage_other: 'Bloqué · {{count}}\u00A0achats',
    footnote:
      'C’est le type du commerce qui compte, pas l’article : un en-cas en station-service relève du carburant.',
  },
  subscriptions: {
    declined: 'Refus à venir : {{charges}}.',
    charge: '{{merchant}} ({{amount}}, {{date}})',
    others_one: '{{count}} autre abonnement',
    others_other: '{{count}} autres abonnements',
  },
  merchants: {
    title: 'Commerçants bloqués',
    emptyTitle: 'Aucun commerçant bloqué',
    emptyMessage: 'Bloquez-en un depuis l’une de ses opérations.',
    footnote: 'Bloquer ne résilie ni abonnement ni contrat.',
    blockedSince: 'Depuis le {{date}}',
    isBlocked: 'Ses paiements sont refusés',
    block: {
      row: 'Bloquer ce commerçant',
      title: 'Bloquer {{merchant}} ?',
      message: 'Ses nouveaux paiements sur cette carte seront refusés jusqu’au déblocage.',
      contract:
        'Bloquer ne résilie ni abonnement ni contrat. Résiliez aussi auprès de {{merchant}}, sinon les sommes peuvent rester dues.',
      confirm: 'Bloquer le commerçant',
      done: '{{merchant}} est bloqué.',
    },
    unblock: {
      row: 'Débloquer ce commerçant',
      label: 'Débloquer {{merchant}}',
      title: 'Débloquer {{merchant}} ?',
      message: 'Il pourra de nouveau débiter cette carte, selon vos autres contrôles et plafonds.',
      confirm: 'Débloquer',
      done: '{{merchant}} est débloqué.',
    },
  },
};
