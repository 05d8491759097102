import fc from 'fast-check';

import { calculateArrestFigure } from '@/lib/domain/arrest/arrest-times';
import { findLateBystanderCpr, getArrestSequence } from '@/lib/domain/arrest/cpr-periods';
import { ARREST_EVENTS, RHYTHM_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';

import { buildEvent, buildJob, parseTime } from '../../support/job-builder';
import { buildArrest, buildBystanderCpr, formatFigures, NOW } from './arrest-cases';

const { cprStart, mechanicalCprOn, rosc, reArrest, tor } = ARREST_EVENTS;

const EVENT_TYPES = [...Object.values(ARREST_EVENTS), RHYTHM_EVENTS.sinus];
const START_MS = parseTime('10:00').epochMs;
const formatOffset = (seconds: number) => new Date(START_MS + seconds * 1000).toISOString();

/** Timed arrest entries, each at a different second. */
const timedContents = fc
  .record({
    hasArrestTime: fc.boolean(),
    hasBystanderCpr: fc.boolean(),
    events: fc.uniqueArray(fc.tuple(fc.nat(3000), fc.constantFrom(...EVENT_TYPES)), {
      selector: ([seconds]) => seconds,
      maxLength: 14,
      size: 'max',
    }),
  })
  .map(({ hasArrestTime, hasBystanderCpr, events }) =>
    events.map(([seconds, eventType], index) => {
      const time = formatOffset(seconds);
      if (index === 0 && hasArrestTime) return buildArrest(time);
      if (index === 1 && hasBystanderCpr) return buildBystanderCpr(time);
      return buildEvent(eventType, time);
    }),
  );

test('entry order never changes a figure', () => {
  const orderings = timedContents.chain((contents) =>
    fc.tuple(fc.constant(contents), fc.shuffledSubarray(contents, { minLength: contents.length })),
  );
  fc.assert(
    fc.property(orderings, ([contents, shuffledContents]) => {
      expect(formatFigures(buildJob(shuffledContents))).toEqual(formatFigures(buildJob(contents)));
    }),
    { numRuns: 500 },
  );
});

test('closed low-flow never exceeds the time from first CPR to the last ROSC or TOR', () => {
  const openingCodes = ['bystanderCpr', cprStart.code, mechanicalCprOn.code, reArrest.code];
  const getTimesMs = (contents: EntryContent[], codes: string[]) =>
    contents.flatMap((content) =>
      'code' in content && content.time && codes.includes(content.code)
        ? [content.time.epochMs]
        : [],
    );
  fc.assert(
    fc.property(timedContents, (contents) => {
      const openingTimesMs = getTimesMs(contents, openingCodes);
      const lastClosingMs = Math.max(...getTimesMs(contents, [rosc.code, tor.code]));
      fc.pre(openingTimesMs.length > 0 && Math.max(...openingTimesMs) < lastClosingMs);
      const job = buildJob(contents);
      fc.pre(!findLateBystanderCpr(getArrestSequence(job)));
      const { seconds } = calculateArrestFigure(job, 'lowFlow', NOW);
      expect(seconds).toBeGreaterThan(0);
      expect(seconds).toBeLessThanOrEqual((lastClosingMs - Math.min(...openingTimesMs)) / 1000);
    }),
    { numRuns: 500 },
  );
});
