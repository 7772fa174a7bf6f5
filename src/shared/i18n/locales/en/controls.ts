export default {
  title: 'Controls',
  blockedCount_one: '{{count}} blocked',
  blockedCount_other: '{{count}} blocked',
  location: {
    title: 'Where it works in person',
    modes: { anywhere: 'Anywhere', region: 'My region', nearPhone: 'Near my phone' },
    anywhere:
      'Stores and ATMs aren’t limited by location. Choose a smaller area to stop a stolen card far from you.',
    region: 'Stores and ATMs anywhere else are declined. Online purchases aren’t affected.',
    nearPhone:
      'Stores and ATMs outside the radius around your phone are declined. Online purchases aren’t affected.',
    tripUntil: '{{place}} until {{date}}',
    addNotice: 'Add a travel notice',
    unavailable: 'Near my phone is unavailable: location is off.',
  },
  radius: {
    title: 'Radius',
    label: 'Distance from your phone',
    unit: 'km',
    invalid: 'Enter a whole number from {{min}} to {{max}}.',
  },
  nearPhone: {
    thisPhone: 'This phone',
    otherPhone: 'Another phone',
    updatedAt: 'Last position: {{time}}',
    noPosition: 'No recent position',
    locating: 'Finding your position…',
    update: 'Update position',
    updated: 'Your position is up to date.',
    updateFailed: 'We couldn’t find your position. Check that location services are on.',
    useThisPhone: 'Use this phone',
    useRegion: 'Switch to My region',
    allow: { foreground: 'Allow location', background: 'Allow in the background' },
    notices: {
      noPhone: {
        title: 'No phone is sharing its position',
        message:
          'The phone this card followed has signed out. Until you choose one, purchases aren’t limited by distance, and we alert you to each.',
      },
      otherPhone: {
        title: 'This card follows another phone',
        message: 'If this is the phone you carry, use its position instead.',
      },
      noPermission: {
        title: 'Location is off for Alder',
        message:
          'We use your last position for up to 24 hours. After that, purchases aren’t limited by distance, and we alert you to each.',
      },
      foregroundOnly: {
        title: 'Updates only while Alder is open',
        message:
          'If you leave the radius without opening Alder, your own purchases can be declined. Set location to “Always” and it updates even when the app is closed.',
      },
      approximate: {
        title: 'Your location is approximate',
        message:
          'We add a few kilometers to your radius to make up for it. Turn on precise location for a tighter one.',
      },
    },
  },
  consent: {
    title: 'Share this phone’s location?',
    message: 'We compare it with where your card is used, and decline purchases far from you.',
    confirm: 'Share my location',
    points: {
      rounded: {
        title: 'Rounded to about 1 km',
        message: 'Your exact position never leaves this phone.',
      },
      deleted: {
        title: 'No history',
        message: 'We keep only the latest position, for 24 hours at most.',
      },
      missing: {
        title: 'If your position is unknown',
        message: 'The purchase goes through and we alert you.',
      },
    },
    deniedTitle: 'Location is off for Alder',
    deniedMessage:
      'Near my phone needs your location. Allow it in your phone’s settings, or choose My region, which works without it.',
  },
  channelsTitle: 'Channels',
  online: {
    title: 'Online',
    allowed: 'Websites and apps',
    subscriptions_one: 'Includes {{count}} subscription',
    subscriptions_other: 'Includes {{count}} subscriptions',
    blocked: 'Off, subscriptions included',
  },
  international: {
    title: 'International',
    allowed: 'Outside the US, online too',
    blocked: 'Off, except with a travel notice',
  },
  categories: {
    title: 'Merchant types',
    usage_one: '{{count}} purchase in 90 days',
    usage_other: '{{count}} purchases in 90 days',
    unused: 'Not used in 90 days',
    allowed: 'Allowed',
    blocked: 'Blocked',
    blockedUsage_one: 'Blocked · {{count}} past purchase',
    blockedUsage_other: 'Blocked · {{count}} past purchases',
    footnote: 'The type is the merchant’s, not the item’s: a snack at a gas station counts as gas.',
  },
  subscriptions: {
    declined: 'Will decline {{charges}}.',
    charge: '{{merchant}} ({{amount}}, {{date}})',
    others_one: '{{count}} other subscription',
    others_other: '{{count}} other subscriptions',
  },
  merchants: {
    title: 'Blocked merchants',
    emptyTitle: 'No blocked merchants',
    emptyMessage: 'Block one from any of its transactions.',
    footnote: 'Blocking doesn’t cancel a subscription or contract.',
    blockedSince: 'Since {{date}}',
    isBlocked: 'Its charges are being declined',
    block: {
      row: 'Block this merchant',
      title: 'Block {{merchant}}?',
      message: 'New charges from this merchant on this card are declined until you unblock it.',
      contract:
        'Blocking doesn’t cancel a subscription or contract. Cancel with {{merchant}} too, or you may still owe them.',
      confirm: 'Block merchant',
      done: '{{merchant}} is blocked.',
    },
    unblock: {
      row: 'Unblock this merchant',
      label: 'Unblock {{merchant}}',
      title: 'Unblock {{merchant}}?',
      message: 'It can charge this card again, within your other controls and limits.',
      confirm: 'Unblock',
      done: '{{merchant}} is unblocked.',
    },
  },
};
