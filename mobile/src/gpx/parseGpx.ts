import { SaxesParser, type SaxesTagPlain } from 'saxes';

import {
  WEND_CREATOR,
  type GpxDocument,
  type GpxLine,
  type GpxPoint,
  type GpxWaypoint,
} from './gpxDocument';
import { GpxError } from './gpxError';
import { parseCoordinate, parseDecimal, parseTimeMs } from './gpxValues';
import type { ReportProgress } from './progress';

const CHUNK_LENGTH = 200_000;
/** GPX with extensions nests fewer than ten elements. */
const MAX_DEPTH = 32;

type Attributes = SaxesTagPlain['attributes'];

/** Builds a document from elements, each identified by its path below the root without prefixes. */
class DocumentBuilder {
  readonly document: GpxDocument = {
    isFromWend: false,
    name: '',
    waypoints: [],
    lines: [],
  };
  private line = createLine(true);
  private point: GpxPoint = { lat: 0, lon: 0, timeMs: null };
  private waypoint: GpxWaypoint = {
    ...this.point,
    name: '',
    description: '',
    type: '',
  };

  openElement(path: string, attributes: Attributes, lineNumber: number): void {
    switch (path) {
      case '':
        this.document.isFromWend = attributes.creator === WEND_CREATOR;
        break;
      case 'wpt':
        this.waypoint = {
          ...parseCoordinate(attributes, lineNumber),
          timeMs: null,
          name: '',
          description: '',
          type: '',
        };
        this.document.waypoints.push(this.waypoint);
        break;
      case 'trk':
      case 'rte':
        this.line = createLine(path === 'trk');
        this.document.lines.push(this.line);
        break;
      case 'trk/trkseg':
        this.line.segments.push([]);
        break;
      case 'trk/trkseg/trkpt':
      case 'trk/trkpt':
      case 'rte/rtept':
      // Garmin keeps the line between two route points here.
      case 'rte/rtept/extensions/RoutePointExtension/rpt':
        this.point = {
          ...parseCoordinate(attributes, lineNumber),
          timeMs: null,
        };
        this.line.segments[this.line.segments.length - 1].push(this.point);
        break;
      case 'trk/trkseg/trkpt/extensions/fix':
        this.point.speedMps = parseDecimal(attributes.speed);
        this.point.accuracyM = parseDecimal(attributes.accuracy);
        break;
      case 'trk/extensions/walk':
        this.line.walk = {
          mode: attributes.mode,
          startMs: parseTimeMs(attributes.start ?? '', lineNumber),
          endMs: parseTimeMs(attributes.end ?? '', lineNumber),
        };
        break;
      case 'trk/extensions/walk/note':
        this.line.notes.push({
          text: '',
          timeMs: parseTimeMs(attributes.time ?? '', lineNumber),
        });
        break;
    }
  }

  closeElement(path: string, text: string, lineNumber: number): void {
    switch (path) {
      case 'name':
      case 'metadata/name':
        this.document.name = text;
        break;
      case 'wpt/name':
        this.waypoint.name = text;
        break;
      case 'wpt/desc':
        this.waypoint.description = text;
        break;
      case 'wpt/type':
        this.waypoint.type = text;
        break;
      case 'wpt/time':
        this.waypoint.timeMs = parseTimeMs(text, lineNumber);
        break;
      case 'trk/name':
      case 'rte/name':
        this.line.name = text;
        break;
      case 'trk/desc':
        this.line.description = text;
        break;
      case 'trk/trkseg/trkpt/time':
      case 'trk/trkpt/time':
        this.point.timeMs = parseTimeMs(text, lineNumber);
        break;
      case 'trk/extensions/walk/note':
        this.line.notes[this.line.notes.length - 1].text = text;
        break;
    }
  }
}

function createLine(isTrack: boolean): GpxLine {
  return {
    isTrack,
    name: '',
    description: '',
    segments: [[]],
    walk: null,
    notes: [],
  };
}

function checkText(text: string): void {
  if (text === '') throw new GpxError('emptyFile', 'the file is empty');
  if (text.includes('<\0'))
    throw new GpxError('notUtf8', 'the file is UTF-16; expected UTF-8');
  if (!text.startsWith('<'))
    throw new GpxError('notGpx', 'the file is not XML');
}

/** The parser knows only XML's five entities, so it expands none that a file declares. */
function createParser(builder: DocumentBuilder): SaxesParser {
  const parser = new SaxesParser();
  const paths: string[] = [];
  let text = '';

  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY')) {
      throw new GpxError(
        'hasEntities',
        'the file declares XML entities',
        parser.line,
      );
    }
  });
  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    const parentPath = paths.at(-1);
    if (parentPath === undefined && localName !== 'gpx') {
      throw new GpxError(
        'notGpx',
        `the root element is <${name}>; expected <gpx>`,
      );
    }
    if (paths.length === MAX_DEPTH)
      parser.fail(`elements nest deeper than ${MAX_DEPTH}`);
    const path =
      parentPath === undefined
        ? ''
        : `${parentPath}${parentPath && '/'}${localName}`;
    paths.push(path);
    text = '';
    builder.openElement(path, attributes, parser.line);
  });
  parser.on('text', (part) => (text += part));
  parser.on('cdata', (part) => (text += part));
  parser.on('closetag', () =>
    builder.closeElement(paths.pop() ?? '', text, parser.line),
  );
  parser.on('error', ({ message }) => {
    throw new GpxError(
      'malformed',
      message.replace(/^\d+:\d+: /, ''),
      parser.line,
    );
  });
  return parser;
}

/** Reads GPX 1.0 or 1.1, and rejects with a `GpxError`. Empty segments and lines are left out. */
export async function parseGpx(
  fileText: string,
  reportProgress: ReportProgress,
): Promise<GpxDocument> {
  // This also removes a byte order mark.
  const text = fileText.trim();
  checkText(text);
  const builder = new DocumentBuilder();
  const parser = createParser(builder);
  for (let index = 0; index < text.length; index += CHUNK_LENGTH) {
    parser.write(text.slice(index, index + CHUNK_LENGTH));
    await reportProgress(index / text.length);
  }
  parser.close();

  const { document } = builder;
  // Decoding replaced bytes that are not UTF-8, which would damage names and notes.
  if (!document.isFromWend && text.includes('\uFFFD')) {
    throw new GpxError('notUtf8', 'the file has bytes that are not UTF-8');
  }
  const lines = document.lines
    .map((line) => ({
      ...line,
      segments: line.segments.filter((segment) => segment.length > 0),
    }))
    .filter((line) => line.segments.length > 0);
  if (lines.length === 0)
    throw new GpxError('noLines', 'the file has no track or route points');
  return { ...document, lines };
}
