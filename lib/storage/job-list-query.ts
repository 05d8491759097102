import type { CompletedJob, Outcome } from '@/lib/domain/job/job';

import type { SqlStatement, SqlValue } from './database';
import { getListValues, IN_JSON_ARRAY, LIST_COLUMNS } from './job-tables';

/** A job must meet every field that is given. */
export interface JobFilter {
  outcome?: Outcome;
  isSimulation?: boolean;
  callSign?: string;
  /** Each must be a substring of `getJobSearchText`, so normalise them in the same way. */
  searchTerms?: string[];
  /** Epoch milliseconds, inclusive. */
  startedFromMs?: number;
  /** Epoch milliseconds, exclusive. */
  startedBeforeMs?: number;
  /** Inclusive, as `getMonthIndex` of the start. */
  firstMonthIndex?: number;
  lastMonthIndex?: number;
  jobIds?: string[];
  /** Whether the job's present value is in a backup. */
  isBackedUp?: boolean;
}

/** What the active state knows that the database does not yet. */
export interface ListOverrides {
  /** Listed in place of any stored row. */
  pendingJobs: CompletedJob[];
  hiddenJobIds: string[];
}

function createLikePattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}

function getConditions(filter: JobFilter): SqlStatement[] {
  const parametersByCondition: [string, SqlValue | boolean | undefined][] = [
    ['outcome = ?', filter.outcome],
    ['is_simulation = ?', filter.isSimulation],
    ['call_sign = ?', filter.callSign],
    ['started_at_ms >= ?', filter.startedFromMs],
    ['started_at_ms < ?', filter.startedBeforeMs],
    ['month_index >= ?', filter.firstMonthIndex],
    ['month_index <= ?', filter.lastMonthIndex],
    [`id ${IN_JSON_ARRAY}`, filter.jobIds && JSON.stringify(filter.jobIds)],
    ['is_backed_up = ?', filter.isBackedUp],
    ...(filter.searchTerms ?? []).map((term): [string, string] => [
      "search_text LIKE ? ESCAPE '\\'",
      createLikePattern(term),
    ]),
  ];
  return parametersByCondition.flatMap(([sql, value]) =>
    value === undefined
      ? []
      : [{ sql, parameters: [typeof value === 'boolean' ? Number(value) : value] }],
  );
}

const PENDING_ROWS_SQL = `(
  SELECT NULL AS revision, 0 AS is_backed_up,
    ${LIST_COLUMNS.map((column, index) => `value ->> ${index} AS ${column}`).join()}
  FROM json_each(?)
)`;

/** Selects `columns` of the matching jobs. Pending jobs pass through the same conditions. */
export function selectListRows(
  columns: string,
  filter: JobFilter,
  { pendingJobs, hiddenJobIds }: ListOverrides,
): SqlStatement {
  const conditions = getConditions(filter);
  const conditionSql = ['TRUE', ...conditions.map(({ sql }) => sql)].join(' AND ');
  const conditionParameters = conditions.flatMap(({ parameters }) => parameters);
  return {
    sql: `
      SELECT ${columns} FROM job_list WHERE id NOT ${IN_JSON_ARRAY} AND ${conditionSql}
      UNION ALL
      SELECT ${columns} FROM ${PENDING_ROWS_SQL} WHERE ${conditionSql}`,
    parameters: [
      JSON.stringify([...hiddenJobIds, ...pendingJobs.map(({ id }) => id)]),
      ...conditionParameters,
      JSON.stringify(pendingJobs.map(getListValues)),
      ...conditionParameters,
    ],
  };
}
