import type { ArrestFigureKey } from '@/lib/domain/arrest/arrest-intervals';
import { calculateArrestFigure, getArrestNotes } from '@/lib/domain/arrest/arrest-times';
import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildJob,
} from '../../support/job-builder';
import { markChosen } from '../../support/time-builder';
import {
  buildArrest,
  buildBystanderCpr,
  BYSTANDER_CASE,
  formatFigures,
  HOSPITAL_CASE,
  NOW,
  OPEN_CASE,
  RE_ARREST_CASE,
} from './arrest-cases';

const { cprStart, mechanicalCprOn, mechanicalCprOff, rosc, reArrest, tor, shock } = ARREST_EVENTS;

const SECOND_CPR_START_CASE = [
  buildArrest('10:00'),
  buildEvent(cprStart, '10:02'),
  buildEvent(rosc, '10:10'),
  buildEvent(cprStart, '10:14'),
  buildEvent(tor, '10:40'),
];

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
    [
      'a second period opened by CPR start',
      SECOND_CPR_START_CASE,
      ['2:00', '34:00', '10:00', '36:00'],
      [],
    ],
    [
      'bystander CPR after ROSC',
      [
        buildArrest('10:00'),
        buildEvent(cprStart, '10:02'),
        buildEvent(rosc, '10:09'),
        buildBystanderCpr('10:15'),
      ],
      ['Check times', '7:00', '9:00'],
      ['Bystander CPR at 10:15:00 is after CPR start at 10:02:00: check times'],
    ],
    [
      'chosen bystander CPR in the minute of the arrest',
      [buildArrest('10:00:40'), markChosen(buildBystanderCpr('10:00')), buildEvent(rosc, '10:30')],
      ['0:00', '29:20', '29:20'],
      [],
    ],
  ])('%s', (_title, contents, expectedFigures, expectedNotes) => {
    const job = buildJob(contents);
    expect(formatFigures(job)).toEqual(expectedFigures);
    expect(getArrestNotes(job)).toEqual(expectedNotes);
  });
});

describe('times under a minute out of order', () => {
  test('two Now times still show Check times', () => {
    expect(
      formatFigures(buildJob([buildArrest('10:00:40'), buildBystanderCpr('10:00:20')]))[0],
    ).toBe('Check times');
  });

  test('chosen crew CPR counts as equal to bystander CPR', () => {
    const job = buildJob([
      buildArrest('10:00'),
      buildBystanderCpr('10:04:30'),
      markChosen(buildEvent(cprStart, '10:04')),
      buildEvent(rosc, '10:30'),
    ]);
    expect(formatFigures(job)).toEqual(['4:30', '25:30', '30:00']);
  });

  test('a chosen re-arrest follows the ROSC in its minute', () => {
    const job = buildJob([
      ...OPEN_CASE,
      buildEvent(rosc, '10:20:30'),
      markChosen(buildEvent(reArrest, '10:20')),
      buildEvent(tor, '10:50'),
    ]);
    expect(formatFigures(job)).toEqual(['9:00', '41:00', '20:30', '50:00']);
  });

  test('a chosen ROSC closes the CPR that started in its minute', () => {
    const job = buildJob([
      buildArrest('10:00'),
      buildEvent(cprStart, '10:02:30'),
      markChosen(buildEvent(rosc, '10:02')),
    ]);
    expect(formatFigures(job)).toEqual(['2:30', '0:00', '2:30']);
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

  test('shows Check times if bystander CPR follows crew CPR', () => {
    expect(formatFigures(buildJob([...OPEN_CASE, buildBystanderCpr('10:12')]))[0]).toBe(
      'Check times',
    );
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

describe('an arrest with no ROSC or TOR', () => {
  test('is measured to the current time in an active job', () => {
    expect(formatFigures(buildJob(OPEN_CASE))).toEqual(['9:00', '51:00', '1:00:00']);
  });

  test('has the qualifier "running" in an active job', () => {
    expect(getQualifiers(buildJob(OPEN_CASE), 'lowFlow')).toEqual(['running']);
  });

  test('has no low-flow or down time after hospital arrival', () => {
    expect(formatFigures(buildJob(HOSPITAL_CASE))).toEqual(['9:00', '—', '—']);
  });

  test('has no low-flow or down time after job end', () => {
    expect(formatFigures(buildCompletedJob(OPEN_CASE, '10:50'))).toEqual(['9:00', '—', '—']);
  });

  test('is closed by a ROSC after hospital arrival', () => {
    const job = buildJob([...HOSPITAL_CASE, buildEvent(rosc, '10:55')]);
    expect(formatFigures(job)).toEqual(['9:00', '46:00', '55:00']);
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
  test.each<[ArrestFigureKey, string, Job]>([
    ['noFlow', 'needs time of arrest', buildJob()],
    ['lowFlow', 'needs CPR start', buildJob()],
    ['downTime', 'needs ROSC or TOR', buildCompletedJob(OPEN_CASE, '10:50')],
  ])('an unknown %s names its missing input: %s', (key, expected, job) => {
    expect(getQualifiers(job, key)).toEqual([expected]);
  });

  test.each(['noFlow', 'downTime'] as const)('unwitnessed %s is from time found', (key) => {
    const job = buildJob([...BYSTANDER_CASE, buildInitialEvent('witnessed', 'no', null)]);
    expect(getQualifiers(job, key)).toEqual(['from time found']);
  });

  test('down time is to first ROSC after a second CPR start', () => {
    expect(getQualifiers(buildJob(SECOND_CPR_START_CASE), 'downTime')).toEqual(['to first ROSC']);
  });

  test('down time is to first ROSC after a re-arrest', () => {
    expect(getQualifiers(buildJob(RE_ARREST_CASE), 'downTime')).toEqual(['to first ROSC']);
  });
});
