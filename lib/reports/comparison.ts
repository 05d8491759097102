import { ARREST_EVENTS, getRhythmName } from '@/lib/domain/catalogue/catalogue';
import type { Entry } from '@/lib/domain/job/entry';
import { getEntryLabel } from '@/lib/domain/job/entry-format';
import type { CompletedJob } from '@/lib/domain/job/job';
import { getEventsByCode, getJobIndex, getJobStartTime } from '@/lib/domain/job/job-index';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { spansClockChange } from '@/lib/domain/time/durations';
import {
  CHECK_TIMES_LABEL,
  formatDuration,
  formatTimestamp,
  MISSING_VALUE,
  NO_TIME_LABEL,
} from '@/lib/domain/time/time-format';
import { alignTime, isTimed, type TimedEntry } from '@/lib/domain/time/time-order';
import { getSecondsBetween } from '@/lib/domain/time/timestamp';

import { getArrestFigures } from './job-figures';

export const MIN_COMPARED_JOB_COUNT = 2;
export const MAX_COMPARED_JOB_COUNT = 4;

export const COMPARISON_ORIGINS = ['activation', 'onScene', 'atPatient', 'arrest'] as const;
export type ComparisonOrigin = (typeof COMPARISON_ORIGINS)[number];

export const ORIGIN_LABELS: Record<ComparisonOrigin, string> = {
  ...PHASE_LABELS,
  arrest: 'Arrest',
};

export interface ComparisonColumn {
  heading: string;
  isSimulation: boolean;
  hasOrigin: boolean;
}

interface ComparisonRow {
  label: string;
  /** One for each column. */
  cells: string[];
}

export interface Comparison {
  origin: ComparisonOrigin;
  columns: ComparisonColumn[];
  rows: ComparisonRow[];
}

interface ElapsedTime {
  text: string;
  /** Decides the order of the rows. Infinite if the time is unknown. */
  seconds: number;
}

function findOrigin(job: CompletedJob, origin: ComparisonOrigin): TimedEntry | null {
  const { phases, initialEvents } = getJobIndex(job);
  const entry = origin === 'arrest' ? initialEvents.arrestTime : phases[origin];
  return entry && isTimed(entry) ? entry : null;
}

/** Returns the origin that the most jobs have, and of equals the one nearest to treatment. */
export function findDefaultOrigin(jobs: CompletedJob[]): ComparisonOrigin {
  const countJobs = (origin: ComparisonOrigin): number =>
    jobs.filter((job) => findOrigin(job, origin)).length;
  const origins = ['activation', 'onScene', 'arrest', 'atPatient'] as const;
  return origins.reduce((best, origin) => (countJobs(origin) >= countJobs(best) ? origin : best));
}

/** Returns null for an entry that has no row. */
function getRowLabel(entry: Entry): string | null {
  switch (entry.kind) {
    case 'phase':
    case 'vitals':
      return getEntryLabel(entry);
    case 'initialEvent':
      return entry.time && getEntryLabel({ ...entry, answer: null });
    case 'event':
      if (entry.category === 'marker') return entry.detail;
      return getRhythmName(entry.code) ? 'Rhythm' : entry.label;
  }
}

function measureElapsedTime(
  job: CompletedJob,
  start: TimedEntry | null,
  entry: Entry,
): ElapsedTime {
  if (!start) return { text: MISSING_VALUE, seconds: Infinity };
  if (!isTimed(entry)) return { text: NO_TIME_LABEL, seconds: Infinity };
  if (spansClockChange(job, start, entry)) return { text: CHECK_TIMES_LABEL, seconds: Infinity };
  const seconds = getSecondsBetween(start.time, alignTime(start, entry).time);
  return { text: `${seconds < 0 ? '−' : ''}${formatDuration(Math.abs(seconds))}`, seconds };
}

/** Returns the time to the first entry of each row label, or its bound if a no-time one may be first. */
function getElapsedTimes(job: CompletedJob, origin: ComparisonOrigin): Map<string, ElapsedTime> {
  const start = findOrigin(job, origin);
  const { entries } = getJobIndex(job);
  const untimedLabels = new Set(entries.filter(({ time }) => !time).map(getRowLabel));
  const times = new Map<string, ElapsedTime>();
  for (const entry of entries) {
    const label = entry === start ? null : getRowLabel(entry);
    if (!label || times.has(label)) continue;
    const { text, seconds } = measureElapsedTime(job, start, entry);
    const isBound = Number.isFinite(seconds) && untimedLabels.has(label);
    times.set(label, { text: isBound ? `by ${text}` : text, seconds });
  }
  return times;
}

function buildEventRows(jobs: CompletedJob[], origin: ComparisonOrigin): ComparisonRow[] {
  const timesByJob = jobs.map((job) => getElapsedTimes(job, origin));
  function getSortKey(label: string): number {
    const seconds = timesByJob.map((times) => times.get(label)?.seconds ?? Infinity);
    return Math.min(Number.MAX_SAFE_INTEGER, ...seconds);
  }
  const labels = [...new Set(timesByJob.flatMap((times) => [...times.keys()]))].sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );
  // What followed the origin is what a debrief compares, so it comes first.
  const isBeforeOrigin = (label: string): boolean =>
    timesByJob.every((times) => (times.get(label)?.seconds ?? -1) < 0);
  return [
    ...labels.filter((label) => !isBeforeOrigin(label)),
    ...labels.filter(isBeforeOrigin),
  ].map((label) => ({
    label,
    cells: timesByJob.map((times) => times.get(label)?.text ?? MISSING_VALUE),
  }));
}

function buildArrestRows(jobs: CompletedJob[]): ComparisonRow[] {
  const figuresByJob = jobs.map((job) => getArrestFigures(job, job.endedAt));
  const labels = new Set(figuresByJob.flat().map(({ label }) => label));
  if (labels.size === 0) return [];
  const shockCells = jobs.map((job) => `×${getEventsByCode(job, ARREST_EVENTS.shock.code).length}`);
  const figureRows = [...labels].map((label) => ({
    label,
    cells: jobs.map((job, index) => {
      const figure = figuresByJob[index]?.find((other) => other.label === label);
      return figure?.formatValue(job.endedAt) ?? MISSING_VALUE;
    }),
  }));
  return [{ label: 'Shocks', cells: shockCells }, ...figureRows];
}

/** The start time stands in for a missing reference, and tells equal references apart. */
function getHeading(job: CompletedJob, jobs: CompletedJob[]): string {
  const start = formatTimestamp(getJobStartTime(job), 'd MMM HH:mm');
  if (!job.reference) return start;
  const isUnique = jobs.every((other) => other === job || other.reference !== job.reference);
  return isUnique ? job.reference : `${job.reference}, ${start}`;
}

/** The columns are in order of start, so their order implies no ranking. */
export function buildComparison(
  selectedJobs: CompletedJob[],
  origin: ComparisonOrigin,
): Comparison {
  const jobs = [...selectedJobs].sort(
    (first, second) => getJobStartTime(first).epochMs - getJobStartTime(second).epochMs,
  );
  return {
    origin,
    columns: jobs.map((job) => ({
      heading: getHeading(job, jobs),
      isSimulation: job.isSimulation,
      hasOrigin: findOrigin(job, origin) !== null,
    })),
    rows: [...buildEventRows(jobs, origin), ...buildArrestRows(jobs)],
  };
}
