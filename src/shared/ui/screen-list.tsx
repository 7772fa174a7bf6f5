import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

import { useBottomInset, useRefreshControl, type RefreshHandler } from './use-screen-scroll';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
}

/** A virtualized list for a screen with `scrollable={false}`. */
export function ScreenList<Item>({ onRefresh, ...props }: ScreenListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    // The list spans the screen's gutter, so that its scroll indicator is at the edge.
    <View className="-mx-5 flex-1">
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // New items arrive at the top, where they must be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{
          // Lets an empty state center itself, as it does on a screen without a list.
          flexGrow: props.data?.length ? 0 : 1,
          paddingHorizontal: spacing.gutter,
          paddingBottom: spacing.gutter + bottomInset,
        }}
        {...props}
      />
    </View>
  );
}
