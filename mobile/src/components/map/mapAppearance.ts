export const CAMERA_DURATION_MS = 500;

/** The row of the OpenStreetMap credit, directly above the sheet. Mapbox's logo sits above it. */
export const CREDIT_HEIGHT = 24;

/** The top inset, below the top of a row of floating buttons, that keeps fitted markers clear of them. */
export const FLOATING_BUTTON_INSET = 32;
