import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { formatCardLabel } from '@/shared/format/card-name';
import { useFormatters } from '@/shared/format/use-formatters';
import type { IconName } from '@/shared/theme/icon-name';
import type { Tone } from '@/shared/theme/tokens';
import { IconCircle } from '@/shared/ui/icon-circle';
import { Skeleton } from '@/shared/ui/skeleton';
import { Text } from '@/shared/ui/text';

import type { Alert } from './alert-queries';
import { useAlertDescription } from './use-alert-description';

const HEADING_CLASS = 'items-center gap-1.5 px-2 pb-2';

/** In a shorter window the icon would push the purchase behind the answer buttons. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 700;

interface Heading {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

const REPORTED_STYLES = {
  frozen: { icon: 'snow', tone: 'frozen' },
  active: { icon: 'flag', tone: 'danger' },
  closed: { icon: 'lock-closed', tone: 'muted' },
} as const;

function useHeading(alert: Alert): Heading {
  const { t } = useTranslation('alerts', { keyPrefix: 'review' });
  const { formatMoney } = useFormatters();
  const { kind, icon, tone, title } = useAlertDescription(alert);
  const { response, transaction, details } = alert;

  if (response === 'notMine') {
    const { status } = alert.card;
    return {
      ...REPORTED_STYLES[status],
      title: t(`reported.${status}Title`),
      message: t(`reported.${status}Message`),
    };
  }
  if (response === 'mine') {
    const isDeclined = transaction?.status === 'declined';
    return {
      icon: 'checkmark-circle',
      tone: 'accent',
      title: t('confirmed.title'),
      message: t(isDeclined ? 'confirmed.declinedMessage' : 'confirmed.message'),
    };
  }

  const remainingCents = details.limit ? details.limit.limitCents - details.limit.usedCents : 0;
  const messageKey = kind === 'suspicious' && !transaction ? 'activity' : kind;
  return {
    icon,
    tone,
    title: kind === 'purchase' ? t('question') : title,
    message: t(`messages.${messageKey}`, { amount: formatMoney(remainingCents) }),
  };
}

/** What happened; after an answer, what the answer did. */
export function ReviewHeading({ alert }: { alert: Alert }): ReactElement {
  const { icon, tone, title, message } = useHeading(alert);
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <View className={HEADING_CLASS}>
      {hasIcon ? (
        <View className="pb-2">
          <IconCircle icon={icon} tone={tone} size="lg" />
        </View>
      ) : null}
      <Text variant="overline" className="text-center">
        {formatCardLabel(alert.card)}
      </Text>
      <Text variant="largeTitle" role="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

export function ReviewSkeleton(): ReactElement {
  return (
    <>
      <View className={HEADING_CLASS}>
        <Skeleton className="mb-2 h-[72px] w-[72px] rounded-full" />
        <Skeleton className="my-0.5 h-2.5 w-24 rounded-full" />
        <Skeleton className="my-1.5 h-6 w-48 rounded-full" />
        <Skeleton className="mb-1 h-3 w-64 rounded-full" />
      </View>
      <Skeleton className="h-60 rounded-card" />
    </>
  );
}
