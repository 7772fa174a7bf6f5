import type { ReactElement } from 'react';

import type { Card } from '@/features/cards/card-queries';
import { CardTile } from '@/features/cards/card-tile';
import { FreezeProblemNotice } from '@/features/cards/freeze-problem-notice';
import { FreezeSheet } from '@/features/cards/freeze-sheet';
import { useFreezeControl } from '@/features/cards/use-freeze-control';
import { useUpcomingCharges } from '@/features/recurring/upcoming-charges';

interface CardListItemProps {
  card: Card;
  updatedAt: number;
  onPress: () => void;
}

export function CardListItem({ card, ...tileProps }: CardListItemProps): ReactElement {
  const freezeControl = useFreezeControl(card);
  const upcomingCharges = useUpcomingCharges(card.id);
  return (
    <>
      <CardTile card={card} freezeControl={freezeControl} {...tileProps} />
      <FreezeProblemNotice card={card} freezeControl={freezeControl} />
      <FreezeSheet card={card} freezeControl={freezeControl} upcomingCharges={upcomingCharges} />
    </>
  );
}
