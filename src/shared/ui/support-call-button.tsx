import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '@/shared/format/text';
import { i18n } from '@/shared/i18n/i18n';
import { useAdapters } from '@/shared/platform/adapters';

import { Button, type ButtonProps } from './button';
import { IconButton } from './icon-button';
import { showToast } from './toast';

/** Opens the dialer with the E.164 `phoneNumber`. A device without one gets the number in a toast. */
export function dialPhoneNumber(phoneNumber: string): void {
  Linking.openURL(`tel:${phoneNumber}`).catch(() => {
    showToast({
      type: 'error',
      message: i18n.t('support.dialFailed', { phoneNumber: formatPhoneNumber(phoneNumber) }),
    });
  });
}

interface SupportCallButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  iconOnly?: boolean;
  /** Labels the button with the number, for a user who may call from another phone. */
  showNumber?: boolean;
}

export function SupportCallButton({
  iconOnly = false,
  showNumber = false,
  variant = 'secondary',
  ...props
}: SupportCallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { supportPhoneNumber } = useAdapters().config;
  const callSupport = (): void => dialPhoneNumber(supportPhoneNumber);
  const label = showNumber
    ? t('support.callNumber', { phoneNumber: formatPhoneNumber(supportPhoneNumber) })
    : t('support.call');

  return iconOnly ? (
    <IconButton icon="call" accessibilityLabel={label} onPress={callSupport} />
  ) : (
    <Button icon="call" label={label} variant={variant} onPress={callSupport} {...props} />
  );
}
