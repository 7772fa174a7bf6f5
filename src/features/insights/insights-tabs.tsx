import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import {
  type RefreshHandler,
  useBottomInset,
  useRefreshControl,
} from '@/shared/ui/use-screen-scroll';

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

function SegmentedTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('insights');
  return (
    <View className="px-5 pb-3">
      <SegmentedControl
        role="tab"
        accessibilityLabel={t('tabs.label')}
        segments={TABS.map(({ name }) => ({ value: name, label: t(`tabs.${name}`) }))}
        value={state.routeNames[state.index] ?? TABS[0].name}
        onChange={(name) => navigation.navigate(name)}
      />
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

/** The body of a screen with `scrollable={false}`. */
export function InsightsTabs({ state }: { state: InsightsState }): ReactElement {
  // Read here: inside the navigator, the hook would take its bar for one at the bottom.
  const bottomInset = useBottomInset();
  return (
    <View className="-mx-5 flex-1">
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => <SegmentedTabBar {...props} />}
      >
        {TABS.map(({ name, Content }) => (
          <Tabs.Screen key={name} name={name}>
            {() => (
              <TabPage bottomInset={bottomInset} onRefresh={state.refetchAll}>
                <Content state={state} />
              </TabPage>
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </View>
  );
}
