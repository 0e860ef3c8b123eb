import type { Route } from 'types/domain';
import type { Coordinate } from 'types/geo';
import type { RecordingWithPoints } from 'types/library';
import { convertToCoordinate } from 'utils/geo';
import { splitIntoSegments } from 'utils/traceSegments';
import { normaliseParagraphs } from 'utils/userText';
import { WEND_CREATOR, WEND_NAMESPACE } from './gpxDocument';

const COORDINATE_DECIMALS = 7;
const XML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
};

const OPENSTREETMAP_COPYRIGHT =
  '<copyright author="OpenStreetMap contributors"><license>https://www.openstreetmap.org/copyright</license></copyright>';

export type GpxRecording = Pick<
  RecordingWithPoints,
  'mode' | 'startedAt' | 'endedAt' | 'points' | 'notes'
>;

function buildTextElement(tag: string, text: string, attributes = ''): string {
  const content = normaliseParagraphs(text).replace(
    /[&<>]/g,
    (character) => XML_ENTITIES[character],
  );
  return `<${tag}${attributes}>${content}</${tag}>`;
}

function buildPointElement(
  tag: 'wpt' | 'trkpt',
  { lat, lon }: Coordinate,
  children: string[] = [],
): string {
  // GPX takes decimals without an exponent, and a longitude below 180.
  const roundedLon = Number(lon.toFixed(COORDINATE_DECIMALS));
  const [latText, lonText] = [lat, roundedLon === 180 ? -180 : roundedLon].map(
    (degrees) => degrees.toFixed(COORDINATE_DECIMALS),
  );
  return `<${tag} lat="${latText}" lon="${lonText}">${children.join('')}</${tag}>`;
}

/** The GPX schema fixes the order of the children of every element. */
function buildDocument(content: {
  name: string;
  metadata: string[];
  waypoints: string[];
  description?: string;
  extension?: string;
  segments: string[][];
}): string {
  const nameElement = buildTextElement('name', content.name);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="${WEND_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1" xmlns:wend="${WEND_NAMESPACE}">`,
    `<metadata>${nameElement}${content.metadata.join('')}</metadata>`,
    ...content.waypoints,
    '<trk>',
    nameElement,
    ...(content.description
      ? [buildTextElement('desc', content.description)]
      : []),
    '<type>walking</type>',
    ...(content.extension
      ? [`<extensions>${content.extension}</extensions>`]
      : []),
    ...content.segments.map(
      (points) => `<trkseg>\n${points.join('\n')}\n</trkseg>`,
    ),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

/** Writes the line as a track, since devices re-route between the points of an `rte`. */
export function buildRouteGpx(route: Route): string {
  return buildDocument({
    name: route.name,
    metadata: [
      OPENSTREETMAP_COPYRIGHT,
      buildTextElement('time', route.createdAt),
    ],
    waypoints: route.waypoints
      .filter((waypoint) => waypoint.category !== 'neutral')
      .map((waypoint) =>
        buildPointElement('wpt', waypoint, [
          buildTextElement('name', waypoint.name),
          buildTextElement('type', waypoint.category),
        ]),
      ),
    segments: [
      route.geometry.map((point) =>
        buildPointElement('trkpt', convertToCoordinate(point)),
      ),
    ],
  });
}

/**
 * A note with a position becomes a waypoint; the others form the track's description.
 * Wend's extension has what an import needs to restore the recording exactly.
 */
export function buildRecordingGpx(
  recording: GpxRecording,
  name: string,
): string {
  const waypoints: string[] = [];
  const descriptions: string[] = [];
  const noteElements: string[] = [];
  for (const { text, lat, lon, createdAt, deletedAt } of recording.notes) {
    if (deletedAt !== null) continue;
    if (lat === null || lon === null) {
      descriptions.push(text);
      noteElements.push(
        buildTextElement('wend:note', text, ` time="${createdAt}"`),
      );
    } else {
      waypoints.push(
        buildPointElement('wpt', { lat, lon }, [
          buildTextElement('time', createdAt),
          buildTextElement('name', text),
          buildTextElement('type', 'note'),
        ]),
      );
    }
  }
  return buildDocument({
    name,
    metadata: [buildTextElement('time', recording.startedAt)],
    waypoints,
    description: descriptions.join('\n\n'),
    extension: `<wend:walk mode="${recording.mode}" start="${recording.startedAt}" end="${recording.endedAt ?? ''}">${noteElements.join('')}</wend:walk>`,
    segments: splitIntoSegments(recording.points).map((points) =>
      points.map((point) =>
        buildPointElement('trkpt', point, [
          buildTextElement('time', point.t),
          `<extensions><wend:fix speed="${point.speed}" accuracy="${point.accuracyM ?? ''}"/></extensions>`,
        ]),
      ),
    ),
  });
}
