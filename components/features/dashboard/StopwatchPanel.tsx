import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Text } from '@/components/primitives/display/Text';
import { HeroSurface } from '@/components/primitives/layout/HeroSurface';
import { useClockSelector } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { usePalette } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { PHASES } from '@/lib/domain/job/entry';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { getCurrentPhase, getPhaseTimes } from '@/lib/domain/job/phases';

import { NextAlertText } from '../alerts/NextAlertText';
import { useStopwatch } from '../job/use-stopwatch';
import { DerivedTimes } from './DerivedTimes';

function Stopwatch({ jobId }: { jobId: string }): ReactElement {
  const { caption, isRunning, hasWarning, getText } = useStopwatch(jobId);
  const { isShort } = useWindowLayout();
  const hasHours = useClockSelector((now) => getText(now).length > '00:00'.length);
  const isSmall = isShort || hasHours;
  const digitColor = isRunning ? 'foreground' : 'muted';
  return (
    <View accessible className={`flex-row items-center ${isShort ? 'h-12' : 'h-20'}`}>
      {/* Aligned at the bottom, so that an alert's longer caption wraps upwards. */}
      <View className="flex-1 flex-row items-end gap-2.5">
        <ClockText
          testID="stopwatch"
          color={hasWarning ? 'warning' : digitColor}
          maxFontSizeMultiplier={1}
          className={`font-bold ${isSmall ? 'text-4xl' : 'text-7xl tracking-[-2px]'}`}
          getText={getText}
        />
        <Text
          color={hasWarning ? 'warning' : 'muted'}
          maxFontSizeMultiplier={1.15}
          className={`shrink leading-[20px] ${isSmall ? 'mb-1' : 'mb-2.5'} ${hasWarning ? 'font-semibold' : ''}`}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}

function PhaseHeading({ jobId }: { jobId: string }): ReactElement {
  const phase = useJobSelector(jobId, (job) => getCurrentPhase(getPhaseTimes(job)));
  return (
    <Text role="heading" maxFontSizeMultiplier={1.3} className="text-lg font-semibold">
      {phase ? PHASE_LABELS[phase] : 'Job started'}
    </Text>
  );
}

function PhaseSegment({ isStamped }: { isStamped: boolean }): ReactElement {
  const palette = usePalette();
  const fill = isStamped
    ? { backgroundColor: palette['hero-accent'] }
    : { backgroundColor: palette.outline, opacity: 0.5 };
  return <View cssInterop={false} style={[styles.segment, fill]} />;
}

function PhaseBar({ jobId }: { jobId: string }): ReactElement | null {
  const phaseTimes = useJobSelector(jobId, getPhaseTimes);
  if (!getCurrentPhase(phaseTimes)) return null;
  return (
    <View className="flex-row gap-1">
      {PHASES.map((phase) => (
        <PhaseSegment key={phase} isStamped={Boolean(phaseTimes[phase])} />
      ))}
    </View>
  );
}

/** The current phase, the stopwatch and the derived times. It is a card on a tablet. */
export function StopwatchPanel({ jobId }: { jobId: string }): ReactElement {
  const isSimulation = useJobSelector(jobId, (job) => job.isSimulation);
  const { isTablet, isShort, hasLargeText } = useWindowLayout();
  return (
    <HeroSurface
      tone={isSimulation ? 'simulation' : 'dark'}
      isUnderStatusBar={!isTablet}
      className={isTablet ? 'mx-3 mt-2 rounded-2xl' : 'rounded-b-3xl'}
    >
      <View className={`px-4 ${isShort ? 'pb-2 pt-1.5' : 'pb-3 pt-3'}`}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <PhaseHeading jobId={jobId} />
          {isSimulation && (
            <Text maxFontSizeMultiplier={1.15} className="text-xs font-bold tracking-[0.6px]">
              SIMULATION
            </Text>
          )}
          <NextAlertText jobId={jobId} />
        </View>
        <Stopwatch jobId={jobId} />
        <PhaseBar jobId={jobId} />
        {!hasLargeText && <DerivedTimes jobId={jobId} />}
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
