import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { TabParamList } from './routes';
import { TabStack } from './stacks/TabStack';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, firstScreen }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabStack firstScreen={firstScreen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
