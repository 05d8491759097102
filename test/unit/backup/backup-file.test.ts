import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { BackupError } from '@/lib/backup/backup-error';
import { createBackupWriter, MAX_BACKUP_JOB_COUNT } from '@/lib/backup/backup-file';
import { setNoteText } from '@/lib/domain/job/notes';

import { nodeEncryption } from '../../fakes/node-encryption';
import { createPhone, RECOVERY_KEY } from '../../support/backup-driver';
import { buildCompletedJob, buildEvent, parseTime } from '../../support/job-builder';

const JOB = buildCompletedJob([buildEvent('ketamine', '10:05')], '11:00');

async function createBackupBytes(completedJobs = [JOB]) {
  return (await createPhone({ completedJobs })).createBackup();
}

async function getImportProblem(bytes: Uint8Array, key?: string) {
  const phone = await createPhone();
  const error = await phone.importFile(bytes, key).catch((reason) => reason);
  expect(phone.services.database.getJobIds()).toEqual([]);
  return error instanceof BackupError ? error.problem : error;
}

async function writeFile(jobCount: number, record: string) {
  const chunks: Uint8Array[] = [];
  const writer = await createBackupWriter(
    (bytes) => chunks.push(bytes),
    { fileId: 'a', createdAt: parseTime('10:00'), callSign: null, jobCount, settingsRecord: null },
    { encryption: nodeEncryption, key: RECOVERY_KEY },
  );
  await writer.addJob({ record, versionIds: ['a'] });
  await writer.finish();
  return Buffer.concat(chunks);
}

test('the format 1 fixture restores its job', async () => {
  const phone = await createPhone();
  await phone.importFile(
    readFileSync(path.join(__dirname, '../../fixtures/backup-format-1.scenestamp')),
  );
  expect(await phone.history.listJobs()).toMatchObject([
    { callSign: 'Helimed 99', complaint: 'Motorcycle into car', outcome: 'handover' },
  ]);
});

test('the file holds no readable text of a job', async () => {
  expect((await createBackupBytes()).toString('latin1')).not.toMatch(
    new RegExp(`ketamine|${JOB.id}`, 'i'),
  );
});

test('a wrong key is named', async () => {
  expect(await getImportProblem(await createBackupBytes(), 'f'.repeat(32))).toBe('wrongKey');
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a spreadsheet', 'job_id,code\r\n1,txa\r\n', 'notBackup'],
  ['a newer file format', 'SceneStamp backup 2\nanything', 'newerVersion'],
])('%s is named', async (_name, text, expected) => {
  expect(await getImportProblem(Buffer.from(text))).toBe(expected);
});

test('a job from a newer version is named', async () => {
  expect(await getImportProblem(await writeFile(1, '{"schemaVersion":99,"data":{}}'))).toBe(
    'newerVersion',
  );
});

test('a file cut at any point after its signature is named as truncated', async () => {
  const bytes = await createBackupBytes();
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 20, max: bytes.length - 1 }), async (length) => {
      expect(await getImportProblem(bytes.subarray(0, length))).toBe('truncated');
    }),
    { numRuns: 20 },
  );
});

test('a change to any byte after the signature is named as damage, not as a wrong key', async () => {
  const bytes = await createBackupBytes();
  const indexes = fc.oneof(
    fc.integer({ min: 20, max: 100 }),
    fc.integer({ min: 20, max: bytes.length - 1 }),
  );
  await fc.assert(
    fc.asyncProperty(indexes, async (index) => {
      const changedBytes = Buffer.from(bytes);
      changedBytes[index] ^= 1;
      expect(['altered', 'truncated']).toContain(await getImportProblem(changedBytes));
    }),
    { numRuns: 60, examples: [[23], [30]] },
  );
});

test('bytes after the last batch are named as an alteration', async () => {
  expect(await getImportProblem(Buffer.concat([await createBackupBytes(), Buffer.from('x')]))).toBe(
    'altered',
  );
});

test('damage in the last batch also leaves out the jobs of the earlier ones', async () => {
  const jobs = Array.from({ length: 60 }, () =>
    setNoteText(buildCompletedJob([], '11:00'), 'debrief', 'x'.repeat(10_000)),
  );
  const bytes = await createBackupBytes(jobs);
  bytes[bytes.length - 1] ^= 1;
  expect(await getImportProblem(bytes)).toBe('altered');
});

test('a file past the job limit is refused before its jobs are read', async () => {
  const phone = await createPhone();
  const bytes = await writeFile(MAX_BACKUP_JOB_COUNT + 1, 'x'.repeat(100_000));
  await expect(phone.importFile(bytes)).rejects.toMatchObject({ problem: 'tooManyJobs' });
  expect(phone.services.filePicking.readByteCount).toBeLessThan(1000);
});

test('a file past the size limit is refused', async () => {
  const bytes = await createBackupBytes();
  const file = {
    byteCount: 3e9,
    readBytes: async (offset: number, length: number) => bytes.subarray(offset, offset + length),
  };
  await expect((await createPhone()).backup.openFile(file, RECOVERY_KEY)).rejects.toMatchObject({
    problem: 'tooLarge',
  });
});
