import { randomUUID } from 'node:crypto';

import { buildRoute } from 'test/factories';
import {
  buildGpxFile,
  buildGpxPoints,
  buildTrackFile,
} from 'test/gpxFactories';
import { buildNote, buildPoints, buildRecording } from 'test/libraryFactories';
import { buildRecordingGpx, buildRouteGpx } from './buildGpx';
import { convertLine } from './convertGpx';
import { listImportableLines } from './importableLines';
import { parseGpx } from './parseGpx';

const CONTEXT = {
  userId: 'user-1',
  nowMs: Date.parse('2026-06-01T09:00:00Z'),
  defaultRouteName: 'Imported route',
  generateId: randomUUID,
  computeSha256: async () => 'signature',
};

async function convertFile(text: string) {
  const document = await parseGpx(text, jest.fn());
  return Promise.all(
    listImportableLines(document).map((line) =>
      convertLine(line, document, CONTEXT, jest.fn()),
    ),
  );
}

async function convertToRecording(text: string) {
  return (await convertFile(text))[0].recording;
}

describe('a track with times', () => {
  it('becomes a recording with its name, start and distance', async () => {
    expect(
      await convertToRecording(buildTrackFile('Caf&#233; &amp; park')),
    ).toMatchObject({
      name: 'Café & park',
      startedAt: '2024-03-12T08:00:00.000Z',
      distanceKm: expect.closeTo(1, 1),
    });
  });

  it.each([
    ['a byte order mark and a blank first line', (text) => `\uFEFF\r\n${text}`],
    ['GPX 1.0', (text) => text.replace('version="1.1"', 'version="1.0"')],
    ['prefixed elements', (text) => text.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['times without a zone', (text) => text.replaceAll('.000Z', '')],
    [
      'times with an offset',
      (text) => text.replaceAll('T08:', 'T10:').replaceAll('.000Z', '+0200'),
    ],
    [
      'extensions with a time of their own',
      (text) =>
        text.replaceAll(
          '</trkpt>',
          '<extensions><x:time>7</x:time></extensions></trkpt>',
        ),
    ],
  ])('is measured alike with %s', async (_description, changeText) => {
    const text = buildTrackFile('Walk');
    const { startedAt, distanceKm } = await convertToRecording(text);

    expect(await convertToRecording(changeText(text))).toMatchObject({
      startedAt,
      distanceKm,
    });
  });

  it('adds no distance between two segments', async () => {
    const segments = [0, 120].map(
      (firstIndex) => `<trkseg>${buildGpxPoints({ firstIndex })}</trkseg>`,
    );

    const recording = await convertToRecording(
      buildGpxFile(`<trk>${segments.join('')}</trk>`),
    );

    expect(recording.distanceKm).toBeCloseTo(2, 1);
  });

  it('takes a waypoint on the track as a note', async () => {
    const waypoints =
      '<wpt lat="60.001" lon="25"><name><![CDATA[Bench <3]]></name></wpt><wpt lat="61" lon="25"><name>Elsewhere</name></wpt>';

    const { notes } = await convertToRecording(
      buildTrackFile('Walk').replace('<trk>', `${waypoints}<trk>`),
    );

    expect(notes).toMatchObject([{ text: 'Bench <3', lat: 60.001 }]);
  });

  it.each([
    ['no time', ''],
    ['a time before the walk', '<time>2020-01-01T00:00:00Z</time>'],
  ])(
    'dates a waypoint with %s to when the walk passed it',
    async (_description, time) => {
      const waypoint = `<wpt lat="60.0045" lon="25">${time}<name>Halfway</name></wpt>`;

      const { notes } = await convertToRecording(
        buildTrackFile('Walk').replace('<trk>', `${waypoint}<trk>`),
      );

      expect(notes).toMatchObject([{ createdAt: '2024-03-12T08:06:40.000Z' }]);
    },
  );
});

describe('a line without times', () => {
  it.each([
    ['track', buildTrackFile('Hill', { formatTime: null })],
    [
      'track with placeholder times',
      buildTrackFile('Hill', { formatTime: () => '1970-01-01T00:00:00Z' }),
    ],
    [
      'route',
      buildGpxFile(
        `<rte><name>Hill</name>${buildGpxPoints({ tag: 'rtept' })}</rte>`,
      ),
    ],
  ])('becomes a route from a %s', async (_description, text) => {
    expect(await convertFile(text)).toMatchObject([
      { route: { name: 'Hill', actualKm: 1 } },
    ]);
  });

  it('appears once where a planner wrote it as both route and track', async () => {
    const text = buildTrackFile('Hill', { formatTime: null }).replace(
      '<trk>',
      `<rte>${buildGpxPoints({ tag: 'rtept' })}</rte><trk>`,
    );

    expect(await convertFile(text)).toHaveLength(1);
  });

  it('is kept beside a track that goes elsewhere', async () => {
    const text = buildTrackFile('Hill').replace(
      '<trk>',
      `<rte>${buildGpxPoints({ tag: 'rtept', firstIndex: 80 })}</rte><trk>`,
    );

    expect(await convertFile(text)).toMatchObject([
      { type: 'route' },
      { type: 'recording' },
    ]);
  });
});

describe("Wend's own export", () => {
  it('restores a recording with its points and notes', async () => {
    const notes = [
      buildNote({ text: 'A <bench> & more' }),
      buildNote({ text: 'Two\n\nparagraphs', lat: null, lon: null }),
    ];
    const points = buildPoints([
      [0, 0],
      [0, 12],
      [0, 24],
    ]).map((point) => ({ ...point, lat: Number(point.lat.toFixed(7)) }));
    const { startedAt, endedAt, mode } = buildRecording({ mode: 'auto' });

    const recording = await convertToRecording(
      buildRecordingGpx({ startedAt, endedAt, mode, points, notes }, 'Pond'),
    );

    expect(recording).toMatchObject({
      name: 'Pond',
      mode,
      startedAt,
      endedAt,
      points,
      distanceKm: 0.024,
      movingSeconds: 20,
      notes: notes.map(({ text, lat, lon, createdAt }) => ({
        text,
        lat,
        lon,
        createdAt,
      })),
    });
  });

  it('restores a route with its line and places', async () => {
    const { name, geometry, waypoints } = buildRoute();

    expect(await convertFile(buildRouteGpx(buildRoute()))).toMatchObject([
      {
        route: {
          name,
          geometry,
          waypoints: waypoints.filter(({ category }) => category !== 'neutral'),
        },
      },
    ]);
  });
});

it.each([
  ['emptyFile', ' \n'],
  ['notGpx', 'PK\u0003\u0004'],
  ['notGpx', '<kml></kml>'],
  ['notUtf8', '\uFFFD\uFFFD<\0g\0p\0x\0'],
  ['notUtf8', buildTrackFile('Caf\uFFFD')],
  ['malformed', buildTrackFile('Walk').slice(0, 500)],
  ['malformed', buildGpxFile('<a>'.repeat(100))],
  [
    'hasEntities',
    '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx><name>&a;</name></gpx>',
  ],
  ['invalidCoordinate', buildTrackFile('Walk').replace('lat="60"', 'lat="95"')],
  ['invalidCoordinate', buildTrackFile('Walk').replace('lat="60"', 'lat=""')],
  ['invalidTime', buildTrackFile('Walk', { formatTime: () => '03/12/2024' })],
  ['noLines', buildGpxFile('<wpt lat="60" lon="25"/>')],
  ['tooShort', buildTrackFile('Walk', { stepM: 0 })],
  ['tooLong', buildTrackFile('Trail', { stepM: 3_000, formatTime: null })],
  ['onlyRide', buildTrackFile('Ride', { stepM: 100 })],
])('rejects a file with the cause %s (case %#)', async (code, text) => {
  await expect(convertFile(text)).rejects.toMatchObject({ code });
});
