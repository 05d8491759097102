import fc from 'fast-check';

import { ARREST_EVENTS } from '@/lib/domain/catalogue';
import type { EntryContent, Job } from '@/lib/domain/job';
import { correctJobEnd, removeEntry } from '@/lib/domain/job-updates';
import { setNoteText } from '@/lib/domain/notes';
import { encodeJobSpreadsheet } from '@/lib/reports/export-formats';
import { buildSpreadsheetRows, SPREADSHEET_COLUMNS } from '@/lib/reports/spreadsheet';

import { parseCsv } from '../../support/export-files';
import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
  buildVitals,
  parseTime,
} from '../../support/job-builder';

const NOW = parseTime('12:00');

function exportRows(job: Job) {
  return parseCsv(encodeJobSpreadsheet(job, NOW));
}

function exportRow(contents: EntryContent[], code: string) {
  return exportRows(buildCompletedJob(contents, '11:00')).find((row) => row.code === code);
}

function exportNote(text: string) {
  const rows = exportRows(setNoteText(buildJob(), 'mechanism', text));
  return rows.find((row) => row.row_type === 'note')?.text;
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
  const drug = buildEvent('fentanyl', '10:15:30', { dose: '0.5', unit: 'mg', route: 'IV' });
  expect(exportRow([buildPhase('activation', '10:00'), drug], 'fentanyl')).toMatchObject({
    date: '2027-01-10',
    time: '10:15:30',
    seconds_from_activation: '930',
    dose: '0.5',
    unit: 'mg',
    route: 'IV',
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

test('across a clock change each time has its own offset and the duration is elapsed time', () => {
  const job = buildCompletedJob(
    [
      buildPhase('onScene', '2027-10-31T01:50+01:00'),
      buildPhase('leavingScene', '2027-10-31T01:10Z'),
    ],
    '2027-10-31T02:00Z',
  );
  expect(exportRows(job)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ code: 'onScene', time: '01:50:00', utc_offset_minutes: '60' }),
      expect.objectContaining({ code: 'leavingScene', time: '01:10:00', utc_offset_minutes: '0' }),
      expect.objectContaining({ code: 'scene', duration_seconds: '1200' }),
    ]),
  );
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

test.each([
  ...['=1+1', '+44 7700', '-ve FAST', '@scene', '=A1\nsecond line', ' =1+1', '\t=1', "'quoted'"],
  ...['3/4', '10:05', '007', '1e5', '50%', '£5', '5 Jan', '9 pm', '(12)', 'TRUE', '#N/A'],
])('the note %j is prefixed so that a spreadsheet keeps it as text', (text) => {
  expect(exportNote(text)).toBe(`'${text}`);
});

test.each([
  'About 40, male',
  'Said "no"\r\nthen 🚑',
  '80 kg',
  'May need blood',
  'Marker 1',
  'T4',
  'a;=1+1',
])('the note %j is written unchanged', (text) => expect(exportNote(text)).toBe(text));

test('text with a semicolon is quoted, so that no locale splits it', () => {
  const bytes = encodeJobSpreadsheet(setNoteText(buildJob(), 'age', 'a;=1+1'), NOW);
  expect(Buffer.from(bytes).toString()).toContain(',"a;=1+1",');
});

describe('parsed with another library', () => {
  const specialText = fc.constantFrom(...'=+-@\t\r\n,;"\' 1/:\uFEFF', '🚑', 'TRUE');
  const userText = fc
    .string({ unit: fc.oneof(specialText, fc.string({ unit: 'grapheme', maxLength: 1 })) })
    .filter((text) => text.trim() !== '');
  const removePrefix = (cell = '') => cell.replace(/^'/, '');

  test("users' text is recovered by removing one leading apostrophe", () => {
    fc.assert(
      fc.property(userText, userText, userText, (note, label, detail) => {
        const job = buildJob([buildEvent('splint', '10:00', { label, detail })]);
        const rows = exportRows(setNoteText(job, 'age', note));
        const event = rows.find((row) => row.row_type === 'event');
        const cells = [rows.at(-1)?.text, event?.label, event?.text];
        expect(cells.map(removePrefix)).toEqual([note, label, detail]);
        expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell ?? ''))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  test('every cell is recovered', () => {
    const reading = fc.option(fc.integer({ min: 0, max: 300 }));
    const vitals = fc.record({ rr: reading, sbp: reading, pulse: reading, scale2: fc.boolean() });
    fc.assert(
      fc.property(userText, vitals, (text, readings) => {
        const contents = [
          buildEvent('txa', '09:58', { label: text, detail: text, dose: '1.5', unit: 'g' }),
          buildPhase('activation', '10:00'),
          buildVitals('10:10', readings),
        ];
        const job = setNoteText(buildCompletedJob(contents, '11:00'), 'age', text);
        const expectedCells = buildSpreadsheetRows(job, NOW).flatMap((row) =>
          SPREADSHEET_COLUMNS.map((column) => String(row[column] ?? '')),
        );
        const cells = exportRows(job).flatMap(Object.values);
        expect(cells.map(removePrefix)).toEqual(expectedCells.map(removePrefix));
      }),
    );
  });
});
