import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Text } from '@/components/primitives/display/Text';
import { useClockSelector } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { CHECK_TIMES_LABEL } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { type EventUsage, formatLastTime, summarizeUsage } from '@/lib/domain/time/usage-summary';

import { useStopwatch } from './use-stopwatch';

interface CompactStopwatchProps {
  jobId: string;
  isSimulation: boolean;
}

function getSizeClasses(text: string, isSimulation: boolean): string {
  if (text.length > '0:00:00'.length) return 'text-2xl';
  if (text.length > '00:00'.length || isSimulation) return 'text-3xl leading-[32px]';
  return 'text-4xl leading-[42px]';
}

/** Once leaving scene has stopped the stopwatch, the time since then is the header's running clock. */
function findDeparture(job: Job): EventUsage | null {
  const { onScene, leavingScene } = getJobIndex(job).phases;
  return onScene && leavingScene ? summarizeUsage(job, [leavingScene]) : null;
}

function formatDeparture(departure: EventUsage, now: Timestamp): string {
  const lastTime = formatLastTime(departure, now);
  return lastTime === CHECK_TIMES_LABEL ? `scene · ${lastTime}` : `scene · left ${lastTime}`;
}

/** Fits one 64-point row, with the simulation mark too, so that the panes below keep their height. */
export function CompactStopwatch({ jobId, isSimulation }: CompactStopwatchProps): ReactElement {
  const { caption, isRunning, hasWarning, getText } = useStopwatch(jobId);
  const departure = useJobSelector(jobId, findDeparture);
  const digitColor = isRunning ? 'foreground' : 'muted';
  const sizeClasses = useClockSelector((now) => getSizeClasses(getText(now), isSimulation));
  return (
    <View accessible className="flex-1 justify-center pl-4">
      {isSimulation && (
        <Text maxFontSizeMultiplier={1} className="text-xs font-bold leading-[13px] tracking-[1px]">
          SIMULATION
        </Text>
      )}
      <ClockText
        testID="stopwatch"
        color={hasWarning ? 'warning' : digitColor}
        maxFontSizeMultiplier={1}
        className={`font-bold ${sizeClasses}`}
        getText={getText}
      />
      <ClockText
        color={hasWarning ? 'warning' : 'muted'}
        maxFontSizeMultiplier={isSimulation || departure ? 1 : 1.1}
        className={`text-xs leading-[15px] ${hasWarning ? 'font-bold' : ''}`}
        getText={(now) => (departure && !hasWarning ? formatDeparture(departure, now) : caption)}
      />
    </View>
  );
}
