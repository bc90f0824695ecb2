import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { BudgetsScreen } from '../screens/categories/BudgetsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import type { TabParameters } from '../types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParameters>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Accounts" component={AccountsScreen} />
      <Tabs.Screen name="Analysis" component={AnalysisScreen} />
      <Tabs.Screen name="Budgets" component={BudgetsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
