import { buildGpxFileName } from './gpxFileName';

it.each([
  ['Park and pond loop', 'Wend-Park-and-pond-loop.gpx'],
  ['../../a\\b: "c"?*%20', 'Wend-a-b-c-20.gpx'],
  ['To\u0308o\u0308lö 公園', 'Wend-Töölö-公園.gpx'],
  ['🦆🦆', 'Wend.gpx'],
  ['walk\u202Eexe.\u0000', 'Wend-walk-exe.gpx'],
])('names the file of %j %s', (title, expected) => {
  expect(buildGpxFileName(title)).toBe(expected);
});

it('stays below 255 bytes', () => {
  expect(Buffer.byteLength(buildGpxFileName('𠮷'.repeat(500)))).toBeLessThan(
    255,
  );
});
