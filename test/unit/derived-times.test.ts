import type { Job } from '@/lib/domain/job/job';
import { getPhaseTimes } from '@/lib/domain/job/phases';
import {
  type DerivedTimeKey,
  getDerivedTimes,
  getDurationSeconds,
  getStopwatch,
} from '@/lib/domain/time/derived-times';
import { formatDuration } from '@/lib/domain/time/time-format';

import { buildCompletedJob, buildJob, buildPhase, parseTime } from '../support/job-builder';

const NOW = parseTime('12:00');
const ON_SCENE = [
  buildPhase('activation', '10:00'),
  buildPhase('onScene', '10:12'),
  buildPhase('atPatient', '10:14'),
];
const AT_HOSPITAL = [
  ...ON_SCENE,
  buildPhase('leavingScene', '10:30'),
  buildPhase('hospitalArrival', '10:50'),
];

function formatDerivedTime(job: Job, key: DerivedTimeKey) {
  return formatDuration(getDurationSeconds(getDerivedTimes(job)[key], NOW));
}

function getStopwatchSeconds(job: Job) {
  return getDurationSeconds(getStopwatch(getPhaseTimes(job), job.endedAt), NOW);
}

test.each<[DerivedTimeKey, string]>([
  ['sinceCall', '50:00'],
  ['scene', '18:00'],
  ['patientContact', '36:00'],
  ['total', '1:04:10'],
])('%s of a job that reached hospital is %s', (key, expected) => {
  expect(formatDerivedTime(buildCompletedJob(AT_HOSPITAL, '11:04:10'), key)).toBe(expected);
});

test.each<[DerivedTimeKey, string]>([
  ['sinceCall', '40:00'],
  ['scene', '—'],
  ['patientContact', '26:00'],
])('%s of a job that ended on scene is %s', (key, expected) => {
  expect(formatDerivedTime(buildCompletedJob(ON_SCENE, '10:40'), key)).toBe(expected);
});

test.each<[DerivedTimeKey, string]>([
  ['sinceCall', '2:00:00'],
  ['scene', '—'],
  ['patientContact', '—'],
  ['total', '—'],
])('%s of a job still on scene is %s', (key, expected) => {
  expect(formatDerivedTime(buildJob(ON_SCENE), key)).toBe(expected);
});

test('an unknown figure names the input that it needs', () => {
  expect(getDerivedTimes(buildJob(ON_SCENE)).scene.missingInput).toBe('leaving scene');
});

test('phases out of order give Check times', () => {
  const job = buildJob([buildPhase('onScene', '10:12'), buildPhase('leavingScene', '10:05')]);
  expect(formatDerivedTime(job, 'scene')).toBe('Check times');
});

test('the stopwatch stops at leaving scene', () => {
  expect(getStopwatchSeconds(buildJob(AT_HOSPITAL))).toBe(18 * 60);
});

test('the stopwatch stops at job end if leaving scene is not stamped', () => {
  expect(getStopwatchSeconds(buildCompletedJob(ON_SCENE, '10:40'))).toBe(28 * 60);
});

test('before on scene the stopwatch shows time since call', () => {
  expect(getStopwatchSeconds(buildJob([buildPhase('activation', '11:55')]))).toBe(300);
});
