import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRole } from '../../src/hooks/useSession';
import { TenantHomeScreen } from '../screens/home/TenantHomeScreen';
import { LaterScreen } from './laterScreens';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';

const Tabs = createBottomTabNavigator();

function TabScreen(props) {
  const role = useRole();
  if (props.route.name !== 'Home') return <LaterScreen tab {...props} />;
  return role === 'tenant' ? (
    <TenantHomeScreen {...props} />
  ) : (
    <LaterScreen tab name="LandlordHome" {...props} />
  );
}

export function TabNavigator() {
  const role = useRole();
  return (
    <Tabs.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS_BY_ROLE[role].map((name) => (
        <Tabs.Screen key={name} name={name} navigationKey={role} component={TabScreen} />
      ))}
    </Tabs.Navigator>
  );
}
