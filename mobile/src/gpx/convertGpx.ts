import { v5 as createNameUuid } from 'uuid';

import { CATEGORIES } from 'constants/categories';
import { MAX_FAVOURITE_NAME_LENGTH, MAX_NOTE_LENGTH } from 'constants/limits';
import { toRecordingPoint } from 'tracking/recordingPoints';
import type { Note, Route, Waypoint } from 'types/domain';
import type { Geometry } from 'types/geo';
import type { RecordingWithPoints } from 'types/library';
import { computeDistanceM, convertToLatLon } from 'utils/geo';
import { buildTraceLine, createRouteFromLine } from 'utils/routeFromTrace';
import {
  normaliseLine,
  normaliseParagraphs,
  truncateCharacters,
} from 'utils/userText';
import type { GpxDocument, GpxLine, GpxWaypoint } from './gpxDocument';
import { GpxError, MAX_GPX_POINT_COUNT, MAX_GPX_ROUTE_KM } from './gpxError';
import {
  isRecordedTrack,
  measureTrack,
  type MeasuredTrack,
} from './measureTrack';
import type { ReportProgress } from './progress';

const MIN_WALK_LENGTH_M = 20;
const MAX_NOTE_COUNT = 1_000;
const MAX_ROUTE_PLACE_COUNT = 5;
/** A waypoint that is farther than this from a track belongs to something else. */
const MAX_NOTE_OFFSET_M = 200;
const MAX_COMPARED_POINT_COUNT = 2_000;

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

/** Leaves out a route that only repeats one of the file's tracks, as planners write both. */
export function listImportableLines({ lines }: GpxDocument): GpxLine[] {
  const tracks = lines.filter((line) => line.isTrack);
  return lines.filter(
    (line) =>
      line.isTrack ||
      !tracks.some((track) => lines.length === 2 || track.name === line.name),
  );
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

function listNoteContents(
  line: GpxLine,
  document: GpxDocument,
  { points }: MeasuredTrack,
): (Pick<Note, 'text' | 'lat' | 'lon'> & { timeMs: number | null })[] {
  const stride = Math.ceil(points.length / MAX_COMPARED_POINT_COUNT);
  const samples = points.filter((_point, index) => index % stride === 0);
  const isOnTrack = (waypoint: GpxWaypoint): boolean =>
    document.isFromWend ||
    samples.some(
      (point) => computeDistanceM(point, waypoint) <= MAX_NOTE_OFFSET_M,
    );
  // Version 1.0 of Wend has no extension, and separates these notes by a blank line.
  const descriptions = document.isFromWend
    ? line.description.split('\n\n')
    : [line.description];
  const unplacedNotes = line.walk
    ? line.notes
    : descriptions.map((text) => ({ text, timeMs: null }));

  return [
    ...document.waypoints
      .slice(0, MAX_NOTE_COUNT)
      .filter(isOnTrack)
      .map(({ name, description, lat, lon, timeMs }) => ({
        text: [...new Set([name, description])].join('\n'),
        lat,
        lon,
        timeMs,
      })),
    ...unplacedNotes.map((note) => ({ ...note, lat: null, lon: null })),
  ];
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
    name: getLineName(line, document) || context.defaultRouteName,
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
