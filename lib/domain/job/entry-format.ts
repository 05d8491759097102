import { ARREST_EVENTS } from '../catalogue/catalogue';
import type { EventDetails } from '../catalogue/event-details';
import { joinParts } from '../text/text-format';
import { formatClockTime, type TimeStyle } from '../time/time-format';
import { formatSpo2Scale, formatVitals } from '../vitals/vitals-format';
import { isPossibleDuplicate } from './duplicate-doses';
import type { Entry } from './entry';
import type { Correction, CorrectionType, Job, JobEnd } from './job';
import { getEventsByCode, isEnteredAfterEnd } from './job-index';
import {
  INITIAL_ANSWER_LABELS,
  INITIAL_EVENT_LABELS,
  OUTCOME_LABELS,
  PHASE_LABELS,
} from './labels';

const CORRECTION_LABELS: Record<CorrectionType, string> = {
  edited: 'Edited',
  removed: 'Removed',
  undone: 'Undone',
  restored: 'Restored',
  superseded: 'Stamped on two devices',
};

export interface CorrectionText {
  action: string;
  oldValue: string | null;
  newValue: string | null;
}

export interface EntryTag {
  label: string;
  /** True if the user should review the entry. */
  isWarning: boolean;
}

/** Returns, for example, `50 micrograms IV`, or an empty string. */
export function formatDose({
  dose,
  unit,
  route,
}: Pick<EventDetails, 'dose' | 'unit' | 'route'>): string {
  return joinParts([dose, dose && unit, route === 'other' ? 'other route' : route], ' ');
}

/** Returns the identifier of the type of `entry`, such as `onScene` or `fentanyl`. */
export function getEntryCode(entry: Entry): string {
  if (entry.kind === 'vitals') return 'vitals';
  return entry.kind === 'phase' ? entry.phase : entry.code;
}

export function getEntryLabel(entry: Entry): string {
  switch (entry.kind) {
    case 'phase':
      return PHASE_LABELS[entry.phase];
    case 'event':
      return entry.label;
    case 'vitals':
      return 'Vitals';
    case 'initialEvent':
      return joinParts(
        [INITIAL_EVENT_LABELS[entry.code], entry.answer && INITIAL_ANSWER_LABELS[entry.answer]],
        ': ',
      );
  }
}

/** Returns the label with its position in time order for doses and shocks: `Fentanyl, dose 2`. */
export function getNumberedLabel(job: Job, entry: Entry): string {
  if (entry.kind !== 'event') return getEntryLabel(entry);
  const ordinal = getEventsByCode(job, entry.code).indexOf(entry) + 1;
  if (entry.category === 'drug') return `${entry.label}, dose ${ordinal}`;
  return entry.code === ARREST_EVENTS.shock.code ? `${entry.label} ${ordinal}` : entry.label;
}

/** Returns the dose, detail or readings of `entry`, or an empty string. */
export function getEntryDetail(entry: Entry): string {
  if (entry.kind === 'vitals') return formatVitals(entry);
  return entry.kind === 'event' ? joinParts([formatDose(entry), entry.detail], ', ') : '';
}

export function isUnlabelledMarker(entry: Entry): boolean {
  return entry.kind === 'event' && entry.category === 'marker' && !entry.detail;
}

/** Returns the tags that describe how `entry` was recorded. */
export function findEntryTags(job: Job, entry: Entry): EntryTag[] {
  const isCorrected = job.corrections.some(
    (correction) =>
      correction.kind === 'entry' &&
      correction.type === 'edited' &&
      correction.oldValue.id === entry.id,
  );
  const isEnteredAfterwards =
    isEnteredAfterEnd(job, entry) || (!isCorrected && entry.timeMode === 'chosen');
  return [
    isUnlabelledMarker(entry) && { label: 'unlabelled', isWarning: true },
    isCorrected && { label: 'corrected', isWarning: false },
    isEnteredAfterwards && { label: 'entered afterwards', isWarning: false },
    entry.source === 'watch' && { label: 'watch', isWarning: false },
    entry.isReceivedLate && { label: 'received late', isWarning: false },
    isPossibleDuplicate(job, entry) && { label: 'possible duplicate', isWarning: true },
  ].filter((tag) => tag !== false);
}

/** As `findEntryTags`, as text for a report. */
export function getEntryTags(job: Job, entry: Entry): string[] {
  return findEntryTags(job, entry).map(({ label }) => label);
}

function formatEntryValue(entry: Entry, style: TimeStyle): string {
  const scale = entry.kind === 'vitals' && entry.scale2 && formatSpo2Scale(entry);
  return joinParts(
    [getEntryLabel(entry), getEntryDetail(entry), scale, formatClockTime(entry.time, style)],
    ', ',
  );
}

function formatJobEnd({ outcome, endedAt }: JobEnd, style: TimeStyle): string {
  return `Job end, ${OUTCOME_LABELS[outcome].toLowerCase()}, ${formatClockTime(endedAt, style)}`;
}

/** Values always carry their date, because a correction may have changed only the day. */
export function describeCorrection(correction: Correction, jobStyle: TimeStyle): CorrectionText {
  const style = { ...jobStyle, showsDate: true };
  if (correction.kind === 'jobEnd') {
    return {
      action: CORRECTION_LABELS.edited,
      oldValue: formatJobEnd(correction.oldValue, style),
      newValue: formatJobEnd(correction.newValue, style),
    };
  }
  const { type, oldValue, newValue } = correction;
  return {
    action: CORRECTION_LABELS[type],
    oldValue: type === 'restored' ? null : formatEntryValue(oldValue, style),
    newValue: newValue && formatEntryValue(newValue, style),
  };
}
