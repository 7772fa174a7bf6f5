// Set-up, queries and actions of the Wallet screen.
import { screen } from '@testing-library/react-native';

import type { WalletStatus } from '@/shared/platform/wallet';

import { pressButton } from './actions';
import { isIos } from './platform';
import { renderApp } from './render-app';
import { connectToServer } from './worker-server';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

export const WALLET_NAME = isIos ? 'Apple Wallet' : 'Google Wallet';
export const PAYLOAD_REQUEST = `POST /cards/*/wallet/${isIos ? 'apple' : 'google'}` as const;

/** The new session has just passed a one-time code, so it needs no verification yet. */
export async function createWalletAccount() {
  const server = await connectToServer();
  const { cardholder, session, card } = await server.createAccount();

  return {
    server,
    cardholder,
    card,

    /** `status` is the card's status in this device's wallet. */
    openWallet({ status, prepare, link }: RenderOptions & { status?: WalletStatus } = {}) {
      return renderApp({
        session,
        link: link ?? `cards/${card.id}/wallet`,
        prepare(app) {
          app.adapters.wallet.statuses.set(card.id, status ?? 'notAdded');
          return prepare?.(app);
        },
      });
    },

    freezeCard: () => session.sendRequest('PATCH', `/cards/${card.id}/freeze`, { frozen: true }),
    expireVerification: () => server.setClock(new Date(Date.now() + 11 * 60_000).toISOString()),
  };
}

export function pressAddButton() {
  return pressButton(`Add to ${WALLET_NAME}`);
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}
