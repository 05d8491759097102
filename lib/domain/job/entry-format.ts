import { ARREST_EVENTS } from '../catalogue/catalogue';
import { formatDose } from '../catalogue/event-details';
import { getEventsOfType } from '../catalogue/event-usage';
import { joinParts } from '../text/text-format';
import { formatVitals } from '../vitals/vitals-format';
import type { Entry } from './entry';
import type { Job } from './job';
import { INITIAL_ANSWER_LABELS, INITIAL_EVENT_LABELS, PHASE_LABELS } from './labels';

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
