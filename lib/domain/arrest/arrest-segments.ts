import type { Entry } from '../job/entry';
import type { Job } from '../job/job';
import { getArrestInputs } from './arrest-intervals';
import { getArrestCutoff } from './arrest-times';
import {
  findLateBystanderCpr,
  getArrestSequence,
  isArrestEvent,
  isCprClosing,
  isCprOpening,
} from './cpr-periods';

/** `unknown` is a span that the recorded times do not classify. */
export type ArrestSegmentType = 'noFlow' | 'cpr' | 'rosc' | 'unknown';

export interface ArrestSegment {
  type: ArrestSegmentType;
  startMs: number;
  endMs: number;
}

interface Transition {
  type: ArrestSegmentType | 'terminated';
  startMs: number;
}

function getTransitionType(job: Job, entry: Entry, isFirst: boolean): Transition['type'] | null {
  if (isCprOpening(entry)) return 'cpr';
  if (isArrestEvent(entry, 'rosc')) return 'rosc';
  if (isArrestEvent(entry, 'tor')) return 'terminated';
  if (!isFirst) return null;
  const { intervals, untimedEntries } = getArrestInputs(job).noFlow;
  return intervals.length > 0 && untimedEntries.length === 0 ? 'noFlow' : 'unknown';
}

function getTransitions(job: Job): Transition[] {
  const transitions: Transition[] = [];
  const sequence = getArrestSequence(job);
  const lateEntry = findLateBystanderCpr(sequence)?.bystanderCpr;
  for (const entry of sequence.filter((other) => other !== lateEntry)) {
    const type = getTransitionType(job, entry, transitions.length === 0);
    if (type && type !== transitions.at(-1)?.type) {
      transitions.push({ type, startMs: entry.time.epochMs });
    }
  }
  const last = transitions.at(-1);
  // A ROSC or TOR with no time may have ended the open period at any point.
  if (last?.type === 'cpr' && getArrestInputs(job).lowFlow.untimedEntries.some(isCprClosing))
    last.type = 'unknown';
  return transitions;
}

/** Returns contiguous segments. An open one ends at hospital arrival, job end or `nowMs`. */
export function getArrestSegments(job: Job, nowMs: number): ArrestSegment[] {
  const transitions = getTransitions(job);
  const openEndMs = getArrestCutoff(job)?.epochMs ?? nowMs;
  return transitions
    .map(({ type, startMs }, index): ArrestSegment => {
      const nextStartMs = transitions[index + 1]?.startMs;
      return type === 'terminated'
        ? { type: 'unknown', startMs, endMs: nextStartMs ?? startMs }
        : { type, startMs, endMs: nextStartMs ?? openEndMs };
    })
    .filter(({ startMs, endMs }) => endMs > startMs);
}
