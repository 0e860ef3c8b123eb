import type { Compass, HeadingListener } from 'services/compass/compass';
import { normaliseDegrees } from 'utils/angles';

/** Has no reading until `setHeading` is called. */
export class FakeCompass implements Compass {
  headingDegrees: number | null = null;
  private readonly listeners = new Set<HeadingListener>();

  setHeading(degrees: number | null): void {
    this.headingDegrees = degrees === null ? null : normaliseDegrees(degrees);
    this.listeners.forEach((listener) => listener(this.headingDegrees));
  }

  onHeading(listener: HeadingListener): () => void {
    this.listeners.add(listener);
    listener(this.headingDegrees);
    return () => this.listeners.delete(listener);
  }
}
