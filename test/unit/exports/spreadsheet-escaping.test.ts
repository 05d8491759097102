import fc from 'fast-check';

import { setNoteText } from '@/lib/domain/job/notes';
import { AUDIT_COLUMNS } from '@/lib/reports/audit-columns';
import { buildAuditRow } from '@/lib/reports/audit-sheet';
import { formatCsvRows } from '@/lib/reports/csv';
import { encodeJobSpreadsheet } from '@/lib/reports/export-formats';
import { buildSpreadsheetRows, SPREADSHEET_COLUMNS } from '@/lib/reports/spreadsheet';

import {
  buildCompletedJob,
  buildEvent,
  buildJob,
  buildPhase,
  buildVitals,
} from '../../support/job-builder';
import { exportRows, NOW } from './spreadsheet-rows';

function exportNote(text: string) {
  const rows = exportRows(setNoteText(buildJob(), 'mechanism', text));
  return rows.find((row) => row.row_type === 'note')?.text;
}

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

test('a call sign and a reference stay text in every row', () => {
  const rows = exportRows(buildJob([], { callSign: '=1+1', reference: '3/4' }));
  expect(new Set(rows.map((row) => `${row.call_sign} ${row.reference}`))).toEqual(
    new Set(["'=1+1 '3/4"]),
  );
});

test('a call sign and a reference stay text in the audit sheet', () => {
  const job = buildCompletedJob([], '11:00', 'handover', { callSign: '@M1', reference: '007' });
  expect(formatCsvRows(AUDIT_COLUMNS, [buildAuditRow(job)])).toContain(`,"'@M1",'007,`);
});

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

  /** Returns the cells that hold `note`, and the `label` and `detail` of an event. */
  function exportUserCells(note: string, label: string, detail: string) {
    const job = buildJob([buildEvent('splint', '10:00', { label, detail })]);
    const rows = exportRows(setNoteText(job, 'age', note));
    const event = rows.find((row) => row.row_type === 'event');
    return [rows.at(-1)?.text, event?.label, event?.text];
  }

  test("users' text is recovered by removing one leading apostrophe", () => {
    fc.assert(
      fc.property(userText, userText, userText, (...texts) => {
        expect(exportUserCells(...texts).map(removePrefix)).toEqual(texts);
      }),
      { numRuns: 500 },
    );
  });

  test("no cell of users' text starts with a formula character", () => {
    fc.assert(
      fc.property(userText, userText, userText, (...texts) => {
        const cells = exportUserCells(...texts);
        expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell ?? ''))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  test('every cell round-trips', () => {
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
