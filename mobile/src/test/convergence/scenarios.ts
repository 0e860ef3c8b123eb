import fc from 'fast-check';

const DAY_MS = 86_400_000;

const EDIT_TYPES = [
  'saveFavourite',
  'renameFavourite',
  'walkFavourite',
  'replaceRoute',
  'deleteFavourite',
  'restoreFavourite',
  'saveRecording',
  'renameRecording',
  'deleteRecording',
  'addNote',
  'editNote',
  'deleteNote',
  'changeSetting',
] as const;

export interface Edit {
  type: (typeof EDIT_TYPES)[number];
  deviceIndex: number;
  itemIndex: number;
  elapsedMs: number;
}

export interface SyncStep {
  type: 'sync';
  deviceIndex: number;
  /** One entry for each request of the run. Past the end the device is offline. */
  requests: {
    outcome: 'ok' | 'requestLost' | 'responseLost';
    editInFlight: Edit | null;
  }[];
}

export interface Scenario {
  /** How far each device's clock is ahead. */
  skewsMs: number[];
  steps: (Edit | SyncStep)[];
}

const editArbitrary: fc.Arbitrary<Edit> = fc.record({
  type: fc.constantFrom(...EDIT_TYPES),
  deviceIndex: fc.nat(1),
  itemIndex: fc.nat(3),
  elapsedMs: fc.constantFrom(0, 1_000, 3_600_000),
});

const syncArbitrary: fc.Arbitrary<SyncStep> = fc.record({
  type: fc.constant('sync'),
  deviceIndex: fc.nat(1),
  requests: fc.array(
    fc.record({
      outcome: fc.constantFrom('ok', 'ok', 'ok', 'requestLost', 'responseLost'),
      editInFlight: fc.option(editArbitrary, { freq: 2 }),
    }),
    { maxLength: 12, size: 'max' },
  ),
});

const skewsArbitrary = fc.tuple(
  fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS }),
  fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS }),
);

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  skewsMs: skewsArbitrary,
  steps: fc.array(
    fc.oneof(
      { arbitrary: editArbitrary, weight: 2 },
      { arbitrary: syncArbitrary, weight: 1 },
    ),
    { maxLength: 30, size: 'max' },
  ),
});
