import { MARKER } from '@/lib/domain/catalogue/catalogue';
import { describeLastAction } from '@/lib/domain/job/action-format';
import type { EntryContent } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { correctJobFacts } from '@/lib/domain/job/job-facts';
import {
  addEntries,
  createEntry,
  editEntry,
  removeEntry,
  restoreEntry,
} from '@/lib/domain/job/job-updates';
import { undoLastChange } from '@/lib/domain/job/undo';

import { buildEvent, buildJob, buildPhase, parseTime } from '../support/job-builder';

const NOW = parseTime('10:30');
const DOSE = { dose: '20', unit: 'mg', route: 'IV' } as const;
const JOB = buildJob([
  buildPhase('activation', '10:00'),
  buildEvent(MARKER, '10:03'),
  buildEvent('ketamine', '10:05', DOSE),
]);
const [STAMP_ID, MARKER_ID, DOSE_ID] = JOB.entries.map(({ id }) => id);

function addEntriesTo(job: Job, ...contents: EntryContent[]) {
  const entries = contents.map((content) => createEntry(content, crypto.randomUUID(), NOW));
  return addEntries(job, entries, NOW);
}

const MOVED_JOB = editEntry(JOB, STAMP_ID, buildPhase('activation', '09:50'), NOW);

test.each([
  ['Ketamine, dose 1: 20 mg IV', '10:05:00', JOB],
  ['Ketamine, dose 1 of 2', '10:04:00', addEntriesTo(JOB, buildEvent('ketamine', '10:04'))],
  [
    'Prothrombin complex concentrate, dose 1',
    '10:20:00 · 20 mg IV',
    addEntriesTo(
      JOB,
      buildEvent('txa', '10:20', { ...DOSE, label: 'Prothrombin complex concentrate' }),
    ),
  ],
  ['Changed: Activation', '10:00:00 to 09:50:00', MOVED_JOB],
  [
    'Changed: Ketamine, dose 1',
    '30 mg IV',
    editEntry(JOB, DOSE_ID, buildEvent('ketamine', '10:05', { ...DOSE, dose: '30' }), NOW),
  ],
  [
    'Marker: Seizure',
    '10:03:00',
    editEntry(JOB, MARKER_ID, buildEvent(MARKER, '10:03', { detail: 'Seizure' }), NOW),
  ],
  ['Cleared: Activation', '10:00:00', removeEntry(JOB, STAMP_ID, 'removed', NOW)],
  ['Removed: Ketamine', '10:05:00', removeEntry(JOB, DOSE_ID, 'removed', NOW)],
  [
    'Restored: Ketamine, dose 1',
    '10:05:00',
    restoreEntry(removeEntry(JOB, DOSE_ID, 'removed', NOW), DOSE_ID, NOW),
  ],
  [
    'PHEA induction and 2 other entries',
    '10:20:00',
    addEntriesTo(
      JOB,
      ...['phea-induction', 'fentanyl', 'rocuronium'].map((code) => buildEvent(code, '10:20')),
    ),
  ],
  ['Changed: Simulation', '10:30:00', correctJobFacts(JOB, { isSimulation: true }, NOW)],
  ['Undone: change to Activation', 'Next Undo: Ketamine, dose 1', undoLastChange(MOVED_JOB, NOW)],
  ['On scene', 'Earlier than activation', addEntriesTo(JOB, buildPhase('onScene', '09:40'))],
])('the bar reads "%s" above "%s"', (title, detail, job) => {
  expect(describeLastAction(job)).toMatchObject({ title, detail });
});

test('a dose at Now after one with no time is dose 2', () => {
  const job = addEntriesTo(
    buildJob([buildEvent('ketamine', null)]),
    buildEvent('ketamine', '10:30'),
  );
  expect(describeLastAction(job).title).toBe('Ketamine, dose 2');
});
