import { getArrestSegments } from '@/lib/domain/arrest/arrest-segments';
import type { Entry, Timing } from '@/lib/domain/job/entry';
import { getEntryLabel, getNumberedLabel } from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex, getPhaseTime } from '@/lib/domain/job/job-index';
import { formatDuration, MISSING_VALUE } from '@/lib/domain/time/time-format';
import { isTimed, type TimedEntry } from '@/lib/domain/time/time-order';
import { getSecondsBetween, MINUTE_MS, type Timestamp } from '@/lib/domain/time/timestamp';
import { calculateNews2 } from '@/lib/domain/vitals/news2';

export const TIMELINE_ORIGINS = ['activation', 'onScene', 'arrest'] as const;
const LANE_KEYS = ['drug', 'intervention', 'arrest', 'vitals', 'marker'] as const;
const MIN_SPAN_MS = 2 * MINUTE_MS;
/** Limits the chart after the last entry, so a forgotten End job does not compress the rest. */
const MAX_TRAILING_RATIO = 0.15;

export type TimelineOrigin = (typeof TIMELINE_ORIGINS)[number];
export type LaneKey = (typeof LANE_KEYS)[number];

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface PhaseBand extends TimeRange {
  phase: Timing;
}

export interface Lane {
  key: LaneKey;
  /** In time order. */
  entries: TimedEntry[];
}

export interface TimelineModel {
  range: TimeRange;
  /** Every timed entry in time order. Never empty. */
  entries: TimedEntry[];
  /** The times whose UTC offset is known, in time order. */
  knownTimes: Timestamp[];
  phaseBands: PhaseBand[];
  cprPeriods: TimeRange[];
  lanes: Lane[];
}

function getLaneKey(entry: Entry): LaneKey | null {
  switch (entry.kind) {
    case 'phase':
      return null;
    case 'event':
      return entry.category;
    case 'vitals':
      return 'vitals';
    case 'initialEvent':
      return 'arrest';
  }
}

function buildLanes(entries: TimedEntry[]): Lane[] {
  return LANE_KEYS.map((key) => ({
    key,
    entries: entries.filter((entry) => getLaneKey(entry) === key),
  })).filter((lane) => lane.key !== 'marker' || lane.entries.length > 0);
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

/** Returns null if `job` has no timed entry. */
export function buildTimelineModel(job: Job, now: Timestamp): TimelineModel | null {
  const entries = getJobIndex(job).entries.filter(isTimed);
  const startMs = entries[0]?.time.epochMs;
  const lastMs = entries.at(-1)?.time.epochMs;
  if (startMs === undefined || lastMs === undefined) return null;
  const jobEndMs = (job.endedAt ?? now).epochMs;
  const trailingEndMs = Math.min(jobEndMs, lastMs + (lastMs - startMs) * MAX_TRAILING_RATIO);
  return {
    range: { startMs, endMs: Math.max(lastMs, trailingEndMs, startMs + MIN_SPAN_MS) },
    entries,
    knownTimes: [...entries.map(({ time }) => time), job.endedAt ?? now].sort(
      (a, b) => a.epochMs - b.epochMs,
    ),
    phaseBands: buildPhaseBands(entries, jobEndMs),
    cprPeriods: getArrestSegments(job, now.epochMs).filter(({ type }) => type === 'cpr'),
    lanes: buildLanes(entries),
  };
}

/** Returns a short name for `entry` on the chart. */
export function getChartLabel(job: Job, entry: Entry): string {
  if (entry.kind === 'vitals') {
    const result = calculateNews2(entry, job);
    return result.isComplete ? `NEWS2 ${result.score}` : 'No score';
  }
  if (entry.kind !== 'event' || entry.category === 'drug') return getEntryLabel(entry);
  return entry.category === 'marker' && entry.detail ? entry.detail : getNumberedLabel(job, entry);
}

export function getOriginTime(job: Job, origin: TimelineOrigin): Timestamp | null {
  if (origin !== 'arrest') return getPhaseTime(job, origin);
  return getJobIndex(job).initialEvents.arrestTime?.time ?? null;
}

/** Returns `T+4:00`, or `T−2:00` for a `time` before `originTime`. */
export function formatOriginOffset(time: Timestamp | null, originTime: Timestamp | null): string {
  if (!time || !originTime) return MISSING_VALUE;
  const seconds = getSecondsBetween(originTime, time);
  return `T${seconds < 0 ? '−' : '+'}${formatDuration(Math.abs(seconds))}`;
}
