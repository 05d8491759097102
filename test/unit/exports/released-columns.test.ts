import { readFileSync } from 'node:fs';
import path from 'node:path';

import { activeJobSchema, completedJobSchema } from '@/lib/domain/job/job';
import { summarizeJob } from '@/lib/domain/job/job-summary';
import { encodeJobSpreadsheet, EXPORT_FORMATS } from '@/lib/reports/export-formats';
import { JOB_KEY_PREFIX } from '@/lib/storage/keys';
import { migrateJob1To2 } from '@/lib/storage/migrations/job-1-to-2';

import fixture from '../../fixtures/storage-format-1.json';
import { parseCsv } from '../../support/export-files';

const EXPORTED_AT = { epochMs: 1799578000000, utcOffsetMinutes: 0 };

const { activeJob, pendingJobs } = fixture.phone['active-state'].data;
const storedJobs = Object.entries(fixture.phone)
  .filter(([key]) => key.startsWith(JOB_KEY_PREFIX))
  .map(([, record]) => record.data);

async function exportCompletedJobs(format: 'spreadsheet' | 'audit') {
  const chunks: Uint8Array[] = [];
  const writer = EXPORT_FORMATS[format].createWriter((bytes) => chunks.push(bytes), EXPORTED_AT);
  for (const data of [...pendingJobs, ...storedJobs]) {
    const job = completedJobSchema.parse(migrateJob1To2(data));
    await writer.addJob({ job, summary: summarizeJob(job) });
  }
  await writer.finish();
  return Buffer.concat(chunks);
}

function exportActiveJob() {
  return encodeJobSpreadsheet(activeJobSchema.parse(migrateJob1To2(activeJob)), EXPORTED_AT);
}

// Version 1.0.1 wrote these files from the format 1 fixture.
test.each([
  ['spreadsheet.csv', () => exportCompletedJobs('spreadsheet')],
  ['audit-sheet.csv', () => exportCompletedJobs('audit')],
  ['active-job.csv', exportActiveJob],
])(
  'the columns of the released %s keep their names, order and values',
  async (name, exportFile) => {
    const releasedFile = readFileSync(
      path.join(__dirname, '../../fixtures/format-1-exports', name),
    );
    const releasedRows = parseCsv(releasedFile).map((row) => Object.entries(row));
    const columnCount = releasedRows[0].length;
    const rows = parseCsv(await exportFile()).map((row) =>
      Object.entries(row).slice(0, columnCount),
    );
    expect(rows).toEqual(releasedRows);
  },
);
