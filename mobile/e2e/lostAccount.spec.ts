import { expect, test } from '@playwright/test';
import { execa } from 'execa';
import { randomUUID } from 'node:crypto';

import { createHttpClient } from 'services/http/createHttpClient';
import { createSyncDevice } from 'test/syncDevice';
import { createServerApi, signInClient } from './support/serverApi';

const REMOVE_USER_SCRIPT = `
import sqlite3, sys
connection = sqlite3.connect(sys.argv[1], timeout=30, isolation_level=None)
connection.execute("PRAGMA foreign_keys = ON")
assert connection.execute("DELETE FROM users WHERE email = ?", [sys.argv[2]]).rowcount == 1
`;

/** Has the effect of a restore from a backup that predates the account. */
async function removeAccountRows(email: string): Promise<void> {
  const databasePath = process.env.WEND_DATABASE_PATH!;
  await execa('python3', ['-c', REMOVE_USER_SCRIPT, databasePath, email]);
}

test('a phone uploads its library again after a restore lost its account', async () => {
  const email = `${randomUUID()}@example.com`;
  const client = createHttpClient(process.env.WEND_API_URL!);
  await signInClient(client, email);
  const server = createServerApi(client);
  const phone = await createSyncDevice(server);
  const favouriteId = randomUUID();
  await phone.saveFavourite(favouriteId, 'Harbour');
  const { id, points } = await phone.saveRecording({ id: randomUUID() });
  phone.editPreferences({ units: 'mi' });
  await phone.sync();
  const { userId } = await server.getRecording(id);

  await removeAccountRows(email);
  await signInClient(client, email);
  await phone.sync();

  expect(await server.getRecording(id)).toMatchObject({ userId, points });
  expect((await server.listFavourites(undefined)).items).toMatchObject([
    { id: favouriteId, name: 'Harbour' },
  ]);
  expect(await server.getPreferences()).toMatchObject({ units: 'mi' });
});
