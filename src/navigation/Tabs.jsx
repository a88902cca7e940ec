import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabPill } from '../components/TabPill';
import { ROUTES } from '../constants/routes.constants';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { ReplaysScreen } from '../screens/Replays/ReplaysScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StatsScreen } from '../screens/Stats/StatsScreen';
import { WorkoutsScreen } from '../screens/Workouts/WorkoutsScreen';

const Tab = createBottomTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabPill {...props} />}
    >
      <Tab.Screen name={ROUTES.home} component={HomeScreen} />
      <Tab.Screen name={ROUTES.workouts} component={WorkoutsScreen} />
      <Tab.Screen name={ROUTES.replays} component={ReplaysScreen} />
      <Tab.Screen name={ROUTES.stats} component={StatsScreen} />
      <Tab.Screen name={ROUTES.settings} component={SettingsScreen} />
    </Tab.Navigator>
  );
}
