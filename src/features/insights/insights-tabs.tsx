import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import {
  type RefreshHandler,
  useBottomInset,
  useRefreshControl,
} from '@/shared/ui/use-screen-scroll';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

import { CategoryTab } from './category-tab';
import { LocationTab } from './location-tab';
import { TrendTab } from './trend-tab';
import type { InsightGrouping, InsightsState } from './use-insights';

const Tabs = createBottomTabNavigator<Record<InsightGrouping, undefined>>();

const TABS = [
  { name: 'category', Content: CategoryTab },
  { name: 'location', Content: LocationTab },
  { name: 'month', Content: TrendTab },
] as const;

interface TabSegmentsProps {
  name: string;
  onChange: (name: InsightGrouping) => void;
}

function TabSegments({ name, onChange }: TabSegmentsProps): ReactElement {
  const { t } = useTranslation('insights');
  return (
    <SegmentedControl
      role="tab"
      accessibilityLabel={t('tabs.label')}
      segments={TABS.map((tab) => ({ value: tab.name, label: t(`tabs.${tab.name}`) }))}
      value={name as InsightGrouping}
      onChange={onChange}
    />
  );
}

function renderPinnedTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <View className="px-5 pb-3">
      <TabSegments name={state.routeNames[state.index]!} onChange={navigation.navigate} />
    </View>
  );
}

interface TabPageProps extends PropsWithChildren {
  bottomInset: number;
  onRefresh: RefreshHandler;
}

function TabPage({ bottomInset, onRefresh, children }: TabPageProps): ReactElement {
  return (
    <ScrollView
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing.gap,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.gutter + bottomInset,
      }}
    >
      {children}
    </ScrollView>
  );
}

interface InsightsTabsProps {
  state: InsightsState;
  /** Scrolls at the top of each tab. */
  cardSelector?: ReactNode;
}

/** The body of a screen with `scrollable={false}`. */
export function InsightsTabs({ state, cardSelector }: InsightsTabsProps): ReactElement {
  // Read here: inside the navigator, the hook would take its bar for one at the bottom.
  const bottomInset = useBottomInset();
  // At large font scales the segments stack, and pinned they would leave no room for a chart.
  const isTabBarInline = useStackedLayout();
  return (
    <View className="-mx-5 flex-1">
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => (isTabBarInline ? null : renderPinnedTabBar(props))}
      >
        {TABS.map(({ name, Content }) => (
          <Tabs.Screen key={name} name={name}>
            {({ navigation }) => (
              <TabPage bottomInset={bottomInset} onRefresh={state.refetchAll}>
                {isTabBarInline ? <TabSegments name={name} onChange={navigation.navigate} /> : null}
                {cardSelector ? <View className="-my-1 items-center">{cardSelector}</View> : null}
                <Content state={state} />
              </TabPage>
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </View>
  );
}
