import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FLOW_SCREENS, TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

/** Each screen renders its own `ScreenHeader`. */
const screenOptions = { headerShown: false };

/** Every tab can push every tab screen, so drilling down never switches tabs. */
function createTabStack(initialRouteName: keyof typeof TAB_SCREENS) {
  return createNativeStackNavigator({ initialRouteName, screenOptions, screens: TAB_SCREENS });
}

const Tabs = createBottomTabNavigator({
  screenOptions,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    TroopTab: createTabStack('TroopOverview'),
    ScoutsTab: createTabStack('ScoutList'),
    BadgesTab: createTabStack('BadgeCatalogue'),
    ReportsTab: createTabStack('ReportMenu'),
    SettingsTab: createTabStack('Settings'),
  },
});

export const RootStack = createNativeStackNavigator({
  screenOptions,
  screens: { Tabs, ...FLOW_SCREENS },
});
