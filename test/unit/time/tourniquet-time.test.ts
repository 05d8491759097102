import type { EntryContent } from '@/lib/domain/job/entry';
import { formatDuration } from '@/lib/domain/time/time-format';
import { calculateTourniquetTime } from '@/lib/domain/time/tourniquet-time';

import { buildCompletedJob, buildEvent, buildJob, parseTime } from '../../support/job-builder';
import { markChosen } from '../../support/time-builder';

const NOW = parseTime('14:45');
const buildOn = (time: string | null) => buildEvent('tourniquet-on', time);
const buildOff = (time: string | null) => buildEvent('tourniquet-off', time);

test.each<[string, EntryContent[], string, string | null]>([
  ['sums the periods', [buildOn('14:00'), buildOff('14:10'), buildOn('14:30')], '25:00', 'running'],
  ['stops at the last off', [buildOn('14:00'), buildOff('14:10')], '10:00', null],
  [
    'runs while one of two is on',
    [buildOn('14:00'), buildOn('14:05'), buildOff('14:10')],
    '45:00',
    'running',
  ],
  [
    'counts an overlap once',
    [buildOn('14:00'), buildOn('14:05'), buildOff('14:10'), buildOff('14:20')],
    '20:00',
    null,
  ],
  [
    'ignores an off with none on',
    [buildOff('13:50'), buildOn('14:00'), buildOff('14:10')],
    '10:00',
    null,
  ],
  [
    'takes a chosen off as following the on in its minute',
    [buildOn('14:00:30'), markChosen(buildOff('14:00'))],
    '0:00',
    null,
  ],
  ['is unknown with a no-time entry', [buildOn('14:00'), buildOff(null)], '—', 'time unknown'],
])('tourniquet time %s', (_title, contents, expectedText, expectedQualifier) => {
  const { seconds, qualifier } = calculateTourniquetTime(buildJob(contents), NOW)!;
  expect([formatDuration(seconds), qualifier]).toEqual([expectedText, expectedQualifier]);
});

test('a tourniquet with no off is still on at job end, with no figure', () => {
  expect(calculateTourniquetTime(buildCompletedJob([buildOn('14:00')], '14:40'), NOW)).toEqual({
    seconds: null,
    isOn: true,
    qualifier: 'still on',
  });
});

test('a job with no tourniquet has no tourniquet time', () => {
  expect(calculateTourniquetTime(buildJob(), NOW)).toBeNull();
});
