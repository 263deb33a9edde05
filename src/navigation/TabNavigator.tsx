import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ToolkitScreen } from '../features/estimator/screens/ToolkitScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { ProjectListScreen } from '../features/projects/screens/ProjectListScreen';
import { QuoteListScreen } from '../features/quotes/screens/QuoteListScreen';
import { MoreScreen } from '../features/settings/screens/MoreScreen';
import type { TabParams } from './params/tabs';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <TabBar
      selectedName={state.routeNames[state.index]}
      onSelect={name => navigation.navigate(name)}
    />
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Projects" component={ProjectListScreen} />
      <Tab.Screen name="Quotes" component={QuoteListScreen} />
      <Tab.Screen name="Toolkit" component={ToolkitScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
