import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { TabParamList } from '@/shared/routes/routes';
import type { IconName } from '@/shared/theme/icon-name';
import { durations, typeScale } from '@/shared/theme/tokens';
import { playHaptic } from '@/shared/ui/haptics';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';

type TabName = keyof TabParamList;

const TAB_ICONS = {
  Cards: 'card',
  Transactions: 'receipt',
  Insights: 'pie-chart',
  Settings: 'settings',
} as const satisfies Record<TabName, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab(key: string, name: string, isSelected: boolean): void {
    // A press on the selected tab still emits `tabPress`, which `useScrollToTop` listens to.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      playHaptic('selection');
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <TabIndicator index={state.index} tabCount={state.routes.length} />
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as TabName}
          isSelected={index === state.index}
          onPress={() => selectTab(key, name, index === state.index)}
        />
      ))}
    </View>
  );
}

function TabIndicator({ index, tabCount }: { index: number; tabCount: number }): ReactElement {
  const tabWidth = useWindowDimensions().width / tabCount;
  const slideStyle = useAnimatedStyle(() => {
    const timing = { duration: durations.normal, easing: Easing.out(Easing.cubic) };
    return { transform: [{ translateX: withTiming(index * tabWidth, timing) }] };
  });
  return (
    <Animated.View
      style={[{ position: 'absolute', top: -1, width: tabWidth, alignItems: 'center' }, slideStyle]}
    >
      <View className="h-[3px] w-8 rounded-b-full bg-accent" />
    </Animated.View>
  );
}

type TabProps = { name: TabName; isSelected: boolean; onPress(): void };

function Tab({ name, isSelected, onPress }: TabProps): ReactElement {
  const { t } = useTranslation('navigation');
  const label = t(`tabs.${name}`);
  const tone = isSelected ? 'accent' : 'muted';
  const { fontSize, lineHeight } = typeScale.xs;

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={label}
      // As in the system's tab bar, labels keep their size, and a long press shows them enlarged.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="h-14 flex-1 items-center justify-center gap-0.5 pt-1.5 active:opacity-60"
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={23}
        tone={tone}
      />
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
