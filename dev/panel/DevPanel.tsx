import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/primitives/form/Button';
import { PressProvider } from '@/components/primitives/form/PressProvider';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { ThemeScope } from '@/components/primitives/layout/ThemeScope';

import type { DevServices } from '../dev-services';
import { AlertControls } from './AlertControls';
import { PrinterControls } from './PrinterControls';
import { StorageControls } from './StorageControls';
import { WatchControls } from './WatchControls';

interface DevPanelProps {
  services: DevServices;
  /** Remounts the app, so that it reads storage again. */
  onRelaunch: () => void;
  onClose: () => void;
}

export function DevPanel({ services, onRelaunch, onClose }: DevPanelProps): ReactElement {
  return (
    <PressProvider haptics={services.haptics}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeScope scheme="dark">
            <SafeAreaView style={{ flex: 1 }}>
              <ScreenHeader title="Dev tools">
                <Button label="Close developer tools" icon="close" isIconOnly onPress={onClose} />
              </ScreenHeader>
              <ScrollColumn>
                <WatchControls services={services} />
                <StorageControls services={services} onRelaunch={onRelaunch} />
                <PrinterControls services={services} />
                <AlertControls services={services} />
              </ScrollColumn>
            </SafeAreaView>
          </ThemeScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PressProvider>
  );
}
