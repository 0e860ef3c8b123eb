import type { SqliteDriver } from 'services/sqlite/sqliteDriver';
import { applyMigrations } from './applyMigrations';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

/** One SQLite file per user id. */
export interface UserDatabases {
  /** Opens and migrates the file on the first call; later calls share the connection. */
  openDatabase(userId: string): Promise<Database>;
  deleteDatabase(userId: string): Promise<void>;
}

function getFileName(userId: string): string {
  return `wend-${userId}.db`;
}

export function createUserDatabases(driver: SqliteDriver): UserDatabases {
  const databasesByUserId = new Map<string, Promise<Database>>();

  async function connectDatabase(userId: string): Promise<Database> {
    const database = createDatabase(await driver.openFile(getFileName(userId)));
    await database.executeScript(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;',
    );
    await applyMigrations(database, MIGRATIONS);
    return database;
  }

  function openDatabase(userId: string): Promise<Database> {
    const database = databasesByUserId.get(userId) ?? connectDatabase(userId);
    databasesByUserId.set(userId, database);
    return database.catch((error: unknown) => {
      databasesByUserId.delete(userId);
      throw error;
    });
  }

  return {
    openDatabase,
    async deleteDatabase(userId) {
      const database = await openDatabase(userId);
      databasesByUserId.delete(userId);
      await database.close();
      await driver.deleteFile(getFileName(userId));
    },
  };
}
