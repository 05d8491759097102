import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. Any call can reject. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Also rolls back an open transaction. */
  closeAsync(): Promise<void>;
}

export interface DatabaseService {
  openConnection(): Promise<SqlConnection>;
}

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

type Task<T> = (connection: SqlConnection) => Promise<T>;

/** Runs one task at a time, so no query sees part of a transaction. */
export interface Database {
  runQueries<T>(task: Task<T>): Promise<T>;
  /** Commits if `task` resolves, and rolls back if it rejects. */
  runTransaction<T>(task: Task<T>): Promise<T>;
}

/** Opens the connection on first use, and runs `setupSql` on it. */
export function createDatabase(service: DatabaseService, setupSql: string): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | null = null;

  async function runTask<T>(task: Task<T>): Promise<T> {
    try {
      if (!connection) {
        connection = await service.openConnection();
        await connection.execAsync(setupSql);
      }
      return await task(connection);
    } catch (error) {
      // After an I/O error the transaction may or may not be open. Closing ends it in both cases.
      await connection?.closeAsync().catch(() => undefined);
      connection = null;
      throw error;
    }
  }

  function runQueries<T>(task: Task<T>): Promise<T> {
    return mutex.runExclusive(() => runTask(task));
  }

  return {
    runQueries,
    runTransaction: (task) =>
      runQueries(async (transaction) => {
        await transaction.execAsync('BEGIN IMMEDIATE');
        const result = await task(transaction);
        await transaction.execAsync('COMMIT');
        return result;
      }),
  };
}

export async function runStatements(
  connection: SqlConnection,
  statements: SqlStatement[],
): Promise<void> {
  for (const { sql, parameters } of statements) await connection.runAsync(sql, parameters);
}
