import { getArrestNotes, isArrestUnclosed } from '@/lib/domain/arrest/arrest-times';
import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';

import { buildEvent, buildJob } from '../../support/job-builder';
import {
  buildArrest,
  buildBystanderCpr,
  HOSPITAL_CASE,
  OPEN_CASE,
  RE_ARREST_CASE,
} from './arrest-cases';

const { cprStart, rosc, reArrest } = ARREST_EVENTS;

describe('an arrest with no ROSC or TOR', () => {
  test('has a lower bound at hospital arrival', () => {
    expect(getArrestNotes(buildJob(HOSPITAL_CASE))).toEqual([
      'Low-flow at least 41:00 at hospital arrival',
    ]);
  });

  test('keeps the lower bound at hospital arrival after a later ROSC and re-arrest', () => {
    const job = buildJob([
      ...HOSPITAL_CASE,
      buildEvent(rosc, '10:55'),
      buildEvent(reArrest, '10:58'),
    ]);
    expect(getArrestNotes(job)).toEqual(['Low-flow at least 41:00 at hospital arrival']);
  });

  test('has no lower bound if CPR was closed at hospital arrival', () => {
    const job = buildJob([
      ...HOSPITAL_CASE,
      buildEvent(rosc, '10:20'),
      buildEvent(reArrest, '10:58'),
    ]);
    expect(getArrestNotes(job)).toEqual([]);
  });
});

test('bystander CPR timed after crew CPR adds a note that gives both times', () => {
  const job = buildJob([...OPEN_CASE, buildBystanderCpr('10:12')]);
  expect(getArrestNotes(job)).toEqual([
    'Bystander CPR at 10:12:00 is after CPR start at 10:09:00: check times',
  ]);
});

describe('isArrestUnclosed', () => {
  test.each<[string, boolean, EntryContent[]]>([
    ['open CPR', true, OPEN_CASE],
    ['an arrest time alone', true, [buildArrest('10:00')]],
    ['no-time CPR alone', true, [buildEvent(cprStart, null)]],
    ['an open re-arrest', true, RE_ARREST_CASE.slice(0, -1)],
    ['a closed re-arrest', false, RE_ARREST_CASE],
    ['a no-time ROSC', false, [...OPEN_CASE, buildEvent(rosc, null)]],
    ['no arrest', false, []],
  ])('with %s is %s', (_title, expected, contents) => {
    expect(isArrestUnclosed(buildJob(contents))).toBe(expected);
  });
});
