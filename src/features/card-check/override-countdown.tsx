import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { Text } from '@/shared/ui/text';
import { useAnnouncement } from '@/shared/ui/use-announcement';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { type Override, useCancelOverride } from './override-queries';
import { useElapsedSeconds } from './use-elapsed-seconds';

const OVERRIDE_DURATION_SECONDS = 15 * 60;

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface OverrideCountdownProps {
  override: Override;
  /** When `override.remainingSeconds` was received, in epoch milliseconds. */
  receivedAt: number;
  merchantName: string;
  /** Shown once the time is up. */
  expiredContent: ReactElement;
}

export function OverrideCountdown({
  override,
  receivedAt,
  merchantName,
  expiredContent,
}: OverrideCountdownProps): ReactElement {
  const { t } = useTranslation('cardCheck');
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const cancellation = useCancelOverride();
  const remainingSeconds = override.remainingSeconds - useElapsedSeconds(receivedAt);
  useAnnouncement(t('override.active'));
  if (remainingSeconds <= 0) return expiredContent;

  const remainingText = t('override.remaining', { time: formatCountdown(remainingSeconds) });
  return (
    <Notice
      tone="accent"
      title={t('override.active')}
      message={t('override.terms', {
        merchant: merchantName,
        amount: formatMoney(override.maxAmountCents),
      })}
    >
      <View className="gap-2">
        <Text aria-hidden variant="heading" tone="accent" tabular>
          {remainingText}
        </Text>
        <ProgressBar
          ratio={remainingSeconds / OVERRIDE_DURATION_SECONDS}
          accessibilityLabel={remainingText}
        />
      </View>
      <Button
        variant="secondary"
        label={t('override.cancel')}
        loading={cancellation.isPending}
        disabled={!isOnline}
        onPress={() => cancellation.mutate(override.id)}
      />
    </Notice>
  );
}
