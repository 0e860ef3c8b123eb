/** Degrees clockwise from north, from 0 to 360. Null while the reading is unreliable. */
export type HeadingListener = (headingDegrees: number | null) => void;

export interface Compass {
  /**
   * Needs the location permission. A phone without a compass reports nothing.
   * The sensor runs only while a listener is subscribed.
   */
  onHeading(listener: HeadingListener): () => void;
}
