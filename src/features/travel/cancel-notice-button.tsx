import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/shared/api/use-error-toast';
import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { IconButton } from '@/shared/ui/icon-button';

import { type TravelNotice, useCancelTravelNotice } from './travel-queries';

interface CancelNoticeButtonProps {
  notice: TravelNotice;
  disabled: boolean;
  onCancelled: () => void;
}

export function CancelNoticeButton({
  notice,
  disabled,
  onCancelled,
}: CancelNoticeButtonProps): ReactElement {
  const { t } = useTranslation('travel');
  const showErrorToast = useErrorToast();
  const { mutate: cancelNotice, isPending } = useCancelTravelNotice(notice.cardId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="danger"
        accessibilityLabel={t('cancellation.action')}
        disabled={disabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="airplane"
        variant="destructive"
        title={t('cancellation.title')}
        message={t('cancellation.message')}
        confirmLabel={t('cancellation.confirm')}
        cancelLabel={t('cancellation.keep')}
        loading={isPending}
        disabled={disabled}
        onConfirm={() =>
          cancelNotice(notice.id, { onSuccess: onCancelled, onError: showErrorToast })
        }
      />
    </>
  );
}
