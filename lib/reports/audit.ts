import { quantileSorted } from 'simple-statistics';

import { type Outcome, OUTCOMES } from '@/lib/domain/job/job';
import type { JobSummary } from '@/lib/domain/job/job-summary';

import { type AuditFacts, isValidDuration } from './audit-facts';

const SCENE_BIN_MINUTES = 10;
const SCENE_BIN_COUNT = 7;

interface AuditedJob {
  summary: JobSummary;
  /** Null if the job could not be read. */
  facts: AuditFacts | null;
}

export interface DurationStatistics {
  /** Whole seconds, or null if no job has the data. */
  quartiles: { lower: number; median: number; upper: number } | null;
  jobCount: number;
  missingCount: number;
}

export interface SceneTimeBin {
  fromMinutes: number;
  /** Exclusive. Null for the last bin, which has no upper bound. */
  toMinutes: number | null;
  jobCount: number;
}

export interface EventTotal {
  code: string;
  label: string;
  eventCount: number;
  jobCount: number;
}

export interface Audit {
  jobCount: number;
  unreadableCount: number;
  outcomes: { outcome: Outcome; jobCount: number }[];
  activationToScene: DurationStatistics;
  scene: DurationStatistics;
  /** Jobs without a PHEA induction are in neither of its counts. */
  patientToPhea: DurationStatistics;
  sceneTimeBins: SceneTimeBin[];
  drugs: EventTotal[];
  interventions: EventTotal[];
}

interface AuditBuilder {
  /** Add jobs newest first, so that an item that was renamed takes its latest label. */
  addJob(job: AuditedJob): void;
  buildAudit(): Audit;
}

type EventTotals = Record<'drug' | 'intervention', Map<string, EventTotal>>;

function calculateStatistics(durations: (number | null | undefined)[]): DurationStatistics {
  const sortedSeconds = durations.filter(isValidDuration).sort((a, b) => a - b);
  const getQuantile = (fraction: number): number =>
    Math.round(quantileSorted(sortedSeconds, fraction));
  return {
    quartiles:
      sortedSeconds.length > 0
        ? { lower: getQuantile(0.25), median: getQuantile(0.5), upper: getQuantile(0.75) }
        : null,
    jobCount: sortedSeconds.length,
    missingCount: durations.length - sortedSeconds.length,
  };
}

function countSceneTimes(facts: AuditFacts[]): SceneTimeBin[] {
  const lastIndex = SCENE_BIN_COUNT - 1;
  const binIndexes = facts
    .map(({ sceneSeconds }) => sceneSeconds)
    .filter(isValidDuration)
    .map((seconds) => Math.min(Math.floor(seconds / 60 / SCENE_BIN_MINUTES), lastIndex));
  return Array.from({ length: SCENE_BIN_COUNT }, (_, index) => ({
    fromMinutes: index * SCENE_BIN_MINUTES,
    toMinutes: index === lastIndex ? null : (index + 1) * SCENE_BIN_MINUTES,
    jobCount: binIndexes.filter((binIndex) => binIndex === index).length,
  }));
}

function addEventCounts(totals: EventTotals, { eventCounts }: AuditFacts): void {
  for (const { category, code, label, count } of eventCounts) {
    if (category !== 'drug' && category !== 'intervention') continue;
    const total = totals[category].get(code) ?? { code, label, eventCount: 0, jobCount: 0 };
    total.eventCount += count;
    total.jobCount += 1;
    totals[category].set(code, total);
  }
}

function sortTotals(totals: Map<string, EventTotal>): EventTotal[] {
  return [...totals.values()].sort(
    (a, b) => b.eventCount - a.eventCount || a.label.localeCompare(b.label),
  );
}

function calculateAudit(jobs: AuditedJob[], totals: EventTotals): Audit {
  const allFacts = jobs.map(({ facts }) => facts);
  const readableFacts = allFacts.filter((facts) => facts !== null);
  const possiblePheaFacts = allFacts.filter((facts) => !facts || facts.hasPhea);
  return {
    jobCount: jobs.length,
    unreadableCount: jobs.length - readableFacts.length,
    outcomes: OUTCOMES.map((outcome) => ({
      outcome,
      jobCount: jobs.filter(({ summary }) => summary.outcome === outcome).length,
    })),
    activationToScene: calculateStatistics(
      allFacts.map((facts) => facts?.activationToSceneSeconds),
    ),
    scene: calculateStatistics(allFacts.map((facts) => facts?.sceneSeconds)),
    patientToPhea: calculateStatistics(
      possiblePheaFacts.map((facts) => facts?.patientToPheaSeconds),
    ),
    sceneTimeBins: countSceneTimes(readableFacts),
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
      if (job.facts) addEventCounts(totals, job.facts);
    },
    buildAudit: () => calculateAudit(jobs, totals),
  };
}
