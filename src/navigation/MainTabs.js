import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import ProjectEffects from '../components/app/ProjectEffects.js';
import { useSession } from '../context/SessionContext.js';
import DirectorHomeScreen from '../screens/DirectorHomeScreen.js';
import LeadListScreen from '../screens/LeadListScreen.js';
import LiveMapScreen from '../screens/LiveMapScreen.js';
import ManagerHomeScreen from '../screens/ManagerHomeScreen.js';
import PerformanceScreen from '../screens/PerformanceScreen.js';
import ProfileScreen from '../screens/ProfileScreen.js';
import ProspectorHomeScreen from '../screens/ProspectorHomeScreen.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();

const HOME_SCREENS = {
  prospector: ProspectorHomeScreen,
  manager: ManagerHomeScreen,
  director: DirectorHomeScreen,
};
const ICON_NAMES = {
  Home: 'home-outline',
  Map: 'map-outline',
  Leads: 'people-outline',
  Performance: 'podium-outline',
  Profile: 'person-outline',
};

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export default function MainTabs() {
  const { t } = useTranslation();
  const { role } = useSession().profile;

  function getScreenOptions({ route }) {
    return {
      headerShown: false,
      title: t(`tabs.${route.name}`),
      tabBarIconName: ICON_NAMES[route.name],
    };
  }

  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={getScreenOptions}>
        <Tab.Screen name="Home" component={HOME_SCREENS[role]} />
        {role === 'prospector' ? null : <Tab.Screen name="Map" component={LiveMapScreen} />}
        <Tab.Screen name="Leads" component={LeadListScreen} />
        <Tab.Screen name="Performance" component={PerformanceScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <ProjectEffects />
    </>
  );
}
