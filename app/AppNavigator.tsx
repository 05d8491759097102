import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigationAction, Router } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { closeSubScreensOnTab, type TabState } from '@/lib/navigation/route-history';
import type { Routes } from '@/lib/navigation/routes';

import { ScreenFrame } from './ScreenFrame';
import { AddPrinterScreen } from './screens/AddPrinterScreen';
import { AuditScreen } from './screens/AuditScreen';
import { CompareScreen } from './screens/CompareScreen';
import { CompletedJobScreen } from './screens/CompletedJobScreen';
import { DashboardScreen } from './screens/DashboardScreen';
import { EventLogScreen } from './screens/EventLogScreen';
import { JobScreen } from './screens/JobScreen';
import { JobsScreen } from './screens/JobsScreen';
import { JobSubsetScreen } from './screens/JobSubsetScreen';
import { ReportScreen } from './screens/ReportScreen';
import { SettingsPageScreen } from './screens/SettingsPageScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { StorageProblemsScreen } from './screens/StorageProblemsScreen';
import { VitalsFormScreen } from './screens/VitalsFormScreen';
import { WatchReviewScreen } from './screens/WatchReviewScreen';
import { TabBar } from './TabBar';

// `ScreenFrame` already hides the other screens, and native screens would deepen every render.
enableScreens(false);

const Tab = createBottomTabNavigator<Routes>();

function extendRouter<State extends TabState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      return nextState?.stale === false ? closeSubScreensOnTab(nextState) : nextState;
    },
  };
}

export function AppNavigator(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={extendRouter}
      // The root view draws the background once, for all of the stacked screens.
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: 'transparent' } }}
      screenLayout={({ route, children }) => <ScreenFrame route={route}>{children}</ScreenFrame>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Job" component={JobScreen} />
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
      <Tab.Screen name="Report" component={ReportScreen} />
      <Tab.Screen name="EventLog" component={EventLogScreen} />
      <Tab.Screen name="CompletedJob" component={CompletedJobScreen} />
      <Tab.Screen name="VitalsForm" component={VitalsFormScreen} />
      <Tab.Screen name="Audit" component={AuditScreen} />
      <Tab.Screen name="JobSubset" component={JobSubsetScreen} />
      <Tab.Screen name="Compare" component={CompareScreen} />
      <Tab.Screen name="SettingsPage" component={SettingsPageScreen} />
      <Tab.Screen name="AddPrinter" component={AddPrinterScreen} />
      <Tab.Screen name="WatchReview" component={WatchReviewScreen} />
      <Tab.Screen name="StorageProblems" component={StorageProblemsScreen} />
    </Tab.Navigator>
  );
}
