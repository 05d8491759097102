import '@/global.css';

import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { PressProvider } from '@/components/primitives/form/PressProvider';
import { ThemeScope } from '@/components/primitives/layout/ThemeScope';
import { ClockContext } from '@/hooks/use-clock';
import { FONT_ASSETS } from '@/lib/design/fonts';
import type { Haptics } from '@/lib/services/haptics';
import { createClockStore } from '@/lib/stores/clock-store';
import type { Wrist } from '@/lib/watch/wrist/wrist';

import { WatchContext, type WatchContextValue } from '../components/watch-context';
import { WatchScreens } from './WatchScreens';

interface WatchAppProps {
  /** Started by the caller, because it outlives the screens. */
  wrist: Wrist;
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

export function WatchApp({ wrist, screenSize }: WatchAppProps): ReactElement {
  const { services, store } = wrist;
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

  useEffect(() => void wrist.requestAlertPermission(), [wrist]);
  useEffect(() => clock.getState().startTicking(), [clock]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void store.synchronizeOutbox();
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
