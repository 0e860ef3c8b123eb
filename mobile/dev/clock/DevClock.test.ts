import { DevClock } from './DevClock';

function createStorage() {
  const values = new Map<string, string>();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => values.set(key, value),
  };
}

beforeEach(() => jest.useFakeTimers({ now: 1000 }));
afterEach(() => jest.useRealTimers());

it('adds each advance to the real time', () => {
  const clock = new DevClock(createStorage());

  clock.advance(20);
  clock.advance(300);

  expect(clock.getNowMs()).toBe(1320);
});

it('keeps its offset after a relaunch', () => {
  const storage = createStorage();
  new DevClock(storage).advance(500);

  expect(new DevClock(storage).getNowMs()).toBe(1500);
});
