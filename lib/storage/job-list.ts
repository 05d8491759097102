import { type JobSummary, jobSummarySchema } from '@/lib/domain/job/job-summary';

import { type Database, runStatements, type SqlStatement } from './database';
import { type JobFilter, type ListOverrides, selectListRows } from './job-list-query';
import { createListStatement, selectRecords } from './job-tables';
import { markBackedUp } from './job-versions';
import { getJobKey } from './keys';
import { parseRecord, type UnreadableRecord } from './record';
import { JOB_RECORD } from './record-types';

interface Page {
  offset: number;
  limit: number;
}

export interface JobMonth {
  monthIndex: number;
  jobCount: number;
}

/** Queries of the completed jobs. Each rejects if they cannot be read, and is never partial. */
export interface JobList {
  /** Newest first. Without `page`, every match. An unchanged job keeps its summary's identity. */
  listJobs(filter?: JobFilter, page?: Page): Promise<JobSummary[]>;
  countJobs(filter?: JobFilter): Promise<number>;
  /** Newest first. */
  listMonths(filter?: JobFilter): Promise<JobMonth[]>;
  listCallSigns(): Promise<string[]>;
  /** Take it before reading the jobs for a backup, and pass it to `markBackedUp` afterwards. */
  getBackupCheckpoint(): Promise<number>;
  /** Marks those of `jobIds` that have not changed since `checkpoint`. */
  markBackedUp(jobIds: string[], checkpoint: number): Promise<void>;
}

interface SummaryRow {
  id: string;
  /** Null for a pending job. */
  revision: number | null;
  summary: string;
}

const ALL_ROWS: Page = { offset: 0, limit: -1 };

function parseSummary(json: string): JobSummary | null {
  try {
    return jobSummarySchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Builds the list rows of `jobIds` again. Returns the jobs that cannot have one. */
function rebuildRows(database: Database, jobIds: string[]): Promise<UnreadableRecord[]> {
  return database.runTransaction(async (transaction) => {
    const unreadableRecords: UnreadableRecord[] = [];
    for (const jobId of jobIds) {
      const rawValue = (await selectRecords(transaction, [jobId])).get(jobId);
      if (rawValue === undefined) continue;
      const result = parseRecord(getJobKey(jobId), rawValue, JOB_RECORD);
      if (result.status === 'valid') {
        await runStatements(transaction, [createListStatement(result.data)]);
      } else {
        await transaction.runAsync('DELETE FROM job_list WHERE id = ?', [jobId]);
        unreadableRecords.push(result);
      }
    }
    return unreadableRecords;
  });
}

/** Lists the stored jobs that lack a row. Returns those still unreadable, or null if none lacked one. */
export async function indexUnlistedJobs(database: Database): Promise<UnreadableRecord[] | null> {
  const rows = await database.runQueries((connection) =>
    connection.getAllAsync<{ id: string }>(
      'SELECT id FROM jobs EXCEPT SELECT id FROM job_list',
      [],
    ),
  );
  if (rows.length === 0) return null;
  return rebuildRows(
    database,
    rows.map(({ id }) => id),
  );
}

interface JobListDependencies {
  database: Database;
  /** Resolves once the database has every job that the overrides lack. */
  getOverrides: () => Promise<ListOverrides>;
  reportUnreadable: (record: UnreadableRecord) => void;
}

export function createJobList({
  database,
  getOverrides,
  reportUnreadable,
}: JobListDependencies): JobList {
  const summariesByRevision = new Map<number | null, JobSummary>();

  function runQuery<Row>({ sql, parameters }: SqlStatement): Promise<Row[]> {
    return database.runQueries((connection) => connection.getAllAsync<Row>(sql, parameters));
  }

  async function queryMatches<Row>(
    columns: string,
    filter: JobFilter,
    getSql: (matchesSql: string) => string,
  ): Promise<Row[]> {
    const { sql, parameters } = selectListRows(columns, filter, await getOverrides());
    return runQuery({ sql: getSql(sql), parameters });
  }

  function getSummary({ revision, summary: json }: SummaryRow): JobSummary | null {
    const summary = summariesByRevision.get(revision) ?? parseSummary(json);
    if (summary && revision !== null) summariesByRevision.set(revision, summary);
    return summary;
  }

  async function listJobs(filter: JobFilter = {}, page = ALL_ROWS): Promise<JobSummary[]> {
    const queryRows = (): Promise<SummaryRow[]> =>
      queryMatches(
        'started_at_ms, id, revision, summary',
        filter,
        (matches) =>
          `${matches} ORDER BY started_at_ms DESC, id DESC LIMIT ${page.limit} OFFSET ${page.offset}`,
      );
    const rows = await queryRows();
    const damagedIds = rows.filter((row) => !getSummary(row)).map(({ id }) => id);
    if (damagedIds.length === 0) return rows.flatMap((row) => getSummary(row) ?? []);
    (await rebuildRows(database, damagedIds)).forEach(reportUnreadable);
    return (await queryRows()).flatMap((row) => getSummary(row) ?? []);
  }

  return {
    listJobs,

    async countJobs(filter = {}) {
      const counts = await queryMatches<{ count: number }>('count(*) AS count', filter, String);
      return counts.reduce((total, { count }) => total + count, 0);
    },

    listMonths: (filter = {}) =>
      queryMatches(
        'month_index',
        filter,
        (matches) =>
          `SELECT month_index AS monthIndex, count(*) AS jobCount FROM (${matches}) GROUP BY 1 ORDER BY 1 DESC`,
      ),

    async listCallSigns() {
      const rows = await queryMatches<{ call_sign: string }>(
        'call_sign',
        {},
        (matches) =>
          `SELECT DISTINCT call_sign FROM (${matches}) WHERE call_sign NOT NULL ORDER BY 1 COLLATE NOCASE`,
      );
      return rows.map((row) => row.call_sign);
    },

    async getBackupCheckpoint() {
      const [row] = await runQuery<{ revision: number | null }>({
        sql: 'SELECT max(revision) AS revision FROM job_list',
        parameters: [],
      });
      return row?.revision ?? 0;
    },

    markBackedUp: (jobIds, checkpoint) =>
      database.runTransaction((transaction) => markBackedUp(transaction, jobIds, checkpoint)),
  };
}
