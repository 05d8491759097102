import fc from 'fast-check';

import {
  getAlertSchedule,
  getNextAlert,
  getUpcomingAlerts,
} from '@/lib/domain/time/alert-schedule';
import { MINUTE_MS } from '@/lib/domain/time/timestamp';

import { parseTime } from '../../support/job-builder';

const onScene = parseTime('10:12');
const schedule = { onSceneEpochMs: onScene.epochMs, intervalMinutes: 5 };

test.each([
  ['before on scene', { activation: parseTime('10:00') }, null, 5],
  ['after leaving scene', { onScene, leavingScene: parseTime('10:30') }, null, 5],
  ['after job end', { onScene }, parseTime('10:30'), 5],
  ['with an interval of 0', { onScene }, null, 0],
])('there is no schedule %s', (_name, phaseTimes, endedAt, intervalMinutes) => {
  expect(getAlertSchedule(phaseTimes, endedAt, intervalMinutes)).toBeNull();
});

test('alerts are at multiples of the interval after on scene', () => {
  expect(getUpcomingAlerts(schedule, parseTime('10:18').epochMs, 2)).toEqual([
    { epochMs: parseTime('10:22').epochMs, minutesOnScene: 10 },
    { epochMs: parseTime('10:27').epochMs, minutesOnScene: 15 },
  ]);
});

test('the first alert of a future on scene is one interval after it', () => {
  expect(getNextAlert(schedule, parseTime('09:00').epochMs).minutesOnScene).toBe(5);
});

test('an alert is not the next one at its own instant', () => {
  expect(getNextAlert(schedule, parseTime('10:17').epochMs).minutesOnScene).toBe(10);
});

test('the next alert is in the future and at most one interval away', () => {
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 120 }), fc.nat(), (intervalMinutes, elapsedMs) => {
      const epochMs = onScene.epochMs + elapsedMs;
      const remainingMs = getNextAlert({ ...schedule, intervalMinutes }, epochMs).epochMs - epochMs;
      expect(remainingMs).toBeGreaterThan(0);
      expect(remainingMs).toBeLessThanOrEqual(intervalMinutes * MINUTE_MS);
    }),
  );
});
