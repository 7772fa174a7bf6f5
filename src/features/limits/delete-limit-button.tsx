import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/shared/api/use-error-toast';
import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { IconButton } from '@/shared/ui/icon-button';

import { type SpendLimit, useDeleteLimit } from './limit-queries';
import { getLimitScope, useScopeName } from './limit-scope';

interface DeleteLimitButtonProps {
  limit: SpendLimit;
  disabled: boolean;
  onDeleted: () => void;
}

export function DeleteLimitButton({
  limit,
  disabled,
  onDeleted,
}: DeleteLimitButtonProps): ReactElement {
  const { t } = useTranslation(['limits', 'common']);
  const name = useScopeName()(getLimitScope(limit));
  const showErrorToast = useErrorToast();
  const { mutate: deleteLimit, isPending } = useDeleteLimit(limit.cardId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="danger"
        accessibilityLabel={t('deletion.action')}
        disabled={disabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="trash"
        variant="destructive"
        title={t('deletion.title')}
        message={t('deletion.message', { name })}
        confirmLabel={t('common:actions.delete')}
        loading={isPending}
        disabled={disabled}
        onConfirm={() => deleteLimit(limit.id, { onSuccess: onDeleted, onError: showErrorToast })}
      />
    </>
  );
}
