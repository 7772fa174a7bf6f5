import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CardsScreen } from '@/screens/cards/cards-screen';
import { InsightsScreen } from '@/screens/insights/insights-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { TransactionsScreen } from '@/screens/transactions/transactions-screen';
import type { TabParamList } from '@/shared/routes/routes';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Cards" component={CardsScreen} />
      <Tabs.Screen name="Transactions" component={TransactionsScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
