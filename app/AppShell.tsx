import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OnSceneAlerts } from '@/components/features/alerts/OnSceneAlerts';
import { EventDraftRestorer } from '@/components/features/events/EventDraftRestorer';
import { useWriteFailureToast } from '@/components/features/storage/use-write-failure-toast';
import { ConfirmationProvider } from '@/components/primitives/feedback/ConfirmationProvider';
import { ErrorBoundary } from '@/components/primitives/feedback/ErrorBoundary';
import { SheetHost } from '@/components/primitives/feedback/SheetHost';
import { ToastHost } from '@/components/primitives/feedback/ToastHost';
import { ThemeScope } from '@/components/primitives/layout/ThemeScope';
import { useActiveJobId } from '@/hooks/use-job';

import { AppNavigator } from './AppNavigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { useAppLifecycle } from './use-app-lifecycle';
import { useColorSchemeSetting } from './use-color-scheme-setting';

export function AppShell(): ReactElement {
  const scheme = useColorSchemeSetting();
  const { bottom } = useSafeAreaInsets();
  const hasActiveJob = useActiveJobId() !== null;
  useAppLifecycle();
  useWriteFailureToast();
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ConfirmationProvider>
        <ToastHost isPersistent={hasActiveJob}>
          <ErrorBoundary
            renderFallback={({ reset }) => (
              <View className="flex-1" style={{ paddingBottom: bottom }}>
                <RecoveryScreen onContinue={reset} />
              </View>
            )}
          >
            <NavigationContainer documentTitle={{ enabled: false }}>
              <SheetHost>
                <AppNavigator />
                <EventDraftRestorer />
              </SheetHost>
              <OnSceneAlerts />
            </NavigationContainer>
          </ErrorBoundary>
        </ToastHost>
      </ConfirmationProvider>
    </ThemeScope>
  );
}
