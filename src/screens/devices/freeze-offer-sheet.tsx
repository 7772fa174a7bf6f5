import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '@/features/cards/card-queries';
import { useSetCardFrozen } from '@/features/cards/freeze-queries';
import { useErrorMessage } from '@/shared/api/error-message';
import { formatCardLabel } from '@/shared/format/card-name';
import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { Notice } from '@/shared/ui/notice';
import { SupportCallButton } from '@/shared/ui/support-call-button';
import { RowGroup } from '@/shared/ui/surface';
import { showToast } from '@/shared/ui/toast';

/** `activeCards` are those at the time of the revocation: the list stays as they freeze. */
export type FreezeOffer = { deviceName: string; activeCards: Card[] };

type FreezeOfferSheetProps = FreezeOffer & { onClose(): void };

/** Follows a revocation, which does not stop the wallet of a stolen phone from paying. */
export function FreezeOfferSheet({
  deviceName,
  activeCards,
  onClose,
}: FreezeOfferSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'cards']);
  const getErrorMessage = useErrorMessage();
  const { mutateAsync: setCardFrozen } = useSetCardFrozen();
  const freezeMutation = useMutation({
    mutationFn: (cards: Card[]) =>
      Promise.all(cards.map(({ id }) => setCardFrozen({ cardId: id, frozen: true }))),
    onSuccess({ length: count }) {
      showToast({ type: 'success', message: t('devices.freeze.success', { count }) });
      onClose();
    },
  });

  return (
    <ConfirmationSheet
      visible
      icon="snow"
      variant="frozen"
      title={t('devices.freeze.title')}
      message={t('devices.freeze.message', { name: deviceName })}
      confirmLabel={t('devices.freeze.confirm', { count: activeCards.length })}
      cancelLabel={t('devices.freeze.decline')}
      loading={freezeMutation.isPending}
      onConfirm={() => freezeMutation.mutate(activeCards)}
      onClose={onClose}
    >
      <RowGroup>
        {activeCards.map((card) => (
          <ListRow
            key={card.id}
            leading={<IconCircle icon="card" size="sm" />}
            title={formatCardLabel(card)}
          />
        ))}
      </RowGroup>
      {freezeMutation.isError ? (
        <Notice
          tone="danger"
          title={t('cards:freeze.freezeFailed')}
          message={getErrorMessage(freezeMutation.error)}
        >
          <SupportCallButton showNumber size="sm" />
        </Notice>
      ) : null}
    </ConfirmationSheet>
  );
}
