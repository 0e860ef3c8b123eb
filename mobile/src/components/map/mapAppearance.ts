import type { Palette } from 'theme';

export const LINE_WIDTH = 6;
export const CASING_WIDTH = 10;
export const ARROW_SPACING = 90;
/** Dash and gap of the direct return line, in line widths. */
export const DIRECT_LINE_DASHES = [1, 1.5];
export const CAMERA_DURATION_MS = 500;

/** Above the sheet sit the OpenStreetMap credit, then the map vendor's logo, then any note. */
export const CREDIT_HEIGHT = 24;
export const LOGO_HEIGHT = 28;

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
