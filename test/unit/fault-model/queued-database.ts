import type { DatabaseService } from '@/lib/storage/database';

import type { CallQueue } from './call-queue';

/** Queues every statement, so a fault or a kill can fall anywhere in a transaction. */
export function createQueuedDatabase(database: DatabaseService, queue: CallQueue): DatabaseService {
  return {
    async openConnection() {
      const connection = await queue.enqueue(() => database.openConnection());
      return {
        execAsync: (sql) => queue.enqueue(() => connection.execAsync(sql)),
        runAsync: (sql, parameters) => queue.enqueue(() => connection.runAsync(sql, parameters)),
        getAllAsync: (sql, parameters) =>
          queue.enqueue(() => connection.getAllAsync(sql, parameters)),
        closeAsync: () => connection.closeAsync(),
      };
    },
  };
}
