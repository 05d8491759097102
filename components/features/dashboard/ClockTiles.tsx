import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Text } from '@/components/primitives/display/Text';
import { useClockSelector, useGetNow } from '@/hooks/use-clock';
import { useJobSubset } from '@/hooks/use-job';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { affectsArrestFigures } from '@/lib/domain/arrest/arrest-times';
import type { Entry } from '@/lib/domain/job/entry';
import { formatDuration } from '@/lib/domain/time/time-format';
import { isTourniquetEvent } from '@/lib/domain/time/tourniquet-time';

import { getRunningClocks, type RunningClock } from './running-clocks';

function affectsClocks(entry: Entry): boolean {
  return entry.kind !== 'event' || affectsArrestFigures(entry) || isTourniquetEvent(entry);
}

function ClockValue({ clock }: { clock: RunningClock }): ReactElement {
  const isNegative = useClockSelector((now) => (clock.getSeconds(now) ?? 0) < 0);
  const numberClass = useWindowLayout().isNarrow ? 'text-xl' : 'text-2xl';
  return (
    <ClockText
      color={isNegative ? 'warning' : clock.tone}
      maxFontSizeMultiplier={1.5}
      className={`font-bold ${isNegative ? 'py-1 text-sm' : numberClass}`}
      getText={(now) => formatDuration(clock.getSeconds(now))}
    />
  );
}

/** A tile for each clock that is running in this job. */
export function ClockTiles({ jobId }: { jobId: string }): ReactElement | null {
  const job = useJobSubset(jobId, affectsClocks);
  const getNow = useGetNow();
  const { hasLargeText } = useWindowLayout();
  const clocks = getRunningClocks(job, getNow());
  if (clocks.length === 0) return null;
  const basisClass = hasLargeText || clocks.length > 3 ? 'basis-[45%]' : 'basis-0';
  return (
    <View className="flex-row flex-wrap gap-2">
      {clocks.map((clock) => (
        <View
          key={clock.label}
          accessible
          testID={`figure-${clock.label}`}
          className={`grow rounded-xl border py-2 pl-2.5 ${basisClass} ${clock.tone ? `border-${clock.tone}-border bg-${clock.tone}-fill` : 'border-border bg-card'}`}
        >
          <Text color={clock.tone ?? 'muted'} maxFontSizeMultiplier={1.7} className="text-xs">
            {clock.label}
          </Text>
          <ClockValue clock={clock} />
        </View>
      ))}
    </View>
  );
}
