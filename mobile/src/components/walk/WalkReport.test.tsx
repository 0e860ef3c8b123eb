import { screen, userEvent } from '@testing-library/react-native';

import { createSignedInStore } from 'test/createTestStore';
import { renderWithApp } from 'test/renderWithApp';
import { toGridCoordinate, WALK_START_MS } from 'test/simulatedWalks';
import type { Units } from 'types/domain';
import type { RouteFacts } from 'types/history';
import type { RecordingWithPoints } from 'types/library';
import { WalkReport } from './WalkReport';

function getTime(minutes: number) {
  return new Date(WALK_START_MS + minutes * 60_000).toISOString();
}

/** 4 km at 12 minutes a kilometre, with a note after 2.5 km. */
const RECORDING: RecordingWithPoints = {
  id: 'walk',
  routeId: null,
  mode: 'manual',
  startedAt: getTime(0),
  endedAt: getTime(48),
  updatedAt: getTime(48),
  distanceKm: 4,
  movingSeconds: 48 * 60,
  points: Array.from({ length: 9 }, (_, index) => ({
    ...toGridCoordinate([0, index * 500]),
    t: getTime(index * 6),
    speed: 1.4,
    accuracyM: 5,
    segmentIndex: 0,
  })),
  notes: [
    {
      id: 'note',
      recordingId: 'walk',
      text: 'Bench by pond',
      ...toGridCoordinate([0, 2500]),
      createdAt: getTime(30),
      updatedAt: getTime(30),
      deletedAt: null,
    },
  ],
};

async function renderReport(
  units: Units,
  overrides = {},
  routeFacts: RouteFacts | null = null,
) {
  await renderWithApp(
    await createSignedInStore({ preferences: { units } }),
    <WalkReport
      recording={{ ...RECORDING, ...overrides }}
      newStreets={null}
      routeFacts={routeFacts}
    />,
  );
}

it.each([
  ['km', 'Distance: 4.0 km'],
  ['km', 'Average speed: 5.0 km/h'],
  ['mi', 'Distance: 2.5 mi'],
  ['mi', 'Average speed: 3.1 mph'],
] as const)('in %s reads "%s"', async (units, expectedLabel) => {
  await renderReport(units);
  expect(screen.getByLabelText(expectedLabel)).toBeTruthy();
});

it.each([
  ['km', '3 km: 12:00 /km'],
  ['mi', '2 mi: 19:19 /mi'],
] as const)('in %s unfolds the split "%s"', async (units, expectedLabel) => {
  await renderReport(units);
  await userEvent.press(
    screen.getByRole('button', { name: /^Pace by/, expanded: false }),
  );
  expect(screen.getByLabelText(expectedLabel)).toBeTruthy();
});

it('counts the places and the climb in one line', async () => {
  await renderReport(
    'km',
    {},
    { places: [{ name: 'Pond', category: 'water' }], ascentM: 38 },
  );
  expect(
    screen.getByText('1 place passed · 38 m climb · Pace by kilometre'),
  ).toBeTruthy();
});

it('shows how far into the walk a note was written', async () => {
  await renderReport('km');
  expect(screen.getByText('Note at 2.5 km')).toBeTruthy();
});

it('says how much time the duration leaves out', async () => {
  await renderReport('km', { endedAt: getTime(60) });
  expect(screen.getByText('Not counting 12 min of stops')).toBeTruthy();
});

it('shows a speed of zero for a walk with no movement', async () => {
  await renderReport('km', { distanceKm: 0, movingSeconds: 0, points: [] });
  expect(screen.getByLabelText('Average speed: 0.0 km/h')).toBeTruthy();
});
