import { completedJobSchema } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { EMPTY_VITALS, type Vitals } from '@/lib/domain/vitals/vitals';
import { buildAuditRow } from '@/lib/reports/audit-sheet';
import { buildFullReport } from '@/lib/reports/full-report';
import { buildHandover } from '@/lib/reports/handover/handover';
import { formatReportText } from '@/lib/reports/report-text';
import { buildSpreadsheetRows, SPREADSHEET_COLUMNS } from '@/lib/reports/spreadsheet';
import { migrateJob1To2 } from '@/lib/storage/migrations/job-1-to-2';

import fixture from '../fixtures/storage-format-1.json';
import { buildCompletedJob, buildJob, buildVitals, parseTime } from '../support/job-builder';

const NOW = parseTime('11:00');

function getSnapshotRow(vitals: Partial<Vitals>, fields = {}) {
  const rows = buildSpreadsheetRows(buildJob([buildVitals('10:05', vitals)], fields), NOW);
  return rows.find((row) => row.row_type === 'snapshot');
}

test('the added vitals columns follow the released ones', () => {
  const startIndex = SPREADSHEET_COLUMNS.indexOf('entered_at') + 1;
  expect(SPREADSHEET_COLUMNS.slice(startIndex, startIndex + 10).join()).toBe(
    'gcs_eyes,gcs_verbal,gcs_motor,gcs_total,etco2_kpa,glucose_mmol_l,pain_score,pupil_left,pupil_right,unrecordable',
  );
});

test.each<[Partial<Vitals>, object]>([
  [
    { gcs: { eyes: 1, verbal: 2, motor: 3 } },
    { gcs_eyes: 1, gcs_verbal: 2, gcs_motor: 3, gcs_total: 6 },
  ],
  [{ gcs: { eyes: 1, verbal: 'T', motor: 1 } }, { gcs_verbal: 'T', gcs_total: null }],
  [
    { etco2Kpa: 0, glucoseMmolL: 5.4, painScore: 0 },
    { etco2_kpa: 0, glucose_mmol_l: 5.4, pain_score: 0 },
  ],
  [
    { leftPupilMm: 3, leftPupilReaction: 'reactive', rightPupilReaction: 'fixed' },
    { pupil_left: '3 mm reactive', pupil_right: 'fixed' },
  ],
  [
    { sbp: null, unrecordable: ['sbp'] },
    { systolic: null, unrecordable: 'systolic pressure', news2_missing: '' },
  ],
])('%j gives the cells %j', (vitals, expected) => {
  expect(getSnapshotRow(vitals)).toMatchObject(expected);
});

describe.each([
  ['report', buildFullReport],
  ['handover', buildHandover],
])('the %s', (_name, buildDocument) => {
  function getText(isUnder16OrPregnant: boolean) {
    const job = buildJob([buildVitals('10:05', { rr: 30, pulse: 140, sbp: 95 })], {
      isUnder16OrPregnant,
    });
    return formatReportText(buildDocument(job, NOW));
  }

  test('names a score as an adult score', () => {
    expect(getText(false)).toMatch(/NEWS2.*8.*red.*adult/);
  });

  test('of a job marked Under 16 or pregnant has no score, band or points', () => {
    expect(getText(true)).toContain('NEWS2 not applicable');
    expect(getText(true)).not.toMatch(/NEWS2:? \d|\bred\b|points for/);
  });
});

describe('a job marked Under 16 or pregnant', () => {
  const fields = { isUnder16OrPregnant: true };

  test('has no score or band in the spreadsheet', () => {
    expect(getSnapshotRow({}, fields)).toMatchObject({
      news2_score: undefined,
      news2_band: undefined,
      news2_missing: 'NEWS2 not applicable',
    });
  });

  test('has no score or band in the audit sheet', () => {
    const row = buildAuditRow(
      buildCompletedJob([buildVitals('10:05')], '11:00', 'handover', fields),
    );
    const cells = Object.entries(row).filter(([column]) => /news2_(score|band)/.test(column));
    expect(cells.filter(([, value]) => value !== undefined && value !== null)).toEqual([]);
  });
});

test('the vitals of a format 1 job open with the added readings empty', () => {
  const [, record] = Object.entries(fixture.phone).find(([key]) => key.startsWith('job:'))!;
  const [snapshot] = getJobIndex(completedJobSchema.parse(migrateJob1To2(record.data))).vitals;
  const { rr, spo2, pulse, sbp, dbp, tempC, scale2, onOxygen, acvpu, ...added } = EMPTY_VITALS;
  expect(snapshot).toMatchObject(added);
});
