import initSqlJs, { type Database } from 'sql.js/dist/sql-wasm-inline.js';

import type {
  SqliteConnection,
  SqliteDriver,
  SqlValue,
} from 'services/sqlite/sqliteDriver';

const sqlJs = initSqlJs();

function createConnection(database: Database): SqliteConnection {
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, parameters) => database.run(source, parameters),
    async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
      const statement = database.prepare(source, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    closeAsync: async () => undefined,
  };
}

/** In-memory SQLite. Its files outlive a store, so two stores on one driver model a relaunch. */
export function createSqlJsDriver(): SqliteDriver & {
  files: Map<string, Database>;
} {
  const files = new Map<string, Database>();
  return {
    files,
    async openFile(fileName) {
      const database = files.get(fileName) ?? new (await sqlJs).Database();
      files.set(fileName, database);
      return createConnection(database);
    },
    async deleteFile(fileName) {
      files.get(fileName)?.close();
      files.delete(fileName);
    },
  };
}
