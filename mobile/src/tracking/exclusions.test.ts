import { STATIONARY_DRIFT, type FixOptions } from 'test/simulatedWalks';
import {
  assertForSeeds,
  createTrackerDriver,
  expectWithin,
  parsePath,
} from 'test/trackerDriver';
import type { RecordingMode } from 'types/domain';
import { splitIntoSegments } from 'utils/traceSegments';

const MODES: RecordingMode[] = ['manual', 'auto'];
const RECEIVERS: [string, FixOptions][] = [
  ['precise fixes', {}],
  ['noisy fixes with no speed', STATIONARY_DRIFT],
  ['a fix every 10 s', { intervalMs: 10_000 }],
  [
    'a fix every 10 s with no speed',
    { intervalMs: 10_000, overrides: { speedMps: null } },
  ],
];

function startWalk(mode: RecordingMode, options?: FixOptions) {
  const driver = createTrackerDriver(mode);
  driver.walk(parsePath('0,0 1000,0'), options);
  return driver;
}

describe.each(MODES)('a ride in %s mode', (mode) => {
  describe.each(RECEIVERS)('with %s', (_, receiver) => {
    it.each([22, 50, 160])('adds no distance at %i km/h', (speedKmh) => {
      const driver = startWalk(mode, receiver);
      driver.walk(parsePath('1000,0 5000,0'), { ...receiver, speedKmh });
      driver.walk(parsePath('5000,0 5500,0'), receiver);
      driver.finish();
      expectWithin(driver.getStatus().distanceM, 1500, 75);
      expect(driver.getExclusionTypes()).toEqual(['ride']);
    });

    it('continues through a bus stop and the short hop after it', () => {
      const driver = startWalk(mode, receiver);
      driver.walk(parsePath('1000,0 2000,0'), { ...receiver, speedKmh: 36 });
      driver.stand([2000, 0], 60, receiver);
      driver.walk(parsePath('2000,0 2100,0'), { ...receiver, speedKmh: 36 });
      driver.stand([2100, 0], 40, receiver);
      driver.walk(parsePath('2100,0 3100,0'), { ...receiver, speedKmh: 36 });
      driver.finish();
      expectWithin(driver.getStatus().distanceM, 1000, 50);
      expect(driver.getExclusionTypes()).toEqual(['ride']);
    });

    it.each([10, 15])('is not a jog at %i km/h', (speedKmh) => {
      const driver = startWalk(mode, receiver);
      driver.walk(parsePath('1000,0 3000,0'), { ...receiver, speedKmh });
      driver.finish();
      expectWithin(driver.getStatus().distanceM, 3000, 90);
    });
  });

  it('adds no moving time and ends the segment', () => {
    const driver = startWalk(mode);
    driver.walk(parsePath('1000,0 3000,0'), { speedKmh: 50 });
    driver.walk(parsePath('3000,0 3500,0'));
    driver.finish();
    expectWithin(driver.getStatus().movingMs, 1_080_000, 15_000);
    expect(splitIntoSegments(driver.points)).toHaveLength(2);
  });

  it('is reported with its duration and length', () => {
    const driver = startWalk(mode);
    driver.walk(parsePath('1000,0 3000,0 3000,1000'), { speedKmh: 36 });
    const [{ startMs, endMs, distanceM }] = driver.tracker.recorder.exclusions;
    expectWithin(endMs - startMs, 300_000, 5000);
    expectWithin(distanceM, 3000, 50);
  });

  it('is not a sprint of 15 s', () => {
    const driver = startWalk(mode);
    driver.walk(parsePath('1000,0 1100,0'), { speedKmh: 24 });
    driver.walk(parsePath('1100,0 1300,0'));
    driver.finish();
    expectWithin(driver.getStatus().distanceM, 1300, 15);
  });

  it('includes a tunnel on its way', () => {
    const driver = startWalk(mode);
    driver.walk(parsePath('1000,0 2000,0'), { speedKmh: 36 });
    driver.tickAfter(120);
    driver.walk(parsePath('2250,0 3000,0'), { speedKmh: 36 });
    expect(driver.getExclusionTypes()).toEqual(['ride']);
  });

  it('is not part of the time of a walk that it ends', () => {
    const driver = startWalk(mode);
    const walkEndMs = driver.nowMs;
    driver.walk(parsePath('1000,0 3000,0'), { speedKmh: 50 });
    driver.finish();
    expectWithin(driver.tracker.recorder.endedAtMs, walkEndMs, 5000);
  });
});

describe('state during a ride', () => {
  it.each(RECEIVERS)('stays armed with %s', (_, receiver) => {
    const driver = createTrackerDriver('auto');
    driver.walk(parsePath('0,0 1000,0'), { ...receiver, speedKmh: 30 });
    driver.stand([1000, 0], 45, receiver);
    driver.walk(parsePath('1000,0 3000,0'), { ...receiver, speedKmh: 30 });
    expect(driver.getStatus().state).toBe('armed');
  });

  it('starts Auto mode on the walk after a ride', () => {
    const driver = createTrackerDriver('auto');
    driver.walk(parsePath('0,0 1000,0'), { speedKmh: 30 });
    driver.walk(parsePath('1000,0 1500,0'));
    driver.finish();
    expectWithin(driver.getStatus().distanceM, 500, 25);
  });

  it.each<[RecordingMode, string]>([
    ['manual', 'recording'],
    ['auto', 'paused'],
  ])('in %s mode is %s after 10 min', (mode, state) => {
    const driver = startWalk(mode);
    driver.walk(parsePath('1000,0 6000,0'), { speedKmh: 30 });
    expect(driver.getStatus()).toMatchObject({ state, isRiding: true });
  });

  it('does not resume Auto mode for a walker who rests after the ride', () => {
    const driver = startWalk('auto');
    driver.walk(parsePath('1000,0 3000,0'), { speedKmh: 30 });
    driver.stand([3000, 0], 600);
    expect(driver.getStatus()).toMatchObject({
      state: 'paused',
      isRiding: false,
    });
  });

  it('does not report a ride during a manual pause', () => {
    const driver = startWalk('manual');
    driver.pause();
    driver.walk(parsePath('1000,0 3000,0'), { speedKmh: 30 });
    expect(driver.getExclusionTypes()).toEqual([]);
  });
});

describe.each(MODES)('a gap in %s mode', (mode) => {
  function walkAfterGap(seconds: number, distanceM: number) {
    const driver = startWalk(mode);
    driver.tickAfter(seconds);
    driver.walk([
      [1000 + distanceM, 0],
      [1200 + distanceM, 0],
    ]);
    driver.finish();
    return driver;
  }

  it.each([
    [60, 80],
    [300, 415],
    [600, 830],
  ])('of %i s and %i m is bridged', (seconds, distanceM) => {
    const driver = walkAfterGap(seconds, distanceM);
    expectWithin(driver.getStatus().distanceM, 1200 + distanceM, 20);
    expect(splitIntoSegments(driver.points)).toHaveLength(1);
    expect(driver.getExclusionTypes()).toEqual([]);
  });

  it.each([
    [660, 900],
    [660, 80],
    [300, 1200],
    [120, 3000],
  ])('of %i s and %i m adds nothing and is reported', (seconds, distanceM) => {
    const driver = walkAfterGap(seconds, distanceM);
    expectWithin(driver.getStatus().distanceM, 1200, 25);
    expect(splitIntoSegments(driver.points)).toHaveLength(2);
    expect(driver.getExclusionTypes()).toEqual(['gap']);
  });

  it('is not reported as a stop while it can be bridged', () => {
    const driver = startWalk(mode);
    driver.tickAfter(300);
    expect(driver.getStatus().state).toBe('recording');
  });

  it('leaves no current position', () => {
    const driver = startWalk(mode);
    driver.tickAfter(30);
    expect(driver.getStatus().currentPosition).toBeNull();
  });

  it('adds nothing when the app reopens 6 km away after 3 h', () => {
    const driver = startWalk(mode);
    const walkEndMs = driver.nowMs;
    driver.restart();
    driver.tickAfter(3 * 3600);
    driver.stand([7000, 0], 30);
    driver.finish();
    expectWithin(driver.getStatus().distanceM, 1000, 10);
    expectWithin(driver.tracker.recorder.endedAtMs, walkEndMs, 5000);
  });
});

it('reports the gap of a manual walk that reopens hours later', () => {
  const driver = startWalk('manual');
  driver.tickAfter(3 * 3600);
  driver.stand([7000, 0], 5);
  expect(driver.tracker.recorder.exclusions).toEqual([
    expect.objectContaining({
      type: 'gap',
      distanceM: expect.closeTo(6000, -1),
    }),
  ]);
});

it('reports a gap that lasts until Stop', () => {
  const driver = startWalk('manual');
  driver.tickAfter(3 * 3600);
  driver.finish();
  expect(driver.getExclusionTypes()).toEqual(['gap']);
});

it('adds nothing for a long gap just after a ride', () => {
  const driver = startWalk('manual');
  driver.walk(parsePath('1000,0 2000,0'), { speedKmh: 36 });
  driver.walk(parsePath('2000,0 2015,0'));
  driver.tickAfter(900);
  driver.walk(parsePath('3000,0 3200,0'));
  driver.finish();
  expectWithin(driver.getStatus().distanceM, 1200, 20);
});

it('bridges a gap that begins during an automatic pause', () => {
  const driver = startWalk('auto');
  driver.stand([1000, 0], 300);
  driver.tickAfter(300);
  driver.walk(parsePath('1400,0 1600,0'));
  driver.finish();
  expectWithin(driver.getStatus().distanceM, 1600, 25);
});

describe('positions that jump indoors', () => {
  function stayIndoors(
    driver: ReturnType<typeof createTrackerDriver>,
    scale: number,
    options: FixOptions,
  ) {
    const offsets = parsePath('0,0 40,25 0,0 -30,-40 0,0 -45,20');
    for (let index = 0; index < 60; index += 1) {
      const [x, y] = offsets[index % offsets.length];
      driver.stand([1000 + x * scale, y * scale], 30, {
        noiseM: 1,
        seed: index,
        ...options,
      });
    }
  }
  const createReceiver = (
    intervalMs: number,
    accuracyM: number | null,
    speedMps: number | null,
  ): FixOptions => ({ intervalMs, overrides: { accuracyM, speedMps } });

  it.each([
    [1, createReceiver(5000, 30, null)],
    [1, createReceiver(1000, 15, 0)],
    [1, createReceiver(10_000, null, -1)],
    [0.6, createReceiver(1000, 20, 0.2)],
    [1.8, createReceiver(5000, 45, null)],
    [4, createReceiver(5000, 30, null)],
  ])('add under 100 m in 30 min at %f times 50 m with %j', (scale, options) => {
    const driver = startWalk('manual');
    stayIndoors(driver, scale, options);
    driver.walk(parsePath('1000,0 1500,0'));
    driver.finish();
    expectWithin(driver.getStatus().distanceM, 1525, 75);
    expect(driver.getExclusionTypes()).toEqual([]);
  });

  it.each([1, 4])('let Auto mode finish at %i times 50 m', (scale) => {
    const driver = startWalk('auto');
    stayIndoors(driver, scale, createReceiver(5000, 30, null));
    expect(driver.getStatus().state).toBe('finished');
  });

  it('do not start Auto mode', () => {
    const driver = createTrackerDriver('auto');
    stayIndoors(driver, 1, createReceiver(5000, 30, null));
    expect(driver.getStatus().state).toBe('armed');
  });
});

it('finds no ride or gap in a noisy walk with no reported speed', () => {
  assertForSeeds((seed) => {
    const driver = startWalk('manual', {
      ...STATIONARY_DRIFT,
      noiseM: 10,
      seed,
    });
    expect(driver.getExclusionTypes()).toEqual([]);
  });
});
