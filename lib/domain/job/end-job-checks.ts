import { isArrestUnclosed } from '../arrest/arrest-times';
import { formatClockTime } from '../time/time-format';
import type { Phase } from './entry';
import { isUnlabelledMarker } from './entry-history';
import type { Job, Outcome } from './job';
import { getJobIndex, getPhaseTime, isPatientReached } from './job-index';
import { PHASE_LABELS } from './labels';
import { hasNoteText } from './notes';

export interface EndJobWarning {
  title: string;
  detail: string;
}

/** Returns what the user should know before ending `job` with `outcome`. */
export function getEndJobWarnings(
  job: Job,
  outcome: Outcome,
  { requiredTimings, hasVitalsDraft }: { requiredTimings: Phase[]; hasVitalsDraft: boolean },
): EndJobWarning[] {
  const missingTimings = requiredTimings.filter((phase) => !getPhaseTime(job, phase));
  const missingNotes = job.notes.filter((note) => note.isRequired && !hasNoteText(note));
  const markers = getJobIndex(job).events.filter(isUnlabelledMarker);
  return [
    missingTimings.length > 0 && {
      title: 'Required timings missing',
      detail: missingTimings.map((phase) => PHASE_LABELS[phase]).join(', '),
    },
    missingNotes.length > 0 && {
      title: 'Required notes missing',
      detail: missingNotes.map(({ title }) => title).join('; '),
    },
    outcome !== 'standDown' &&
      !isPatientReached(job) && {
        title: 'At patient is not stamped',
        detail: 'The job will be listed as “Patient not reached”.',
      },
    markers.length > 0 && {
      title: 'Markers without a label',
      detail: markers.map(({ time }) => formatClockTime(time)).join(', '),
    },
    hasVitalsDraft && {
      title: 'Vitals not saved',
      detail: 'A set of vitals was started and is not in the record.',
    },
    isArrestUnclosed(job) && {
      title: 'No ROSC or TOR closes the arrest',
      detail: 'Arrest figures that need one will be left blank.',
    },
  ].filter((warning) => warning !== false);
}
