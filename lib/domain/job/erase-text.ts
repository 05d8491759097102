import { isNamedByUser } from '../catalogue/catalogue';
import type { Timestamp } from '../time/timestamp';
import type { Entry } from './entry';
import { findLastValue, getEntryCorrections } from './entry-history';
import type { Correction, Job } from './job';
import { addCorrectionAction } from './job-updates';

const ERASED_TEXT = 'text erased';
const ERASED_TEXT_PATTERN = /^text erased( \(\d+\))?$/;

type TextField = 'detail' | 'label';

export function isErasedText(text: string): boolean {
  return ERASED_TEXT_PATTERN.test(text);
}

/** Doses are totalled by label, so each erased name needs a label that no other entry has. */
function createErasedLabel(job: Job): string {
  const erasureCount = getEntryCorrections(job).filter(
    ({ type, oldValue }) =>
      type === 'erased' && oldValue.kind === 'event' && isNamedByUser(oldValue),
  ).length;
  return erasureCount === 0 ? ERASED_TEXT : `${ERASED_TEXT} (${erasureCount + 1})`;
}

/** Returns the fields of `entry` that the user typed into, with their text. */
function getTypedFields(entry: Entry): [TextField, string | null][] {
  switch (entry.kind) {
    case 'event':
      return [
        ['label', isNamedByUser(entry) ? entry.label : null],
        ['detail', entry.detail],
      ];
    case 'phase':
    case 'initialEvent':
    case 'vitals':
      return [];
  }
}

export function getTypedTexts(entry: Entry): string[] {
  return getTypedFields(entry).flatMap(([, text]) => (text && !isErasedText(text) ? text : []));
}

/** Returns each distinct text that the entry has, or had before a correction. */
export function findErasableTexts(job: Job, entryId: string): string[] {
  const correctionValues = getEntryCorrections(job).flatMap(({ oldValue, newValue }) =>
    newValue ? [oldValue, newValue] : [oldValue],
  );
  const values = [...correctionValues, ...job.entries].filter(({ id }) => id === entryId);
  return [...new Set(values.flatMap(getTypedTexts))];
}

/** Replaces `texts` in the entry and in all its corrections. Nothing that could restore them is kept. */
export function eraseTexts(
  job: Job,
  entryId: string,
  texts: string[],
  correctedAt: Timestamp,
): Job {
  const erasedValues: Record<TextField, string> = {
    label: createErasedLabel(job),
    detail: ERASED_TEXT,
  };

  function eraseFromEntry(entry: Entry): Entry {
    if (entry.id !== entryId) return entry;
    const fields = getTypedFields(entry).filter(([, text]) => text && texts.includes(text));
    return {
      ...entry,
      ...Object.fromEntries(fields.map(([field]) => [field, erasedValues[field]])),
    };
  }

  function eraseFromCorrection(correction: Correction): Correction {
    if (correction.kind !== 'entry') return correction;
    const { oldValue, newValue } = correction;
    return {
      ...correction,
      oldValue: eraseFromEntry(oldValue),
      newValue: newValue && eraseFromEntry(newValue),
    };
  }

  const nextJob = {
    ...job,
    entries: job.entries.map(eraseFromEntry),
    corrections: job.corrections.map(eraseFromCorrection),
  };
  const entry = findLastValue(nextJob, entryId);
  if (!entry || texts.length === 0) return job;
  return addCorrectionAction(nextJob, {
    kind: 'entry',
    type: 'erased',
    correctedAt,
    oldValue: entry,
    newValue: entry,
  });
}
