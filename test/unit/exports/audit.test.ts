import { ARREST_EVENTS, MARKER, RHYTHM_EVENTS } from '@/lib/domain/catalogue';
import type { CompletedJob, EntryContent, Outcome } from '@/lib/domain/job';
import { summarizeJob } from '@/lib/domain/job-summary';
import { removeEntry } from '@/lib/domain/job-updates';
import { calculateAudit } from '@/lib/reports/audit';
import { getAuditFacts } from '@/lib/reports/audit-facts';
import { buildAuditRow } from '@/lib/reports/audit-sheet';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildPhase,
  buildVitals,
} from '../../support/job-builder';

function createJob(contents: EntryContent[], outcome?: Outcome) {
  return buildCompletedJob(contents, '13:00', outcome);
}

function createSceneJob(leavingTime: string) {
  return createJob([buildPhase('onScene', '10:00'), buildPhase('leavingScene', leavingTime)]);
}

function auditJobs(jobs: CompletedJob[]) {
  return calculateAudit(
    jobs.map((job) => ({ summary: summarizeJob(job), facts: getAuditFacts(job) })),
  );
}

describe('audit figures', () => {
  test('jobs are counted by outcome', () => {
    const jobs = [createJob([]), createJob([]), createJob([], 'lifeExtinct')];
    expect(auditJobs(jobs).outcomes.map(({ jobCount }) => jobCount)).toEqual([2, 0, 1]);
  });

  test("quartiles interpolate as Excel's QUARTILE.INC does", () => {
    const { scene } = auditJobs(['10:40', '10:10', '10:30', '10:20'].map(createSceneJob));
    expect(scene.quartiles).toEqual({ lower: 1050, median: 1500, upper: 1950 });
  });

  test('a missing or negative duration lacks the data, and a duration of 0 does not', () => {
    const { scene } = auditJobs([createSceneJob('10:00'), createSceneJob('09:50'), createJob([])]);
    expect(scene).toMatchObject({ jobCount: 1, missingCount: 2, quartiles: { median: 0 } });
  });

  test('a no-time induction lacks the data, and a job without PHEA is not counted', () => {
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

  test('drugs are counted by dose and by job, including no-time doses', () => {
    const { drugs } = auditJobs([
      createJob([buildEvent('txa', '10:00'), buildEvent('txa', null), buildEvent(MARKER, '10:01')]),
      createJob([buildEvent('txa', '10:00'), buildEvent('splint', '10:01')]),
    ]);
    expect(drugs).toEqual([{ code: 'txa', label: 'TXA', eventCount: 3, jobCount: 2 }]);
  });

  test('an unreadable job lacks the data for every duration', () => {
    const audit = calculateAudit([{ summary: summarizeJob(createSceneJob('10:20')), facts: null }]);
    const missing = { quartiles: null, jobCount: 0, missingCount: 1 };
    expect([audit.activationToScene, audit.scene, audit.patientToPhea]).toEqual(
      Array(3).fill(missing),
    );
  });
});

describe('audit sheet row', () => {
  test('phases and derived times', () => {
    const job = createJob([buildPhase('activation', '10:00'), buildPhase('onScene', '10:12')]);
    expect(buildAuditRow(job)).toMatchObject({
      on_scene_time: '2027-01-10 10:12:00',
      on_scene_utc_offset_minutes: 0,
      activation_to_on_scene_seconds: 720,
      scene_seconds: null,
      total_seconds: 10800,
    });
  });

  test.each([
    {
      column: 'activation_to_on_scene_seconds',
      contents: [buildPhase('activation', '10:12'), buildPhase('onScene', '10:00')],
      remark: 'Activation to on scene: Check times',
    },
    {
      column: 'at_patient_to_phea_seconds',
      contents: [buildPhase('atPatient', '10:12'), buildEvent('phea-induction', '10:00')],
      remark: 'At patient to PHEA induction: Check times',
    },
  ])('a negative $column is blank and has a remark', ({ column, contents, remark }) => {
    expect(buildAuditRow(createJob(contents))).toMatchObject({
      [column]: null,
      remarks: expect.stringContaining(remark),
    });
  });

  test.each([
    ['vf', 'VF'],
    ['pvt', 'pVT'],
    ['pea', 'PEA'],
    ['asystole', 'asystole'],
    ['sinus', 'sinus'],
  ] as const)('initial_rhythm for %s is "%s", whatever its stored label', (name, expected) => {
    const job = createJob([buildEvent(RHYTHM_EVENTS[name], '10:00', { label: 'Other label' })]);
    expect(buildAuditRow(job).initial_rhythm).toBe(expected);
  });

  test('arrest figures, initial rhythm and shock count', () => {
    const job = createJob([
      buildInitialEvent('arrestTime', null, '10:00'),
      buildEvent(ARREST_EVENTS.cprStart, '10:09'),
      buildEvent(RHYTHM_EVENTS.asystole, '10:30'),
      buildEvent(RHYTHM_EVENTS.vf, '10:10'),
      buildEvent(ARREST_EVENTS.shock, '10:11'),
      buildEvent(ARREST_EVENTS.shock, null),
      buildEvent(ARREST_EVENTS.rosc, '10:20'),
      buildEvent(ARREST_EVENTS.reArrest, '10:24'),
      buildEvent(ARREST_EVENTS.tor, '10:50'),
    ]);
    expect(buildAuditRow(job)).toMatchObject({
      no_flow_seconds: 540,
      low_flow_seconds: 2220,
      down_time_seconds: 1200,
      total_in_arrest_seconds: 2760,
      initial_rhythm: 'VF',
      shock_count: 2,
    });
  });

  test('an arrest with no ROSC or TOR has no low-flow time', () => {
    const job = createJob([buildEvent(ARREST_EVENTS.cprStart, '10:09')]);
    expect(buildAuditRow(job).low_flow_seconds).toBeNull();
  });

  test('first treatments are the earliest of their type', () => {
    const job = createJob([
      buildEvent('adrenaline-arrest', '10:20'),
      buildEvent('adrenaline-bolus', '10:15'),
      buildEvent('noradrenaline-infusion', '10:01'),
      buildEvent('red-cells', '10:31'),
      buildEvent('plasma', '10:30'),
      buildEvent('txa', '10:25'),
      buildEvent('phea-induction', '10:10'),
    ]);
    expect(buildAuditRow(job)).toMatchObject({
      first_adrenaline_time: '2027-01-10 10:15:00',
      first_adrenaline_type: 'Adrenaline bolus',
      first_blood_product_time: '2027-01-10 10:30:00',
      first_txa_time: '2027-01-10 10:25:00',
      phea_induction_time: '2027-01-10 10:10:00',
    });
  });

  test('a no-time dose makes the first time unknown and is still counted', () => {
    const row = buildAuditRow(createJob([buildEvent('txa', '10:25'), buildEvent('txa', null)]));
    expect([row.first_txa_time, row.txa_count]).toEqual([undefined, 2]);
  });

  test('first and last NEWS2 skip snapshots without a score', () => {
    const job = createJob([
      buildVitals('10:00', { tempC: null }),
      buildVitals('10:05', { acvpu: 'U' }),
      buildVitals('10:10', { scale2: true }),
      buildVitals('10:15', { rr: null }),
    ]);
    expect(buildAuditRow(job)).toMatchObject({
      first_news2_score: 3,
      first_news2_band: 'amber',
      last_news2_score: 0,
      last_news2_scale: 'Scale 2',
    });
  });

  test('a removed dose is a correction and leaves the count', () => {
    const job = createJob([buildEvent('txa', '10:25')]);
    expect(
      buildAuditRow(removeEntry(job, job.entries[0]!.id, 'removed', job.endedAt)),
    ).toMatchObject({ txa_count: 0, correction_count: 1 });
  });
});
