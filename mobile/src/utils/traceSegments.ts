/** Groups consecutive points by `segmentIndex`, which changes after each pause. */
export function splitIntoSegments<Point extends { segmentIndex: number }>(
  points: readonly Point[],
): Point[][] {
  const segments: Point[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || point.segmentIndex !== points[index - 1].segmentIndex) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  });
  return segments;
}
