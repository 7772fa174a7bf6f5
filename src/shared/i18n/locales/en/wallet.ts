export default {
  title: 'Wallet',
  vendors: { apple: 'Apple Wallet', google: 'Google Wallet' },
  entry: {
    notAdded: 'Add to wallet',
    pending: 'Being activated',
    needsActivation: 'Needs activation',
    active: 'In wallet',
    suspended: 'Suspended in wallet',
  },
  actions: {
    add: 'Add to {{wallet}}',
    activate: 'Finish activation',
    unfreeze: 'Unfreeze card',
  },
  states: {
    ready: {
      title: 'Pay with your phone',
      message: 'Add this card to {{wallet}} and leave the plastic at home.',
    },
    inProgress: {
      title: 'Adding your card…',
      message: 'Follow the steps when {{wallet}} opens.',
    },
    added: {
      title: 'Added to {{wallet}}',
      message: 'You can pay with this phone right away.',
    },
    inWallet: {
      title: 'In wallet',
      message: 'This card is ready to use in {{wallet}} on this phone.',
    },
    pending: {
      title: 'Almost ready',
      message: '{{wallet}} is activating this card. You don’t need to wait here.',
    },
    needsActivation: {
      title: 'One more step',
      message: 'Before you can pay, open this card in {{wallet}} and confirm that it’s yours.',
    },
    suspended: {
      title: 'Suspended in {{wallet}}',
      message: 'This phone can’t pay with the card for now. Call us to restore it.',
    },
    cancelled: {
      title: 'Card not added',
      message: 'You closed {{wallet}} before the end. Add the card whenever you like.',
    },
    failed: {
      title: 'We couldn’t add your card',
      message: '{{wallet}} didn’t finish. Your card still works as before.',
    },
    frozen: {
      title: 'This card is frozen',
      message: 'Unfreeze it to add it to {{wallet}}.',
    },
    frozenInWallet: {
      title: 'This card is frozen',
      message: 'It stays in {{wallet}}, but payments are declined until you unfreeze it.',
    },
    closed: {
      title: 'This card is closed',
      message: 'It can’t pay from a wallet. Link its replacement and add that card.',
    },
    offline: {
      title: 'Connect to continue',
      message: 'Adding a card to {{wallet}} needs an internet connection.',
    },
  },
  unsupported: {
    title: 'No wallet on this phone',
    message: 'This phone can’t make wallet payments. Your card works as usual.',
  },
  otherDevice: 'This card is in a wallet on another device, but not on this phone.',
  tips: {
    pay: { title: 'Tap to pay', message: 'Hold your phone near the reader.' },
    privacy: {
      title: 'Your number stays private',
      message: 'Merchants never see your card number.',
    },
    controls: { title: 'Your controls still apply', message: 'Limits and freezing work here too.' },
  },
  codeMessage:
    'A wallet can pay with your card, so we first sent you a code. It works for 5 minutes.',
};
