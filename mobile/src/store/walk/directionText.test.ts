import type { Turn } from 'tracking/course';
import {
  describeCue,
  describeFollowingTurn,
  describeTurn,
} from './directionText';

function buildTurn(overrides: Partial<Turn>): Turn {
  return {
    type: 'left',
    streetName: null,
    previousStreetName: null,
    offsetM: 0,
    ...overrides,
  };
}

const POND = { name: null, kind: 'pond' } as const;
const CROSSING = { wayKind: 'crossing', crossedStreetName: 'Ring' } as const;

describe('describeTurn', () => {
  it.each<[string, Partial<Turn>]>([
    ['Turn left', {}],
    ['Turn left onto Quay', { streetName: 'Quay' }],
    ['Turn left onto Quay', { streetName: 'Quay', wayKind: 'pavement' }],
    [
      'Turn left to stay on Quay',
      { streetName: 'Quay', previousStreetName: 'Quay' },
    ],
    ['Turn around', { type: 'turn_around', streetName: 'Quay' }],
    ['Turn left onto the track', { wayKind: 'track' }],
    ['Turn left over the bridge', { wayKind: 'bridge' }],
    [
      'Turn left onto the path at the pond',
      { wayKind: 'path', landmark: POND },
    ],
    ['Turn left at Kappeli', { landmark: { name: 'Kappeli', kind: 'cafe' } }],
    ['Take the steps', { type: 'straight', wayKind: 'steps' }],
    ['Turn left and take the steps', { wayKind: 'steps', streetName: 'Quay' }],
    ['Cross Ring', { type: 'straight', ...CROSSING, landmark: POND }],
    [
      'Cross the road at the pond',
      { type: 'straight', wayKind: 'crossing', landmark: POND },
    ],
    [
      'Cross Ring and continue onto Quay',
      { type: 'straight', ...CROSSING, streetName: 'Quay' },
    ],
    ['Turn left and cross Ring', CROSSING],
    ['Cross Ring and turn left along it', { ...CROSSING, streetName: 'Ring' }],
    [
      'Take the second exit at the roundabout onto Quay',
      { wayKind: 'roundabout', exitNumber: 2, streetName: 'Quay' },
    ],
    [
      'Turn left at the roundabout',
      { wayKind: 'roundabout', exitNumber: null },
    ],
    ['Turn left at the roundabout', { wayKind: 'roundabout', exitNumber: 9 }],
  ])('returns "%s"', (expectedText, turn) => {
    expect(describeTurn(buildTurn(turn))).toBe(expectedText);
  });
});

describe('describeFollowingTurn', () => {
  it.each([
    ['path', 'path', 'Then turn left'],
    ['path', 'track', 'Then turn left onto the track'],
    ['steps', 'steps', 'Then turn left and take the steps'],
  ] as const)(
    'after %s, describes %s as "%s"',
    (previousKind, wayKind, expectedText) => {
      const previousTurn = buildTurn({ wayKind: previousKind });
      expect(describeFollowingTurn(buildTurn({ wayKind }), previousTurn)).toBe(
        expectedText,
      );
    },
  );
});

describe('describeCue', () => {
  it('adds the turn that follows closely', () => {
    const cue = {
      type: 'turn',
      turn: buildTurn({}),
      followingTurn: buildTurn({ type: 'right', streetName: 'Quay' }),
      distanceM: 40,
    } as const;
    expect(describeCue(cue, 'km')).toBe(
      'In 40 metres: Turn left. Then turn right onto Quay',
    );
  });
});
