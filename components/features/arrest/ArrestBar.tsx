import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useClockSelector } from '@/hooks/use-clock';
import type { ColorToken } from '@/lib/design/tokens';
import { type ArrestSegmentType, getArrestSegments } from '@/lib/domain/arrest/arrest-segments';
import type { Job } from '@/lib/domain/job/job';
import { SECOND_MS } from '@/lib/domain/time/timestamp';

const REDRAW_INTERVAL_MS = 10 * SECOND_MS;

export const SEGMENT_APPEARANCE: Record<ArrestSegmentType, { label: string; color: ColorToken }> = {
  noFlow: { label: 'No-flow', color: 'no-flow' },
  cpr: { label: 'CPR', color: 'low-flow' },
  rosc: { label: 'ROSC', color: 'stripe' },
  unknown: { label: 'Not known', color: 'stripe-muted' },
};

/** The no-flow, CPR and ROSC periods, to scale. */
export function ArrestBar({
  job,
  className = '',
}: {
  job: Job;
  className?: string;
}): ReactElement | null {
  // Rounded up, so a segment that has just opened already has a width.
  const nowMs = useClockSelector(
    ({ epochMs }) => (Math.floor(epochMs / REDRAW_INTERVAL_MS) + 1) * REDRAW_INTERVAL_MS,
  );
  const segments = getArrestSegments(job, nowMs);
  if (segments.length === 0) return null;
  const labels = segments.map(({ type }) => SEGMENT_APPEARANCE[type].label);
  return (
    <View
      accessible
      role="img"
      aria-label={`Arrest periods: ${labels.join(', then ')}`}
      className={`h-2 flex-row gap-0.5 rounded-full ${className}`}
    >
      {segments.map(({ type, startMs, endMs }) => (
        <View
          key={startMs}
          testID={`arrest-segment-${type}`}
          className={`min-w-0.5 rounded-full bg-${SEGMENT_APPEARANCE[type].color}`}
          style={{ flexGrow: (endMs - startMs) / SECOND_MS }}
        />
      ))}
    </View>
  );
}
