import { MARKER } from '@/lib/domain/catalogue/catalogue';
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
  expect(auditJobs(jobs).outcomes.map(({ jobCount }) => jobCount)).toEqual([2, 0, 1]);
});

test("quartiles interpolate as Excel's QUARTILE.INC does", () => {
  const { scene } = auditJobs(['10:40', '10:10', '10:30', '10:20'].map(createSceneJob));
  expect(scene.quartiles).toEqual({ lower: 1050, median: 1500, upper: 1950 });
});

test('missingCount includes an unknown or negative duration, and excludes a duration of 0', () => {
  const { scene } = auditJobs([createSceneJob('10:00'), createSceneJob('09:50'), createJob([])]);
  expect(scene).toMatchObject({ jobCount: 1, missingCount: 2, quartiles: { median: 0 } });
});

test('missingCount of patientToPhea includes a no-time induction, and excludes a job without PHEA', () => {
  const atPatient = buildPhase('atPatient', '10:00');
  const { patientToPhea } = auditJobs([
    createJob([atPatient, buildEvent('phea-induction', '10:12')]),
    createJob([atPatient, buildEvent('phea-induction', null)]),
    createJob([atPatient]),
  ]);
  expect(patientToPhea).toMatchObject({ jobCount: 1, missingCount: 1 });
});

test('a scene time on a boundary is in the later bin', () => {
  const audit = auditJobs(['10:09:59', '10:10', '11:00', '12:30'].map(createSceneJob));
  expect(audit.sceneTimeBins.map(({ jobCount }) => jobCount)).toEqual([1, 1, 0, 0, 0, 0, 2]);
});

test('a negative scene time is in no bin', () => {
  const { sceneTimeBins } = auditJobs([createSceneJob('09:59')]);
  expect(sceneTimeBins.filter(({ jobCount }) => jobCount > 0)).toEqual([]);
});

test('drugs are counted by dose and by job, including no-time doses', () => {
  const { drugs } = auditJobs([
    createJob([buildEvent('txa', '10:00'), buildEvent('txa', null), buildEvent(MARKER, '10:01')]),
    createJob([buildEvent('txa', '10:00'), buildEvent('splint', '10:01')]),
  ]);
  expect(drugs).toEqual([{ code: 'txa', label: 'TXA', eventCount: 3, jobCount: 2 }]);
});

test('an unreadable job is in the missingCount of every duration', () => {
  const builder = createAuditBuilder();
  builder.addJob({ summary: summarizeJob(createSceneJob('10:20')), facts: null });
  const audit = builder.buildAudit();
  const missing = { quartiles: null, jobCount: 0, missingCount: 1 };
  expect([audit.activationToScene, audit.scene, audit.patientToPhea]).toEqual(
    Array(3).fill(missing),
  );
});
