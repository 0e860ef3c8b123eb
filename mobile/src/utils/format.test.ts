import {
  formatDistance,
  formatDuration,
  formatDurationText,
  formatPace,
  formatShortDistance,
  formatSpeed,
  formatStopwatch,
  joinQuantity,
} from './format';

it.each([
  ['5.0 km', formatDistance(5, 'km')],
  ['3.1 mi', formatDistance(5, 'mi')],
  ['33 m', formatDistance(0.033, 'km')],
  ['108 ft', formatDistance(0.033, 'mi')],
  ['0.03 km', formatDistance(0.033, 'km', 2)],
  ['0.0 km', formatDistance(0, 'km')],
  ['24 s', formatDuration(0.4)],
  ['230 m', formatShortDistance(228, 'km')],
  ['1.0 km', formatShortDistance(997, 'km')],
  ['330 ft', formatShortDistance(100, 'mi')],
  ['3.0 mph', formatSpeed(4.8, 'mi')],
  ['13:00 /km', formatPace(779.6, 'km')],
  ['20:07 /mi', formatPace(750, 'mi')],
  ['–:–– /km', formatPace(Infinity, 'km')],
  ['–:–– /km', formatPace(NaN, 'km')],
  ['38 min', formatDuration(37.5)],
  ['1:00 h', formatDuration(59.7)],
])('formats %s', (expectedText, quantity) => {
  expect(joinQuantity(quantity)).toBe(expectedText);
});

it.each([
  [2048, '34:08'],
  [3725, '1:02:05'],
])('shows %d seconds on a stopwatch as %s', (seconds, expectedText) => {
  expect(formatStopwatch(seconds)).toBe(expectedText);
});

it.each([
  [38, '38 min'],
  [62.5, '1 h 3 min'],
  [120, '2 h'],
])('words %d minutes as %s', (minutes, expectedText) => {
  expect(formatDurationText(minutes)).toBe(expectedText);
});
