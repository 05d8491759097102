import {
  calculateArrestFigure,
  getArrestFigureKeys,
  isArrestUnclosed,
} from '../arrest/arrest-times';
import { joinParts } from '../text/text-format';
import { formatClockChange, getUnconfirmedClockChanges } from '../time/clock-changes';
import { formatClockTime } from '../time/time-format';
import { isOutOfOrder, isTimed } from '../time/time-order';
import type { Timestamp } from '../time/timestamp';
import { type KnownTime, type Phase, TIMINGS } from './entry';
import { getNumberedLabel } from './entry-format';
import { isUnlabelledMarker } from './entry-history';
import type { Job, JobEnd, Outcome } from './job';
import { getJobIndex, getPhaseTime, isPatientReached } from './job-index';
import { PHASE_LABELS } from './labels';
import { hasNoteText } from './notes';
import { getPhaseOrderWarning } from './phases';

const MAX_LISTED_TIME_COUNT = 5;

export interface EndJobWarning {
  title: string;
  message: string;
}

type LabelledTime = KnownTime & { label: string };

/** Returns no warning if `items` is empty. */
function createListWarning(title: string, items: string[], separator: string): EndJobWarning[] {
  return items.length > 0 ? [{ title, message: items.join(separator) }] : [];
}

/** Returns what is missing from `job` if it ends with `outcome`. */
export function getOmissionWarnings(
  job: Job,
  outcome: Outcome,
  requiredTimings: Phase[],
): EndJobWarning[] {
  const missingTimings = requiredTimings
    .filter((phase) => !getPhaseTime(job, phase))
    .map((phase) => PHASE_LABELS[phase]);
  const missingNotes = job.notes
    .filter((note) => note.isRequired && !hasNoteText(note))
    .map(({ title }) => title);
  const markerTimes = getJobIndex(job)
    .events.filter(isUnlabelledMarker)
    .map(({ time }) => formatClockTime(time));
  return [
    ...createListWarning('Required timings missing', missingTimings, ', '),
    ...createListWarning('Required notes missing', missingNotes, '; '),
    outcome !== 'standDown' &&
      !isPatientReached(job) && {
        title: 'At patient is not stamped',
        message: 'The job will be listed as “Patient not reached”.',
      },
    ...createListWarning('Markers without a label', markerTimes, ', '),
    isArrestUnclosed(job) && {
      title: 'No ROSC or TOR closes the arrest',
      message: 'Arrest figures that need one will be left blank.',
    },
  ].filter((warning) => warning !== false);
}

function findOrderProblems(job: Job, now: Timestamp): string[] {
  const stamps = TIMINGS.flatMap((timing) => getJobIndex(job).phases[timing] ?? []);
  // Each pair is reported once, at the stamp that should be the later one.
  const phaseProblems = stamps.flatMap((stamp, index) => {
    if (!stamps.slice(0, index).some((previous) => isOutOfOrder(previous, stamp))) return [];
    return `${PHASE_LABELS[stamp.phase]} is ${getPhaseOrderWarning(job, stamp)?.toLowerCase()}.`;
  });
  const hasInvalidFigure = getArrestFigureKeys(job).some(
    (key) => (calculateArrestFigure(job, key, now).seconds ?? 0) < 0,
  );
  return hasInvalidFigure
    ? [...phaseProblems, 'An arrest figure shows “Check times”.']
    : phaseProblems;
}

function formatTimes(job: Job, times: LabelledTime[]): string[] {
  const { timeStyle } = getJobIndex(job);
  const lines = times
    .slice(0, MAX_LISTED_TIME_COUNT)
    .map(({ label, time }) => joinParts([label, formatClockTime(time, timeStyle)]));
  const otherCount = times.length - lines.length;
  return otherCount > 0 ? [...lines, `and ${otherCount} more`] : lines;
}

/** Returns the times of `job` that are out of order, later than `now`, or later than `end`. */
export function getTimeWarnings(job: Job, end: JobEnd, now: Timestamp): EndJobWarning[] {
  const endTime: KnownTime = { timeMode: 'chosen', time: end.endedAt };
  const times: LabelledTime[] = getJobIndex(job)
    .entries.filter(isTimed)
    .map((entry) => ({ ...entry, label: getNumberedLabel(job, entry) }));
  if (end.lifeExtinctAt)
    times.push({ timeMode: 'chosen', time: end.lifeExtinctAt, label: 'Life extinct recognised' });

  const futureTimes = [...times, { ...endTime, label: 'Job end' }].filter((time) =>
    isOutOfOrder(time, { timeMode: 'chosen', time: now }),
  );
  const lateTimes = times.filter(
    (time) => isOutOfOrder(time, endTime) && !futureTimes.includes(time),
  );
  const clockChanges = getUnconfirmedClockChanges(job).map((change) => formatClockChange(change));
  return [
    ...createListWarning('Times out of order', findOrderProblems(job, now), '\n'),
    ...createListWarning('Times in the future', formatTimes(job, futureTimes), '\n'),
    ...createListWarning('Times after the end', formatTimes(job, lateTimes), '\n'),
    ...createListWarning('The clock was changed', clockChanges, '\n'),
  ];
}
