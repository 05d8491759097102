import '@/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PressProvider } from '@/components/primitives/form/PressProvider';
import { AppContext } from '@/hooks/use-app';
import { ClockContext } from '@/hooks/use-clock';
import { FONT_ASSETS } from '@/lib/design/fonts';
import type { Services } from '@/lib/services/services';
import { createStores } from '@/lib/stores/create-stores';

import { AppShell } from './AppShell';

// The splash stays until stored state has loaded, so Start Job never flashes over an active job.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Provides the system bar insets. The default reads them from the device. */
  SafeArea?: ComponentType<{ children: ReactNode }>;
}

function DeviceSafeArea({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}

export function App({ services, SafeArea = DeviceSafeArea }: AppProps): ReactElement | null {
  const context = useMemo(() => ({ services, stores: createStores(services) }), [services]);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void context.stores.loadStores().then(() => setAreStoresLoaded(true));
  }, [context]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={context}>
      <PressProvider haptics={services.haptics}>
        <ClockContext value={context.stores.clock}>
          <GestureHandlerRootView>
            <SafeArea>
              <KeyboardProvider>
                <AppShell />
              </KeyboardProvider>
            </SafeArea>
          </GestureHandlerRootView>
        </ClockContext>
      </PressProvider>
    </AppContext>
  );
}
