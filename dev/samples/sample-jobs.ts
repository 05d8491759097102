import { DEFAULT_DRUGS, DEFAULT_INTERVENTIONS } from '@/lib/domain/catalogue/default-catalogue';
import type { ActiveJob, CompletedJob } from '@/lib/domain/job/job';
import { addEntry, completeJob, createEntry, createJob } from '@/lib/domain/job/job-updates';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { createTimestamp, MINUTE_MS, SECOND_MS, type Timestamp } from '@/lib/domain/time/timestamp';
import type { Services } from '@/lib/services/services';

import { type SampleScenario, SCRIPTS } from './sample-scripts';
import { logEvent, type ScriptStep } from './script-steps';

const CATALOGUE = [...DEFAULT_DRUGS, ...DEFAULT_INTERVENTIONS];
const SCENARIO_CYCLE: SampleScenario[] = [
  'trauma',
  'standDown',
  'arrest',
  'trauma',
  'trauma',
  'standDown',
  'trauma',
];
const JOB_SPACING_MS = 557 * MINUTE_MS;
const PADDING_START_SECONDS = 820;
const PADDING_SPAN_SECONDS = 600;

export type SampleServices = Pick<Services, 'clock' | 'createId'>;

export interface RunningJobOptions {
  scenario: SampleScenario;
  /** Pads the script with catalogue events up to this many entries. */
  eventCount?: number;
}

export interface HistoryOptions {
  jobCount: number;
  eventCount?: number;
}

function padSteps(steps: ScriptStep[], eventCount: number, seed: number): ScriptStep[] {
  const paddingCount = Math.max(0, eventCount - steps.length);
  const padding = Array.from({ length: paddingCount }).flatMap((_, index): ScriptStep[] => {
    const item = CATALOGUE[(seed + index * 7) % CATALOGUE.length];
    const offsetSeconds = PADDING_START_SECONDS + (index * PADDING_SPAN_SECONDS) / paddingCount;
    return item ? [[offsetSeconds, logEvent(item)]] : [];
  });
  return [...steps, ...padding];
}

function buildJob(
  { createId }: SampleServices,
  scenario: SampleScenario,
  steps: ScriptStep[],
  getTime: (offsetSeconds: number) => Timestamp,
): ActiveJob {
  const job = createJob({
    id: createId(),
    createdAt: getTime(0),
    isSimulation: false,
    headings: DEFAULT_SETTINGS.headings,
    callSign: SCRIPTS[scenario].callSign,
  });
  const entries = steps.map(([offsetSeconds, createContent]) => {
    const time = getTime(offsetSeconds);
    return createEntry(createContent({ timeMode: 'now', time }), createId(), time);
  });
  return {
    ...entries.reduce((current, entry) => addEntry(current, entry), job),
    notes: job.notes.map((note) => ({
      ...note,
      text: SCRIPTS[scenario].notes[note.headingId] ?? '',
    })),
  };
}

export function createRunningJob(
  services: SampleServices,
  { scenario, eventCount = 0 }: RunningJobOptions,
): ActiveJob {
  const { runningSeconds, steps } = SCRIPTS[scenario];
  const startMs = services.clock.getEpochMs() - runningSeconds * SECOND_MS;
  const stepsSoFar = steps.filter(([offsetSeconds]) => offsetSeconds <= runningSeconds);
  return buildJob(services, scenario, padSteps(stepsSoFar, eventCount, 0), (offsetSeconds) =>
    createTimestamp(startMs + offsetSeconds * SECOND_MS, services.clock.getUtcOffsetMinutes),
  );
}

/** Returns the job at `index` in a history that runs backwards from now. */
export function createPastJob(
  services: SampleServices,
  index: number,
  eventCount = 0,
): CompletedJob {
  const scenario = SCENARIO_CYCLE[index % SCENARIO_CYCLE.length] ?? 'trauma';
  const { outcome, steps } = SCRIPTS[scenario];
  const startMs = services.clock.getEpochMs() - 150 * MINUTE_MS - index * JOB_SPACING_MS;
  // Varies each job's pace between 0.6 and 1.6, so that durations have a spread.
  const pace = 0.6 + ((index * 37 + 40) % 101) / 100;
  const getTime = (offsetSeconds: number): Timestamp =>
    createTimestamp(startMs + offsetSeconds * pace * SECOND_MS, services.clock.getUtcOffsetMinutes);
  const job = buildJob(
    services,
    scenario,
    scenario === 'standDown' ? steps : padSteps(steps, eventCount, index),
    getTime,
  );
  const endSeconds = Math.max(...steps.map(([offsetSeconds]) => offsetSeconds)) + 400;
  return completeJob(
    { ...job, isSimulation: index % 9 === 3 },
    { outcome, endedAt: getTime(endSeconds) },
  );
}
