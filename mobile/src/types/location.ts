import type { Coordinate } from './geo';

/** One position from the device. A value that it did not report is null. */
export interface LocationFix extends Coordinate {
  timestampMs: number;
  accuracyM: number | null;
  speedMps: number | null;
}

export interface LocationPermission {
  /** `undetermined` can be prompted for; `denied` can change only in system settings. */
  access: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  isPrecise: boolean;
}
