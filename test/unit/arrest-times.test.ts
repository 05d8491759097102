import fc from 'fast-check';

import type { ArrestFigureKey } from '@/lib/domain/arrest-intervals';
import { getArrestSegments } from '@/lib/domain/arrest-segments';
import {
  calculateArrestFigure,
  getArrestFigureKeys,
  getArrestNotes,
  isArrestUnclosed,
} from '@/lib/domain/arrest-times';
import { ARREST_EVENTS, RHYTHM_EVENTS } from '@/lib/domain/catalogue';
import { getCprPeriods } from '@/lib/domain/cpr-periods';
import type { EntryContent, Job } from '@/lib/domain/job';
import { removeEntry } from '@/lib/domain/job-updates';
import { formatDuration } from '@/lib/domain/time-format';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
  parseTime,
} from '../support/job-builder';

const { cprStart, mechanicalCprOn, mechanicalCprOff, rosc, reArrest, tor, shock } = ARREST_EVENTS;
const NOW = parseTime('11:00');

const buildArrest = (time: string) => buildInitialEvent('arrestTime', null, time);
const buildBystanderCpr = (time: string | null) => buildInitialEvent('bystanderCpr', 'yes', time);

const BYSTANDER_CASE = [
  buildArrest('10:00'),
  buildBystanderCpr('10:04'),
  buildEvent(rosc, '10:30'),
];
const RE_ARREST_CASE = [
  buildArrest('10:00'),
  buildEvent(cprStart, '10:09'),
  buildEvent(rosc, '10:20'),
  buildEvent(reArrest, '10:24'),
  buildEvent(tor, '10:50'),
];
const OPEN_CASE = [buildArrest('10:00'), buildEvent(cprStart, '10:09')];

/** Returns no-flow, low-flow, down time and, after a re-arrest, total time in arrest. */
function formatFigures(job: Job) {
  return getArrestFigureKeys(job).map((key) =>
    formatDuration(calculateArrestFigure(job, key, NOW).seconds),
  );
}

function getQualifiers(job: Job, key: ArrestFigureKey) {
  return calculateArrestFigure(job, key, NOW).qualifiers;
}

describe('worked examples', () => {
  test.each<[string, EntryContent[], string[], string[]]>([
    ['bystander CPR, then ROSC', BYSTANDER_CASE, ['4:00', '26:00', '30:00'], []],
    [
      'crew and mechanical CPR inside the bystander period',
      [
        ...BYSTANDER_CASE,
        buildEvent(cprStart, '10:10'),
        buildEvent(mechanicalCprOn, '10:15'),
        buildEvent(mechanicalCprOff, '10:25'),
      ],
      ['4:00', '26:00', '30:00'],
      [],
    ],
    ['ROSC, re-arrest, then TOR', RE_ARREST_CASE, ['9:00', '37:00', '20:00', '46:00'], []],
    [
      'a re-arrest case with no-time bystander CPR',
      [...RE_ARREST_CASE, buildBystanderCpr(null)],
      ['—', '—', '20:00', '46:00'],
      ['Bystander CPR time unknown: no-flow at most 9:00, low-flow at least 37:00'],
    ],
    ['ROSC with no CPR', [buildArrest('10:00'), buildEvent(rosc, '10:02')], ['—', '—', '2:00'], []],
    [
      'no arrest time',
      [buildEvent(cprStart, '10:09'), buildEvent(tor, '10:40')],
      ['—', '31:00', '—'],
      [],
    ],
    [
      'bystander CPR before the arrest time',
      [buildArrest('10:05'), buildBystanderCpr('10:04'), buildEvent(rosc, '10:30')],
      ['Check times', '26:00', '25:00'],
      [],
    ],
  ])('%s', (_title, contents, expectedFigures, expectedNotes) => {
    const job = buildJob(contents);
    expect(formatFigures(job)).toEqual(expectedFigures);
    expect(getArrestNotes(job)).toEqual(expectedNotes);
  });
});

describe('CPR periods', () => {
  function formatLowFlow(contents: EntryContent[]) {
    return formatFigures(buildJob(contents))[1];
  }

  test.each([cprStart, mechanicalCprOn, reArrest])('$label opens a period', (eventType) => {
    expect(formatLowFlow([buildEvent(eventType, '10:10'), buildEvent(tor, '10:30')])).toBe('20:00');
  });

  test.each([mechanicalCprOff, RHYTHM_EVENTS.sinus, shock])('$label closes nothing', (type) => {
    expect(getCprPeriods(buildJob([...OPEN_CASE, buildEvent(type, '10:15')]))).toEqual([
      expect.objectContaining({ end: null }),
    ]);
  });

  test('a second ROSC does not extend a closed period', () => {
    expect(formatLowFlow([...BYSTANDER_CASE, buildEvent(rosc, '10:35')])).toBe('26:00');
  });

  test('bystander CPR answered no opens nothing', () => {
    expect(getCprPeriods(buildJob([buildInitialEvent('bystanderCpr', 'no', '10:04')]))).toEqual([]);
  });

  test('a removed ROSC reopens the period', () => {
    const job = buildJob(BYSTANDER_CASE);
    expect(formatFigures(removeEntry(job, job.entries[2].id, 'undone', NOW))[1]).toBe('56:00');
  });

  test('a period across a clock change is measured between instants', () => {
    const contents = [
      buildEvent(cprStart, '2027-10-31T01:50+01:00'),
      buildEvent(rosc, '2027-10-31T01:10Z'),
    ];
    expect(formatLowFlow(contents)).toBe('20:00');
  });
});

describe('no-flow', () => {
  test('runs until CPR starts', () => {
    const figure = calculateArrestFigure(buildJob([buildArrest('10:57')]), 'noFlow', NOW);
    expect(figure).toMatchObject({ seconds: 180, qualifiers: ['running'] });
  });

  test('ends at mechanical CPR if that is the first CPR', () => {
    const job = buildJob([buildArrest('10:00'), buildEvent(mechanicalCprOn, '10:07')]);
    expect(formatFigures(job)[0]).toBe('7:00');
  });

  test.each([rosc, reArrest])('does not end at CPR that follows $label', (eventType) => {
    const job = buildJob([
      buildArrest('10:00'),
      buildEvent(eventType, '10:02'),
      buildEvent(cprStart, '10:10'),
    ]);
    expect(formatFigures(job)[0]).toBe('—');
  });
});

describe('bystander CPR timed after crew CPR', () => {
  const job = buildJob([...OPEN_CASE, buildBystanderCpr('10:12')]);

  test('still ends no-flow', () => {
    expect(formatFigures(job)[0]).toBe('12:00');
  });

  test('adds a note that names the earlier entry', () => {
    expect(getArrestNotes(job)).toEqual(['Bystander CPR is timed after CPR start: check times']);
  });
});

describe('an arrest with no ROSC or TOR', () => {
  const AT_HOSPITAL = [...OPEN_CASE, buildPhase('hospitalArrival', '10:50')];

  test('runs in an active job', () => {
    const job = buildJob(OPEN_CASE);
    expect(formatFigures(job)).toEqual(['9:00', '51:00', '1:00:00']);
    expect(getQualifiers(job, 'lowFlow')).toEqual(['running']);
  });

  test('has no low-flow or down time after hospital arrival', () => {
    expect(formatFigures(buildJob(AT_HOSPITAL))).toEqual(['9:00', '—', '—']);
  });

  test('has a lower bound at hospital arrival', () => {
    expect(getArrestNotes(buildJob(AT_HOSPITAL))).toEqual([
      'Low-flow at least 41:00 at hospital arrival',
    ]);
  });

  test('keeps the lower bound at hospital arrival after a later ROSC and re-arrest', () => {
    const job = buildJob([
      ...AT_HOSPITAL,
      buildEvent(rosc, '10:55'),
      buildEvent(reArrest, '10:58'),
    ]);
    expect(getArrestNotes(job)).toEqual(['Low-flow at least 41:00 at hospital arrival']);
  });

  test('has no lower bound if CPR was closed at hospital arrival', () => {
    const job = buildJob([
      ...AT_HOSPITAL,
      buildEvent(rosc, '10:20'),
      buildEvent(reArrest, '10:58'),
    ]);
    expect(getArrestNotes(job)).toEqual([]);
  });

  test('has no low-flow or down time after job end', () => {
    expect(formatFigures(buildCompletedJob(OPEN_CASE, '10:50'))).toEqual(['9:00', '—', '—']);
  });

  test('gains its figures from a ROSC after hospital arrival', () => {
    const job = buildJob([...AT_HOSPITAL, buildEvent(rosc, '10:55')]);
    expect(formatFigures(job)).toEqual(['9:00', '46:00', '55:00']);
  });

  test.each<[string, EntryContent[], boolean]>([
    ['open CPR', OPEN_CASE, true],
    ['an arrest time alone', [buildArrest('10:00')], true],
    ['no-time CPR alone', [buildEvent(cprStart, null)], true],
    ['an open re-arrest', RE_ARREST_CASE.slice(0, -1), true],
    ['a closed re-arrest', RE_ARREST_CASE, false],
    ['a no-time ROSC', [...OPEN_CASE, buildEvent(rosc, null)], false],
    ['no arrest', [], false],
  ])('isArrestUnclosed with %s', (_title, contents, expected) => {
    expect(isArrestUnclosed(buildJob(contents))).toBe(expected);
  });
});

describe('no-time events', () => {
  test('a no-time ROSC leaves only no-flow known', () => {
    expect(formatFigures(buildJob([...OPEN_CASE, buildEvent(rosc, null)]))).toEqual([
      '9:00',
      '—',
      '—',
    ]);
  });

  test('a no-time re-arrest leaves low-flow and the total unknown', () => {
    const job = buildJob([...BYSTANDER_CASE, buildEvent(reArrest, null)]);
    expect(formatFigures(job)).toEqual(['4:00', '—', '30:00', '—']);
  });

  test('a no-time shock changes no figure', () => {
    const job = buildJob([...BYSTANDER_CASE, buildEvent(shock, null)]);
    expect(formatFigures(job)).toEqual(['4:00', '26:00', '30:00']);
  });
});

describe('qualifiers', () => {
  test('a missing figure names its missing input', () => {
    expect(getQualifiers(buildJob(), 'noFlow')).toEqual(['needs time of arrest']);
    expect(getQualifiers(buildJob(), 'lowFlow')).toEqual(['needs CPR start']);
    expect(getQualifiers(buildCompletedJob(OPEN_CASE, '10:50'), 'downTime')).toEqual([
      'needs ROSC or TOR',
    ]);
  });

  test.each(['noFlow', 'downTime'] as const)('unwitnessed %s is from time found', (key) => {
    const job = buildJob([...BYSTANDER_CASE, buildInitialEvent('witnessed', 'no', null)]);
    expect(getQualifiers(job, key)).toEqual(['from time found']);
  });

  test('down time is to first ROSC after a re-arrest', () => {
    expect(getQualifiers(buildJob(RE_ARREST_CASE), 'downTime')).toEqual(['to first ROSC']);
  });
});

describe('bar segments', () => {
  function getSegmentMinutes(job: Job) {
    return getArrestSegments(job, NOW.epochMs).map(
      ({ type, startMs, endMs }) => `${type} ${(endMs - startMs) / 60_000}`,
    );
  }

  test('cover no-flow, CPR and ROSC, and stop at TOR', () => {
    expect(getSegmentMinutes(buildJob(RE_ARREST_CASE))).toEqual([
      'noFlow 9',
      'cpr 11',
      'rosc 4',
      'cpr 26',
    ]);
  });

  test('run to the current time in an active job', () => {
    expect(getSegmentMinutes(buildJob(OPEN_CASE))).toEqual(['noFlow 9', 'cpr 51']);
  });

  test('stop at job end', () => {
    expect(getSegmentMinutes(buildCompletedJob(OPEN_CASE, '10:20'))).toEqual([
      'noFlow 9',
      'cpr 11',
    ]);
  });

  test('do not show no-flow when bystander CPR has no time', () => {
    expect(getSegmentMinutes(buildJob([...OPEN_CASE, buildBystanderCpr(null)]))[0]).toBe(
      'unknown 9',
    );
  });
});

describe('properties', () => {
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
      fc.tuple(
        fc.constant(contents),
        fc.shuffledSubarray(contents, { minLength: contents.length }),
      ),
    );
    fc.assert(
      fc.property(orderings, ([contents, shuffledContents]) => {
        expect(formatFigures(buildJob(shuffledContents))).toEqual(
          formatFigures(buildJob(contents)),
        );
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
        const { seconds } = calculateArrestFigure(buildJob(contents), 'lowFlow', NOW);
        expect(seconds).toBeGreaterThan(0);
        expect(seconds).toBeLessThanOrEqual((lastClosingMs - Math.min(...openingTimesMs)) / 1000);
      }),
      { numRuns: 500 },
    );
  });
});
