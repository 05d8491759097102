import { ARREST_EVENTS, type Drug } from '@/lib/domain/catalogue/catalogue';
import type { Entry } from '@/lib/domain/job/entry';
import { getEntryCode, getEntryLabel } from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { getEventsByCode, getJobIndex } from '@/lib/domain/job/job-index';
import type { Settings } from '@/lib/domain/settings/settings';

import type { JobSnapshot, Snapshot } from '../protocol/protocol';

// These limits keep a message far below the 64 kB that WatchConnectivity accepts.
const MAX_UNDOABLE_ENTRY_COUNT = 10;
const MAX_MERGED_EVENT_ID_COUNT = 500;

export type UndoableEntry = JobSnapshot['undoableEntries'][number];

/** Returns the chosen drugs that exist and are not hidden, in the order chosen. */
export function getWatchDrugs({
  drugs,
  watchDrugCodes,
}: Pick<Settings, 'drugs' | 'watchDrugCodes'>): Drug[] {
  return watchDrugCodes.flatMap(
    (code) => drugs.find((drug) => drug.code === code && !drug.isHidden) ?? [],
  );
}

export function createUndoableEntry(entry: Entry): UndoableEntry {
  return { id: entry.id, code: getEntryCode(entry), label: getEntryLabel(entry) };
}

function createJobSnapshot(job: Job, drugs: Drug[]): JobSnapshot {
  const { entries, phases } = getJobIndex(job);
  return {
    id: job.id,
    isSimulation: job.isSimulation,
    phases: Object.values(phases).map(({ id, phase, time }) => ({ id, phase, time })),
    counts: Object.fromEntries(
      [ARREST_EVENTS.shock, ...drugs].map(({ code }) => [code, getEventsByCode(job, code).length]),
    ),
    undoableEntries: entries
      .filter(({ source }) => source === 'watch')
      .sort((a, b) => a.enteredAt.epochMs - b.enteredAt.epochMs)
      .slice(-MAX_UNDOABLE_ENTRY_COUNT)
      .map(createUndoableEntry),
    mergedEventIds: job.watchEventIds.slice(-MAX_MERGED_EVENT_ID_COUNT),
  };
}

export function createSnapshotContent(
  activeJob: Job | null,
  settings: Settings,
): Omit<Snapshot, 'revision'> {
  const drugs = getWatchDrugs(settings);
  return {
    job: activeJob && createJobSnapshot(activeJob, drugs),
    drugs: drugs.map(({ code, label }) => ({ code, label })),
    alertMinutes: settings.alertMinutes,
  };
}
