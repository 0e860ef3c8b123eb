import {
  simulateStanding,
  simulateWalk,
  WALK_START_MS,
} from 'test/simulatedWalks';
import { parsePath } from 'test/trackerDriver';
import { replayFixes } from './replayFixes';

const WALK = simulateWalk(parsePath('0,0 1000,0'));
const HOUR_LATER = { startMs: WALK_START_MS + 3_600_000 };

it('reports the state, distance and moving time of a walk', () => {
  expect(replayFixes(WALK, 'manual')).toEqual({
    state: 'recording',
    distanceKm: expect.closeTo(1, 1),
    movingSeconds: expect.closeTo(720, -1.3),
  });
});

it('reports an Auto walk that finished by timeout', () => {
  const fixes = [...WALK, ...simulateStanding([1000, 0], 5, HOUR_LATER)];
  expect(replayFixes(fixes, 'auto').state).toBe('finished');
});

it('adds the walk that Auto mode records after re-arming', () => {
  const fixes = [
    ...WALK,
    ...simulateWalk(parsePath('1000,0 2000,0'), HOUR_LATER),
  ];
  expect(replayFixes(fixes, 'auto').distanceKm).toBeCloseTo(2, 1);
});
