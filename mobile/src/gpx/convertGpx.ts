import { v5 as createNameUuid } from 'uuid';

import { CATEGORIES } from 'constants/categories';
import { MAX_FAVOURITE_NAME_LENGTH, MAX_NOTE_LENGTH } from 'constants/limits';
import { toRecordingPoint } from 'tracking/recordingPoints';
import type { Note, Route, Waypoint } from 'types/domain';
import type { Geometry } from 'types/geo';
import type { RecordingWithPoints } from 'types/library';
import { convertToLatLon } from 'utils/geo';
import { buildTraceLine, createRouteFromLine } from 'utils/routeFromTrace';
import {
  normaliseLine,
  normaliseParagraphs,
  truncateCharacters,
} from 'utils/userText';
import type { GpxDocument, GpxLine } from './gpxDocument';
import { GpxError, MAX_GPX_POINT_COUNT, MAX_GPX_ROUTE_KM } from './gpxError';
import {
  isRecordedTrack,
  measureTrack,
  type MeasuredTrack,
} from './measureTrack';
import type { ReportProgress } from './progress';
import { listNoteContents, MAX_NOTE_COUNT } from './trackNotes';

const MIN_WALK_LENGTH_M = 20;
const MAX_ROUTE_PLACE_COUNT = 5;

/** `leftOutM` is the length of the rides, gaps or separate parts that the result lacks. */
export type GpxContent = { leftOutM: number } & (
  | { type: 'recording'; recording: RecordingWithPoints }
  | { type: 'route'; route: Route }
);

export interface ConversionContext {
  userId: string;
  nowMs: number;
  /** For a route whose file gives no name. */
  defaultRouteName: string;
  generateId: () => string;
  computeSha256: (text: string) => Promise<string>;
}

export function getLineName(line: GpxLine, document: GpxDocument): string {
  return truncateCharacters(
    normaliseLine(line.name) || normaliseLine(document.name),
    MAX_FAVOURITE_NAME_LENGTH,
  );
}

/** Returns a recording for a track with times, and a route otherwise. Rejects with a `GpxError`. */
export async function convertLine(
  line: GpxLine,
  document: GpxDocument,
  context: ConversionContext,
  reportProgress: ReportProgress,
): Promise<GpxContent> {
  const pointCount = line.segments.flat().length;
  if (pointCount > MAX_GPX_POINT_COUNT) {
    throw new GpxError(
      'tooManyPoints',
      `the line has ${pointCount} points; the limit is ${MAX_GPX_POINT_COUNT}`,
    );
  }
  return isRecordedTrack(line, document)
    ? convertToRecording(
        line,
        document,
        context,
        await measureTrack(line, document, reportProgress),
      )
    : convertToRoute(line, document, context);
}

function convertToRecording(
  line: GpxLine,
  document: GpxDocument,
  context: ConversionContext,
  track: MeasuredTrack,
): GpxContent {
  if (track.distanceM < MIN_WALK_LENGTH_M && !document.isFromWend) {
    const hasRide = track.exclusions.some(({ type }) => type === 'ride');
    throw new GpxError(
      hasRide ? 'onlyRide' : 'tooShort',
      `the track has ${Math.round(track.distanceM)} m of walking`,
    );
  }
  const id = context.generateId();
  const updatedAt = new Date(context.nowMs).toISOString();
  const notes = listNoteContents(line, document, track)
    .map((note) => ({
      ...note,
      text: truncateCharacters(normaliseParagraphs(note.text), MAX_NOTE_LENGTH),
    }))
    .filter(({ text }) => text !== '')
    .map(({ timeMs, ...note }): Note => ({
      ...note,
      id: context.generateId(),
      recordingId: id,
      createdAt: new Date(timeMs ?? track.startMs).toISOString(),
      updatedAt,
      deletedAt: null,
    }));
  return {
    type: 'recording',
    leftOutM: track.exclusions.reduce(
      (sumM, { distanceM }) => sumM + distanceM,
      0,
    ),
    recording: {
      id,
      name: getLineName(line, document) || null,
      routeId: null,
      mode: line.walk?.mode === 'auto' ? 'auto' : 'manual',
      startedAt: new Date(track.startMs).toISOString(),
      endedAt: new Date(track.endMs).toISOString(),
      updatedAt,
      distanceKm: Math.round(track.distanceM) / 1000,
      movingSeconds: Math.round(track.movingMs / 1000),
      points: track.points.map(toRecordingPoint),
      notes: notes.slice(0, MAX_NOTE_COUNT),
    },
  };
}

async function convertToRoute(
  line: GpxLine,
  document: GpxDocument,
  context: ConversionContext,
): Promise<GpxContent> {
  const { geometry, droppedLengthM } = document.isFromWend
    ? { geometry: line.segments.flat().map(convertToLatLon), droppedLengthM: 0 }
    : buildTraceLine(
        line.segments.flatMap((points, segmentIndex) =>
          points.map((point) => ({ ...point, segmentIndex })),
        ),
      );
  const route = await createRouteFromLine({
    id: createRouteId(context.userId, geometry),
    userId: context.userId,
    name:
      getLineName(line, document) ||
      truncateCharacters(context.defaultRouteName, MAX_FAVOURITE_NAME_LENGTH),
    seed: 'import',
    createdAt: new Date(context.nowMs).toISOString(),
    geometry,
    computeSha256: context.computeSha256,
  });
  if (!route)
    throw new GpxError('tooShort', 'the line is too short for a route');
  if (route.actualKm > MAX_GPX_ROUTE_KM) {
    throw new GpxError(
      'tooLong',
      `the route is ${route.actualKm} km; the limit is ${MAX_GPX_ROUTE_KM}`,
    );
  }
  const places = document.isFromWend ? listPlaces(document) : [];
  return {
    type: 'route',
    leftOutM: droppedLengthM,
    route: places.length > 0 ? { ...route, waypoints: places } : route,
  };
}

/** The same line gives the same ID, so that a second import finds the first, also once it has directions. */
function createRouteId(userId: string, geometry: Geometry): string {
  return createNameUuid(`${userId} ${geometry.join(' ')}`, createNameUuid.URL);
}

function listPlaces({ waypoints }: GpxDocument): Waypoint[] {
  return waypoints
    .flatMap(({ name, type, lat, lon }) => {
      const category = CATEGORIES.find((candidate) => candidate === type);
      const placeName = truncateCharacters(
        normaliseLine(name),
        MAX_NOTE_LENGTH,
      );
      return category ? [{ name: placeName, category, lat, lon }] : [];
    })
    .slice(0, MAX_ROUTE_PLACE_COUNT);
}
