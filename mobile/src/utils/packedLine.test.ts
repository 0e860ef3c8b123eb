import { packLine, unpackLine } from './packedLine';

it('stores each point relative to the previous one', () => {
  expect(
    packLine([
      [60.1, -24.9],
      [60.10002, -24.90003],
    ]),
  ).toEqual([6_010_000, -2_490_000, 2, -3]);
});

it('unpacks a line to five decimals', () => {
  expect(
    unpackLine(
      packLine([
        [60.123456, 24.9],
        [-33.5, -70.654321],
      ]),
    ),
  ).toEqual([
    [60.12346, 24.9],
    [-33.5, -70.65432],
  ]);
});
