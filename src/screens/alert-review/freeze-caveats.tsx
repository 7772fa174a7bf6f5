import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCard } from '@/features/cards/card-queries';
import { Notice } from '@/shared/ui/notice';

/** Names what a frozen card may still pay for. */
export function FreezeCaveats({ cardId }: { cardId: string }): ReactElement | null {
  const { t } = useTranslation('cards');
  const card = useCard(cardId).data;
  if (card?.status !== 'frozen') return null;

  return (
    <>
      {card.freezeConfirmation === 'overdue' ? (
        <Notice
          tone="warning"
          title={t('freeze.overdueTitle')}
          message={t('freeze.overdueMessage')}
        />
      ) : null}
      {card.allowsRecurringWhenFrozen ? (
        <Notice tone="warning" message={t('freeze.recurringAllowed')} />
      ) : null}
    </>
  );
}
