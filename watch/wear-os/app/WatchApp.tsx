import '@/global.css';

import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { PressProvider } from '@/components/primitives/form/PressProvider';
import { ThemeScope } from '@/components/primitives/layout/ThemeScope';
import { ClockContext } from '@/hooks/use-clock';
import { FONT_ASSETS } from '@/lib/design/fonts';
import type { Haptics } from '@/lib/services/haptics';
import type { Services } from '@/lib/services/services';
import { createClockStore } from '@/lib/stores/clock-store';
import { createOutboxStore, type OutboxServices } from '@/lib/watch/wrist/outbox-store';
import { startWatchAlerts } from '@/lib/watch/wrist/watch-alerts';

import { WatchContext, type WatchContextValue } from '../components/watch-context';
import { WatchScreens } from './WatchScreens';

export type WatchServices = OutboxServices & Pick<Services, 'haptics' | 'alerts'>;

interface WatchAppProps {
  services: WatchServices;
  /** The height of the display, in points. */
  screenSize: number;
}

/** Drops a button's default haptic, which would play before its event has been stored. */
function createPressHaptics(haptics: Haptics): Haptics {
  return {
    playHaptic(type) {
      if (type !== 'light') haptics.playHaptic(type);
    },
  };
}

export function WatchApp({ services, screenSize }: WatchAppProps): ReactElement {
  const store = useMemo(() => createOutboxStore(services), [services]);
  const clock = useMemo(() => createClockStore(services.clock), [services]);
  const pressHaptics = useMemo(() => createPressHaptics(services.haptics), [services]);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  const context = useMemo<WatchContextValue>(
    () => ({
      store,
      screenSize,
      recordAction(jobId, action) {
        void store
          .recordEvent(jobId, action)
          .then((isSaved) => services.haptics.playHaptic(isSaved ? 'success' : 'error'));
      },
    }),
    [store, screenSize, services],
  );

  useEffect(() => store.start(), [store]);
  useEffect(() => startWatchAlerts(store.outbox, services), [store, services]);
  useEffect(() => clock.getState().startTicking(), [clock]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void store.synchronize();
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <WatchContext value={context}>
      <PressProvider haptics={pressHaptics}>
        <ClockContext value={clock}>
          <ThemeScope scheme="dark">{(areFontsLoaded || fontError) && <WatchScreens />}</ThemeScope>
        </ClockContext>
      </PressProvider>
    </WatchContext>
  );
}
