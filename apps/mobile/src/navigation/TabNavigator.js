import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FEATURES } from './features';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const TABS = FEATURES.flatMap(({ tab }) => tab ?? []);

function renderTabBar(props) {
  return <TabBar {...props} tabs={TABS} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
