import { parseTraceFile } from './parseTraceFile';

const HEADER = 'elapsed_s,lat,lon,accuracy_m,speed_mps';
const EXPECTED_FIX = {
  timestampMs: 1500,
  lat: 60.1,
  lon: 24.9,
  accuracyM: null,
  speedMps: null,
};

it('reads an empty accuracy or speed as not reported', () => {
  expect(parseTraceFile(`${HEADER}\n1.5,60.1,24.9,,\n`)).toEqual([
    EXPECTED_FIX,
  ]);
});

it('reads a file as a spreadsheet saves it', () => {
  const text =
    '\uFEFF"LAT", Lon ,elapsed_s,accuracy_m,speed_mps\r\n"60.1", 24.9,1.5,,\r\n\r\n';
  expect(parseTraceFile(text)).toEqual([EXPECTED_FIX]);
});

it.each([
  ['tabs', `${HEADER}\n1.5,60.1,24.9,,`.replaceAll(',', '\t')],
  ['semicolons', `${HEADER}\n1.5,60.1,24.9,,`.replaceAll(',', ';')],
  ['decimal commas', `${HEADER.replaceAll(',', ';')}\n1,5;60,1;24,9;;`],
  ['a title', `Sunday walk,,,,\n\n${HEADER}\n1.5,60.1,24.9,,`],
  ['rows of empty cells', `${HEADER}\n,,,,\n1.5,60.1,24.9,,\n,,,,`],
])('reads a file with %s', (_, text) => {
  expect(parseTraceFile(text)).toEqual([EXPECTED_FIX]);
});

it.each([
  ['', 'line 1: the header lacks elapsed_s, lat'],
  [HEADER, 'no fixes'],
  [`${HEADER}\n0,60,24`, 'line 2: expected 5 cells, found 3'],
  [
    `${HEADER}\n0,60,24,,\n1,north,24,,`,
    'line 3: lat must be a number from -90 to 90, found "north"',
  ],
  [`${HEADER}\n0,60,240,,`, 'line 2: lon must be a number from -180 to 180'],
  [`${HEADER}\n,60,24,,`, 'line 2: elapsed_s must be a number'],
])('names the fault in %j', (text, expectedMessage) => {
  expect(() => parseTraceFile(text)).toThrow(expectedMessage);
});
