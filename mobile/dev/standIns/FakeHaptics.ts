import type { HapticPattern, Haptics } from 'services/haptics/haptics';

export class FakeHaptics implements Haptics {
  readonly playedPatterns: HapticPattern[] = [];

  playPattern(pattern: HapticPattern): void {
    this.playedPatterns.push(pattern);
  }
}
