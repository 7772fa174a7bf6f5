import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { Text } from '@/shared/ui/text';

/** Mail takes a moment to arrive, and a new code would replace the one on its way. */
export const RESEND_DELAY_MS = 30_000;

const MS_PER_SECOND = 1000;

type ResendCodeButtonProps = {
  /** When the latest code was sent, in epoch milliseconds. */
  sentAt: number;
  loading: boolean;
  onPress(): void;
};

export function ResendCodeButton({ sentAt, ...buttonProps }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  // The clock is read at each tick, since timers pause while the user is in the mail app.
  const [now, setNow] = useState(sentAt);
  const seconds = Math.ceil((RESEND_DELAY_MS - Math.max(0, now - sentAt)) / MS_PER_SECOND);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const interval = setInterval(() => setNow(Date.now()), MS_PER_SECOND);
    return () => clearInterval(interval);
  }, [isWaiting]);

  return isWaiting ? (
    <Text variant="footnote" tabular className="py-3 text-center">
      {t('verifyCode.resendCountdown', { seconds })}
    </Text>
  ) : (
    <Button variant="text" size="sm" label={t('verifyCode.resend')} {...buttonProps} />
  );
}
