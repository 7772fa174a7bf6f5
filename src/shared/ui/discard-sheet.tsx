import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './confirmation-sheet';

interface DiscardSheetProps {
  visible: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...props}
      icon="trash"
      variant="destructive"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}
