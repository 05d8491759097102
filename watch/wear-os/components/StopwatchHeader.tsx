import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { useClockSelector } from '@/hooks/use-clock';
import type { PhaseTimes } from '@/lib/domain/job/phases';
import { formatAlertTitle, getAlertSchedule, getNextAlert } from '@/lib/domain/time/alert-schedule';
import type { WatchJob } from '@/lib/watch/protocol/protocol';
import { getDisplayedPhaseTimes } from '@/lib/watch/wrist/outbox';
import { formatCaption, formatElapsedTime } from '@/lib/watch/wrist/wrist-text';

import { SyncStatus } from './SyncStatus';
import { useOutbox } from './watch-context';
import { MAX_WATCH_FONT_SCALE, WatchText } from './WatchText';

const ALERT_DISPLAY_MS = 15_000;

/** Returns the title of an on-scene alert that has just become due, or null. */
function useAlertTitle(phaseTimes: PhaseTimes): string | null {
  const schedule = getAlertSchedule(phaseTimes, null, useOutbox().snapshot?.alertMinutes ?? 0);
  return useClockSelector(({ epochMs }) => {
    const alert = schedule && getNextAlert(schedule, epochMs - ALERT_DISPLAY_MS);
    return alert && alert.epochMs <= epochMs ? formatAlertTitle(alert) : null;
  });
}

/** The caption is below the figure, where a round display is wide enough for it. */
export function StopwatchHeader({ job }: { job: WatchJob }): ReactElement {
  const phaseTimes = getDisplayedPhaseTimes(job);
  const alertTitle = useAlertTitle(phaseTimes);
  const isLongText = useClockSelector(
    (now) => formatElapsedTime(phaseTimes, now).length > '00:00'.length,
  );
  return (
    <View accessible className="items-center pb-1 pt-2">
      <View className="h-4">
        {job.isSimulation && (
          <WatchText color="simulation" className="text-xs font-semibold">
            Simulation
          </WatchText>
        )}
      </View>
      <ClockText
        testID="watch-stopwatch"
        color={alertTitle ? 'warning' : 'foreground'}
        maxFontSizeMultiplier={1}
        className={`font-bold ${isLongText ? 'text-2xl' : 'text-4xl'} leading-[46px]`}
        getText={(now) => formatElapsedTime(phaseTimes, now)}
      />
      <WatchText color={alertTitle ? 'warning' : 'muted'} className="text-xs font-medium">
        {alertTitle ?? formatCaption(phaseTimes)}
      </WatchText>
      <SyncStatus />
    </View>
  );
}

export function CompactHeader({ job }: { job: WatchJob }): ReactElement {
  const phaseTimes = getDisplayedPhaseTimes(job);
  const alertTitle = useAlertTitle(phaseTimes);
  return (
    <View accessible className="items-center pt-2.5">
      <View className="flex-row items-center gap-1">
        {job.isSimulation && (
          <WatchText aria-label="Simulation" color="simulation" className="text-xs font-semibold">
            SIM
          </WatchText>
        )}
        <ClockText
          color={alertTitle ? 'warning' : 'foreground'}
          maxFontSizeMultiplier={MAX_WATCH_FONT_SCALE}
          className="text-lg font-bold"
          getText={(now) => formatElapsedTime(phaseTimes, now)}
        />
      </View>
      <SyncStatus />
    </View>
  );
}
