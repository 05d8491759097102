import { ARREST_EVENTS, type Drug } from '@/lib/domain/catalogue/catalogue';
import { getEventsOfType } from '@/lib/domain/catalogue/event-usage';
import { PHASES } from '@/lib/domain/job/entry';
import { getEntryCode, getEntryLabel } from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { getAlignedStamps } from '@/lib/domain/job/phases';
import type { Settings } from '@/lib/domain/settings/settings';

import type { PhoneState, WatchJob } from '../protocol/protocol';
import type { Inbox } from './inbox';
import { findUndoableEntry } from './merge';

export const MAX_WATCH_DRUG_COUNT = 8;
// This limit keeps a message far below the 64 kB that WatchConnectivity accepts.
const MAX_MERGED_EVENT_ID_COUNT = 500;

/** Returns the chosen drugs that exist and are not hidden, in the order chosen. */
function getWatchDrugs({
  drugs,
  watchDrugCodes,
}: Pick<Settings, 'drugs' | 'watchDrugCodes'>): Drug[] {
  return watchDrugCodes
    .flatMap((code) => drugs.find((drug) => drug.code === code && !drug.isHidden) ?? [])
    .slice(0, MAX_WATCH_DRUG_COUNT);
}

function getUndoableEntries(job: Job): WatchJob['undoableEntries'] {
  const lastEventId = job.watchEventIds.at(-1);
  const entry = lastEventId && findUndoableEntry(job, lastEventId);
  return entry ? [{ id: entry.id, code: getEntryCode(entry), label: getEntryLabel(entry) }] : [];
}

function createWatchJob(job: Job, drugs: Drug[], { reviewItems }: Inbox): WatchJob {
  // The times that the phone's stopwatch and alert use, so that the two devices agree.
  const phases = getAlignedStamps(job);
  return {
    id: job.id,
    isSimulation: job.isSimulation,
    phases: PHASES.flatMap((phase) => {
      const stamp = phases[phase];
      return stamp ? { id: stamp.id, phase, time: stamp.time } : [];
    }),
    counts: Object.fromEntries(
      [ARREST_EVENTS.shock, ...drugs].map((type) => [type.code, getEventsOfType(job, type).length]),
    ),
    undoableEntries: getUndoableEntries(job),
    mergedEventIds: job.watchEventIds.slice(-MAX_MERGED_EVENT_ID_COUNT),
    reviewCount: reviewItems.filter(({ event }) => event.jobId === job.id).length,
  };
}

export function createPhoneState(
  activeJob: Job | null,
  settings: Settings,
  inbox: Inbox,
): Omit<PhoneState, 'revision'> {
  const drugs = getWatchDrugs(settings);
  return {
    job: activeJob && createWatchJob(activeJob, drugs, inbox),
    drugs: drugs.map(({ code, label }) => ({ code, label })),
    alertMinutes: settings.alertMinutes,
  };
}
