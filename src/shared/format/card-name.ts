import { i18n } from '@/shared/i18n/i18n';

interface NamedCard {
  nickname?: string | null;
  last4: string;
}

/** `Everyday`, or `Debit card` without a nickname. */
export function getCardName(card: NamedCard): string {
  return card.nickname ?? i18n.t('card.defaultName');
}

/** `Everyday 4821` */
export function formatCardLabel(card: NamedCard): string {
  return `${getCardName(card)}\u00A0${card.last4}`;
}

/** `Everyday, ending in 4821`, for screen readers. */
export function formatCardAccessibilityLabel(card: NamedCard): string {
  return i18n.t('card.endingIn', { name: getCardName(card), last4: card.last4 });
}
