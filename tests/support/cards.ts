// Queries and actions of the Cards, Card link and Card detail screens.
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from './actions';
import type { IssuedCard } from './server-client';

export function findCardTile({ last4 }: { last4: string }) {
  return screen.findByRole('button', { name: new RegExp(`ending in ${last4}\\.`) });
}

export function findFreezeSwitch(state: { checked?: boolean; disabled?: boolean } = {}) {
  return screen.findByRole('switch', { name: /^Freeze/, ...state });
}

export function pressFreezeSwitch() {
  return pressControl('switch', /^Freeze/);
}

export async function freezeCard() {
  await pressFreezeSwitch();
  await pressButton('Freeze card');
}

export async function submitCardDetails({ cardNumber, expiryMonth, expiryYear, cvv }: IssuedCard) {
  await typeText('Card number', cardNumber);
  await typeText('Expiry', `${expiryMonth}/${expiryYear}`);
  await typeText('CVV', cvv);
  await pressButton('Link card');
}
