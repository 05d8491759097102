import { quantileSorted } from 'simple-statistics';

import { getComparisonKey } from '@/lib/domain/catalogue/names';
import { type Outcome, OUTCOMES } from '@/lib/domain/job/job';
import type { JobSummary } from '@/lib/domain/job/job-summary';

import { type AuditDurationKey, type AuditFacts, isValidDuration } from './audit-facts';

const SCENE_BIN_MINUTES = 10;
const SCENE_BIN_COUNT = 7;
const MIN_QUARTILE_JOB_COUNT = 4;

interface AuditedJob {
  summary: JobSummary;
  /** Null if the job could not be read. */
  facts: AuditFacts | null;
}

/** In whole seconds. A job without the treatment that ends the duration is in neither count. */
export interface DurationStatistics {
  /** Null if no job has the data. */
  median: number | null;
  /** Null for fewer than four jobs. */
  quartiles: { lower: number; upper: number } | null;
  jobIds: string[];
  missingCount: number;
}

export interface SceneTimeBin {
  fromMinutes: number;
  /** Exclusive. Null for the last bin, which has no upper bound. */
  toMinutes: number | null;
  jobIds: string[];
}

/** The entries with one recorded label, because each device gives an added item its own code. */
export interface EventTotal {
  label: string;
  eventCount: number;
  jobIds: string[];
}

export interface Audit {
  jobCount: number;
  unreadableCount: number;
  outcomes: { outcome: Outcome; jobIds: string[] }[];
  arrestJobIds: string[];
  roscJobIds: string[];
  durations: Record<AuditDurationKey, DurationStatistics>;
  sceneTimeBins: SceneTimeBin[];
  drugs: EventTotal[];
  interventions: EventTotal[];
}

interface AuditBuilder {
  addJob(job: AuditedJob): void;
  buildAudit(): Audit;
}

type EventTotals = Record<'drug' | 'intervention', Map<string, EventTotal>>;

function findJobIds(jobs: AuditedJob[], isIncluded: (job: AuditedJob) => unknown): string[] {
  return jobs.filter(isIncluded).map(({ summary }) => summary.id);
}

function calculateStatistics(jobs: AuditedJob[], key: AuditDurationKey): DurationStatistics {
  const durations = jobs
    .map(({ facts }) => (facts ? facts.durations[key] : null))
    .filter((seconds) => seconds !== undefined);
  const sortedSeconds = durations.filter(isValidDuration).sort((a, b) => a - b);
  const getQuantile = (fraction: number): number =>
    Math.round(quantileSorted(sortedSeconds, fraction));
  return {
    median: sortedSeconds.length > 0 ? getQuantile(0.5) : null,
    quartiles:
      sortedSeconds.length >= MIN_QUARTILE_JOB_COUNT
        ? { lower: getQuantile(0.25), upper: getQuantile(0.75) }
        : null,
    jobIds: findJobIds(jobs, ({ facts }) => isValidDuration(facts?.durations[key])),
    missingCount: durations.length - sortedSeconds.length,
  };
}

function getSceneBinIndex({ facts }: AuditedJob): number | null {
  const seconds = facts?.durations.scene;
  if (!isValidDuration(seconds)) return null;
  return Math.min(Math.floor(seconds / 60 / SCENE_BIN_MINUTES), SCENE_BIN_COUNT - 1);
}

function groupSceneTimes(jobs: AuditedJob[]): SceneTimeBin[] {
  return Array.from({ length: SCENE_BIN_COUNT }, (_, index) => ({
    fromMinutes: index * SCENE_BIN_MINUTES,
    toMinutes: index === SCENE_BIN_COUNT - 1 ? null : (index + 1) * SCENE_BIN_MINUTES,
    jobIds: findJobIds(jobs, (job) => getSceneBinIndex(job) === index),
  }));
}

function addEventCounts(totals: EventTotals, { summary, facts }: AuditedJob): void {
  for (const { category, label, count } of facts?.eventCounts ?? []) {
    if (category !== 'drug' && category !== 'intervention') continue;
    const key = getComparisonKey(label);
    const total = totals[category].get(key) ?? { label, eventCount: 0, jobIds: [] };
    total.eventCount += count;
    if (total.jobIds.at(-1) !== summary.id) total.jobIds.push(summary.id);
    totals[category].set(key, total);
  }
}

function sortTotals(totals: Map<string, EventTotal>): EventTotal[] {
  return [...totals.values()].sort(
    (a, b) => b.eventCount - a.eventCount || a.label.localeCompare(b.label),
  );
}

function calculateAudit(jobs: AuditedJob[], totals: EventTotals): Audit {
  return {
    jobCount: jobs.length,
    unreadableCount: jobs.filter(({ facts }) => !facts).length,
    outcomes: OUTCOMES.map((outcome) => ({
      outcome,
      jobIds: findJobIds(jobs, ({ summary }) => summary.outcome === outcome),
    })),
    arrestJobIds: findJobIds(jobs, ({ facts }) => facts?.hasArrest),
    roscJobIds: findJobIds(jobs, ({ facts }) => facts?.hasRosc),
    durations: {
      activationToScene: calculateStatistics(jobs, 'activationToScene'),
      scene: calculateStatistics(jobs, 'scene'),
      patientToPhea: calculateStatistics(jobs, 'patientToPhea'),
      callToPhea: calculateStatistics(jobs, 'callToPhea'),
      incidentToTxa: calculateStatistics(jobs, 'incidentToTxa'),
      callToFirstShock: calculateStatistics(jobs, 'callToFirstShock'),
    },
    sceneTimeBins: groupSceneTimes(jobs),
    drugs: sortTotals(totals.drug),
    interventions: sortTotals(totals.intervention),
  };
}

/** Sums events job by job, because summing a long history in one call would block the JS thread. */
export function createAuditBuilder(): AuditBuilder {
  const jobs: AuditedJob[] = [];
  const totals: EventTotals = { drug: new Map(), intervention: new Map() };
  return {
    addJob(job) {
      jobs.push(job);
      addEventCounts(totals, job);
    },
    buildAudit: () => calculateAudit(jobs, totals),
  };
}
