import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { Routes } from '@/lib/navigation/routes';

import { ScreenFrame } from './ScreenFrame';
import { AddPrinterScreen } from './screens/AddPrinterScreen';
import { AuditScreen } from './screens/AuditScreen';
import { CompletedJobScreen } from './screens/CompletedJobScreen';
import { DashboardScreen } from './screens/DashboardScreen';
import { EventLogScreen } from './screens/EventLogScreen';
import { JobScreen } from './screens/JobScreen';
import { JobsScreen } from './screens/JobsScreen';
import { ReportScreen } from './screens/ReportScreen';
import { SettingsPageScreen } from './screens/SettingsPageScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { StorageProblemsScreen } from './screens/StorageProblemsScreen';
import { VitalsFormScreen } from './screens/VitalsFormScreen';
import { WatchReviewScreen } from './screens/WatchReviewScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<Routes>();

export function AppNavigator(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenFrame routeKey={route.key}>{children}</ScreenFrame>
      )}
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
      <Tab.Screen name="SettingsPage" component={SettingsPageScreen} />
      <Tab.Screen name="AddPrinter" component={AddPrinterScreen} />
      <Tab.Screen name="WatchReview" component={WatchReviewScreen} />
      <Tab.Screen name="StorageProblems" component={StorageProblemsScreen} />
    </Tab.Navigator>
  );
}
