export type HapticPattern = 'selection' | 'turn' | 'success' | 'warning';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}
