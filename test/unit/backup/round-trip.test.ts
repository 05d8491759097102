import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { median } from 'simple-statistics';

import { createPastJob } from '@/dev/samples/sample-jobs';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { setNoteText } from '@/lib/domain/job/notes';
import { systemClock } from '@/lib/services/clock';

import { createBatchOptions, createPhone } from '../../support/backup-driver';
import { parseCsv } from '../../support/export-files';

const SAMPLE_SERVICES = { clock: systemClock, createId: () => randomUUID() };

const jobArbitrary = fc
  .record({
    index: fc.nat(500),
    eventCount: fc.nat(40),
    text: fc.string({ unit: 'binary' }),
    reference: fc.option(fc.string({ unit: 'grapheme', minLength: 1 })),
  })
  .map(({ index, eventCount, text, reference }) => ({
    ...setNoteText(createPastJob(SAMPLE_SERVICES, index, eventCount), 'mechanism', text),
    reference,
  }));

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T10:00:00Z')));
afterEach(() => jest.restoreAllMocks());

test('backup, erase and restore gives byte-identical exports', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(jobArbitrary, { minLength: 1, maxLength: 4 }),
      async (completedJobs) => {
        const phone = await createPhone({ completedJobs });
        async function exportEveryFormat() {
          const files = [];
          for (const format of ['text', 'spreadsheet', 'archive', 'audit'] as const) {
            files.push((await phone.exportAllJobs(format)).toString('base64'));
          }
          return files;
        }
        const expected = await exportEveryFormat();
        const backup = await phone.createBackup();
        await phone.jobs.deleteJobs(completedJobs.map(({ id }) => id));
        expect(phone.services.database.getJobIds()).toEqual([]);
        await phone.importFile(backup);
        expect(await exportEveryFormat()).toEqual(expected);
      },
    ),
    { numRuns: 12 },
  );
});

test('three phones, one imported twice, give the audit that their audit sheets give', async () => {
  const lead = await createPhone();
  const rows: Record<string, string>[] = [];
  for (const [phoneIndex, importCount] of [1, 2, 1].entries()) {
    const completedJobs = Array.from({ length: 7 }, (_, index) =>
      createPastJob(SAMPLE_SERVICES, phoneIndex * 7 + index),
    );
    const phone = await createPhone({ completedJobs });
    const key = String(phoneIndex).repeat(32);
    const backup = await phone.createBackup(undefined, key);
    for (let count = 0; count < importCount; count += 1) await lead.importFile(backup, key);
    rows.push(...parseCsv(await phone.exportAllJobs('audit')));
  }

  const audit = await lead.exports.auditJobs(await lead.history.listJobs(), createBatchOptions());
  const sceneSeconds = rows
    .map((row) => row.scene_seconds)
    .filter(Boolean)
    .map(Number);
  expect(audit?.jobCount).toBe(rows.length);
  expect(audit?.durations.scene.median).toBe(Math.round(median(sceneSeconds)));
  for (const { outcome, jobIds } of audit!.outcomes) {
    const expectedIds = rows
      .filter((row) => row.outcome === OUTCOME_LABELS[outcome])
      .map((row) => row.job_id);
    expect(new Set(jobIds)).toEqual(new Set(expectedIds));
  }
});
