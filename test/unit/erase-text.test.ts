import { OTHER_TYPES } from '@/lib/domain/catalogue/catalogue';
import { eraseTexts, findErasableTexts } from '@/lib/domain/job/erase-text';
import type { Job } from '@/lib/domain/job/job';
import { editEntry, getRestorableEntries, removeEntry } from '@/lib/domain/job/job-updates';
import { buildFullReport } from '@/lib/reports/full-report';

import { buildEvent, buildJob, parseTime } from '../support/job-builder';
import { getSectionLines } from '../support/report-text';

const NOW = parseTime('10:30');
const JOB = buildJob([buildEvent('splint', '10:05', { detail: 'Jo Bloggs' })]);
const ENTRY_ID = JOB.entries[0].id;
const EDITED_JOB = editEntry(JOB, ENTRY_ID, buildEvent('splint', '10:05', { detail: 'Left' }), NOW);
const REMOVED_JOB = removeEntry(JOB, ENTRY_ID, 'removed', NOW);

function eraseName(job: Job) {
  return eraseTexts(job, ENTRY_ID, ['Jo Bloggs'], NOW);
}

test.each([
  ['is in the entry', JOB],
  ['was edited out', EDITED_JOB],
  ['is in a removed entry', REMOVED_JOB],
])('a name that %s is nowhere in the job once it is erased', (_name, job) => {
  expect(JSON.stringify(eraseName(job))).not.toContain('Bloggs');
});

test('the name typed for an Other drug can be erased', () => {
  const job = buildJob([buildEvent(OTHER_TYPES.drug, '10:05', { label: 'Bloggs’ own inhaler' })]);
  const { id } = job.entries[0];
  const erasedJob = eraseTexts(job, id, findErasableTexts(job, id), NOW);
  expect(JSON.stringify(erasedJob)).not.toContain('Bloggs');
});

test('the entry keeps its time, and says that text was erased', () => {
  expect(eraseName(JOB).entries).toMatchObject([
    { detail: 'text erased', time: parseTime('10:05') },
  ]);
});

test('the erasure is a correction with its own time', () => {
  expect(eraseName(JOB).corrections).toMatchObject([{ type: 'erased', correctedAt: NOW }]);
});

test('text that was not selected stays, and can still be erased', () => {
  expect(findErasableTexts(eraseName(EDITED_JOB), ENTRY_ID)).toEqual(['Left']);
});

test('a removed entry can still be restored, without the text', () => {
  expect(getRestorableEntries(eraseName(REMOVED_JOB))).toMatchObject([{ detail: 'text erased' }]);
});

describe('two Other drugs whose names are erased', () => {
  const namedJob = buildJob([
    buildEvent(OTHER_TYPES.drug, '10:05', { label: 'Cyclizine', dose: '50', unit: 'mg' }),
    buildEvent(OTHER_TYPES.drug, '10:06', { label: 'Furosemide', dose: '40', unit: 'mg' }),
  ]);
  const erasedJob = namedJob.entries.reduce<Job>(
    (job, { id }) => eraseTexts(job, id, findErasableTexts(job, id), NOW),
    namedJob,
  );

  test('keep separate totals', () => {
    expect(getSectionLines(buildFullReport(erasedJob, NOW), 'Drug totals')).toEqual([
      'text erased: 50 mg',
      'text erased (2): 40 mg',
    ]);
  });

  test('have no more text to erase', () => {
    expect(erasedJob.entries.flatMap(({ id }) => findErasableTexts(erasedJob, id))).toEqual([]);
  });
});
