import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useStores } from '@/hooks/use-app';
import { useActiveJobId } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { useToast } from '@/hooks/use-toast';
import { formatAlertTitle } from '@/lib/domain/time/alert-schedule';
import type { AlertState } from '@/lib/stores/alert-store';

function useForegroundTracking(): void {
  const { alerts } = useStores();
  useEffect(() => {
    // `inactive` is still on screen, such as under Control Centre.
    const handleChange = (status: AppStateStatus): void =>
      alerts.setIsForeground(status !== 'background');
    handleChange(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleChange);
    return () => {
      subscription.remove();
      // While the recovery screen replaces this component, notifications give every alert.
      alerts.setIsForeground(false);
    };
  }, [alerts]);
}

function hasSchedulingFailed({ schedule, notificationStatus }: AlertState): boolean {
  return schedule !== null && notificationStatus === 'failed';
}

function useAlertToasts(): void {
  const { alerts } = useStores();
  const showToast = useToast();
  useEffect(
    () =>
      alerts.subscribe((state, previous) => {
        if (state.lastAlert && state.lastAlert !== previous.lastAlert)
          showToast('warning', formatAlertTitle(state.lastAlert));
        if (hasSchedulingFailed(state) && !hasSchedulingFailed(previous))
          showToast('error', 'The alert may not sound when locked', 'Keep SceneStamp on screen.');
      }),
    [alerts, showToast],
  );
}

function KeepAwake(): null {
  // Deactivation rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Mounted once. Gives each alert its haptic and visible cue, and keeps the screen on in a job. */
export function OnSceneAlerts(): ReactElement | null {
  useForegroundTracking();
  useAlertToasts();
  const isJobActive = useActiveJobId() !== null;
  const isKeepAwakeOn = useSettings(({ keepAwake }) => keepAwake);
  return isJobActive && isKeepAwakeOn ? <KeepAwake /> : null;
}
