import type { Palette } from 'theme';

export const LINE_WIDTH = 6;
export const CASING_WIDTH = 10;
export const ARROW_SPACING = 90;
/** Dash and gap of the direct return line, in line widths. */
export const DIRECT_LINE_DASHES = [1, 1.5];
export const CAMERA_DURATION_MS = 500;

/** The top inset, below the top of a row of floating buttons, that keeps fitted markers clear of them. */
export const FLOATING_BUTTON_INSET = 32;

/** The row of the OpenStreetMap credit, directly above the sheet. Mapbox's logo sits above it. */
export const CREDIT_HEIGHT = 24;

interface LineColours {
  casing: string;
  planned: string;
  trace: string;
  returnPath: string;
}

export function getLineColours(palette: Palette): LineColours {
  return {
    casing: palette.isDark ? palette.page : palette.card,
    planned: palette.plannedLine,
    trace: palette.trace,
    returnPath: palette.action,
  };
}

/** Widths at zoom level 15. */
export const WAY_WIDTHS = {
  path: 1.1,
  minorRoad: 2.5,
  middleRoad: 4.5,
  majorRoad: 7,
  waterway: 4,
};

type ZoomInterpolation = [
  'interpolate',
  ['exponential', number],
  ['zoom'],
  number,
  number,
  ...number[],
];

/** A style expression that scales one of `WAY_WIDTHS` with the zoom level. */
export function buildWayWidth(width: number): ZoomInterpolation {
  return [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    12,
    width * 0.3,
    15,
    width,
    18,
    width * 3,
  ];
}
