import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {SCREENS} from '@constants/screens';
import AssignedScreen from '@screens/tabs/AssignedScreen';
import CompletedScreen from '@screens/tabs/CompletedScreen';
import RecentScreen from '@screens/tabs/RecentScreen';

import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tab.Screen name={SCREENS.assigned} component={AssignedScreen} />
    <Tab.Screen name={SCREENS.completed} component={CompletedScreen} />
    <Tab.Screen name={SCREENS.recent} component={RecentScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
