import { INDUCTION_CODE } from '@/lib/domain/catalogue/default-catalogue';
import { describeLastAction } from '@/lib/domain/job/action-format';
import type { JobEvent } from '@/lib/domain/job/entry';
import { editEventWithDrugs } from '@/lib/domain/job/induction';
import { activeJobSchema, type Job } from '@/lib/domain/job/job';
import { addEntries, createEntry, editEntry } from '@/lib/domain/job/job-updates';
import { undoLastChange } from '@/lib/domain/job/undo';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { buildEvent, buildJob, parseTime } from '../support/job-builder';

const NOW = parseTime('11:00');

/** Logs `codes` as one action at `enteredAt`, all timed 10:30. Each entry's id is its code. */
function logEvents(job: Job, codes: string[], enteredAt: string) {
  const time = parseTime(enteredAt);
  const entries = codes.map((code) => createEntry(buildEvent(code, '10:30'), code, time));
  return addEntries(job, entries, time);
}

const JOB = logEvents(buildJob(), [INDUCTION_CODE, 'fentanyl', 'rocuronium'], '10:31');

function moveInduction(job: Job, time: string | null) {
  return editEventWithDrugs(job, job.entries[0] as JobEvent, buildEvent(INDUCTION_CODE, time), NOW);
}

function getTimes(job: Job) {
  return job.entries.map(({ time }) => time && formatClockTime(time));
}

test.each([
  ['10:25', '10:25:00'],
  [null, null],
])('the drugs follow an induction that is moved to %s', (time, expected) => {
  expect(getTimes(moveInduction(JOB, time))).toEqual([expected, expected, expected]);
});

test('the drugs follow a second move', () => {
  const job = moveInduction(moveInduction(JOB, '10:25'), '10:20');
  expect(getTimes(job)).toEqual(['10:20:00', '10:20:00', '10:20:00']);
});

test('a drug that was given its own time stays', () => {
  const job = editEntry(JOB, 'fentanyl', buildEvent('fentanyl', '10:28'), NOW);
  expect(getTimes(moveInduction(job, '10:25'))).toEqual(['10:25:00', '10:28:00', '10:25:00']);
});

test('a drug that was logged separately at the same time stays', () => {
  const job = logEvents(JOB, ['metaraminol'], '10:32');
  expect(getTimes(moveInduction(job, '10:25')).at(-1)).toBe('10:30:00');
});

test('each moved entry has its own correction', () => {
  expect(moveInduction(JOB, '10:25').corrections).toMatchObject(
    JOB.entries.map((oldValue) => ({ type: 'edited', oldValue })),
  );
});

test('the last action counts the moved drugs', () => {
  expect(describeLastAction(moveInduction(JOB, '10:25'))).toMatchObject({
    title: 'Changed: PHEA induction and 2 other entries',
    detail: '10:30:00 to 10:25:00',
  });
});

test('one Undo restores every time, also after the job was stored and read', () => {
  const job = activeJobSchema.parse(JSON.parse(JSON.stringify(moveInduction(JOB, '10:25'))));
  expect(undoLastChange(job, NOW).entries).toEqual(JOB.entries);
});

test('a second Undo removes the induction and its drugs', () => {
  const job = undoLastChange(moveInduction(JOB, '10:25'), NOW);
  expect(undoLastChange(job, NOW).entries).toEqual([]);
});
