import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/shared/theme/color';
import type { IconName } from '@/shared/theme/icon-name';
import type { Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { Icon } from './icon';
import { Surface } from './surface';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useStackedLayout } from './use-stacked-layout';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  foreground: 'information-circle',
  muted: 'information-circle',
  accent: 'checkmark-circle',
  frozen: 'snow',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** An inline message. `children` are its actions. A `danger` notice is announced as an alert. */
export function Notice({
  tone = 'muted',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useStackedLayout();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? (title ?? message) : undefined);

  return (
    <Surface tone={tone} className="gap-3 p-4">
      {tone === 'muted' ? null : (
        <View
          className="absolute inset-0"
          style={{ backgroundColor: applyOpacity(colors[tone], 0.05) }}
        />
      )}
      <View accessible role={isAlert ? 'alert' : undefined} className="flex-row gap-2.5">
        {isStacked ? null : <Icon name={icon} size={19} tone={tone} />}
        <View className="flex-1 gap-0.5">
          {title ? <Text variant="headline">{title}</Text> : null}
          {message ? (
            <Text variant="footnote" tone={title ? 'muted' : 'foreground'}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Surface>
  );
}
