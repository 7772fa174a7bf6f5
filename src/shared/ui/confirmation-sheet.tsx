import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/shared/theme/icon-name';
import type { Tone } from '@/shared/theme/tokens';

import { Button, type ButtonVariant } from './button';
import { IconCircle } from './icon-circle';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

const ICON_TONES = {
  primary: 'accent',
  destructive: 'danger',
  frozen: 'frozen',
} as const satisfies Partial<Record<ButtonVariant, Tone>>;

interface ConfirmationSheetProps extends Pick<
  SheetProps,
  'visible' | 'onClose' | 'title' | 'children'
> {
  message: string;
  icon?: IconName;
  variant?: keyof typeof ICON_TONES;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet. */
  onConfirm: () => void;
  loading?: boolean;
  disabled?: boolean;
}

export function ConfirmationSheet({
  message,
  icon,
  variant = 'primary',
  confirmLabel,
  cancelLabel,
  onConfirm,
  loading,
  disabled,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      leading={icon ? <IconCircle icon={icon} tone={ICON_TONES[variant]} /> : null}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={variant}
            loading={loading}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
