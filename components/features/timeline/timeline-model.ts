import { INDUCTION_CODE } from '@/lib/domain/catalogue/default-catalogue';
import type { Entry, Timing, VitalSnapshot } from '@/lib/domain/job/entry';
import { getEntryLabel } from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { getEventsByCode, getJobIndex, isCallStamp } from '@/lib/domain/job/job-index';
import { isTimed, type TimedEntry } from '@/lib/domain/time/time-order';
import { MINUTE_MS, type Timestamp } from '@/lib/domain/time/timestamp';
import { hasTimeLabel } from '@/lib/reports/report-lines';

import { buildChartRows, type ChartRow } from './chart-rows';
import type { TimeRange } from './time-scale';

const MIN_SPAN_MS = 2 * MINUTE_MS;
/** Limits a completed job's chart after its last entry, so a late End job does not compress it. */
const MAX_TRAILING_RATIO = 0.15;

interface PhaseBand extends TimeRange {
  phase: Timing;
}

export interface TimelineModel {
  range: TimeRange;
  /** The median entry's time, around which there is something to see. */
  medianMs: number;
  /** Null in a completed job. */
  nowMs: number | null;
  /** The times whose UTC offset is known, in time order. */
  knownTimes: Timestamp[];
  phaseBands: PhaseBand[];
  snapshots: VitalSnapshot[];
  inductionTimesMs: number[];
  rows: ChartRow[];
  /** What has no time and so cannot be drawn, such as `TXA ×2`. */
  noTimeNames: string[];
}

/** The incident and the 999 call can be hours earlier, which would compress the job itself. */
function isCharted(entry: Entry): entry is TimedEntry {
  return isTimed(entry) && !isCallStamp(entry);
}

/** Skips the journey to the scene once there is care to draw, which leaves the care more width. */
function findFirstEntry(entries: TimedEntry[]): TimedEntry | undefined {
  if (entries.every(({ kind }) => kind === 'phase')) return entries[0];
  return entries.find(
    (entry) => entry.kind !== 'phase' || !['activation', 'mobile'].includes(entry.phase),
  );
}

/** Each band runs to the next phase in time order, and the last one to `endMs`. */
function buildPhaseBands(entries: TimedEntry[], endMs: number): PhaseBand[] {
  const stamps = entries.filter((entry) => entry.kind === 'phase');
  return stamps.map(({ phase, time }, index) => ({
    phase,
    startMs: time.epochMs,
    endMs: stamps[index + 1]?.time.epochMs ?? Math.max(endMs, time.epochMs),
  }));
}

function getNoTimeNames(entries: Entry[]): string[] {
  const counts = new Map<string, number>();
  for (const entry of entries) {
    if (entry.time || !hasTimeLabel(entry)) continue;
    const label = getEntryLabel(entry);
    counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  return [...counts].map(([label, count]) => (count > 1 ? `${label} ×${count}` : label));
}

/** Returns null if `job` has nothing to draw. */
export function buildTimelineModel(job: Job, now: Timestamp): TimelineModel | null {
  const index = getJobIndex(job);
  const entries = index.entries.filter(isCharted);
  const startMs = findFirstEntry(entries)?.time.epochMs;
  const lastMs = entries.at(-1)?.time.epochMs;
  if (startMs === undefined || lastMs === undefined) return null;
  const jobEnd = job.endedAt ?? now;
  const maxEndMs = job.endedAt ? lastMs + (lastMs - startMs) * MAX_TRAILING_RATIO : Infinity;
  const endMs = Math.max(lastMs, Math.min(jobEnd.epochMs, maxEndMs), startMs + MIN_SPAN_MS);
  return {
    range: { startMs, endMs },
    medianMs: entries[Math.floor(entries.length / 2)]?.time.epochMs ?? startMs,
    nowMs: job.endedAt ? null : now.epochMs,
    knownTimes: [...entries.map(({ time }) => time), jobEnd].sort((a, b) => a.epochMs - b.epochMs),
    phaseBands: buildPhaseBands(entries, jobEnd.epochMs),
    snapshots: index.vitals,
    inductionTimesMs: getEventsByCode(job, INDUCTION_CODE).flatMap(
      ({ time }) => time?.epochMs ?? [],
    ),
    rows: buildChartRows(job, entries, jobEnd.epochMs),
    noTimeNames: getNoTimeNames(index.entries),
  };
}
