import { appForegrounded } from 'store/lifecycle';
import { buildRoute } from 'test/factories';
import { createGuidedRoute } from 'test/simulatedWalks';
import { parsePath } from 'test/trackerDriver';
import { flushTasks, signInWalkApp } from 'test/walkApp';
import type { Preferences } from 'types/domain';
import { startWalk } from './walkCommands';

const ROUTE = buildRoute(
  createGuidedRoute(parsePath('0,0 200,0 200,1800'), {
    instructions: [
      {
        type: 'left',
        pointIndex: 1,
        streetName: 'Meadow Path',
        previousStreetName: null,
      },
    ],
  }),
);

async function walkToTurn(preferences?: Partial<Preferences>) {
  const app = await signInWalkApp(preferences);
  await app.dispatch(startWalk(ROUTE));
  await app.walk('0,0 195,0');
  return app.services;
}

describe('cues', () => {
  it.each([
    ['km', 'In 40 metres: Turn left onto Meadow Path'],
    ['mi', 'In 130 feet: Turn left onto Meadow Path'],
  ] as const)(
    'speaks a turn in the units of %s',
    async (units, expectedText) => {
      const { speech } = await walkToTurn({ units });
      expect(speech.speakText.mock.calls).toEqual([[expectedText]]);
    },
  );

  it.each([
    [
      'a turn back',
      '0,0 200,0 200,400 200,300',
      /^You’re walking back along the route/,
    ],
    [
      'a skipped part',
      '0,0 200,0 200,100 300,100 300,600 200,600',
      /^This skips \d+ metres of the route/,
    ],
    [
      'a repeated part',
      '0,0 200,0 200,600 300,600 300,200 200,200',
      /^This repeats \d+ metres of the route/,
    ],
  ])('speaks %s', async (_, path, expectedText) => {
    const app = await signInWalkApp();
    await app.dispatch(startWalk(ROUTE));
    await app.walk(path);
    expect(app.services.speech.speakText).toHaveBeenCalledWith(
      expect.stringMatching(expectedText),
    );
  });

  it('only vibrates while muted', async () => {
    const { speech, haptics } = await walkToTurn({ voiceCuesEnabled: false });
    expect(speech.speakText).not.toHaveBeenCalled();
    expect(haptics.playPattern.mock.calls).toEqual([['turn']]);
  });
});

describe('live activity', () => {
  it('shows elapsed time, distance and remaining distance', async () => {
    const { liveActivity } = await walkToTurn();
    expect(liveActivity.update).toHaveBeenLastCalledWith({
      title: 'Following your route',
      subtitle: expect.stringMatching(/^02:20 · 0\.1[89] km · 1\.8 km left$/),
      progress: expect.closeTo(0.09, 1),
    });
  });

  it('is updated once every 5 s', async () => {
    const { liveActivity } = await walkToTurn();
    expect(liveActivity.update).toHaveBeenCalledTimes(140 / 5);
  });

  it('is still updated after the clock is set back', async () => {
    const app = await signInWalkApp();
    await app.dispatch(startWalk(null));
    await app.walk('0,0 20,0');
    app.services.clock.nowMs -= 3_600_000;
    app.services.liveActivity.update.mockClear();

    await app.walk('20,0 100,0');

    expect(app.services.liveActivity.update).toHaveBeenCalled();
  });

  it('does not hold up the walk while its start waits for a prompt', async () => {
    const app = await signInWalkApp();
    app.services.liveActivity.start.mockReturnValue(
      new Promise(() => undefined),
    );
    await app.dispatch(startWalk(null));
    await app.walk('0,0 100,0');
    expect(app.getWalk()!.status.distanceM).toBeGreaterThan(80);
  });

  it.each([
    [10, 1],
    [90, 2],
  ])(
    'on a return to the app after %i min has started %i times',
    async (minutes, expectedCount) => {
      const app = await signInWalkApp({ autoRecord: true });
      app.services.clock.nowMs += minutes * 60_000;
      app.dispatch(appForegrounded());
      await flushTasks();
      expect(app.services.liveActivity.start).toHaveBeenCalledTimes(
        expectedCount,
      );
    },
  );
});

describe('location updates that fail to start', () => {
  async function startWithFailure() {
    const app = await signInWalkApp();
    app.services.locationProvider.startUpdates.mockRejectedValueOnce(
      new Error('Disabled'),
    );
    await app.dispatch(startWalk(null));
    await flushTasks();
    return app;
  }

  it('are reported', async () => {
    const { store } = await startWithFailure();
    expect(store.getState().walk.hasUpdatesFailed).toBe(true);
  });

  it('are retried on return to the app', async () => {
    const app = await startWithFailure();
    app.dispatch(appForegrounded());
    await flushTasks();
    expect(app.store.getState().walk.hasUpdatesFailed).toBe(false);
  });

  it('are retried at the next tick', async () => {
    const app = await startWithFailure();
    await app.runTick();
    expect(app.store.getState().walk.hasUpdatesFailed).toBe(false);
  });
});
