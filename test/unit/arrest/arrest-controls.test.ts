import { isMechanicalCprOn } from '@/lib/domain/arrest/arrest-controls';
import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';

import { buildEvent, buildJob } from '../../support/job-builder';

const buildOn = (time: string | null) => buildEvent(ARREST_EVENTS.mechanicalCprOn, time);
const buildOff = (time: string | null) => buildEvent(ARREST_EVENTS.mechanicalCprOff, time);

test.each<[string, boolean, EntryContent[]]>([
  ['no entry', false, []],
  ['on', true, [buildOn('10:15')]],
  ['on, then off', false, [buildOn('10:15'), buildOff('10:25')]],
  [
    'an on that is back-dated before the last off',
    false,
    [buildOn('10:15'), buildOff('10:25'), buildOn('10:05')],
  ],
  ['an off that is back-dated before the last on', true, [buildOn('10:15'), buildOff('10:10')]],
  ['a no-time on', true, [buildOn(null)]],
  ['a no-time on, then a timed off', false, [buildOn(null), buildOff('10:25')]],
])('after %s, mechanical CPR on is %s', (_title, expected, contents) => {
  expect(isMechanicalCprOn(buildJob(contents))).toBe(expected);
});
