import fc from 'fast-check';

import { computeViewport, projectToScreen } from './mapViewport';

const SIZE = { width: 390, height: 844 };
const INSETS = { top: 100, bottom: 380 };
const HELSINKI = { lat: 60.17, lon: 24.94 };

describe('computeViewport', () => {
  it('leaves a free camera to the user', () => {
    expect(computeViewport({ mode: 'free' }, INSETS, SIZE)).toBeNull();
  });

  it('centres a coordinate between the insets', () => {
    const viewport = computeViewport(
      { mode: 'centre', centre: HELSINKI, zoom: 15 },
      INSETS,
      SIZE,
    )!;

    const { x, y } = projectToScreen(HELSINKI, viewport, SIZE);

    expect([Math.round(x), Math.round(y)]).toEqual([195, 282]);
  });

  it('fits any bounds into the uncovered area', () => {
    const degrees = (min: number, max: number) =>
      fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(
        degrees(-70, 70),
        degrees(-170, 170),
        degrees(0, 0.3),
        degrees(0, 0.3),
        (south, west, latSpan, lonSpan) => {
          const bounds = {
            south,
            west,
            north: south + latSpan,
            east: west + lonSpan,
          };
          const viewport = computeViewport(
            { mode: 'fit', bounds },
            INSETS,
            SIZE,
          )!;

          const topLeft = projectToScreen(
            { lat: bounds.north, lon: west },
            viewport,
            SIZE,
          );
          const bottomRight = projectToScreen(
            { lat: south, lon: bounds.east },
            viewport,
            SIZE,
          );

          expect(topLeft.x).toBeGreaterThan(0);
          expect(topLeft.y).toBeGreaterThan(INSETS.top);
          expect(bottomRight.x).toBeLessThan(SIZE.width);
          expect(bottomRight.y).toBeLessThan(SIZE.height - INSETS.bottom);
        },
      ),
      { seed: 1 },
    );
  });

  it('limits the zoom for bounds of a single point', () => {
    const bounds = { south: 60, north: 60, west: 25, east: 25 };

    expect(computeViewport({ mode: 'fit', bounds }, INSETS, SIZE)?.zoom).toBe(
      17,
    );
  });

  it('keeps a street-level zoom when the insets cover the whole map', () => {
    const bounds = { south: 60.16, north: 60.17, west: 24.93, east: 24.95 };

    const viewport = computeViewport(
      { mode: 'fit', bounds },
      { top: 400, bottom: 600 },
      SIZE,
    );

    expect(viewport?.zoom).toBeGreaterThan(10);
  });
});

describe('projectToScreen', () => {
  it('spans 512 points for the whole world at zoom level 0', () => {
    const point = projectToScreen(
      { lat: 0, lon: 180 },
      { lat: 0, lon: 0, zoom: 0, bearing: 0 },
      SIZE,
    );

    expect(point).toEqual({ x: 195 + 256, y: 422 });
  });
});

describe('a rotated camera', () => {
  const size = { width: 390, height: 844 };
  const centre = { lat: 60.17, lon: 24.94 };
  const viewport = computeViewport(
    { mode: 'centre', centre, zoom: 16, bearing: 90 },
    { top: 100, bottom: 300 },
    size,
  )!;

  it('keeps its subject in the middle of the uncovered area', () => {
    const point = projectToScreen(centre, viewport, size);

    expect([Math.round(point.x), Math.round(point.y)]).toEqual([195, 322]);
  });

  it('shows its bearing as up', () => {
    const pointToEast = projectToScreen(
      { ...centre, lon: 24.941 },
      viewport,
      size,
    );

    expect(pointToEast.x).toBeCloseTo(195);
    expect(pointToEast.y).toBeLessThan(322);
  });
});
