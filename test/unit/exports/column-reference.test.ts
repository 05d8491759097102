import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AUDIT_COLUMNS } from '@/lib/reports/audit-columns';
import { SPREADSHEET_COLUMNS } from '@/lib/reports/spreadsheet';

test('docs/exports.md names every column', () => {
  const page = readFileSync(path.join(__dirname, '../../../docs/exports.md'), 'utf8');
  // The page describes the audit sheet's offset columns once, as a pattern.
  const columns = [...SPREADSHEET_COLUMNS, ...AUDIT_COLUMNS].filter(
    (column) => !column.endsWith('_utc_offset_minutes'),
  );
  expect(columns.filter((column) => !page.includes(`\`${column}\``))).toEqual([]);
});
