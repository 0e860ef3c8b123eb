import { METRES_PER_DEGREE } from 'utils/geo';

const START_MS = Date.parse('2024-03-12T08:00:00Z');

interface PointOptions {
  tag?: string;
  count?: number;
  stepM?: number;
  firstIndex?: number;
  /** Null for points without times. */
  formatTime?: ((timeMs: number) => string) | null;
}

/** By default, 1 km northwards from (60, 25), with a point every 10 s and 12.5 m. */
export function buildGpxPoints({
  tag = 'trkpt',
  count = 81,
  stepM = 12.5,
  firstIndex = 0,
  formatTime = (timeMs) => new Date(timeMs).toISOString(),
}: PointOptions = {}): string {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    const time = formatTime
      ? `<time>${formatTime(START_MS + index * 10_000)}</time>`
      : '';
    return `<${tag} lat="${60 + (index * stepM) / METRES_PER_DEGREE}" lon="25">${time}</${tag}>`;
  }).join('\n');
}

export function buildGpxFile(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="Other">\n${content}\n</gpx>`;
}

export function buildTrackFile(name: string, options?: PointOptions): string {
  return buildGpxFile(
    `<trk><name>${name}</name><trkseg>${buildGpxPoints(options)}</trkseg></trk>`,
  );
}
