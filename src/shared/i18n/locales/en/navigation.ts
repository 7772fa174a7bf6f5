export default {
  tabs: {
    Cards: 'Cards',
    Transactions: 'Transactions',
    Insights: 'Insights',
    Settings: 'Settings',
  },
  crash: {
    title: 'Alder ran into a problem',
    message: 'Your cards and controls are not affected. If you need to freeze a card now, call us.',
    restart: 'Restart',
  },
};
