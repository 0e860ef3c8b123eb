import { drawCircle, drawShape, type Markup, type Point } from './svg';

const SAMPLES_PER_SEGMENT = 40;
const DOT_SPACING_RADII = 4.6;
/** A path that lies on the ground looks wider than it is deep. */
const FORESHORTENING = 0.42;

function interpolateLinearly(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}

/** Samples the Catmull-Rom spline through `points`. */
function sampleSpline(points: Point[]): Point[] {
  return points.slice(0, -1).flatMap((start, index) => {
    const before = points[Math.max(index - 1, 0)];
    const end = points[index + 1];
    const after = points[Math.min(index + 2, points.length - 1)];
    return Array.from({ length: SAMPLES_PER_SEGMENT }, (_, step): Point => {
      const t = step / SAMPLES_PER_SEGMENT;
      const evaluateAxis = (axis: 0 | 1): number =>
        (before[axis] * (-t + 2 * t ** 2 - t ** 3) +
          start[axis] * (2 - 5 * t ** 2 + 3 * t ** 3) +
          end[axis] * (t + 4 * t ** 2 - 3 * t ** 3) +
          after[axis] * (t ** 3 - t ** 2)) /
        2;
      return [evaluateAxis(0), evaluateAxis(1)];
    });
  });
}

/** A dotted line through `points`, whose dots shrink with distance. */
export function drawDottedTrail(
  points: Point[],
  nearRadius: number,
  farRadius: number,
  colour: string,
): Markup {
  const samples = sampleSpline(points);
  const dots: Markup[] = [];
  let distanceToNextDot = 0;
  samples.forEach(([x, y], index) => {
    const [previousX, previousY] = samples[Math.max(index - 1, 0)];
    distanceToNextDot -= Math.hypot(x - previousX, y - previousY);
    if (distanceToNextDot <= 0) {
      const radius = interpolateLinearly(
        nearRadius,
        farRadius,
        index / samples.length,
      );
      dots.push(drawCircle([x, y], radius, colour));
      distanceToNextDot += radius * DOT_SPACING_RADII;
    }
  });
  return dots.join('');
}

/** A band through `points` that narrows from `nearWidth` to a point. */
export function drawRibbon(
  points: Point[],
  nearWidth: number,
  colour: string,
): Markup {
  const samples = sampleSpline(points);
  const traceEdge = (side: 1 | -1): string[] =>
    samples.slice(0, -1).map(([x, y], index) => {
      const [nextX, nextY] = samples[index + 1];
      const angle = Math.atan2((nextY - y) / FORESHORTENING, nextX - x);
      const offset =
        (side * nearWidth * (1 - index / samples.length) ** 1.2) / 2;
      const edgeX = x - Math.sin(angle) * offset;
      const edgeY = y + Math.cos(angle) * offset * FORESHORTENING;
      return `${edgeX.toFixed(1)} ${edgeY.toFixed(1)}`;
    });
  const outline = [...traceEdge(1), ...traceEdge(-1).reverse()];
  return drawShape(`M${outline.join('L')}Z`, colour);
}
