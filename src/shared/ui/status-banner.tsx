import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/shared/theme/icon-name';

import { Icon } from './icon';
import { Surface } from './surface';
import { Text } from './text';
import { MIN_WIDE_ROW_WIDTH, useStackedLayout } from './use-stacked-layout';

interface StatusBannerProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** A warning about the whole screen's data. `children` is one icon button. */
export function StatusBanner({ icon, title, message, children }: StatusBannerProps): ReactElement {
  const isNarrow = useStackedLayout(MIN_WIDE_ROW_WIDTH);
  return (
    <Surface tone="warning" className="flex-row items-center gap-3 py-2.5 pl-4 pr-2.5">
      <View className="absolute inset-0 bg-warning/5" />
      {isNarrow ? null : <Icon name={icon} tone="warning" />}
      <View accessible role="alert" className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="footnote">{message}</Text>
      </View>
      {children}
    </Surface>
  );
}
