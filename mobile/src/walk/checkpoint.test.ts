import { readFileSync } from 'node:fs';

import { applyMigrations } from 'database/applyMigrations';
import { createDatabase } from 'database/database';
import { MIGRATIONS } from 'database/migrations';
import { createTestServices } from 'test/createTestServices';
import { USER_ID } from 'test/factories';
import { expectWithin } from 'test/trackerDriver';
import { openTestSession } from 'test/walkSessionDriver';
import { parseCheckpoint } from './checkpoint';

/** Opens a session on a version 2 database, `elapsedSeconds` after the fixture's walk began. */
async function openAfterUpdate(
  fixtureName: string | null,
  elapsedSeconds = 73,
) {
  const services = createTestServices();
  const database = createDatabase(
    await services.sqliteDriver.openFile(`wend-${USER_ID}.db`),
  );
  await applyMigrations(database, MIGRATIONS.slice(0, 2));
  if (fixtureName) {
    await database.executeScript(
      readFileSync(`${__dirname}/fixtures/${fixtureName}.sql`, 'utf8'),
    );
  }
  services.clock.nowMs += elapsedSeconds * 1000;
  return openTestSession(services);
}

describe('a version 1 checkpoint', () => {
  it('continues a route with its distance, progress and notes', async () => {
    const session = await openAfterUpdate('navigating');

    await session.walk('100,0 200,0 200,100');

    const { status, notes } = session.getWalk()!;
    expectWithin(status.distanceM, 290, 15);
    expectWithin(status.route!.remainingM, 500, 15);
    expect(notes).toMatchObject([{ text: 'Bench by pond' }]);
  });

  it('speaks the next turn of its route', async () => {
    const session = await openAfterUpdate('navigating');
    await session.walk('100,0 190,0');
    expect(session.options.onCue.mock.calls).toMatchObject([
      [{ type: 'turn', turn: { streetName: 'Meadow Path' } }],
    ]);
  });

  it('survives a second restart', async () => {
    const session = await openAfterUpdate('navigating');
    await session.walk('100,0 150,0');

    const restartedSession = await openTestSession(session.services);

    expect(restartedSession.getWalk()).toEqual(session.getWalk());
  });

  it('stays paused until Resume', async () => {
    const session = await openAfterUpdate('paused');
    await session.walk('100,0 200,0');
    await session.resumeWalk();
    await session.walk('200,0 300,0');
    await session.finishWalk();

    expectWithin(session.getUnsavedWalks()[0].recording.distanceKm, 0.2, 0.01);
  });

  it('resumes a paused Auto walk on movement', async () => {
    const session = await openAfterUpdate('autoPaused', 273);
    await session.walk('100,0 300,0');
    expect(session.getWalk()!.status.state).toBe('recording');
    expectWithin(session.getWalk()!.status.distanceM, 290, 20);
  });

  it('lists a finished walk as unsaved', async () => {
    const session = await openAfterUpdate('finished');
    expect(session.getUnsavedWalks()).toMatchObject([
      {
        ending: 'recovered',
        recording: { distanceKm: 0.099, notes: [{ text: 'Heron' }] },
      },
    ]);
  });
});

it('arms Auto mode again after an update, since an armed walk has no checkpoint', async () => {
  const session = await openAfterUpdate(null);
  await session.configureAutoMode({ isEnabled: true, startSpeedKmh: 2.5 });
  await session.walk('0,0 100,0');
  expect(session.getWalk()!.status.state).toBe('recording');
});

it('rejects a checkpoint of a later version', () => {
  expect(() => parseCheckpoint('{"version":99}')).toThrow('version 99');
});
