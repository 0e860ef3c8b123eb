import { createSignedInStore } from 'test/createTestStore';
import type { LocationFix } from 'types/location';
import { selectIsLocating, selectPosition } from './locationSlice';
import { locateDevice } from './locationThunks';

const POSITION = { lat: 60.18, lon: 24.95 };

/** Starts a reading an hour after the previous one, and lets it time out. */
async function timeOutReading() {
  const { store, services } = await createSignedInStore();
  await store.dispatch(locateDevice());
  services.clock.nowMs += 3_600_000;
  let resolveReading!: (fix: LocationFix) => void;
  services.locationProvider.getCurrentFix.mockReturnValue(
    new Promise((resolve) => {
      resolveReading = resolve;
    }),
  );
  jest.useFakeTimers();
  const result = store.dispatch(locateDevice());
  await jest.advanceTimersByTimeAsync(10_000);
  return { store, isLocated: await result, resolveReading };
}

afterEach(() => jest.useRealTimers());

it('ends a reading without a position after 10 s', async () => {
  const { store, isLocated } = await timeOutReading();

  expect(isLocated).toBe(false);
  expect(selectIsLocating(store.getState())).toBe(false);
  expect(selectPosition(store.getState())).toBeNull();
});

it('stores a position that arrives after the timeout', async () => {
  const { store, resolveReading } = await timeOutReading();

  resolveReading({ ...POSITION, timestampMs: 0, accuracyM: 5, speedMps: 0 });
  await jest.advanceTimersByTimeAsync(0);

  expect(selectPosition(store.getState())).toEqual(POSITION);
});
