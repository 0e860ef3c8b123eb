import type { Geometry } from 'types/geo';
import type { NewStreets } from 'types/history';
import { METRES_PER_DEGREE, projectToMetres } from 'utils/geo';
import { simplifyLine } from 'utils/simplifyLine';
import { SAMPLE_LENGTH_M, sampleLine, type LineSample } from './lineSamples';

/** Reaches the opposite pavement, with position noise. */
const MAX_LATERAL_OFFSET_M = 30;
const MAX_LONGITUDINAL_OFFSET_M = 0.75 * SAMPLE_LENGTH_M;
/** 45 degrees, so that crossing a street does not count as walking along it. */
const MIN_DIRECTION_COSINE = Math.SQRT1_2;
/** A shorter run is a crossing, a corner or position noise. */
const MIN_RUN_SAMPLE_COUNT = 5;
/** A sample is not compared with this many of its predecessors, which adjoin it at a corner. */
const ADJACENT_SAMPLE_COUNT = 3;
const STRETCH_TOLERANCE_M = 1;
const CELL_SIZE_M = Math.hypot(MAX_LATERAL_OFFSET_M, MAX_LONGITUDINAL_OFFSET_M);
const CELL_SIZE_DEGREES = CELL_SIZE_M / METRES_PER_DEGREE;
/** Exceeds the number of cells around the equator. */
const ROW_STRIDE = 2 ** 21;

/** Samples of walked streets by grid cell. */
export type StreetIndex = Map<number, LineSample[]>;

function getRow(lat: number): number {
  return Math.floor(lat / CELL_SIZE_DEGREES);
}

function getCellKey(row: number, lon: number): number {
  const scale = Math.cos((row * CELL_SIZE_DEGREES * Math.PI) / 180);
  return row * ROW_STRIDE + Math.floor((lon * scale) / CELL_SIZE_DEGREES);
}

function addSample(index: StreetIndex, sample: LineSample): void {
  const key = getCellKey(getRow(sample.lat), sample.lon);
  const cell = index.get(key);
  if (cell) cell.push(sample);
  else index.set(key, [sample]);
}

function isSameStreet(sample: LineSample, other: LineSample): boolean {
  const { directionX, directionY } = other;
  const cosine =
    sample.directionX * directionX + sample.directionY * directionY;
  if (Math.abs(cosine) < MIN_DIRECTION_COSINE) return false;
  const { x, y } = projectToMetres(sample, other);
  return (
    Math.abs(x * directionX + y * directionY) <= MAX_LONGITUDINAL_OFFSET_M &&
    Math.abs(x * directionY - y * directionX) <= MAX_LATERAL_OFFSET_M
  );
}

export function isSampleCovered(
  index: StreetIndex,
  sample: LineSample,
): boolean {
  const sampleRow = getRow(sample.lat);
  for (let row = sampleRow - 1; row <= sampleRow + 1; row += 1) {
    const centreKey = getCellKey(row, sample.lon);
    for (let key = centreKey - 1; key <= centreKey + 1; key += 1) {
      if (index.get(key)?.some((other) => isSameStreet(sample, other))) {
        return true;
      }
    }
  }
  return false;
}

export function addStreets(index: StreetIndex, lines: Geometry[]): void {
  for (const line of lines) {
    for (const sample of sampleLine(line)) addSample(index, sample);
  }
}

/** Leaves `index` unchanged. */
export function findNewStreets(
  index: StreetIndex,
  lines: Geometry[],
): NewStreets {
  const ownIndex: StreetIndex = new Map();
  const newSamples: LineSample[] = [];
  const runs: LineSample[][] = [];

  for (const sample of lines.flatMap(sampleLine)) {
    if (isSampleCovered(index, sample) || isSampleCovered(ownIndex, sample)) {
      continue;
    }
    const isContinuation = newSamples.at(-1)?.end === sample.start;
    if (isContinuation) runs[runs.length - 1].push(sample);
    else runs.push([sample]);
    newSamples.push(sample);
    const earlierSample = newSamples.at(-1 - ADJACENT_SAMPLE_COUNT);
    if (earlierSample) addSample(ownIndex, earlierSample);
  }

  const keptRuns = runs.filter((run) => run.length >= MIN_RUN_SAMPLE_COUNT);
  return {
    lengthM: keptRuns.flat().reduce((sum, { lengthM }) => sum + lengthM, 0),
    lines: keptRuns.map((run) =>
      simplifyLine(
        [run[0].start, ...run.map(({ end }) => end)],
        STRETCH_TOLERANCE_M,
      ),
    ),
  };
}
