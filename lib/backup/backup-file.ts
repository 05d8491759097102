import { z } from 'zod';

import { timestampSchema } from '@/lib/domain/time/timestamp';
import type { Encryption } from '@/lib/services/encryption';
import type { PickedFile } from '@/lib/services/file-picking';

import { BackupError } from './backup-error';
import { createFrameWriter, type FrameReader, openFrameReader } from './backup-frames';

export const MAX_BACKUP_JOB_COUNT = 20_000;
const BATCH_CHARACTER_COUNT = 500_000;
const KEY_CHECK_CONTEXT = 'key-check';
const MANIFEST_CONTEXT = 'manifest';

const manifestSchema = z.object({
  /** Part of each batch's context, so no batch can be exchanged with one from another file. */
  fileId: z.string(),
  createdAt: timestampSchema,
  callSign: z.string().nullable(),
  /** At least the number of jobs in the batches. */
  jobCount: z.int().nonnegative(),
  /** The stored settings record, or null in a backup of selected jobs. */
  settingsRecord: z.string().nullable(),
});

const backupJobSchema = z.object({
  /** The stored job record, which has its own version. */
  record: z.string(),
  /** Identifies each value of the job that has been in a backup, ending with this one. */
  versionIds: z.array(z.string()).min(1),
});

const batchSchema = z.object({ jobs: z.array(backupJobSchema), isLast: z.boolean() });

export type BackupManifest = z.infer<typeof manifestSchema>;
export type BackupJob = z.infer<typeof backupJobSchema>;

export interface BackupWriter {
  addJob(job: BackupJob): Promise<void>;
  finish(): Promise<void>;
}

export interface BackupReader {
  manifest: BackupManifest;
  /** The one of the given keys that opened the file. */
  key: string;
  /** Resolves to null after the last batch. Rejects with a `BackupError`. */
  readBatch(): Promise<BackupJob[] | null>;
}

function getBatchContext({ fileId }: BackupManifest, batchIndex: number): string {
  return `${fileId}:${batchIndex}`;
}

export async function createBackupWriter(
  appendBytes: (bytes: Uint8Array) => void,
  manifest: BackupManifest,
  { encryption, key }: { encryption: Encryption; key: string },
): Promise<BackupWriter> {
  const appendFrame = createFrameWriter(appendBytes);
  let jobs: BackupJob[] = [];
  let characterCount = 0;
  let batchIndex = 0;

  async function writeValue(value: unknown, context: string): Promise<void> {
    const plaintext = new TextEncoder().encode(JSON.stringify(value));
    appendFrame(await encryption.encrypt(plaintext, { key, context }));
  }

  async function writeBatch(isLast: boolean): Promise<void> {
    await writeValue({ jobs, isLast }, getBatchContext(manifest, batchIndex));
    jobs = [];
    characterCount = 0;
    batchIndex += 1;
  }

  await writeValue(true, KEY_CHECK_CONTEXT);
  await writeValue(manifest, MANIFEST_CONTEXT);
  return {
    async addJob(job) {
      jobs.push(job);
      characterCount += job.record.length;
      if (characterCount >= BATCH_CHARACTER_COUNT) await writeBatch(false);
    },
    finish: () => writeBatch(true),
  };
}

function parseValue<T>(plaintext: Uint8Array | null, schema: z.ZodType<T>): T {
  const result = plaintext && schema.safeParse(JSON.parse(new TextDecoder().decode(plaintext)));
  if (!result?.success) throw new BackupError('altered');
  return result.data;
}

function createBatchReader(
  frames: FrameReader,
  decryptBatch: (frame: Uint8Array, batchIndex: number) => Promise<Uint8Array | null>,
): BackupReader['readBatch'] {
  let batchIndex = 0;
  let hasEnded = false;
  return async () => {
    if (hasEnded) return null;
    const plaintext = await decryptBatch(await frames.readFrame(), batchIndex);
    const { jobs, isLast } = parseValue(plaintext, batchSchema);
    if (isLast && !frames.isAtEnd()) throw new BackupError('altered');
    batchIndex += 1;
    hasEnded = isLast;
    return jobs;
  };
}

/** Reads as far as the manifest. Rejects with a `BackupError`. */
export async function openBackup(
  file: PickedFile,
  keys: string[],
  encryption: Encryption,
): Promise<BackupReader> {
  const frames = await openFrameReader(file);
  const keyCheckFrame = await frames.readFrame();
  const manifestFrame = await frames.readFrame();

  for (const key of keys) {
    const decryptFrame = (frame: Uint8Array, context: string): Promise<Uint8Array | null> =>
      encryption.decrypt(frame, { key, context }).catch(() => null);
    const keyCheckBytes = await decryptFrame(keyCheckFrame, KEY_CHECK_CONTEXT);
    const manifestBytes = await decryptFrame(manifestFrame, MANIFEST_CONTEXT);
    // A wrong key opens neither frame, which distinguishes it from a change to one of them.
    if (!keyCheckBytes && !manifestBytes) continue;
    if (!keyCheckBytes) throw new BackupError('altered');
    const manifest = parseValue(manifestBytes, manifestSchema);
    if (manifest.jobCount > MAX_BACKUP_JOB_COUNT) throw new BackupError('tooManyJobs');
    const readBatch = createBatchReader(frames, (frame, batchIndex) =>
      decryptFrame(frame, getBatchContext(manifest, batchIndex)),
    );
    return { manifest, key, readBatch };
  }
  throw new BackupError('wrongKey');
}
