import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { PreloadBoundary } from './PreloadBoundary';
import { extendStackRouter } from './preloadRouter';
import { FLOW_SCREENS, TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

/** Each screen renders its own `ScreenHeader`. */
const screenOptions = { headerShown: false };

/** The key remounts a screen whose params change, so it never keeps another record's state. */
function renderScreen({ route, children }: PropsWithChildren<{ route: { params?: object } }>) {
  return <PreloadBoundary key={JSON.stringify(route.params)}>{children}</PreloadBoundary>;
}

/** Every tab can push every tab screen, so drilling down never switches tabs. */
function createTabStack(initialRouteName: keyof typeof TAB_SCREENS) {
  return createNativeStackNavigator({
    initialRouteName,
    screenOptions,
    screenLayout: renderScreen,
    UNSTABLE_router: extendStackRouter,
    screens: TAB_SCREENS,
  });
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
  UNSTABLE_router: extendStackRouter,
  screens: { Tabs },
  groups: { Flows: { screenLayout: renderScreen, screens: FLOW_SCREENS } },
});
