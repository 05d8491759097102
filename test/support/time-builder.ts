import fc from 'fast-check';

import type { EntryContent, Timing } from '@/lib/domain/job/entry';
import { createTimestamp, MINUTE_MS, type UtcOffsetLookup } from '@/lib/domain/time/timestamp';

import { parseTime } from './job-builder';

const TIME_ZONES = [
  'Europe/London',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'UTC',
];
/** Clock changes in London, St John's and Lord Howe Island. */
const TRANSITIONS = [
  '2027-03-28T01:00Z',
  '2027-10-31T01:00Z',
  '2027-11-07T04:30Z',
  '2027-04-03T15:00Z',
];

export function markChosen(content: EntryContent): EntryContent {
  return content.time ? { ...content, timeMode: 'chosen' } : content;
}

export function buildCallTiming(phase: Timing, time: string): EntryContent {
  return { kind: 'phase', phase, timeMode: 'chosen', time: parseTime(time) };
}

export function createOffsetLookup(timeZone: string): UtcOffsetLookup {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return (epochMs) =>
    Math.round((Date.parse(`${format.format(epochMs)}Z`) - epochMs) / MINUTE_MS) + 0;
}

export const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES.map(createOffsetLookup));

const epochMsArbitrary = fc.oneof(
  fc.integer({ min: Date.parse('2025-01-01'), max: Date.parse('2030-01-01') }),
  fc
    .tuple(fc.constantFrom(...TRANSITIONS), fc.integer({ min: -7200, max: 7200 }))
    .map(([transition, seconds]) => Date.parse(transition) + seconds * 1000),
);

/** A time recorded on any date in any zone, often near a clock change. */
export const storedTimeArbitrary = fc
  .tuple(epochMsArbitrary, timeZoneArbitrary)
  .map(([epochMs, getOffset]) => createTimestamp(epochMs, getOffset));
