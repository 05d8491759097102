import { Mutex } from 'async-mutex';

import type { CompletedJob } from '@/lib/domain/job/job';

import { type Database, runStatements, type SqlConnection } from './database';
import { createDeleteStatements, createSaveStatements, selectRecords } from './job-tables';
import { type JobVersions, markBackedUp, saveVersions, selectVersions } from './job-versions';
import type { KeyValueStorage } from './key-value-storage';
import { getJobKey } from './keys';
import { moveJobKeys, prepareJobKeys } from './migrations/job-keys-to-database';
import { parseRecord, readRecord, type ReadResult, type UnreadableRecord } from './record';
import { JOB_RECORD } from './record-types';

export interface JobTransaction {
  /** One result for each of `jobIds`, in order. */
  readJobs(jobIds: string[]): Promise<ReadResult<CompletedJob>[]>;
  saveJobs(jobs: CompletedJob[]): Promise<void>;
  readVersions(jobIds: string[]): Promise<Map<string, JobVersions>>;
  saveVersions(versionIdsByJobId: Record<string, string[]>): Promise<void>;
  markBackedUp(jobIds: string[]): Promise<void>;
}

/** The completed jobs in the database, and any that are still under format 1 keys. */
export interface JobRepository {
  /** One result for each of `jobIds`, in order. Never rejects. */
  readJobs(jobIds: string[]): Promise<ReadResult<CompletedJob>[]>;
  /** Saves everything that `task` saves or, if it rejects, nothing. */
  runTransaction<T>(task: (transaction: JobTransaction) => Promise<T>): Promise<T>;
  deleteJobs(jobIds: string[]): Promise<void>;
  listUnmovedJobIds(): Promise<string[]>;
  /** Moves jobs from format 1 keys to the database. Returns those that stay under their keys. */
  moveJobs(jobIds: string[]): Promise<UnreadableRecord[]>;
}

async function selectJobs(
  connection: SqlConnection,
  jobIds: string[],
): Promise<ReadResult<CompletedJob>[]> {
  const rawValues = await selectRecords(connection, jobIds);
  return jobIds.map((jobId) => {
    const rawValue = rawValues.get(jobId);
    return rawValue === undefined
      ? { status: 'missing' }
      : parseRecord(getJobKey(jobId), rawValue, JOB_RECORD);
  });
}

export function createJobRepository(storage: KeyValueStorage, database: Database): JobRepository {
  // A job that is being moved must not be read as missing, or return after its deletion.
  const mutex = new Mutex();

  async function readJobs(jobIds: string[]): Promise<ReadResult<CompletedJob>[]> {
    try {
      const results = await database.runQueries((connection) => selectJobs(connection, jobIds));
      return await Promise.all(
        jobIds.map((jobId, index) => {
          const result = results[index];
          return result && result.status !== 'missing'
            ? result
            : readRecord(storage, getJobKey(jobId), JOB_RECORD);
        }),
      );
    } catch {
      return jobIds.map((jobId) => ({ status: 'readFailed', key: getJobKey(jobId) }));
    }
  }

  async function deleteJobs(jobIds: string[]): Promise<void> {
    const deletedIds = new Set(jobIds);
    const unmovedIds = (await prepareJobKeys(storage)).filter((id) => deletedIds.has(id));
    if (unmovedIds.length > 0) await storage.multiRemove(unmovedIds.map(getJobKey));
    await database.runTransaction((transaction) =>
      runStatements(transaction, createDeleteStatements(jobIds)),
    );
  }

  return {
    readJobs: (jobIds) => mutex.runExclusive(() => readJobs(jobIds)),
    deleteJobs: (jobIds) => mutex.runExclusive(() => deleteJobs(jobIds)),
    listUnmovedJobIds: () => prepareJobKeys(storage),
    moveJobs: (jobIds) => mutex.runExclusive(() => moveJobKeys(storage, database, jobIds)),
    runTransaction: (task) =>
      database.runTransaction((connection) =>
        task({
          readJobs: (jobIds) => selectJobs(connection, jobIds),
          saveJobs: (jobs) => runStatements(connection, jobs.flatMap(createSaveStatements)),
          readVersions: (jobIds) => selectVersions(connection, jobIds),
          saveVersions: (versionIds) => saveVersions(connection, versionIds),
          markBackedUp: (jobIds) => markBackedUp(connection, jobIds),
        }),
      ),
  };
}
