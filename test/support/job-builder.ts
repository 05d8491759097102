import { randomUUID } from 'node:crypto';

import { createEventDetails, type EventType } from '@/lib/domain/catalogue/catalogue';
import { DEFAULT_DRUGS, DEFAULT_INTERVENTIONS } from '@/lib/domain/catalogue/default-catalogue';
import type { EventDetails } from '@/lib/domain/catalogue/event-details';
import type {
  EntryContent,
  EntryTime,
  InitialEventAnswer,
  InitialEventCode,
  Phase,
} from '@/lib/domain/job/entry';
import type { ActiveJob, Outcome } from '@/lib/domain/job/job';
import { addEntry, completeJob, createEntry, createJob } from '@/lib/domain/job/job-updates';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { createTimestamp } from '@/lib/domain/time/timestamp';
import { EMPTY_VITALS, type Vitals } from '@/lib/domain/vitals/vitals';
import { systemClock } from '@/lib/services/clock';

/** Accepts `HH:mm[:ss]` on 10 January 2027, or an ISO time. The offset is British time's. */
export function parseTime(time: string) {
  const epochMs = new Date(time.includes('T') ? time : `2027-01-10T${time}`).getTime();
  return createTimestamp(epochMs, systemClock.getUtcOffsetMinutes);
}

function buildEntryTime(time: string | null): EntryTime {
  return time ? { timeMode: 'now', time: parseTime(time) } : { timeMode: 'none', time: null };
}

export function buildPhase(phase: Phase, time: string): EntryContent {
  return { kind: 'phase', phase, timeMode: 'now', time: parseTime(time) };
}

/** `type` is an event type or a catalogue code. */
export function buildEvent(
  type: EventType | string,
  time: string | null,
  details: Partial<EventDetails> = {},
): EntryContent {
  const eventType =
    typeof type === 'string'
      ? [...DEFAULT_DRUGS, ...DEFAULT_INTERVENTIONS].find(({ code }) => code === type)
      : type;
  if (!eventType) throw new Error(`No catalogue item has code "${type}"`);
  return { kind: 'event', ...createEventDetails(eventType), ...details, ...buildEntryTime(time) };
}

export function buildInitialEvent(
  code: InitialEventCode,
  answer: InitialEventAnswer | null,
  time: string | null,
): EntryContent {
  return { kind: 'initialEvent', code, answer, ...buildEntryTime(time) };
}

/** Scores 0 on every NEWS2 parameter. */
export const NORMAL_VITALS: Vitals = {
  ...EMPTY_VITALS,
  rr: 16,
  spo2: 98,
  onOxygen: false,
  sbp: 120,
  dbp: 80,
  pulse: 70,
  tempC: 37,
  acvpu: 'A',
};

export const ADULT = { isUnder16OrPregnant: false };

export function buildVitals(
  time: string,
  vitals: Partial<Vitals> & { isInHandover?: boolean } = {},
): EntryContent {
  return {
    kind: 'vitals',
    ...NORMAL_VITALS,
    isInHandover: true,
    ...vitals,
    timeMode: 'now',
    time: parseTime(time),
  };
}

export function buildJob(
  contents: EntryContent[] = [],
  fields: Partial<ActiveJob> = {},
): ActiveJob {
  const createdAt = fields.createdAt ?? contents[0]?.time ?? parseTime('10:00');
  const job = createJob({
    id: randomUUID(),
    createdAt,
    isSimulation: false,
    headings: DEFAULT_SETTINGS.headings,
  });
  return contents.reduce(
    (current, content) =>
      addEntry(current, createEntry(content, randomUUID(), content.time ?? createdAt)),
    { ...job, ...fields },
  );
}

export function buildCompletedJob(
  contents: EntryContent[],
  endTime: string,
  outcome: Outcome = 'handover',
  fields: Partial<ActiveJob> = {},
) {
  return completeJob(buildJob(contents, fields), { outcome, endedAt: parseTime(endTime) });
}
