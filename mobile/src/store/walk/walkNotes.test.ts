import { toGridCoordinate } from 'test/simulatedWalks';
import { relaunchWalkApp, signInWalkApp } from 'test/walkApp';
import { addWalkNote, beginWalkNote, discardWalk } from './walkCommands';
import { selectNoteTarget } from './walkSlice';

async function timeOutDuringNote() {
  const app = await signInWalkApp({ autoRecord: true });
  await app.walk('0,0 200,0');
  app.dispatch(beginWalkNote());
  app.services.clock.nowMs += 40 * 60_000;
  await app.stand([200, 0], 1);
  return { app, target: selectNoteTarget(app.store.getState())! };
}

describe('the position of a note', () => {
  async function addNoteAfterSilence(silenceMs: number) {
    const app = await signInWalkApp({ autoRecord: true });
    await app.walk('0,0 200,0');
    app.services.clock.nowMs += silenceMs;
    await app.addNote('Heron');
    return app.getWalk()!.notes[0];
  }

  it('is that of a recent fix', async () => {
    const { lat, lon } = toGridCoordinate([195, 0]);
    expect(await addNoteAfterSilence(1000)).toMatchObject({
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 3),
    });
  });

  it('is null after two minutes without a fix', async () => {
    expect(await addNoteAfterSilence(120_000)).toMatchObject({
      lat: null,
      lon: null,
    });
  });
});

describe('a note that is open when an Auto walk times out', () => {
  it('is added to the walk that ended', async () => {
    const { app, target } = await timeOutDuringNote();
    await app.dispatch(addWalkNote('Heron', target));
    expect(app.getUnsavedWalks()).toMatchObject([
      { recording: { notes: [{ text: 'Heron' }] } },
    ]);
  });

  it('is not added to the next walk', async () => {
    const { app, target } = await timeOutDuringNote();
    await app.walk('200,0 400,0');
    await app.dispatch(addWalkNote('Heron', target));
    expect(app.getWalk()).toMatchObject({
      status: { state: 'recording' },
      notes: [],
    });
  });

  it('is recovered after a relaunch', async () => {
    const { app, target } = await timeOutDuringNote();
    await app.dispatch(addWalkNote('Heron', target));

    const relaunchedApp = await relaunchWalkApp(app.services);

    expect(relaunchedApp.getUnsavedWalks()).toMatchObject([
      { recording: { notes: [{ text: 'Heron' }] } },
    ]);
  });

  it('stays in memory when the database rejects the write', async () => {
    const { app, target } = await timeOutDuringNote();
    const [database] = app.services.sqliteDriver.files.values();
    database.exec('PRAGMA query_only = true');

    await app.dispatch(addWalkNote('Heron', target));

    expect(app.getUnsavedWalks()).toMatchObject([
      { recording: { notes: [{ text: 'Heron' }] } },
    ]);
  });

  it('is rejected once the walk has been discarded', async () => {
    const { app, target } = await timeOutDuringNote();
    await app.dispatch(discardWalk(target.walkId));
    await expect(app.dispatch(addWalkNote('Late', target))).rejects.toThrow(
      target.walkId,
    );
  });
});
