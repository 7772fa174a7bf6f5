import { getWalletState } from './wallet-state';

const READY = {
  cardStatus: 'active',
  walletStatus: 'notAdded',
  step: 'idle',
  isOnline: true,
} as const;

it.each([
  ['added', 'the wallet does not list a new card yet', { step: 'added' }],
  [
    'inProgress',
    'the card is frozen behind the sheet',
    { step: 'inProgress', cardStatus: 'frozen' },
  ],
  ['frozen', 'the card is frozen after a failure', { step: 'failed', cardStatus: 'frozen' }],
  ['closed', 'the wallet holds a closed card', { walletStatus: 'active', cardStatus: 'closed' }],
  ['inWallet', 'a failed sheet added the card anyway', { step: 'failed', walletStatus: 'active' }],
  ['failed', 'an activation failed', { step: 'failed', walletStatus: 'needsActivation' }],
  [
    'needsActivation',
    'an activation was cancelled',
    { step: 'cancelled', walletStatus: 'needsActivation' },
  ],
] as const)('is %s when %s', (expected, _description, facts) => {
  expect(getWalletState({ ...READY, ...facts })).toBe(expected);
});
