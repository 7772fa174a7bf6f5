import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDestinationName } from '@/shared/destinations/destinations';
import { countDaysBetween } from '@/shared/format/calendar-date';
import { joinDetails } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import type { IconName } from '@/shared/theme/icon-name';
import type { Tone } from '@/shared/theme/tokens';
import { Badge } from '@/shared/ui/badge';
import { Icon } from '@/shared/ui/icon';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ROW_CLASS, RowContent } from '@/shared/ui/list-row';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { Skeleton } from '@/shared/ui/skeleton';
import { PressableSurface, Surface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';

import { isNoticeOpen, type TravelNotice } from './travel-queries';

const STATUS_STYLES: Record<TravelNotice['status'], { icon: IconName; tone: Tone }> = {
  active: { icon: 'checkmark-circle', tone: 'accent' },
  scheduled: { icon: 'time', tone: 'foreground' },
  ended: { icon: 'flag', tone: 'muted' },
  cancelled: { icon: 'close-circle', tone: 'muted' },
};

export function TravelNoticeTileSkeleton(): ReactElement {
  return (
    <Surface>
      <View className={ROW_CLASS}>
        <Skeleton className="h-10 w-10 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3 w-1/3 rounded-full" />
          <Skeleton className="h-2.5 w-1/2 rounded-full" />
        </View>
      </View>
      <Skeleton className="mx-4 mb-4 h-6 w-24 rounded-full" />
    </Surface>
  );
}

interface TravelNoticeTileProps {
  notice: TravelNotice;
  /** Absent for a notice that cannot be edited. */
  onPress?: () => void;
}

export function TravelNoticeTile({ notice, onPress }: TravelNoticeTileProps): ReactElement {
  const { destinations, startDate, endDate, note, source, status } = notice;
  const { t } = useTranslation('travel');
  const { formatDateRange, formatList, getToday } = useFormatters();
  const getName = useDestinationName();
  const isOpen = isNoticeOpen(notice);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  // Clamped, because `status` may come from a cached response.
  const dayNumber = Math.min(Math.max(countDaysBetween(startDate, getToday()) + 1, 1), dayCount);
  const countdownDayCount = Math.max(countDaysBetween(getToday(), startDate), 1);

  const title = formatList(destinations.map(getName));
  const dates = joinDetails(formatDateRange(notice), t('dayCount', { count: dayCount }));
  const statusText = t(`statuses.${status}`);
  const timing =
    status === 'active'
      ? t('progress', { dayNumber, dayCount })
      : status === 'scheduled' && t('countdown', { count: countdownDayCount });
  const details = timing || (source === 'issuer' ? t('filedByIssuer') : '');
  const label = [title, dates, statusText, details, note].filter(Boolean).join(', ');

  const content = (
    <>
      <View className={ROW_CLASS}>
        <RowContent
          title={title}
          subtitle={dates}
          leading={<IconCircle icon="airplane" tone={isOpen ? 'accent' : 'muted'} />}
        />
        {onPress ? <Icon name="chevron-forward" size={18} tone="muted" /> : null}
      </View>
      <View className="gap-3 px-4 pb-4">
        {note ? <Text variant="footnote">{note}</Text> : null}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Badge label={statusText} {...STATUS_STYLES[status]} />
          {details ? <Text variant="footnote">{details}</Text> : null}
        </View>
        {status === 'active' ? (
          <ProgressBar ratio={dayNumber / dayCount} height={6} accessibilityLabel={details} />
        ) : null}
      </View>
    </>
  );

  const tone = status === 'active' ? 'accent' : undefined;
  return onPress ? (
    <PressableSurface tone={tone} accessibilityLabel={label} onPress={onPress}>
      {content}
    </PressableSurface>
  ) : (
    <Surface tone={tone}>
      <View accessible accessibilityLabel={label}>
        {content}
      </View>
    </Surface>
  );
}
