import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/shared/theme/icon-name';
import { Icon } from '@/shared/ui/icon';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import type { SettingSummary } from '@/shared/ui/setting-summary';
import { Skeleton } from '@/shared/ui/skeleton';
import { PressableSurface, RowGroup, Surface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

export interface SummaryEntry {
  icon: IconName;
  title: string;
  summary: SettingSummary | undefined;
  /** Says what the entry is for while `summary` is unavailable. */
  description: string;
  onPress: () => void;
}

const SKELETON_ENTRY_COUNT = 4;

export function SummaryGridSkeleton(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Array.from({ length: SKELETON_ENTRY_COUNT }, (_, index) => (
        <Surface key={index} className="grow basis-2/5 gap-2.5 p-4">
          <Skeleton className="mb-1 h-8 w-8 rounded-full" />
          <Skeleton className="h-3.5 w-1/2 rounded-full" />
          <Skeleton className="h-2.5 w-4/5 rounded-full" />
        </Surface>
      ))}
    </View>
  );
}

/** Entries to a card's settings in two columns, or as rows at large font scales. */
export function SummaryGrid({ entries }: { entries: SummaryEntry[] }): ReactElement {
  const isStacked = useStackedLayout();
  if (isStacked) {
    return (
      <RowGroup>
        {entries.map(({ title, summary, description, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={summary?.text ?? description}
            subtitleTone={summary?.tone}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      {entries.map(({ icon, title, summary, description, onPress }) => (
        <PressableSurface
          key={title}
          accessibilityLabel={`${title}, ${summary?.text ?? description}`}
          onPress={onPress}
          className="grow basis-2/5 p-4"
        >
          <View className="mb-2.5 flex-row items-center justify-between">
            <IconCircle icon={icon} size="sm" />
            <Icon name="chevron-forward" size={16} tone="muted" />
          </View>
          <Text variant="headline">{title}</Text>
          <Text variant="footnote" tone={summary?.tone}>
            {summary?.text ?? description}
          </Text>
        </PressableSurface>
      ))}
    </View>
  );
}
