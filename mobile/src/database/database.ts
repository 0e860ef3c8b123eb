import type { SqliteConnection, SqlValue } from 'services/sqlite/sqliteDriver';
import { createTaskQueue } from 'utils/taskQueue';

export interface SqlExecutor {
  executeScript(source: string): Promise<void>;
  runStatement(source: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(source: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** `task` must use only the executor that it receives; a call on the database would deadlock. */
  runTransaction<Result>(
    task: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

/**
 * Serialises all access to `connection`. Screens, sync and the background task
 * share it, and a statement must never join another caller's open transaction.
 */
export function createDatabase(connection: SqliteConnection): Database {
  const enqueueTask = createTaskQueue();
  const executor: SqlExecutor = {
    executeScript: (source) => connection.execAsync(source),
    async runStatement(source, parameters = []) {
      await connection.runAsync(source, parameters);
    },
    selectRows: (source, parameters = []) =>
      connection.getAllAsync(source, parameters),
  };

  return {
    executeScript: (source) =>
      enqueueTask(() => executor.executeScript(source)),
    runStatement: (source, parameters) =>
      enqueueTask(() => executor.runStatement(source, parameters)),
    selectRows: (source, parameters) =>
      enqueueTask(() => executor.selectRows(source, parameters)),
    runTransaction: (task) =>
      enqueueTask(async () => {
        await connection.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await task(executor);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, such as a full disk.
          await connection.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
