import { buildNote } from 'test/libraryFactories';
import {
  toGridCoordinate,
  WALK_START_MS,
  type GridPoint,
} from 'test/simulatedWalks';
import {
  createTrackerDriver,
  expectWithin,
  parsePath,
} from 'test/trackerDriver';
import type { RecordingWithPoints } from 'types/library';
import { toRecordingPoint, toTracePoint } from './recordingPoints';
import { computeSplits } from './traceSplits';
import { trimRecording } from './trimRecording';

/** 1 km at 4 km/h, a pause of a minute, and 1 km at 6 km/h. */
function createRecording(): RecordingWithPoints {
  const driver = createTrackerDriver();
  driver.walk(parsePath('0,0 1000,0'), { speedKmh: 4 });
  driver.pause();
  driver.tickAfter(60);
  driver.resume();
  driver.walk(parsePath('1000,50 2000,50'), { speedKmh: 6 });
  driver.finish();
  const { distanceM, movingMs } = driver.getStatus();
  const endedAt = new Date(driver.nowMs).toISOString();
  return {
    id: 'walk',
    routeId: null,
    mode: 'manual',
    startedAt: new Date(WALK_START_MS).toISOString(),
    endedAt,
    updatedAt: endedAt,
    distanceKm: Math.round(distanceM) / 1000,
    movingSeconds: Math.round(movingMs / 1000),
    points: driver.points.map(toRecordingPoint),
    notes: [],
  };
}

const RECORDING = createRecording();

it('recomputes distance and moving time for the kept range', () => {
  const trimmed = trimRecording(RECORDING, { startM: 500, endM: 1500 });
  expect(trimmed.distanceKm).toBe(1);
  expectWithin(trimmed.movingSeconds, 450 + 300, 5);
});

it('moves only the time of the trimmed end', () => {
  const trimmed = trimRecording(RECORDING, { startM: 0, endM: 500 });
  expect(trimmed.startedAt).toBe(RECORDING.startedAt);
  expectWithin(Date.parse(trimmed.endedAt!), WALK_START_MS + 450_000, 5000);
});

it('counts splits from the new start', () => {
  const { points, distanceKm } = trimRecording(RECORDING, {
    startM: 750,
    endM: Infinity,
  });
  const [first] = computeSplits(
    { points: points.map(toTracePoint), distanceM: distanceKm * 1000 },
    1000,
  );
  expectWithin(first.movingMs, (225 + 450) * 1000, 5000);
});

it('numbers the remaining segments from 0', () => {
  const { points } = trimRecording(RECORDING, { startM: 1200, endM: 1800 });
  expect(new Set(points.map((point) => point.segmentIndex))).toEqual(
    new Set([0]),
  );
});

it.each([
  { startM: 0, endM: Infinity },
  { startM: 800, endM: 800 },
])('changes nothing for the range %j', (range) => {
  expect(trimRecording(RECORDING, range)).toBe(RECORDING);
});

describe('a note', () => {
  function trimNote(point: GridPoint, elapsedSeconds: number) {
    const note = buildNote({
      ...toGridCoordinate(point),
      createdAt: new Date(WALK_START_MS + elapsedSeconds * 1000).toISOString(),
    });
    const { notes } = trimRecording(
      { ...RECORDING, notes: [note] },
      { startM: 100, endM: 1800 },
    );
    return { note, trimmedNote: notes[0] };
  }

  it.each<[string, GridPoint, number]>([
    ['in the trimmed start', [0, 0], 5],
    ['in the trimmed end', [1950, 50], 1540],
    ['begun in the trimmed start and saved after it', [10, 0], 200],
    ['written after the trace, beside its kept part', [500, 300], 2000],
  ])('%s keeps its text and loses its position', (_, point, elapsedSeconds) => {
    const { note, trimmedNote } = trimNote(point, elapsedSeconds);
    expect(trimmedNote).toEqual({ ...note, lat: null, lon: null });
  });

  it.each<[string, GridPoint, number]>([
    ['in the kept part', [500, 0], 450],
    ['written off the trace during a pause', [1000, -80], 930],
    ['begun in the kept part and saved after it', [1790, 50], 1500],
  ])('%s keeps its position', (_, point, elapsedSeconds) => {
    const { note, trimmedNote } = trimNote(point, elapsedSeconds);
    expect(trimmedNote).toEqual(note);
  });
});
