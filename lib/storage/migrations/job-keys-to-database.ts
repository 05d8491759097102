import { type Database, runStatements } from '../database';
import { createListStatement, createRecordStatement, selectRecords } from '../job-tables';
import type { KeyValueStorage } from '../key-value-storage';
import { getJobIdFromKey, getJobKey } from '../keys';
import { parseRecord, type UnreadableRecord } from '../record';
import { JOB_RECORD } from '../record-types';

// Format 1 kept each completed job under its own key, with a key of list rows for each month.
const SUMMARY_KEY_PREFIX = 'summaries:';

/** Returns the ids of the jobs that are still under format 1 keys, and removes its monthly lists. */
export async function prepareJobKeys(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  const summaryKeys = keys.filter((key) => key.startsWith(SUMMARY_KEY_PREFIX));
  if (summaryKeys.length > 0) await storage.multiRemove(summaryKeys);
  return keys.flatMap((key) => getJobIdFromKey(key) ?? []);
}

function isValidJob(jobId: string, rawValue: string | undefined): boolean {
  return rawValue !== undefined && parseRecord(jobId, rawValue, JOB_RECORD).status === 'valid';
}

function insertMissingJobs(database: Database, rawValues: Map<string, string>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    // A job that is already in the database may have been corrected there since.
    const storedValues = await selectRecords(transaction, [...rawValues.keys()]);
    for (const [jobId, rawValue] of rawValues) {
      if (isValidJob(jobId, storedValues.get(jobId))) continue;
      const result = parseRecord(jobId, rawValue, JOB_RECORD);
      await runStatements(transaction, [
        createRecordStatement(jobId, rawValue),
        ...(result.status === 'valid' ? [createListStatement(result.data)] : []),
      ]);
    }
  });
}

/**
 * Copies the raw value of each job to the database, readable or not, and removes its key once the
 * copy has been read back. Returns the jobs that stay under their keys.
 */
export async function moveJobKeys(
  storage: KeyValueStorage,
  database: Database,
  jobIds: string[],
): Promise<UnreadableRecord[]> {
  const unmovedRecords: UnreadableRecord[] = [];
  const rawValues = new Map<string, string>();
  for (const jobId of jobIds) {
    try {
      const rawValue = await storage.getItem(getJobKey(jobId));
      if (rawValue !== null) rawValues.set(jobId, rawValue);
    } catch {
      unmovedRecords.push({ status: 'readFailed', key: getJobKey(jobId) });
    }
  }
  await insertMissingJobs(database, rawValues);
  const copies = await database.runQueries((connection) => selectRecords(connection, jobIds));
  const movedKeys: string[] = [];
  for (const [jobId, rawValue] of rawValues) {
    const key = getJobKey(jobId);
    const copy = copies.get(jobId);
    if (copy === rawValue || isValidJob(jobId, copy)) movedKeys.push(key);
    else unmovedRecords.push({ status: 'invalid', key, rawValue });
  }
  if (movedKeys.length > 0) await storage.multiRemove(movedKeys);
  return unmovedRecords;
}
