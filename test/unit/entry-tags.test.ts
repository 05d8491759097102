import { MARKER } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import { findEntryTags, getEntryTagLabels } from '@/lib/domain/job/entry-tags';
import type { Job } from '@/lib/domain/job/job';
import { correctJobEnd } from '@/lib/domain/job/job-end';
import { addEntry, createEntry, editEntry } from '@/lib/domain/job/job-updates';
import { undoLastChange } from '@/lib/domain/job/undo';

import { buildCompletedJob, buildEvent, buildJob, parseTime } from '../support/job-builder';

const NOW = parseTime('10:30');

test('a marker without a label has a warning tag', () => {
  const job = buildJob([buildEvent(MARKER, '10:00')]);
  expect(findEntryTags(job, job.entries[0])).toEqual([{ label: 'unlabelled', isWarning: true }]);
});

test('a marker with a label has no tag', () => {
  const job = buildJob([buildEvent(MARKER, '10:00', { detail: 'Door forced' })]);
  expect(findEntryTags(job, job.entries[0])).toEqual([]);
});

test.each([
  ['10:00:30', ['possible duplicate']],
  ['10:00:31', []],
])('after a phone dose at 10:00:00, a watch dose at %s has the warnings %j', (time, expected) => {
  const [entry] = buildJob([buildEvent('txa', time)]).entries;
  const watchEntry = { ...entry, source: 'watch' } as const;
  const job = addEntry(buildJob([buildEvent('txa', '10:00:00')]), watchEntry);
  const warnings = findEntryTags(job, watchEntry).filter(({ isWarning }) => isWarning);
  expect(warnings.map(({ label }) => label)).toEqual(expected);
});

describe('the tags of an edited entry', () => {
  const DOSE = { dose: '1', unit: 'mg' };

  function getTagsAfterEdit(job: Job, content: EntryContent) {
    const editedJob = editEntry(job, job.entries[0].id, content, NOW);
    return getEntryTagLabels(editedJob, editedJob.entries[0]);
  }

  test.each([
    [
      'a marker’s first label',
      buildEvent(MARKER, '10:00'),
      buildEvent(MARKER, '10:00', { detail: 'Seizure' }),
    ],
    ['a marker turned into a drug', buildEvent(MARKER, '10:00'), buildEvent('txa', '10:00')],
    ['a first dose', buildEvent('txa', '10:00'), buildEvent('txa', '10:00', DOSE)],
  ])('are empty after %s during the job', (_name, oldContent, newContent) => {
    expect(getTagsAfterEdit(buildJob([oldContent]), newContent)).toEqual([]);
  });

  test.each([
    ['dose', buildEvent('txa', '10:00', { ...DOSE, dose: '2' })],
    ['time', buildEvent('txa', '10:01', DOSE)],
    ['drug', buildEvent('morphine', '10:00', DOSE)],
  ])('say corrected after a changed %s', (_name, content) => {
    const job = buildJob([buildEvent('txa', '10:00', DOSE)]);
    expect(getTagsAfterEdit(job, content)).toEqual(['corrected']);
  });

  test('say corrected after a first dose in a completed job', () => {
    const job = buildCompletedJob([buildEvent('txa', '10:00')], '10:20');
    expect(getTagsAfterEdit(job, buildEvent('txa', '10:00', DOSE))).toEqual(['corrected']);
  });

  test('are empty once the edit is undone', () => {
    const job = buildJob([buildEvent('txa', '10:00')]);
    const editedJob = editEntry(job, job.entries[0].id, buildEvent('txa', '10:01'), NOW);
    expect(getEntryTagLabels(undoLastChange(editedJob, NOW), job.entries[0])).toEqual([]);
  });
});

test.each(['09:55', '10:20', '10:45'])(
  'with the end at %s, only the dose added after End job is tagged entered afterwards',
  (endTime) => {
    const job = addEntry(
      buildCompletedJob([buildEvent('txa', '10:00')], '10:20'),
      createEntry(buildEvent('morphine', null), 'added', NOW),
    );
    const movedJob = correctJobEnd(job, { outcome: 'handover', endedAt: parseTime(endTime) }, NOW);
    expect(movedJob.entries.map((entry) => getEntryTagLabels(movedJob, entry))).toEqual([
      [],
      ['entered afterwards'],
    ]);
  },
);
