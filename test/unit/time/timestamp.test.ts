import { formatDuration } from '@/lib/domain/time/time-format';
import { getSecondsBetween } from '@/lib/domain/time/timestamp';

import { parseTime } from '../../support/job-builder';

test('01:50 BST to 01:10 GMT across the autumn clock change is 20 minutes', () => {
  const seconds = getSecondsBetween(
    parseTime('2027-10-31T01:50+01:00'),
    parseTime('2027-10-31T01:10Z'),
  );
  expect(formatDuration(seconds)).toBe('20:00');
});

test('00:50 GMT to 02:10 BST across the spring clock change is 20 minutes', () => {
  const seconds = getSecondsBetween(
    parseTime('2027-03-28T00:50Z'),
    parseTime('2027-03-28T02:10+01:00'),
  );
  expect(formatDuration(seconds)).toBe('20:00');
});

test('a duration equals the difference of the displayed clock times', () => {
  expect(getSecondsBetween(parseTime('10:00:00.900'), parseTime('10:12:00.100'))).toBe(720);
});
