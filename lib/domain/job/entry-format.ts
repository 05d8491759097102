import { ARREST_EVENTS } from '../catalogue/catalogue';
import type { EventDetails } from '../catalogue/event-details';
import { getEventsOfType } from '../catalogue/event-usage';
import { joinParts } from '../text/text-format';
import { formatClockTime, type TimeStyle } from '../time/time-format';
import { formatSpo2Scale, formatVitals } from '../vitals/vitals-format';
import { isPossibleDuplicate } from './duplicate-doses';
import type { Entry } from './entry';
import { getEntryHistory, isUnlabelledMarker } from './entry-history';
import type { Correction, CorrectionType, Job, StoredJobEnd } from './job';
import { formatJobFacts } from './job-facts';
import { formatOutcome, INITIAL_ANSWER_LABELS, INITIAL_EVENT_LABELS, PHASE_LABELS } from './labels';

const CORRECTION_LABELS: Record<CorrectionType, string> = {
  added: 'Added after the job ended',
  edited: 'Edited',
  filled: 'Filled in',
  removed: 'Removed',
  undone: 'Undone',
  restored: 'Restored',
  superseded: 'Stamped on two devices',
  erased: 'Text erased',
};

export interface CorrectionText {
  /** A stable identifier of `action`, for spreadsheets. */
  code: CorrectionType | 'resumed';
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
  switch (entry.kind) {
    case 'phase':
      return entry.phase;
    case 'vitals':
      return 'vitals';
    case 'event':
    case 'initialEvent':
      return entry.code;
  }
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

/** Returns the doses or shocks that `entry` is numbered among, in time order. */
export function getNumberedEvents(job: Job, entry: Entry): Entry[] {
  if (entry.kind !== 'event') return [];
  const isNumbered = entry.category === 'drug' || entry.code === ARREST_EVENTS.shock.code;
  return isNumbered ? getEventsOfType(job, entry) : [];
}

/** Returns `Fentanyl, dose 2` or `Shock 3`, and the plain label if `ordinal` is 0. */
export function formatNumberedLabel(entry: Entry, ordinal: number): string {
  const label = getEntryLabel(entry);
  if (ordinal === 0) return label;
  const isDrug = entry.kind === 'event' && entry.category === 'drug';
  return isDrug ? `${label}, dose ${ordinal}` : `${label} ${ordinal}`;
}

/** Numbers a dose or shock by its position in time order. A removed one has no number. */
export function getNumberedLabel(job: Job, entry: Entry): string {
  return formatNumberedLabel(entry, getNumberedEvents(job, entry).lastIndexOf(entry) + 1);
}

/** Returns the dose, detail or readings of `entry`, or an empty string. */
export function getEntryDetail(entry: Entry): string {
  switch (entry.kind) {
    case 'event':
      return joinParts([formatDose(entry), entry.detail], ', ');
    case 'vitals':
      return formatVitals(entry);
    case 'phase':
    case 'initialEvent':
      return '';
  }
}

/** Returns the tags that describe how `entry` was recorded. */
export function findEntryTags(job: Job, entry: Entry): EntryTag[] {
  const { original, isCorrected, isAddedAfterEnd } = getEntryHistory(job, entry);
  const isEnteredAfterwards =
    original.timeMode === 'chosen' || (isAddedAfterEnd && !entry.isReceivedLate);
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

function formatJobEnd(end: StoredJobEnd, style: TimeStyle): string {
  return joinParts(
    [
      'Job end',
      formatOutcome(end).toLowerCase(),
      end.lifeExtinctAt && `recognised ${formatClockTime(end.lifeExtinctAt, style)}`,
      formatClockTime(end.endedAt, style),
    ],
    ', ',
  );
}

function createCorrectionText(
  code: CorrectionType,
  oldValue: string | null,
  newValue: string | null,
): CorrectionText {
  return { code, action: CORRECTION_LABELS[code], oldValue, newValue };
}

/** Values always carry their date, because a correction may have changed only the day. */
export function describeCorrection(correction: Correction, jobStyle: TimeStyle): CorrectionText {
  const style = { ...jobStyle, showsDate: true };
  switch (correction.kind) {
    case 'entry': {
      const { type, oldValue, newValue } = correction;
      const hasOldValue = type !== 'added' && type !== 'restored' && type !== 'erased';
      return createCorrectionText(
        type,
        hasOldValue ? formatEntryValue(oldValue, style) : null,
        newValue && formatEntryValue(newValue, style),
      );
    }
    case 'jobEnd':
      return createCorrectionText(
        'edited',
        formatJobEnd(correction.oldValue, style),
        formatJobEnd(correction.newValue, style),
      );
    case 'facts':
      return createCorrectionText(
        'edited',
        formatJobFacts(correction.oldValue),
        formatJobFacts(correction.newValue),
      );
    case 'resumption':
      return {
        code: 'resumed',
        action: 'Job resumed',
        oldValue: formatJobEnd(correction.oldValue, style),
        newValue: null,
      };
  }
}
