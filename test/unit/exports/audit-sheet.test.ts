import { ARREST_EVENTS, RHYTHM_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import { removeEntry } from '@/lib/domain/job/job-updates';
import { buildAuditRow } from '@/lib/reports/audit-sheet';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildPhase,
  buildVitals,
} from '../../support/job-builder';

function createJob(contents: EntryContent[]) {
  return buildCompletedJob(contents, '13:00');
}

describe('a job with activation and on scene', () => {
  const job = createJob([buildPhase('activation', '10:00'), buildPhase('onScene', '10:12')]);

  test('has the local time and UTC offset of a phase', () => {
    expect(buildAuditRow(job)).toMatchObject({
      on_scene_time: '2027-01-10 10:12:00',
      on_scene_utc_offset_minutes: 0,
    });
  });

  test('has each duration in seconds, or null if it is unknown', () => {
    expect(buildAuditRow(job)).toMatchObject({
      activation_to_on_scene_seconds: 720,
      scene_seconds: null,
      total_seconds: 10800,
    });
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

describe('a job with a re-arrest', () => {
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

  test('has the four arrest figures in seconds', () => {
    expect(buildAuditRow(job)).toMatchObject({
      no_flow_seconds: 540,
      low_flow_seconds: 2220,
      down_time_seconds: 1200,
      total_in_arrest_seconds: 2760,
    });
  });

  test('has the earliest rhythm as initial_rhythm', () => {
    expect(buildAuditRow(job).initial_rhythm).toBe('VF');
  });

  test('includes a no-time shock in shock_count', () => {
    expect(buildAuditRow(job).shock_count).toBe(2);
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

describe('a no-time dose', () => {
  const job = createJob([buildEvent('txa', '10:25'), buildEvent('txa', null)]);

  test('makes the time of the first dose unknown', () => {
    expect(buildAuditRow(job).first_txa_time).toBeUndefined();
  });

  test('is included in the dose count', () => {
    expect(buildAuditRow(job).txa_count).toBe(2);
  });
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

test('a removed dose is counted as a correction, not as a dose', () => {
  const job = createJob([buildEvent('txa', '10:25')]);
  expect(buildAuditRow(removeEntry(job, job.entries[0]!.id, 'removed', job.endedAt))).toMatchObject(
    { txa_count: 0, correction_count: 1 },
  );
});

test.each<[string, EntryContent[], object]>([
  [
    'the 999 call to PHEA',
    [
      buildPhase('emergencyCall', '11:56'),
      buildPhase('activation', '12:06'),
      buildEvent('phea-induction', '12:42'),
    ],
    { emergency_call_time: '2027-01-10 11:56:00', call_to_phea_seconds: 2760 },
  ],
  [
    'the incident to TXA',
    [buildPhase('incident', '10:00'), buildEvent('txa', '10:41')],
    { incident_time: '2027-01-10 10:00:00', incident_to_txa_seconds: 2460 },
  ],
  [
    'intubation attempts',
    [buildEvent('intubation-attempt', '10:00'), buildEvent('intubation-attempt', null)],
    { intubation_attempt_count: 2 },
  ],
  [
    'the first GCS',
    [buildVitals('10:00'), buildVitals('10:05', { gcs: { eyes: 1, verbal: 2, motor: 3 } })],
    { first_gcs_total: 6 },
  ],
  [
    'no total for a first GCS with a tube',
    [buildVitals('10:00', { gcs: { eyes: 1, verbal: 'T', motor: 1 } })],
    { first_gcs_total: null },
  ],
  [
    'the readings around PHEA',
    [
      buildVitals('10:00', { sbp: 130, etco2Kpa: 3 }),
      buildVitals('10:08', { sbp: 110 }),
      buildEvent('phea-induction', '10:10'),
      buildVitals('10:12', { sbp: 100 }),
      buildVitals('10:25', { sbp: 90, etco2Kpa: 4.5 }),
      buildVitals('10:25:01', { sbp: 85, etco2Kpa: 5 }),
    ],
    { systolic_before_phea: 110, lowest_systolic_after_phea: 90, first_etco2_after_phea_kpa: 4.5 },
  ],
  [
    'no lowest systolic if one was unrecordable',
    [
      buildEvent('phea-induction', '10:10'),
      buildVitals('10:12', { sbp: null, dbp: null, unrecordable: ['sbp'] }),
      buildVitals('10:15', { sbp: 100 }),
    ],
    {
      lowest_systolic_after_phea: null,
      remarks: expect.stringContaining('Lowest systolic after PHEA: unrecordable'),
    },
  ],
  [
    'the tourniquet time',
    [buildEvent('tourniquet-on', '10:00'), buildEvent('tourniquet-off', '10:10')],
    { tourniquet_seconds: 600 },
  ],
  [
    'no time for a tourniquet still on',
    [buildEvent('tourniquet-on', '10:00')],
    { tourniquet_seconds: null },
  ],
  [
    "an arrest's circumstances and first times",
    [
      buildPhase('emergencyCall', '10:01'),
      buildInitialEvent('witnessed', 'bystander', null),
      buildInitialEvent('bystanderCpr', 'no', null),
      buildEvent(ARREST_EVENTS.shock, '10:10'),
      buildEvent(ARREST_EVENTS.shock, '10:12'),
      buildEvent(ARREST_EVENTS.rosc, '10:14'),
    ],
    {
      arrest_witnessed: 'bystander',
      bystander_cpr: 'no',
      first_shock_time: '2027-01-10 10:10:00',
      call_to_first_shock_seconds: 540,
      first_rosc_time: '2027-01-10 10:14:00',
    },
  ],
])('a row gives %s', (_name, contents, expected) => {
  expect(buildAuditRow(createJob(contents))).toMatchObject(expected);
});

test('a row gives the reason for not conveying', () => {
  const job = buildCompletedJob([], '13:00', 'notConveyed');
  expect(buildAuditRow({ ...job, notConveyedReason: 'refused' })).toMatchObject({
    outcome: 'Not conveyed',
    not_conveyed_reason: 'Refused',
  });
});

test('a patient who is under 16 or pregnant has a remark in place of a score', () => {
  const job = buildCompletedJob([buildVitals('10:00')], '13:00', 'handover', {
    isUnder16OrPregnant: true,
  });
  const { first_news2_score: score, remarks } = buildAuditRow(job);
  expect([score, remarks]).toEqual([undefined, expect.stringContaining('NEWS2 not applicable')]);
});
