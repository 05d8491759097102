import { Database } from 'node-sqlite3-wasm';

import type { CompletedJob } from '@/lib/domain/job/job';
import type { DatabaseService, SqlConnection, SqlValue } from '@/lib/storage/database';
import { createSaveStatements, SETUP_SQL } from '@/lib/storage/job-tables';

type DatabaseOperation = 'open' | 'read' | 'write';

export interface MemoryDatabase extends DatabaseService {
  calls: { operation: DatabaseOperation; sql: string }[];
  /** Replace to make matching calls reject. */
  shouldFail: (operation: DatabaseOperation, sql: string) => boolean;
  /** Replace to slow matching reads. */
  delayRead: (sql: string) => Promise<void>;
  /** Runs SQL at once, without recording or failing it. */
  query(sql: string, parameters?: SqlValue[]): Record<string, SqlValue>[];
  storeJobs(jobs: CompletedJob[]): void;
  /** Replaces a job's stored value and leaves its list row. */
  setRecord(jobId: string, rawValue: string): void;
  getJobIds(): string[];
  /** Returns every stored value, for checks that some text is gone. */
  dumpText(): string;
  /** Ends any open transaction, as a kill does. */
  rollBack(): void;
  /** Rolls back, and returns an independent copy. */
  copyCommitted(): MemoryDatabase;
  /** Frees the WebAssembly memory, which is not garbage collected. */
  dispose(): void;
}

const TABLES = ['jobs', 'job_list', 'job_versions', 'sqlite_sequence'];

/** A real SQLite, created on first use. It is in memory unless given `filePath`. */
export function createMemoryDatabase(filePath?: string): MemoryDatabase {
  let sqlite: Database | undefined;

  function getSqlite() {
    if (!sqlite) {
      sqlite = new Database(filePath);
      sqlite.exec(SETUP_SQL);
    }
    return sqlite;
  }

  function rollBack() {
    if (sqlite?.inTransaction) sqlite.exec('ROLLBACK');
  }

  function recordCall(operation: DatabaseOperation, sql = '') {
    database.calls.push({ operation, sql });
    if (database.shouldFail(operation, sql))
      throw new Error(`Injected database ${operation} failure`);
  }

  const connection: SqlConnection = {
    async execAsync(sql) {
      recordCall(sql === SETUP_SQL ? 'open' : 'write', sql);
      getSqlite().exec(sql);
    },
    async runAsync(sql, parameters) {
      recordCall('write', sql);
      return getSqlite().run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      await database.delayRead(sql);
      recordCall('read', sql);
      return database.query(sql, parameters) as Row[];
    },
    closeAsync: async () => rollBack(),
  };

  const database: MemoryDatabase = {
    calls: [],
    shouldFail: () => false,
    delayRead: async () => undefined,
    async openConnection() {
      recordCall('open');
      return connection;
    },
    query: (sql, parameters) => getSqlite().all(sql, parameters) as Record<string, SqlValue>[],
    storeJobs(jobs) {
      for (const { sql, parameters } of jobs.flatMap(createSaveStatements))
        getSqlite().run(sql, parameters);
    },
    setRecord: (jobId, rawValue) =>
      void database.query('REPLACE INTO jobs VALUES (?, ?)', [jobId, rawValue]),
    getJobIds: () => database.query('SELECT id FROM jobs').map(({ id }) => String(id)),
    dumpText: () => JSON.stringify(TABLES.map((table) => database.query(`SELECT * FROM ${table}`))),
    rollBack,
    copyCommitted() {
      rollBack();
      const copy = createMemoryDatabase();
      for (const table of sqlite ? TABLES : []) {
        copy.query(`DELETE FROM ${table}`);
        for (const row of database.query(`SELECT * FROM ${table}`)) {
          const values = Object.values(row);
          copy.query(`INSERT INTO ${table} VALUES (${values.map(() => '?').join()})`, values);
        }
      }
      return copy;
    },
    dispose() {
      sqlite?.close();
      sqlite = undefined;
    },
  };
  return database;
}
