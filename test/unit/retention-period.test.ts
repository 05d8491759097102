import {
  formatRetention,
  getRetentionCutoffMs,
  RETENTION_PERIODS,
} from '@/components/features/retention/retention-period';

import { parseTime } from '../support/job-builder';

test('the cutoff is the local midnight that many days ago', () => {
  expect(getRetentionCutoffMs(30, parseTime('2027-07-31T00:30'))).toBe(
    parseTime('2027-07-01T00:00').epochMs,
  );
});

test('periods from a year are named in years', () => {
  expect(RETENTION_PERIODS.slice(-4).map(formatRetention)).toEqual([
    '180 days',
    '1 year',
    '2 years',
    '5 years',
  ]);
});
