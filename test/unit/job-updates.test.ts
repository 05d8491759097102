import { isMechanicalCprOn } from '@/lib/domain/arrest/arrest-controls';
import { calculateArrestFigure } from '@/lib/domain/arrest/arrest-times';
import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { Job } from '@/lib/domain/job/job';
import { getPhaseTime } from '@/lib/domain/job/job-index';
import {
  addEntry,
  createEntry,
  editEntry,
  getRestorableEntries,
  removeEntry,
  restoreEntry,
} from '@/lib/domain/job/job-updates';

import { buildEvent, buildJob, buildPhase, parseTime } from '../support/job-builder';

const NOW = parseTime('10:30');

test('adding a phase that is already stamped does not overwrite it', () => {
  const job = buildJob([buildPhase('onScene', '10:12')]);
  const updatedJob = addEntry(job, createEntry(buildPhase('onScene', '10:20'), 'second', NOW));
  expect(getPhaseTime(updatedJob, 'onScene')).toEqual(parseTime('10:12'));
});

test('an edit keeps the old value, the new value and its time', () => {
  const job = buildJob([buildEvent('fentanyl', '10:15', { dose: '500' })]);
  const { corrections } = editEntry(
    job,
    job.entries[0].id,
    buildEvent('fentanyl', '10:15', { dose: '50' }),
    NOW,
  );
  expect(corrections).toMatchObject([
    { oldValue: { dose: '500' }, newValue: { dose: '50' }, correctedAt: NOW },
  ]);
});

test('an edit that changes nothing records no correction', () => {
  const job = buildJob([buildEvent('fentanyl', '10:15')]);
  expect(
    editEntry(job, job.entries[0].id, buildEvent('fentanyl', '10:15'), NOW).corrections,
  ).toEqual([]);
});

test('a cleared phase cannot be restored over a later stamp', () => {
  const job = buildJob([buildPhase('onScene', '10:12')]);
  const clearedJob = removeEntry(job, job.entries[0].id, 'removed', NOW);
  const restampedJob = addEntry(
    clearedJob,
    createEntry(buildPhase('onScene', '10:20'), 'second', NOW),
  );
  expect(getRestorableEntries(restampedJob)).toEqual([]);
});

describe('a restored entry', () => {
  function removeAndRestore(job: Job, entryIndex: number) {
    const { id } = job.entries[entryIndex];
    return restoreEntry(removeEntry(job, id, 'removed', NOW), id, NOW);
  }

  test('keeps its entry order against an equal time, so low-flow is unchanged', () => {
    const contents = [
      buildEvent(ARREST_EVENTS.cprStart, '10:00'),
      buildEvent(ARREST_EVENTS.rosc, '10:10'),
      buildEvent(ARREST_EVENTS.reArrest, '10:10'),
      buildEvent(ARREST_EVENTS.tor, '10:25'),
    ];
    const entries = contents.map((content, index) =>
      createEntry(content, `entry-${index}`, parseTime(`10:26:0${index}`)),
    );
    const job = removeAndRestore(buildJob([], { entries }), 1);
    expect(calculateArrestFigure(job, 'lowFlow', NOW).seconds).toBe(25 * 60);
  });

  test('does not override a later mechanical CPR entry', () => {
    const job = buildJob([
      buildEvent(ARREST_EVENTS.mechanicalCprOn, '10:10'),
      buildEvent(ARREST_EVENTS.mechanicalCprOff, '10:20'),
    ]);
    expect(isMechanicalCprOn(removeAndRestore(job, 0))).toBe(false);
  });

  test('is the last entry again if it was entered last', () => {
    const job = buildJob([buildEvent('txa', '10:10'), buildEvent('fentanyl', '10:10')]);
    expect(removeAndRestore(job, 1).entries).toEqual(job.entries);
  });
});
