import * as Location from 'expo-location';

import { deviceCompass } from './deviceCompass';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));

const watchHeading = jest.mocked(Location.watchHeadingAsync);
const removeWatch = jest.fn();

function flushTasks() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(async () => {
  await flushTasks();
  jest.clearAllMocks();
  watchHeading.mockResolvedValue({ remove: removeWatch });
});

it.each([
  ['the true heading', 100, 3, 100],
  ['the magnetic heading without a true one', -1, 3, 90],
  ['a negative true heading as a direction west of north', -8, 2, 352],
  ['null for an uncalibrated compass', 100, 0, null],
])('reports %s', async (_, trueHeading, accuracy, expectedDegrees) => {
  const listener = jest.fn();
  const unsubscribe = deviceCompass.onHeading(listener);
  await flushTasks();
  watchHeading.mock.lastCall![0]({ trueHeading, magHeading: 90, accuracy });
  unsubscribe();
  expect(listener.mock.calls).toEqual([[expectedDegrees]]);
});

it('shares one watch until the last listener leaves', async () => {
  const unsubscribeFirst = deviceCompass.onHeading(jest.fn());
  const unsubscribeSecond = deviceCompass.onHeading(jest.fn());
  unsubscribeFirst();
  await flushTasks();
  expect(removeWatch).not.toHaveBeenCalled();
  unsubscribeSecond();
  await flushTasks();
  expect(watchHeading).toHaveBeenCalledTimes(1);
  expect(removeWatch).toHaveBeenCalledTimes(1);
});

it('watches again after a rejection', async () => {
  watchHeading.mockRejectedValueOnce(new Error('No permission'));
  const unsubscribeFirst = deviceCompass.onHeading(jest.fn());
  await flushTasks();
  unsubscribeFirst();
  const unsubscribeSecond = deviceCompass.onHeading(jest.fn());
  await flushTasks();
  unsubscribeSecond();
  expect(watchHeading).toHaveBeenCalledTimes(2);
});
