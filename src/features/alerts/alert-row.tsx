import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatters } from '@/shared/format/use-formatters';
import { Badge } from '@/shared/ui/badge';
import { IconCircle } from '@/shared/ui/icon-circle';
import { Text } from '@/shared/ui/text';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';
import { useViolationText } from '@/shared/violations/use-violation-text';

import type { Alert } from './alert-queries';
import { isAwaitingAnswer, useAlertDescription } from './use-alert-description';

const BADGE_STYLES = {
  needsAnswer: { icon: 'help-circle', tone: 'warning' },
  mine: { icon: 'checkmark-circle', tone: 'muted' },
  notMine: { icon: 'flag', tone: 'danger' },
} as const;

function getBadgeName(alert: Alert): keyof typeof BADGE_STYLES | undefined {
  if (alert.response !== 'none') return alert.response;
  return isAwaitingAnswer(alert) ? 'needsAnswer' : undefined;
}

export function AlertRow({ alert, onPress }: { alert: Alert; onPress(): void }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatTime } = useFormatters();
  const isStacked = useStackedLayout();
  const { icon, tone, title, summary } = useAlertDescription(alert);
  const getViolationText = useViolationText();
  const [violation] = alert.details.violations;
  const reason = violation && getViolationText(violation).title;
  const time = formatTime(alert.createdAt);
  const badgeName = getBadgeName(alert);
  const badgeLabel = badgeName && t(`inbox.${badgeName}`);
  const labelParts = [!alert.read && t('inbox.unread'), title, summary, reason, badgeLabel, time];

  return (
    <Pressable
      role="button"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 px-4 py-3 active:bg-foreground/5"
    >
      {isStacked ? null : <IconCircle icon={icon} tone={tone} />}
      <View className="flex-1 justify-center">
        <View className="flex-row items-start gap-2">
          <Text variant="headline" weight={alert.read ? 'medium' : 'bold'} className="flex-1">
            {title}
          </Text>
          <View className="min-h-5 flex-row items-center gap-1.5">
            {isStacked ? null : (
              <Text variant="footnote" tabular>
                {time}
              </Text>
            )}
            {alert.read ? null : <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
          </View>
        </View>
        <Text variant="footnote" tone={alert.read ? 'muted' : 'foreground'}>
          {summary}
        </Text>
        {reason ? <Text variant="footnote">{reason}</Text> : null}
        {isStacked ? <Text variant="footnote">{time}</Text> : null}
        {badgeName && badgeLabel ? (
          <View className="pt-2">
            <Badge label={badgeLabel} {...BADGE_STYLES[badgeName]} />
          </View>
        ) : null}
      </View>
    </Pressable>
  );
}
