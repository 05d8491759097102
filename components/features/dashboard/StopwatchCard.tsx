import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Dot } from '@/components/primitives/display/Dot';
import { Text } from '@/components/primitives/display/Text';
import { useClockSelector } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { PHASES } from '@/lib/domain/job/entry';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { getCurrentPhase, getPhaseTimes } from '@/lib/domain/job/phases';

import { NextAlertText } from '../alerts/NextAlertText';
import { useStopwatch } from '../job/use-stopwatch';

export function StopwatchCard({ jobId }: { jobId: string }): ReactElement {
  const { caption, isRunning, getText } = useStopwatch(jobId);
  const phaseTimes = useJobSelector(jobId, getPhaseTimes);
  const phase = getCurrentPhase(phaseTimes);
  const isLongText = useClockSelector((now) => getText(now).length > '00:00'.length);
  return (
    <View className="rounded-2xl bg-hero p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-2.5">
          <Dot color={isRunning ? 'hero-accent' : 'hero-muted'} />
          <Text role="heading" color="hero-foreground" className="font-semibold">
            {phase ? PHASE_LABELS[phase] : 'Job started'}
          </Text>
        </View>
        <NextAlertText jobId={jobId} />
      </View>
      <View
        accessible
        className="min-h-20 flex-row flex-wrap content-center items-baseline gap-x-3"
      >
        <ClockText
          testID="stopwatch"
          color="hero-foreground"
          maxFontSizeMultiplier={1.15}
          className={`font-bold ${isLongText ? 'text-4xl' : 'text-7xl tracking-[-2px]'}`}
          getText={getText}
        />
        <Text color="hero-muted">{caption}</Text>
      </View>
      <View className="mt-2 flex-row gap-1">
        {PHASES.map((phase) => (
          <View
            key={phase}
            className={`h-1.5 flex-1 rounded-full ${phaseTimes[phase] ? 'bg-hero-accent' : 'bg-hero-track'}`}
          />
        ))}
      </View>
    </View>
  );
}
