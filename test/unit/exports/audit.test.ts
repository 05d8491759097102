import { ARREST_EVENTS, MARKER } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import type { CompletedJob, Outcome } from '@/lib/domain/job/job';
import { summarizeJob } from '@/lib/domain/job/job-summary';
import { createAuditBuilder } from '@/lib/reports/audit';
import { getAuditFacts } from '@/lib/reports/audit-facts';

import { buildCompletedJob, buildEvent, buildPhase } from '../../support/job-builder';

function createJob(contents: EntryContent[], outcome?: Outcome) {
  return buildCompletedJob(contents, '13:00', outcome);
}

function createSceneJob(leavingTime: string) {
  return createJob([buildPhase('onScene', '10:00'), buildPhase('leavingScene', leavingTime)]);
}

function auditJobs(jobs: CompletedJob[]) {
  const builder = createAuditBuilder();
  for (const job of jobs) builder.addJob({ summary: summarizeJob(job), facts: getAuditFacts(job) });
  return builder.buildAudit();
}

test('jobs are counted by outcome', () => {
  const jobs = [createJob([]), createJob([]), createJob([], 'lifeExtinct')];
  expect(auditJobs(jobs).outcomes.map(({ jobIds }) => jobIds.length)).toEqual([2, 0, 0, 1]);
});

test("quartiles interpolate as Excel's QUARTILE.INC does", () => {
  const { scene } = auditJobs(['10:40', '10:10', '10:30', '10:20'].map(createSceneJob)).durations;
  expect(scene).toMatchObject({ median: 1500, quartiles: { lower: 1050, upper: 1950 } });
});

test('three jobs have a median and no quartiles', () => {
  const { scene } = auditJobs(['10:40', '10:10', '10:30'].map(createSceneJob)).durations;
  expect(scene).toMatchObject({ median: 1800, quartiles: null });
});

test('missingCount includes an unknown or negative duration, and excludes a duration of 0', () => {
  const jobs = [createSceneJob('10:00'), createSceneJob('09:50'), createJob([])];
  expect(auditJobs(jobs).durations.scene).toMatchObject({
    jobIds: [jobs[0].id],
    missingCount: 2,
    median: 0,
  });
});

test.each([
  ['patientToPhea', 'atPatient', 'phea-induction'],
  ['callToPhea', 'emergencyCall', 'phea-induction'],
  ['incidentToTxa', 'incident', 'txa'],
  ['callToFirstShock', 'emergencyCall', ARREST_EVENTS.shock],
] as const)('%s counts only the jobs that had the treatment', (key, timing, eventType) => {
  const start = buildPhase(timing, '10:00');
  const { durations } = auditJobs([
    createJob([start, buildEvent(eventType, '10:12')]),
    createJob([start, buildEvent(eventType, null)]),
    createJob([buildEvent(eventType, '10:12')]),
    createJob([start]),
  ]);
  expect(durations[key]).toMatchObject({ median: 720, missingCount: 2 });
});

test('arrests are counted, and so are those with ROSC', () => {
  const [roscJob, torJob] = [ARREST_EVENTS.rosc, ARREST_EVENTS.tor].map((eventType) =>
    createJob([buildEvent(eventType, '10:30')]),
  );
  expect(auditJobs([roscJob, torJob, createJob([])])).toMatchObject({
    arrestJobIds: [roscJob.id, torJob.id],
    roscJobIds: [roscJob.id],
  });
});

test('a scene time on a boundary is in the later bin', () => {
  const audit = auditJobs(['10:09:59', '10:10', '11:00', '12:30'].map(createSceneJob));
  expect(audit.sceneTimeBins.map(({ jobIds }) => jobIds.length)).toEqual([1, 1, 0, 0, 0, 0, 2]);
});

test('a negative scene time is in no bin', () => {
  const { sceneTimeBins } = auditJobs([createSceneJob('09:59')]);
  expect(sceneTimeBins.filter(({ jobIds }) => jobIds.length > 0)).toEqual([]);
});

test('drugs are counted by dose and by job, including no-time doses', () => {
  const { drugs } = auditJobs([
    createJob([buildEvent('txa', '10:00'), buildEvent('txa', null), buildEvent(MARKER, '10:01')]),
    createJob([buildEvent('txa', '10:00'), buildEvent('splint', '10:01')]),
  ]);
  expect(drugs).toMatchObject([{ label: 'TXA', eventCount: 3, jobIds: { length: 2 } }]);
});

test('a drug that was renamed is counted under the label that each job recorded', () => {
  const jobs = ['Levetiracetam', 'Diazepam'].map((label) =>
    createJob([buildEvent({ category: 'drug', code: 'added', label }, '10:00')]),
  );
  expect(auditJobs(jobs).drugs).toMatchObject([
    { label: 'Diazepam', eventCount: 1 },
    { label: 'Levetiracetam', eventCount: 1 },
  ]);
});

test('a drug that has a different code in each job is counted once', () => {
  const jobs = [
    { code: 'own-code', label: 'Ketorolac' },
    { code: 'team-code', label: 'ketorolac' },
  ].map((drug) => createJob([buildEvent({ category: 'drug', ...drug }, '10:00')]));
  expect(auditJobs(jobs).drugs).toMatchObject([
    { label: 'Ketorolac', eventCount: 2, jobIds: { length: 2 } },
  ]);
});

test('an unreadable job is in the missingCount of every duration', () => {
  const builder = createAuditBuilder();
  builder.addJob({ summary: summarizeJob(createSceneJob('10:20')), facts: null });
  const statistics = Object.values(builder.buildAudit().durations);
  expect(statistics.map(({ missingCount }) => missingCount)).toEqual(Array(6).fill(1));
});
