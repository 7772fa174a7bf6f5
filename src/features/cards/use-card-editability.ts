import { useIsOnline } from '@/shared/ui/use-is-online';

import { useCard } from './card-queries';

/** A card's settings can change only while the device is online and the card is not closed. */
export function useCardEditability(cardId: string): { isEditable: boolean; isClosed: boolean } {
  const isOnline = useIsOnline();
  const isClosed = useCard(cardId).data?.status === 'closed';
  return { isEditable: isOnline && !isClosed, isClosed };
}
