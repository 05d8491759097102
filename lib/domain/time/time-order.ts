import type { Entry, KnownTime } from '../job/entry';
import { MINUTE_MS } from './timestamp';

export type TimedEntry = Extract<Entry, KnownTime>;

export function isTimed(entry: Entry): entry is TimedEntry {
  return entry.time !== null;
}

/** A chosen time is accurate to the minute, so it has no order with a time under 60 s from it. */
function isSimultaneous(first: KnownTime, second: KnownTime): boolean {
  const distanceMs = Math.abs(first.time.epochMs - second.time.epochMs);
  const isChosen = first.timeMode === 'chosen' || second.timeMode === 'chosen';
  return distanceMs === 0 || (isChosen && distanceMs < MINUTE_MS);
}

/** Returns `second`, with the time of `first` if it is earlier only within a chosen time's accuracy. */
export function alignTime<T extends KnownTime>(first: KnownTime, second: T): T {
  const isEarlier = second.time.epochMs < first.time.epochMs;
  return isEarlier && isSimultaneous(first, second) ? { ...second, time: first.time } : second;
}

/** True if `second`, which should follow `first`, is earlier by more than the times' accuracy. */
export function isOutOfOrder(first: KnownTime, second: KnownTime): boolean {
  return alignTime(first, second).time.epochMs < first.time.epochMs;
}

/**
 * Takes `entries` in time order. An entry that `shouldFollow` a simultaneous later one is moved after
 * it and takes its time. `preceding` holds the entries before both.
 */
export function alignSequence(
  entries: TimedEntry[],
  shouldFollow: (entry: TimedEntry, next: TimedEntry, preceding: TimedEntry[]) => boolean,
): TimedEntry[] {
  const sequence: TimedEntry[] = [];
  for (const next of entries) {
    const lastFixedIndex = sequence.findLastIndex(
      (entry, index) =>
        !isSimultaneous(entry, next) || !shouldFollow(entry, next, sequence.slice(0, index)),
    );
    const followers = sequence.splice(lastFixedIndex + 1);
    sequence.push(next, ...followers.map((entry) => alignTime(next, entry)));
  }
  return sequence;
}
