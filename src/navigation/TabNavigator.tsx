import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { FormerTeamDialog } from '../components/team/FormerTeamDialog';
import { InvitationPrompt } from '../components/team/InvitationPrompt';
import { useIsContractor } from '../hooks/useIsContractor';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { ClientsScreen } from '../screens/Clients/ClientsScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { OrdersScreen } from '../screens/Orders/OrdersScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  const isContractor = useIsContractor();
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Home" component={HomeScreen} />
        {isContractor && <Tab.Screen name="Clients" component={ClientsScreen} />}
        <Tab.Screen name="Orders" component={OrdersScreen} />
        <Tab.Screen name="Account" component={AccountScreen} />
      </Tab.Navigator>
      <FormerTeamDialog nextPrompt={<InvitationPrompt />} />
    </>
  );
}
