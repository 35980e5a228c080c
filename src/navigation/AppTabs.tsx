import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar } from './TabBar';
import { TABS, type TabName } from './tabs';
import { TabStack } from './TabStack';

type Props = { initialTabName: TabName };

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function AppTabs({ initialTabName }: Props): ReactElement {
  return (
    <Tab.Navigator
      initialRouteName={initialTabName}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {(Object.keys(TABS) as TabName[]).map(name => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  );
}
