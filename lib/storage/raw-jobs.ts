import { splitWords } from '@/lib/domain/text/text-search';
import { type Timestamp, timestampSchema } from '@/lib/domain/time/timestamp';

// A raw value may not be valid JSON, so these functions search its text. In a stored job, `id` and
// `createdAt` are adjacent and precede the entries and notes.
const JOB_START_PATTERN = /(?="id":"[^"]+","createdAt"|"jobId":")/;
const JOB_ID_PATTERN = /^"(?:id|jobId)":"([^"]+)"/;
const LABEL_PATTERN = /"label":"([^"\\]+)"/g;
const JSON_ESCAPE_PATTERN = /\\./g;
const CREATED_AT_PATTERN = /"createdAt":\{"epochMs":(\d+),"utcOffsetMinutes":(-?\d+)\}/;

/** Returns when the first job in `rawValue` was created, if that part is intact. */
export function findJobCreationTime(rawValue: string): Timestamp | null {
  const [, epochMs, offset] = CREATED_AT_PATTERN.exec(rawValue) ?? [];
  const time = { epochMs: Number(epochMs), utcOffsetMinutes: Number(offset) };
  return timestampSchema.safeParse(time).data ?? null;
}

/** Returns the intact names of the drugs and other events in `rawValue`. */
export function findEventLabels(rawValue: string): string[] {
  return [...new Set(Array.from(rawValue.matchAll(LABEL_PATTERN), ([, label = '']) => label))];
}

/** True if `text` is in `rawValue`, escaped as in a JSON string, and not only inside longer words. */
export function containsText(rawValue: string, text: string): boolean {
  if (!rawValue.includes(JSON.stringify(text).slice(1, -1))) return false;
  const storedWords = splitWords(rawValue.replace(JSON_ESCAPE_PATTERN, ' '));
  return splitWords(text).every((word) => storedWords.includes(word));
}

/** Cuts the text of `jobIds` out of `rawValue`. Returns null if no other job's text is left. */
export function removeRawJobs(rawValue: string, jobIds: ReadonlySet<string>): string | null {
  if (![...jobIds].some((jobId) => rawValue.includes(`"${jobId}"`))) return rawValue;
  const keptSegments = rawValue
    .split(JOB_START_PATTERN)
    .filter((segment) => !jobIds.has(JOB_ID_PATTERN.exec(segment)?.[1] ?? ''));
  const hasOtherJob = keptSegments.some(
    (segment) => JOB_ID_PATTERN.test(segment) || segment.includes('"enteredAt"'),
  );
  return hasOtherJob ? keptSegments.join('') : null;
}
