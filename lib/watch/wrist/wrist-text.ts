import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { getCurrentPhase, type PhaseTimes } from '@/lib/domain/job/phases';
import { joinParts } from '@/lib/domain/text/text-format';
import { getDurationSeconds, getStopwatch } from '@/lib/domain/time/derived-times';
import { formatStopwatch } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import type { WatchJob } from '../protocol/protocol';
import type { Outbox } from './outbox';

export function formatElapsedTime(phaseTimes: PhaseTimes, now: Timestamp): string {
  return formatStopwatch(getDurationSeconds(getStopwatch(phaseTimes, null), now));
}

export function formatCaption(phaseTimes: PhaseTimes): string {
  const phase = getCurrentPhase(phaseTimes);
  if (!phase) return 'Job started';
  const { label } = getStopwatch(phaseTimes, null);
  const isStopwatchStart = phase === 'activation' || phase === 'onScene';
  return joinParts([PHASE_LABELS[phase], !isStopwatchStart && label]);
}

/** Returns `Shock`, or `Shock ×3` once the job has some. */
export function formatCountedLabel(
  job: WatchJob,
  { code, label }: { code: string; label: string },
): string {
  const count = job.counts[code];
  return count ? `${label} ×${count}` : label;
}

export function describeSync(
  { events, snapshot }: Outbox,
  hasFailedWrite: boolean,
): [text: string, tone: 'success' | 'warning' | 'danger'] {
  if (events.length > 0 && hasFailedWrite) return ['Not saved on watch', 'danger'];
  if (events.length > 0) return [`${events.length} waiting for phone`, 'warning'];
  const reviewCount = snapshot?.job?.reviewCount;
  return reviewCount ? [`${reviewCount} to review on phone`, 'warning'] : ['All sent', 'success'];
}
