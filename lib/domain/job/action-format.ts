import { formatDose } from '../catalogue/event-details';
import { formatCount, joinParts } from '../text/text-format';
import { formatClockTime, formatTimestamp } from '../time/time-format';
import { getDayIndex } from '../time/timestamp';
import type { Action, Change } from './action';
import type { Entry } from './entry';
import { formatNumberedLabel, getEntryLabel, getNumberedEvents } from './entry-format';
import { findLastValue } from './entry-history';
import type { Correction, EntryCorrection, Job } from './job';
import { formatJobFacts } from './job-facts';
import { formatOutcome } from './labels';
import { getPhaseOrderWarning } from './phases';
import { findLastAction, findUndoTarget } from './undo';

/** What two lines of the bar hold on the smallest phone. */
const MAX_TITLE_LENGTH = 44;

export interface ActionText {
  title: string;
  detail: string;
  /** True if `detail` asks the user to check the entry. */
  isWarning: boolean;
  /** What the action was performed on. It is no longer in the job after a removal. */
  entry: Entry | null;
}

interface ChangeText extends Omit<ActionText, 'isWarning'> {
  /** Completes "Undone: …". */
  subject: string;
}

/** A dose that is not the last in time order also gives the count: `dose 1 of 2`. */
function formatPosition(job: Job, entry: Entry): string {
  const events = getNumberedEvents(job, entry);
  const ordinal = events.lastIndexOf(entry) + 1;
  const label = formatNumberedLabel(entry, ordinal);
  return ordinal > 0 && ordinal < events.length ? `${label} of ${events.length}` : label;
}

/** Doses with no time sort last, but one logged at Now follows those that were logged before it. */
function formatAddedPosition(job: Job, entry: Entry): string {
  const events = getNumberedEvents(job, entry);
  const isLatest = events.findLast(({ time }) => time) === entry;
  return isLatest ? formatNumberedLabel(entry, events.length) : formatPosition(job, entry);
}

/** Returns the short value that follows the label. Readings and details are too long for the bar. */
function formatAmount(entry: Entry): string {
  switch (entry.kind) {
    case 'event':
      return entry.category === 'marker' ? (entry.detail ?? '') : formatDose(entry);
    case 'phase':
    case 'initialEvent':
    case 'vitals':
      return '';
  }
}

function describeEntry(entry: Entry, subject: string): ChangeText {
  const amount = formatAmount(entry);
  const clockTime = formatClockTime(entry.time);
  const title = joinParts([subject, amount], ': ');
  return title.length <= MAX_TITLE_LENGTH
    ? { title, subject, detail: clockTime, entry }
    : { title: subject, subject, detail: joinParts([clockTime, amount]), entry };
}

function formatOtherEntries(otherCount: number): string {
  return `and ${formatCount(otherCount, 'other entry', 'other entries')}`;
}

function describeAddition(job: Job, entry: Entry, otherCount: number): ChangeText {
  const text = describeEntry(entry, formatAddedPosition(job, entry));
  if (otherCount === 0) return text;
  const subject = `${text.subject} ${formatOtherEntries(otherCount)}`;
  return { ...text, title: subject, subject };
}

/** Returns the most significant difference, such as `14:33:10 to 14:28:00`. */
function formatDifference(oldValue: Entry, newValue: Entry): string {
  const [oldTime, newTime] = [oldValue.time, newValue.time];
  if (getEntryLabel(oldValue) !== getEntryLabel(newValue)) return `was ${getEntryLabel(oldValue)}`;
  if (oldTime && newTime && getDayIndex(oldTime) !== getDayIndex(newTime))
    return `moved to ${formatTimestamp(newTime, 'd MMM HH:mm')}`;
  if (oldTime?.epochMs !== newTime?.epochMs)
    return `${formatClockTime(oldTime)} to ${formatClockTime(newTime)}`;
  return formatAmount(newValue) || formatClockTime(newTime);
}

function describeEntryCorrection(job: Job, correction: EntryCorrection): ChangeText {
  const { type, oldValue, newValue } = correction;
  const entry = findLastValue(job, oldValue.id) ?? oldValue;
  const subject = formatPosition(job, entry);
  const text = describeEntry(entry, subject);
  switch (type) {
    case 'edited':
      return {
        ...text,
        title: `Changed: ${subject}`,
        subject: `change to ${subject}`,
        detail: formatDifference(oldValue, newValue ?? oldValue),
      };
    case 'filled':
      return { ...text, subject: `change to ${subject}` };
    case 'removed':
      return oldValue.kind === 'phase'
        ? { ...text, title: `Cleared: ${subject}`, subject: `clearing ${subject}` }
        : { ...text, title: `Removed: ${subject}`, subject: `removing ${subject}` };
    case 'restored':
      return { ...text, title: `Restored: ${subject}`, subject: `restoring ${subject}` };
    case 'erased':
      return { ...text, title: `Text erased: ${subject}` };
    case 'added':
    case 'undone':
    case 'superseded':
      return text;
  }
}

function describeJobChange(title: string, subject: string, detail: string): ChangeText {
  return { title, subject, detail, entry: null };
}

function describeCorrectionChange(job: Job, correction: Correction): ChangeText {
  const clockTime = formatClockTime(correction.correctedAt);
  switch (correction.kind) {
    case 'entry':
      return describeEntryCorrection(job, correction);
    case 'facts': {
      const facts = formatJobFacts(correction.newValue);
      return describeJobChange(`Changed: ${facts}`, facts, clockTime);
    }
    case 'jobEnd': {
      const { newValue } = correction;
      const end = `${formatOutcome(newValue)}, ${formatClockTime(newValue.endedAt)}`;
      return describeJobChange('Changed: Job end', 'change to Job end', end);
    }
    case 'resumption':
      return describeJobChange('Job resumed', 'resuming the job', clockTime);
  }
}

function describeChange(job: Job, change: Change): ChangeText | undefined {
  if (change.type === 'addition') {
    const entry = findLastValue(job, change.entryIds[0] ?? '');
    return entry && describeAddition(job, entry, change.entryIds.length - 1);
  }
  const correction = job.corrections[change.correctionIndex];
  const text = correction && describeCorrectionChange(job, correction);
  if (!text || change.type !== 'edits') return text;
  const others = formatOtherEntries(change.correctionCount - 1);
  return { ...text, title: `${text.title} ${others}`, subject: `${text.subject} ${others}` };
}

function findOrderWarning(job: Job, entry: Entry | null): string | null {
  if (entry?.kind !== 'phase' || !job.entries.includes(entry)) return null;
  return getPhaseOrderWarning(job, entry);
}

function describeAction(job: Job, action: Action, firstCorrectionIndex: number): ActionText | null {
  const text = describeChange(job, action.type === 'undo' ? action.target : action);
  if (!text) return null;
  const { title, subject, detail, entry } = text;
  if (action.type !== 'undo') {
    const warning = findOrderWarning(job, entry);
    return { title, detail: warning ?? detail, isWarning: warning !== null, entry };
  }
  const nextTarget = findUndoTarget(job, firstCorrectionIndex);
  const nextText = nextTarget && describeChange(job, nextTarget);
  return {
    title: `Undone: ${subject}`,
    detail: nextText ? `Next Undo: ${nextText.subject}` : 'kept in the event log',
    isWarning: false,
    entry,
  };
}

function describeNoAction({ status, entries }: Job): Pick<ActionText, 'title' | 'detail'> {
  const detail = formatCount(entries.length, 'entry', 'entries');
  if (status === 'completed') return { title: 'No changes yet', detail };
  if (entries.length > 0) return { title: 'Nothing to undo', detail };
  return { title: 'No entries yet', detail: 'job started' };
}

/** See `findLastAction` for `firstCorrectionIndex`. */
export function describeLastAction(job: Job, firstCorrectionIndex = 0): ActionText {
  const action = findLastAction(job, firstCorrectionIndex);
  const text = action && describeAction(job, action, firstCorrectionIndex);
  return text ?? { ...describeNoAction(job), isWarning: false, entry: null };
}
