import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCardLabel } from '@/shared/format/card-name';
import { Chip } from '@/shared/ui/chip';
import { IconCircle } from '@/shared/ui/icon-circle';
import { PickerSheet } from '@/shared/ui/picker-sheet';

import { useCards } from './card-queries';

const ALL_CARDS = 'all';

interface CardSelectorProps {
  /** Undefined selects all cards. */
  cardId: string | undefined;
  onChange: (cardId: string | undefined) => void;
}

/** A chip that picks one card or all of them. It is hidden for a user with a single card. */
export function CardSelector({ cardId, onChange }: CardSelectorProps): ReactElement | null {
  const { t } = useTranslation('transactions');
  const cards = useCards().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (cards.length < 2) return null;

  const selectedCard = cards.find(({ id }) => id === cardId);
  const label = selectedCard ? formatCardLabel(selectedCard) : t('cards.all');
  const options = [
    { value: ALL_CARDS, label: t('cards.all'), leading: <IconCircle icon="albums" tone="muted" /> },
    ...cards.map((card) => ({
      value: card.id,
      label: formatCardLabel(card),
      leading: <IconCircle icon="card" tone={card.status === 'closed' ? 'muted' : 'accent'} />,
    })),
  ];

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('cards.choose', { name: label })}
        selected={selectedCard !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={t('cards.title')}
        options={options}
        selectedValues={[cardId ?? ALL_CARDS]}
        onSelect={(value) => onChange(value === ALL_CARDS ? undefined : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
