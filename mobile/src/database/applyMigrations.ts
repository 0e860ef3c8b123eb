import type { Database } from './database';

export async function applyMigrations(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  const [{ user_version: appliedCount }] = await database.selectRows<{
    user_version: number;
  }>('PRAGMA user_version');
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} exceeds the supported version ${migrations.length}`,
    );
  }
  for (let index = appliedCount; index < migrations.length; index += 1) {
    await database.runTransaction(async (executor) => {
      await executor.executeScript(migrations[index]);
      await executor.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
