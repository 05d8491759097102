import { Mutex } from 'async-mutex';

import type { CompletedJob } from '@/lib/domain/job/job';
import {
  type JobSummary,
  jobSummarySchema,
  mergeSummaries,
  summarizeJob,
} from '@/lib/domain/job/job-summary';

import type { KeyValueStorage } from './key-value-storage';
import { getJobKey, getShardKey, JOB_KEY_PREFIX, SHARD_KEY_PREFIX } from './keys';
import {
  isUnreadable,
  readRecord,
  type ReadResult,
  serializeRecord,
  type UnreadableRecord,
} from './record';
import { JOB_RECORD } from './record-types';

export const SHARD_RECORD = { schema: jobSummarySchema.array(), migrations: [] };

export type JobReference = Pick<JobSummary, 'id' | 'createdAt'>;

interface JobListing {
  summaries: JobSummary[];
  unreadableRecords: UnreadableRecord[];
}

/** Completed jobs: one key per job, and one key of list summaries per month. */
export interface JobRepository {
  readJob(jobId: string): Promise<ReadResult<CompletedJob>>;
  saveJob(job: CompletedJob): Promise<void>;
  deleteJobs(jobs: JobReference[]): Promise<void>;
  /** Calls `onShard` for each month, newest first, and repairs shards that disagree with the job keys. */
  listJobs(onShard: (summaries: JobSummary[]) => Promise<void>): Promise<JobListing>;
}

function groupByShard<T extends JobReference>(jobs: T[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const job of jobs) {
    const shardKey = getShardKey(job.createdAt);
    const group = groups.get(shardKey) ?? [];
    group.push(job);
    groups.set(shardKey, group);
  }
  return groups;
}

export function createJobRepository(storage: KeyValueStorage): JobRepository {
  // Shards are read, modified and written, so operations on them must not interleave.
  const mutex = new Mutex();

  function readJob(jobId: string): Promise<ReadResult<CompletedJob>> {
    return readRecord(storage, getJobKey(jobId), JOB_RECORD);
  }

  async function updateShard(
    key: string,
    update: (summaries: JobSummary[]) => JobSummary[],
  ): Promise<void> {
    const shard = await readRecord(storage, key, SHARD_RECORD);
    if (shard.status === 'readFailed') throw new Error(`Read failed for summary shard "${key}"`);
    if (shard.status === 'newerVersion') return;
    // An invalid shard is replaced: `listJobs` rebuilds its other summaries from the job keys.
    const summaries = update(shard.status === 'valid' ? shard.data : []);
    if (summaries.length > 0) await storage.setItem(key, serializeRecord(SHARD_RECORD, summaries));
    else await storage.multiRemove([key]);
  }

  async function saveJob(job: CompletedJob): Promise<void> {
    await storage.setItem(getJobKey(job.id), serializeRecord(JOB_RECORD, job));
    await updateShard(getShardKey(job.createdAt), (shard) =>
      mergeSummaries(shard, [summarizeJob(job)]),
    );
  }

  async function deleteJobs(jobs: JobReference[]): Promise<void> {
    // Job keys go first: `listJobs` drops a summary without a job, but rebuilds one for a job.
    await storage.multiRemove(jobs.map(({ id }) => getJobKey(id)));
    const deletedIds = new Set(jobs.map(({ id }) => id));
    for (const shardKey of groupByShard(jobs).keys()) {
      await updateShard(shardKey, (shard) => shard.filter(({ id }) => !deletedIds.has(id)));
    }
  }

  async function repairShard(
    key: string,
    update: (summaries: JobSummary[]) => JobSummary[],
  ): Promise<void> {
    // A failed repair loses nothing, and the next listing repeats it.
    await updateShard(key, update).catch(() => undefined);
  }

  async function rebuildSummaries(jobKeys: Set<string>): Promise<JobListing> {
    const listing: JobListing = { summaries: [], unreadableRecords: [] };
    for (const key of jobKeys) {
      const result = await readRecord(storage, key, JOB_RECORD);
      if (result.status === 'valid') listing.summaries.push(summarizeJob(result.data));
      if (isUnreadable(result)) listing.unreadableRecords.push(result);
    }
    for (const [shardKey, summaries] of groupByShard(listing.summaries)) {
      await repairShard(shardKey, (shard) => mergeSummaries(shard, summaries));
    }
    return listing;
  }

  async function listJobs(
    onShard: (summaries: JobSummary[]) => Promise<void>,
  ): Promise<JobListing> {
    const keys = await storage.getAllKeys();
    const unlistedJobKeys = new Set(keys.filter((key) => key.startsWith(JOB_KEY_PREFIX)));
    const shardKeys = keys.filter((key) => key.startsWith(SHARD_KEY_PREFIX));
    const summaries: JobSummary[] = [];
    for (const shardKey of shardKeys.sort().reverse()) {
      const shard = await readRecord(storage, shardKey, SHARD_RECORD);
      if (shard.status === 'invalid') await repairShard(shardKey, () => []);
      if (shard.status !== 'valid') continue;
      const liveSummaries = shard.data.filter(({ id }) => unlistedJobKeys.has(getJobKey(id)));
      if (liveSummaries.length < shard.data.length)
        await repairShard(shardKey, () => liveSummaries);
      for (const { id } of liveSummaries) unlistedJobKeys.delete(getJobKey(id));
      summaries.push(...liveSummaries);
      await onShard(liveSummaries);
    }
    const rebuilt = await rebuildSummaries(unlistedJobKeys);
    return { ...rebuilt, summaries: mergeSummaries(summaries, rebuilt.summaries) };
  }

  return {
    readJob,
    saveJob: (job) => mutex.runExclusive(() => saveJob(job)),
    deleteJobs: (jobs) => mutex.runExclusive(() => deleteJobs(jobs)),
    listJobs: (onShard) => mutex.runExclusive(() => listJobs(onShard)),
  };
}
