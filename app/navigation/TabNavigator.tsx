import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactNode } from 'react';

import { TabBar } from '../../src/components/ui/TabBar';
import { useNotificationSync } from '../../src/hooks/useNotificationSync';
import { ActivityScreen } from '../screens/ActivityScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { GroupsScreen } from '../screens/GroupsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import type { RootScreenProps, TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>): ReactNode {
  const openChat = useCallback(() => navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true }), [navigation]);
  useNotificationSync(openChat);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} />
      <Tab.Screen name="Chat" component={ChatScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
    </Tab.Navigator>
  );
}
