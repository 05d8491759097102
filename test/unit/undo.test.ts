import fc from 'fast-check';

import { MARKER } from '@/lib/domain/catalogue/catalogue';
import { type EntryContent, PHASES } from '@/lib/domain/job/entry';
import { eraseTexts } from '@/lib/domain/job/erase-text';
import { activeJobSchema, type Job } from '@/lib/domain/job/job';
import { correctJobEnd, resumeJob } from '@/lib/domain/job/job-end';
import { correctJobFacts } from '@/lib/domain/job/job-facts';
import {
  addEntries,
  addEntry,
  createEntry,
  editEntry,
  getRestorableEntries,
  removeEntry,
  restoreEntry,
} from '@/lib/domain/job/job-updates';
import { findUndoTarget, undoLastChange } from '@/lib/domain/job/undo';
import { setSnapshotInHandover } from '@/lib/domain/vitals/vitals-snapshots';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
  buildVitals,
  parseTime,
} from '../support/job-builder';

const NOW = parseTime('11:00');

function getRecord({ entries, isSimulation, outcome, endedAt }: Job) {
  return { entries, isSimulation, outcome, endedAt };
}

function getCodes(job: Job) {
  return job.entries.map((entry) => 'code' in entry && entry.code);
}

describe('for any sequence of actions', () => {
  type Step = (job: Job, stepIndex: number) => Job;

  const time = fc.constantFrom('10:00', '10:05', '10:10');
  const content: fc.Arbitrary<EntryContent> = fc.oneof(
    fc.tuple(fc.constantFrom(...PHASES), time).map((args) => buildPhase(...args)),
    fc
      .tuple(fc.constantFrom('fentanyl', MARKER), fc.option(time))
      .map((args) => buildEvent(...args)),
    fc.option(time).map((value) => buildInitialEvent('bystanderCpr', 'yes', value)),
    time.map((value) => buildVitals(value)),
  );

  function changeEntry(getNextJob: (job: Job, entry: Job['entries'][number]) => Job) {
    return fc.nat().map((index): Step => (job) => {
      const entry = job.entries[index % job.entries.length];
      return entry ? getNextJob(job, entry) : job;
    });
  }

  const step = fc.oneof(
    fc.array(content, { minLength: 1, maxLength: 4 }).map((contents): Step => (job, stepIndex) => {
      const entries = contents.map((item, index) =>
        createEntry(item, `${stepIndex}-${index}`, NOW),
      );
      return addEntries(job, entries, NOW);
    }),
    changeEntry((job, entry) =>
      editEntry(job, entry.id, { ...entry, timeMode: 'chosen', time: parseTime('09:00') }, NOW),
    ),
    changeEntry((job, entry) =>
      entry.kind === 'event' ? editEntry(job, entry.id, { ...entry, dose: '5' }, NOW) : job,
    ),
    changeEntry((job, entry) => removeEntry(job, entry.id, 'removed', NOW)),
    fc.constant<Step>((job) => restoreEntry(job, getRestorableEntries(job)[0]?.id, NOW)),
    fc.constant<Step>((job) => correctJobFacts(job, { isSimulation: !job.isSimulation }, NOW)),
    time.map(
      (value): Step =>
        (job) =>
          correctJobEnd(job, { outcome: 'standDown', endedAt: parseTime(value) }, NOW),
    ),
    fc.constant('undo' as const),
  );
  const steps = fc.array(step, { maxLength: 40, size: 'max' });

  test.each([
    ['an active', buildJob()],
    ['a completed', buildCompletedJob([buildEvent('txa', '10:02')], '10:30')],
  ])('each Undo in %s job restores the record as it was before the action', (_name, initialJob) => {
    fc.assert(
      fc.property(steps, (sequence) => {
        let job: Job = initialJob;
        const previousJobs: Job[] = [];
        const finalUndos = sequence.map(() => 'undo' as const);
        for (const [index, applyStep] of [...sequence, ...finalUndos].entries()) {
          if (applyStep === 'undo') {
            job = undoLastChange(job, NOW);
            expect(getRecord(job)).toEqual(getRecord(previousJobs.pop() ?? initialJob));
            continue;
          }
          const nextJob = applyStep(job, index);
          if (nextJob !== job) previousJobs.push(job);
          job = nextJob;
        }
      }),
    );
  });
});

test('Undo still reverses an edit after the job was stored and read', () => {
  const job = buildJob([buildPhase('activation', '10:00'), buildEvent('ketamine', '10:05')]);
  const editedJob = editEntry(job, job.entries[0].id, buildPhase('activation', '09:50'), NOW);
  const storedJob = activeJobSchema.parse(JSON.parse(JSON.stringify(editedJob)));
  expect(undoLastChange(storedJob, NOW).entries).toEqual(job.entries);
});

test('an undone edit is kept as a correction', () => {
  const job = buildJob([buildEvent('ketamine', '10:05', { dose: '80' })]);
  const edit = buildEvent('ketamine', '10:05', { dose: '8' });
  const { corrections } = undoLastChange(editEntry(job, job.entries[0].id, edit, NOW), NOW);
  expect(corrections[1]).toMatchObject({
    type: 'undone',
    oldValue: { dose: '8' },
    newValue: { dose: '80' },
  });
});

test('undoing an edit of vitals keeps a later choice to leave them out of the handover', () => {
  const job = buildJob([buildVitals('10:05')]);
  const { id } = job.entries[0];
  const editedJob = editEntry(job, id, buildVitals('10:05', { pulse: 120 }), NOW);
  expect(undoLastChange(setSnapshotInHandover(editedJob, id, false), NOW).entries).toMatchObject([
    { pulse: 70, isInHandover: false },
  ]);
});

test('Undo reaches the last 100 actions', () => {
  let job: Job = buildJob(Array.from({ length: 101 }, () => buildEvent(MARKER, '10:00')));
  while (findUndoTarget(job)) job = undoLastChange(job, NOW);
  expect(job.entries).toHaveLength(1);
});

test('Undo does not reach past erased text', () => {
  const job = buildJob([buildEvent(MARKER, '10:00', { detail: 'Jo Bloggs' })]);
  expect(findUndoTarget(eraseTexts(job, job.entries[0].id, ['Jo Bloggs'], NOW))).toBeUndefined();
});

test('Undo does not reach past the resumption of a job', () => {
  const job = resumeJob(buildCompletedJob([buildEvent('txa', '10:00')], '10:30'), NOW);
  expect(findUndoTarget(job)).toBeUndefined();
});

describe('with a dose from the watch', () => {
  function addWatchDose(time: string) {
    const entry = createEntry(buildEvent('fentanyl', time), 'watch', parseTime(time));
    return addEntry(
      buildJob([buildEvent('ketamine', '10:05')]),
      { ...entry, source: 'watch' },
      NOW,
    );
  }

  test('Undo reverses it if it was the latest tap', () => {
    expect(getCodes(undoLastChange(addWatchDose('10:06'), NOW))).toEqual(['ketamine']);
  });

  test('Undo reverses the phone’s later tap, although the dose arrived after it', () => {
    expect(getCodes(undoLastChange(addWatchDose('10:04'), NOW))).toEqual(['fentanyl']);
  });

  test('Undo skips it once the watch has undone it', () => {
    const job = removeEntry(addWatchDose('10:06'), 'watch', 'undone', NOW);
    expect(undoLastChange(job, NOW).entries).toEqual([]);
  });
});
