import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import { correctJobEnd } from '@/lib/domain/job/job-end';
import { removeEntry } from '@/lib/domain/job/job-updates';
import { setNoteText } from '@/lib/domain/job/notes';
import { encodeJobSpreadsheet } from '@/lib/reports/export-formats';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
  buildVitals,
  parseTime,
} from '../../support/job-builder';
import { exportRows, NOW } from './spreadsheet-rows';

function exportRow(contents: EntryContent[], code: string) {
  return exportRows(buildCompletedJob(contents, '11:00')).find((row) => row.code === code);
}

test('the file starts with a UTF-8 byte order mark', () => {
  expect([...encodeJobSpreadsheet(buildJob(), NOW).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('every type of row carries the job id and the simulation flag', () => {
  const contents = [buildEvent('txa', '10:05'), buildVitals('10:06'), buildEvent('splint', null)];
  const job = setNoteText(buildJob(contents, { isSimulation: true }), 'age', 'About 40');
  const rows = exportRows(removeEntry(job, job.entries[2]!.id, 'removed', NOW));
  expect([
    ...new Set(rows.map((row) => `${row.row_type} ${row.job_id} ${row.simulation}`)),
  ]).toEqual(
    ['phase', 'event', 'snapshot', 'figure', 'note', 'correction'].map(
      (rowType) => `${rowType} ${job.id} yes`,
    ),
  );
});

test('a drug has its dose, unit and route in separate columns', () => {
  const drug = buildEvent('fentanyl', '10:15', { dose: '0.5', unit: 'mg', route: 'IV' });
  expect(exportRow([drug], 'fentanyl')).toMatchObject({ dose: '0.5', unit: 'mg', route: 'IV' });
});

test('an event has its date, its time and its seconds from activation', () => {
  const contents = [buildPhase('activation', '10:00'), buildEvent('fentanyl', '10:15:30')];
  expect(exportRow(contents, 'fentanyl')).toMatchObject({
    date: '2027-01-10',
    time: '10:15:30',
    seconds_from_activation: '930',
  });
});

test('a no-time event has blank time cells and is labelled', () => {
  expect(exportRow([buildEvent('txa', null)], 'txa')).toMatchObject({
    date: '',
    time: '',
    utc_offset_minutes: '',
    remarks: 'No time',
  });
});

test('an answer that takes no time is not marked No time', () => {
  const row = exportRow([buildInitialEvent('bystanderAed', 'no', null)], 'bystanderAed');
  expect(row).toMatchObject({ text: 'no', remarks: '' });
});

describe('across a clock change', () => {
  const phases = [
    buildPhase('onScene', '2027-10-31T01:50+01:00'),
    buildPhase('leavingScene', '2027-10-31T01:10Z'),
  ];

  test('each time has its own UTC offset', () => {
    expect([exportRow(phases, 'onScene'), exportRow(phases, 'leavingScene')]).toMatchObject([
      { time: '01:50:00', utc_offset_minutes: '60' },
      { time: '01:10:00', utc_offset_minutes: '0' },
    ]);
  });

  test('a duration is the elapsed time', () => {
    expect(exportRow(phases, 'scene')?.duration_seconds).toBe('1200');
  });
});

test('a negative UTC offset stays a number', () => {
  const time = { ...NOW, utcOffsetMinutes: -210 };
  const phase: EntryContent = { kind: 'phase', phase: 'mobile', timeMode: 'now', time };
  expect(exportRow([phase], 'mobile')).toMatchObject({
    utc_offset_minutes: '-210',
    entered_at: '2027-01-10T08:30:00-03:30',
  });
});

test('an unknown duration is blank and names its missing input', () => {
  expect(exportRow([buildPhase('onScene', '10:12')], 'scene')).toMatchObject({
    duration_seconds: '',
    remarks: 'needs leaving scene',
  });
});

test('a negative duration is blank and says Check times', () => {
  const phases = [buildPhase('onScene', '10:12'), buildPhase('leavingScene', '10:10')];
  expect(exportRow(phases, 'scene')).toMatchObject({
    duration_seconds: '',
    remarks: 'Check times',
  });
});

test('arrest figures are whole seconds', () => {
  const contents = [
    buildInitialEvent('arrestTime', null, '10:00'),
    buildInitialEvent('bystanderCpr', 'yes', '10:04'),
    buildEvent(ARREST_EVENTS.rosc, '10:30'),
  ];
  const figures = ['noFlow', 'lowFlow', 'downTime'].map((code) => exportRow(contents, code));
  expect(figures.map((row) => row?.duration_seconds)).toEqual(['240', '1560', '1800']);
});

test('a snapshot has its NEWS2 score, band and scale', () => {
  const vitals = buildVitals('10:15', { rr: 22, spo2: 95, sbp: 105, pulse: 115, tempC: 38.5 });
  expect(exportRow([vitals], 'vitals')).toMatchObject({
    news2_score: '7',
    news2_band: 'red',
    news2_scale: 'Scale 1',
  });
});

test('a reading of 0 is written and a missing reading is blank', () => {
  expect(exportRow([buildVitals('10:15', { pulse: 0, tempC: null })], 'vitals')).toMatchObject({
    pulse: '0',
    temperature_c: '',
    news2_score: '',
    news2_missing: 'temperature',
  });
});

test('a correction has its old and new values', () => {
  const job = buildCompletedJob([], '11:00');
  const corrected = correctJobEnd(job, { outcome: 'standDown', endedAt: parseTime('10:30') }, NOW);
  expect(exportRows(corrected).at(-1)).toMatchObject({
    time: '12:00:00',
    old_value: 'Job end, hospital handover, 11:00:00 (10 Jan)',
    new_value: 'Job end, stand down, 10:30:00 (10 Jan)',
  });
});

test('the incident and the 999 call have rows before the phases, if they are recorded', () => {
  const job = buildJob([buildPhase('incident', '09:50'), buildPhase('emergencyCall', '09:52')]);
  expect(exportRows(job).slice(0, 3)).toMatchObject([
    { row_type: 'phase', code: 'incident', time: '09:50:00' },
    { row_type: 'phase', code: 'emergencyCall', time: '09:52:00' },
    { row_type: 'phase', code: 'activation' },
  ]);
});

test("the job end's row gives the reason for not conveying", () => {
  const job = buildCompletedJob([], '11:00', 'notConveyed');
  expect(exportRows({ ...job, notConveyedReason: 'treatedOnScene' })).toContainEqual(
    expect.objectContaining({ code: 'jobEnd', outcome: 'Not conveyed', text: 'Treated on scene' }),
  );
});

test('the recognition of life extinct has a row', () => {
  const job = buildCompletedJob([], '11:00', 'lifeExtinct');
  expect(exportRows({ ...job, lifeExtinctAt: job.endedAt })).toContainEqual(
    expect.objectContaining({ row_type: 'phase', code: 'lifeExtinct', time: '11:00:00' }),
  );
});

test('the tourniquet time is a figure', () => {
  const events = [buildEvent('tourniquet-on', '10:00'), buildEvent('tourniquet-off', '10:10')];
  expect(exportRows(buildJob(events))).toContainEqual(
    expect.objectContaining({ row_type: 'figure', code: 'tourniquet', duration_seconds: '600' }),
  );
});
