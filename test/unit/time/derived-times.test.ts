import type { Job } from '@/lib/domain/job/job';
import { getPhaseOrderWarning, getPhaseTimes } from '@/lib/domain/job/phases';
import {
  type DerivedTimeKey,
  getDerivedTimes,
  getDurationSeconds,
  getDerivedTimeLabel,
  getJobStopwatch,
  getStopwatch,
  getTimeSinceEmergencyCall,
} from '@/lib/domain/time/derived-times';
import { formatDuration } from '@/lib/domain/time/time-format';

import {
  buildCompletedJob,
  buildEvent,
  buildJob,
  buildPhase,
  parseTime,
} from '../../support/job-builder';
import { buildCallTiming, markChosen } from '../../support/time-builder';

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
  return getDurationSeconds(getJobStopwatch(job), NOW);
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

test('patient contact of a patient not conveyed ends at leaving scene', () => {
  const job = buildCompletedJob(
    [...ON_SCENE, buildPhase('leavingScene', '10:30')],
    '10:50',
    'notConveyed',
  );
  expect(formatDerivedTime(job, 'patientContact')).toBe('16:00');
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

test('before on scene the stopwatch shows the time since activation', () => {
  expect(getStopwatchSeconds(buildJob([buildPhase('activation', '11:55')]))).toBe(300);
});

test('the stopwatch stops at hospital arrival if leaving scene is not stamped', () => {
  expect(getStopwatchSeconds(buildJob([...ON_SCENE, buildPhase('hospitalArrival', '10:50')]))).toBe(
    38 * 60,
  );
});

test('the stopwatch from phase times alone stops at hospital arrival too', () => {
  const job = buildJob([...ON_SCENE, buildPhase('hospitalArrival', '10:50')]);
  expect(getStopwatch(getPhaseTimes(job), null).isRunning).toBe(false);
});

test.each([
  ['since at patient', [buildPhase('atPatient', '11:55')]],
  ['since first entry', [buildEvent('fentanyl', null), buildEvent('ketamine', '11:55')]],
])('without activation the stopwatch counts %s', (expectedLabel, contents) => {
  const job = buildJob(contents);
  expect([getJobStopwatch(job).label, getStopwatchSeconds(job)]).toEqual([expectedLabel, 300]);
});

describe('a chosen phase in the minute of the previous phase', () => {
  const job = buildJob([
    buildPhase('onScene', '10:12:40'),
    markChosen(buildPhase('leavingScene', '10:12')),
  ]);

  test('counts as equal to it', () => {
    expect(formatDerivedTime(job, 'scene')).toBe('0:00');
  });

  test.each([
    ['10:11:41', null],
    ['10:11:40', 'Earlier than on scene'],
  ])('at %s has the warning %s', (time, expected) => {
    expect(
      getPhaseOrderWarning(job, { phase: 'atPatient', timeMode: 'chosen', time: parseTime(time) }),
    ).toBe(expected);
  });
});

describe('a 999 call', () => {
  const job = buildJob([buildCallTiming('emergencyCall', '09:50'), ...AT_HOSPITAL]);

  test('has its own figure, which stops at hospital arrival', () => {
    expect(getDurationSeconds(getTimeSinceEmergencyCall(job)!, NOW)).toBe(3600);
  });

  test('leaves time since call counting from activation', () => {
    expect(formatDerivedTime(job, 'sinceCall')).toBe('50:00');
  });

  test('renames time since call', () => {
    expect(getDerivedTimeLabel(job, 'sinceCall')).toBe('Since activation');
  });
});
