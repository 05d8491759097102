import { createSearchText } from '../text/text-search';
import { getEntryLabel } from './entry-format';
import type { Job } from './job';
import { getJobIndex } from './job-index';

/** Removed entries and the old values in corrections are left out. */
export function getJobSearchText(job: Job): string {
  const { events, initialEvents } = getJobIndex(job);
  return createSearchText([
    job.callSign ?? '',
    job.reference ?? '',
    job.isSimulation ? 'Simulation' : '',
    ...events.flatMap(({ label, detail }) => [label, detail ?? '']),
    ...Object.values(initialEvents)
      .filter(({ answer }) => answer !== 'no')
      .map(getEntryLabel),
    ...job.notes.map(({ text }) => text),
  ]);
}
