import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { Notice } from '@/shared/ui/notice';
import { showToast } from '@/shared/ui/toast';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { useIsMerchantBlocked, useSetMerchantBlocked } from './merchant-block-queries';

interface BlockMerchantRowProps {
  cardId: string;
  merchant: { id: string; name: string };
}

/** A row for a `RowGroup` that blocks or unblocks a merchant, after a confirmation. */
export function BlockMerchantRow({ cardId, merchant }: BlockMerchantRowProps): ReactElement {
  const { t } = useTranslation('controls');
  const isOnline = useIsOnline();
  const isBlocked = useIsMerchantBlocked(cardId, merchant.id);
  const { mutate: setBlocked, isPending } = useSetMerchantBlocked(cardId, merchant.id);
  // The sheet keeps the action that it was opened for, although the list changes beneath it.
  const [openAction, setOpenAction] = useState<'block' | 'unblock'>();
  const rowAction = isBlocked ? 'unblock' : 'block';
  const action = openAction ?? rowAction;
  const names = { merchant: merchant.name };

  function confirmAction(): void {
    setBlocked(action === 'block', {
      onSuccess() {
        setOpenAction(undefined);
        showToast({ type: 'success', message: t(`merchants.${action}.done`, names) });
      },
    });
  }

  return (
    <>
      <ListRow
        title={t(`merchants.${rowAction}.row`)}
        subtitle={isBlocked ? t('merchants.isBlocked') : undefined}
        leading={<IconCircle icon="ban" tone={isBlocked ? 'danger' : 'muted'} size="sm" />}
        disabled={!isOnline}
        onPress={() => setOpenAction(rowAction)}
      />
      <ConfirmationSheet
        visible={openAction !== undefined}
        onClose={() => setOpenAction(undefined)}
        icon={action === 'block' ? 'ban' : 'checkmark-circle'}
        variant={action === 'block' ? 'destructive' : 'primary'}
        title={t(`merchants.${action}.title`, names)}
        message={t(`merchants.${action}.message`)}
        confirmLabel={t(`merchants.${action}.confirm`)}
        loading={isPending}
        disabled={!isOnline}
        onConfirm={confirmAction}
      >
        {action === 'block' ? (
          <Notice tone="warning" message={t('merchants.block.contract', names)} />
        ) : null}
      </ConfirmationSheet>
    </>
  );
}
