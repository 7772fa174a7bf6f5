import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import type { SheetProps } from '@/shared/ui/sheet';

import { useSignOut } from './use-sign-out';

export function SignOutSheet(props: Pick<SheetProps, 'visible' | 'onClose'>): ReactElement {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  return (
    <ConfirmationSheet
      {...props}
      icon="log-out"
      variant="destructive"
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.confirm')}
      onConfirm={signOut}
    />
  );
}
