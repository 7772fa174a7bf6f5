export default {
  tabs: {
    Cards: 'Cartes',
    Transactions: 'Opérations',
    Insights: 'Analyses',
    Settings: 'Réglages',
  },
  crash: {
    title: 'Alder a rencontré un problème',
    message:
      'Vos cartes et vos contrôles ne sont pas touchés. Pour geler une carte maintenant, appelez-nous.',
    restart: 'Redémarrer',
  },
};
