import { createSqlJsDriver } from 'test/sqlJsDriver';
import { applyMigrations } from './applyMigrations';
import { createDatabase, type Database } from './database';

const CREATE_ITEMS = 'CREATE TABLE items (name TEXT)';
const INSERT_ITEM = 'INSERT INTO items VALUES (?)';

async function createItemDatabase() {
  const database = createDatabase(await createSqlJsDriver().openFile('test'));
  await applyMigrations(database, [CREATE_ITEMS]);
  return database;
}

function listItems(database: Database) {
  return database.selectRows('SELECT * FROM items');
}

it("keeps a concurrent write when another caller's transaction rolls back", async () => {
  const database = await createItemDatabase();

  await Promise.allSettled([
    database.runTransaction(async (executor) => {
      await executor.runStatement(INSERT_ITEM, ['rolled back']);
      throw new Error('Transaction failed');
    }),
    database.runStatement(INSERT_ITEM, ['kept']),
  ]);

  expect(await listItems(database)).toEqual([{ name: 'kept' }]);
});

it('applies only the new migrations, keeping the rows', async () => {
  const database = await createItemDatabase();
  await database.runStatement(INSERT_ITEM, ['kept']);

  await applyMigrations(database, [CREATE_ITEMS, 'ALTER TABLE items ADD size']);

  expect(await listItems(database)).toEqual([{ name: 'kept', size: null }]);
});

it('undoes a migration that fails midway', async () => {
  const database = await createItemDatabase();
  await database.runStatement(INSERT_ITEM, ['kept']);

  await applyMigrations(database, [
    CREATE_ITEMS,
    'DELETE FROM items; INVALID SQL',
  ]).catch(() => undefined);

  expect(await listItems(database)).toEqual([{ name: 'kept' }]);
});

it('rejects a database from a newer app', async () => {
  const database = await createItemDatabase();

  await expect(applyMigrations(database, [])).rejects.toThrow(
    'user_version 1 exceeds the supported version 0',
  );
});
