import fc from 'fast-check';
import { SaxesParser } from 'saxes';

import { buildRoute } from 'test/factories';
import { buildNote, buildPoints, buildRecording } from 'test/libraryFactories';
import { buildRecordingGpx, buildRouteGpx } from './buildGpx';

interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

/** Throws unless `xml` is well-formed. Returns every element in document order. */
function parseElements(xml: string): XmlElement[] {
  const elements: XmlElement[] = [];
  const openElements: XmlElement[] = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = {
      name,
      attributes: { ...attributes },
      text: '',
      children: [],
    };
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
    elements.push(element);
  });
  parser.on('text', (text) => {
    const element = openElements.at(-1);
    if (element) element.text += text;
  });
  parser.on('closetag', () => openElements.pop());
  parser.write(xml).close();
  return elements;
}

function findElements(xml: string, name: string): XmlElement[] {
  return parseElements(xml).filter((element) => element.name === name);
}

describe('buildRecordingGpx', () => {
  it('orders the top-level elements as the GPX 1.1 schema does', () => {
    const xml = buildRecordingGpx(
      buildRecording({ notes: [buildNote()] }),
      'Walk',
    );
    expect(findElements(xml, 'gpx')).toMatchObject([
      {
        attributes: {
          version: '1.1',
          xmlns: 'http://www.topografix.com/GPX/1/1',
        },
        children: [{ name: 'metadata' }, { name: 'wpt' }, { name: 'trk' }],
      },
    ]);
  });

  it('starts a segment after each pause', () => {
    const points = [
      ...buildPoints(
        [
          [0, 0],
          [0, 500],
        ],
        0,
      ),
      ...buildPoints([[0, 2500]], 1),
    ];
    const segments = findElements(
      buildRecordingGpx(buildRecording({ points }), 'Walk'),
      'trkseg',
    );
    expect(segments.map((segment) => segment.children.length)).toEqual([2, 1]);
  });

  it('writes the position and time of a point', () => {
    const [point] = findElements(
      buildRecordingGpx(buildRecording(), 'Walk'),
      'trkpt',
    );
    expect(point).toMatchObject({
      attributes: { lat: '60.0000000', lon: '25.0000000' },
      children: [
        { name: 'time', text: '2026-06-01T07:00:00.000Z' },
        { name: 'extensions' },
      ],
    });
  });

  it.each([
    'Tom & Jerry <3 "x" ]]>',
    '</name><trk>',
    '&amp;',
    'ベンチ 🦆 مقعد',
  ])('keeps the note %s as text', (text) => {
    const xml = buildRecordingGpx(
      buildRecording({ notes: [buildNote({ text })] }),
      'Walk',
    );
    expect(findElements(xml, 'wpt')[0].children[1]).toMatchObject({
      name: 'name',
      text,
    });
  });

  it('puts a note without a position into the description', () => {
    const notes = [buildNote({ text: 'Windy', lat: null, lon: null })];
    const xml = buildRecordingGpx(buildRecording({ notes }), 'Walk');
    expect(findElements(xml, 'desc')).toMatchObject([{ text: 'Windy' }]);
  });

  it('leaves out a deleted note', () => {
    const notes = [buildNote({ deletedAt: '2026-06-02T00:00:00.000Z' })];
    expect(buildRecordingGpx(buildRecording({ notes }), 'Walk')).not.toContain(
      'Bench',
    );
  });

  it('is well-formed for any UTF-16 text', () => {
    const codeUnit = fc
      .oneof(
        fc.nat(0x7f),
        fc.nat(0xffff),
        fc.constantFrom(0xd800, 0xdc00, 0xfffe, 0xffff),
      )
      .map((code) => String.fromCharCode(code));
    fc.assert(
      fc.property(fc.string({ unit: codeUnit }), (text) => {
        const xml = buildRecordingGpx(
          buildRecording({ notes: [buildNote({ text })] }),
          text,
        );
        expect(findElements(xml, 'wpt')).toHaveLength(1);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('buildRouteGpx', () => {
  it('lists places but not neutral waypoints', () => {
    expect(findElements(buildRouteGpx(buildRoute()), 'wpt')).toMatchObject([
      { children: [{ text: 'Esplanadi' }, { text: 'park' }] },
    ]);
  });

  it('credits OpenStreetMap', () => {
    const [copyright] = findElements(buildRouteGpx(buildRoute()), 'copyright');
    expect(copyright.attributes.author).toBe('OpenStreetMap contributors');
  });

  it('writes coordinates within the schema’s decimal ranges', () => {
    const xml = buildRouteGpx(buildRoute({ geometry: [[1e-7, 180]] }));
    expect(findElements(xml, 'trkpt')[0].attributes).toEqual({
      lat: '0.0000001',
      lon: '-180.0000000',
    });
  });
});
