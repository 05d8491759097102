import type { CompletedJob } from '@/lib/domain/job/job';
import { getJobSearchText } from '@/lib/domain/job/job-search';
import { summarizeJob } from '@/lib/domain/job/job-summary';
import { getMonthIndex } from '@/lib/domain/time/audit-period';

import type { SqlConnection, SqlStatement, SqlValue } from './database';
import { serializeRecord } from './record';
import { JOB_RECORD } from './record-types';

/**
 * `job_list` is derived from `jobs`, and is separate so that no list or search reads job JSON.
 * Each save gives a job a new `revision`. The default rollback journal is kept, because a
 * write-ahead log would hold on to deleted text.
 */
export const SETUP_SQL = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS jobs (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS job_list (
    revision INTEGER PRIMARY KEY AUTOINCREMENT,
    is_backed_up INTEGER NOT NULL DEFAULT 0,
    id TEXT UNIQUE NOT NULL,
    started_at_ms INTEGER NOT NULL,
    month_index INTEGER NOT NULL,
    outcome TEXT NOT NULL,
    is_simulation INTEGER NOT NULL,
    call_sign TEXT,
    summary TEXT NOT NULL,
    search_text TEXT NOT NULL
  );
  CREATE TABLE IF NOT EXISTS job_versions (
    id TEXT PRIMARY KEY NOT NULL,
    revision INTEGER NOT NULL,
    version_ids TEXT NOT NULL
  );
  CREATE INDEX IF NOT EXISTS job_list_by_start ON job_list (
    started_at_ms, id, month_index, outcome, is_simulation, call_sign, is_backed_up
  );
`;

/** Matches any item of one JSON array parameter, which has no limit on its length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

export const LIST_COLUMNS = [
  'id',
  'started_at_ms',
  'month_index',
  'outcome',
  'is_simulation',
  'call_sign',
  'summary',
  'search_text',
] as const;

/** Returns the values of `LIST_COLUMNS`. */
export function getListValues(job: CompletedJob): SqlValue[] {
  const summary = summarizeJob(job);
  const row: Record<(typeof LIST_COLUMNS)[number], SqlValue> = {
    id: job.id,
    started_at_ms: summary.startedAt.epochMs,
    month_index: getMonthIndex(summary.startedAt),
    outcome: job.outcome,
    is_simulation: Number(job.isSimulation),
    call_sign: job.callSign,
    summary: JSON.stringify(summary),
    search_text: getJobSearchText(job),
  };
  return LIST_COLUMNS.map((column) => row[column]);
}

export function createRecordStatement(jobId: string, rawValue: string): SqlStatement {
  return { sql: 'REPLACE INTO jobs (id, record) VALUES (?, ?)', parameters: [jobId, rawValue] };
}

export function createListStatement(job: CompletedJob): SqlStatement {
  return {
    sql: `REPLACE INTO job_list (${LIST_COLUMNS.join()}) VALUES (${LIST_COLUMNS.map(() => '?').join()})`,
    parameters: getListValues(job),
  };
}

export function createSaveStatements(job: CompletedJob): SqlStatement[] {
  return [
    createRecordStatement(job.id, serializeRecord(JOB_RECORD, job)),
    createListStatement(job),
  ];
}

export function createDeleteStatements(jobIds: string[]): SqlStatement[] {
  return ['jobs', 'job_list', 'job_versions'].map((table) => ({
    sql: `DELETE FROM ${table} WHERE id ${IN_JSON_ARRAY}`,
    parameters: [JSON.stringify(jobIds)],
  }));
}

/** Returns the raw value of each of `jobIds` that is stored. */
export async function selectRecords(
  connection: SqlConnection,
  jobIds: string[],
): Promise<Map<string, string>> {
  const rows = await connection.getAllAsync<{ id: string; record: string }>(
    `SELECT id, record FROM jobs WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(jobIds)],
  );
  return new Map(rows.map(({ id, record }) => [id, record]));
}
