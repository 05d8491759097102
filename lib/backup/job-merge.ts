import type { CompletedJob } from '@/lib/domain/job/job';
import type { JobTransaction } from '@/lib/storage/job-repository';
import { type JobVersions, NO_VERSIONS } from '@/lib/storage/job-versions';
import { parseRecord, type ReadResult } from '@/lib/storage/record';
import { JOB_RECORD } from '@/lib/storage/record-types';

import { BackupError } from './backup-error';
import type { BackupJob } from './backup-file';

/** How a job in a file relates to this device. Only `new` and `updated` jobs are saved. */
export type MergeStatus =
  'new' | 'updated' | 'present' | 'older' | 'diverged' | 'active' | 'unreadableHere';

interface IncomingJob {
  job: CompletedJob;
  versionIds: string[];
}

export interface MergedJob extends IncomingJob {
  status: MergeStatus;
}

function parseJob({ record, versionIds }: BackupJob): IncomingJob {
  const result = parseRecord('backup', record, JOB_RECORD);
  if (result.status === 'valid') return { job: result.data, versionIds };
  throw new BackupError(result.status === 'newerVersion' ? 'newerVersion' : 'altered');
}

function startsWith(ids: string[], prefix: string[]): boolean {
  return prefix.every((id, index) => id === ids[index]);
}

function getMergeStatus(
  { job, versionIds }: IncomingJob,
  stored: ReadResult<CompletedJob> | undefined,
  storedVersions: JobVersions,
): MergeStatus {
  if (stored?.status === 'missing') return 'new';
  if (stored?.status !== 'valid') return 'unreadableHere';
  // Both were parsed by one schema, so their keys are in the same order.
  if (JSON.stringify(stored.data) === JSON.stringify(job)) return 'present';
  if (startsWith(storedVersions.ids, versionIds)) return 'older';
  const isDescendant = !storedVersions.isChanged && startsWith(versionIds, storedVersions.ids);
  return isDescendant ? 'updated' : 'diverged';
}

/** Compares a batch from a file with the stored jobs, and changes nothing. */
export async function compareJobs(
  transaction: JobTransaction,
  batch: BackupJob[],
  activeJobId: string | null,
): Promise<MergedJob[]> {
  const incomingJobs = batch.map(parseJob);
  const jobIds = incomingJobs.map(({ job }) => job.id);
  const storedResults = await transaction.readJobs(jobIds);
  const versions = await transaction.readVersions(jobIds);
  return incomingJobs.map((incoming, index) => ({
    ...incoming,
    status:
      incoming.job.id === activeJobId
        ? 'active'
        : getMergeStatus(
            incoming,
            storedResults[index],
            versions.get(incoming.job.id) ?? NO_VERSIONS,
          ),
  }));
}

export async function saveMergedJobs(
  transaction: JobTransaction,
  mergedJobs: MergedJob[],
): Promise<void> {
  const changes = mergedJobs.filter(({ status }) => status === 'new' || status === 'updated');
  if (changes.length === 0) return;
  await transaction.saveJobs(changes.map(({ job }) => job));
  await transaction.saveVersions(
    Object.fromEntries(changes.map(({ job, versionIds }) => [job.id, versionIds])),
  );
  await transaction.markBackedUp(changes.map(({ job }) => job.id));
}

/** Returns the readable jobs of `jobIds`, having given each changed one the version `versionId`. */
export async function collectBackupJobs(
  transaction: JobTransaction,
  jobIds: string[],
  versionId: string,
): Promise<IncomingJob[]> {
  const results = await transaction.readJobs(jobIds);
  const versions = await transaction.readVersions(jobIds);
  const jobs = results
    .filter((result) => result.status === 'valid')
    .map(({ data: job }) => {
      const { ids, isChanged } = versions.get(job.id) ?? NO_VERSIONS;
      return { job, versionIds: isChanged ? [...ids, versionId] : ids };
    });
  await transaction.saveVersions(
    Object.fromEntries(jobs.map(({ job, versionIds }) => [job.id, versionIds])),
  );
  return jobs;
}
