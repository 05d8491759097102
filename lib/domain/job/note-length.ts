import { formatNumber, formatCount } from '../text/text-format';

const MAX_NOTE_LENGTH = 10_000;
const NEAR_LIMIT_LENGTH = 9_000;

/** Counts code points, so that a surrogate pair is one character. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the user-facing reason that a note cannot become `nextText`, or null. */
export function findNoteLengthError(nextText: string): string | null {
  const excessCount = countCharacters(nextText) - MAX_NOTE_LENGTH;
  if (excessCount <= 0) return null;
  return `A note holds ${formatCount(MAX_NOTE_LENGTH, 'character')}, and that would be ${formatNumber(excessCount)} over. Nothing was added or cut.`;
}

/** Returns, for example, `120 characters left`, or null while `text` is far from the limit. */
export function formatRemainingLength(text: string): string | null {
  const length = countCharacters(text);
  if (length < NEAR_LIMIT_LENGTH) return null;
  return `${formatCount(MAX_NOTE_LENGTH - length, 'character')} left`;
}
