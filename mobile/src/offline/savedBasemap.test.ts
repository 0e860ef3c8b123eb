import { buildOfflineMap } from 'test/offlineMaps';
import { toGridCoordinate } from 'test/simulatedWalks';
import { buildSavedBasemap } from './savedBasemap';
import { parseSavedMap } from './savedMap';

const { features } = buildSavedBasemap(
  parseSavedMap(JSON.stringify(buildOfflineMap())),
);

it('joins the ways of a street into one line', () => {
  const street = features.filter(
    ({ properties }) => properties.name === 'South Street',
  );
  expect(street).toMatchObject([
    {
      properties: { kind: 'busyRoad' },
      geometry: { coordinates: { length: 3 } },
    },
  ]);
});

it('draws a park as an area', () => {
  expect(features[0]).toMatchObject({
    properties: { kind: 'park' },
    geometry: { type: 'Polygon' },
  });
});

it('puts a label at its longitude and latitude', () => {
  const { lat, lon } = toGridCoordinate([400, 100]);
  expect(features.at(-1)).toMatchObject({
    properties: { kind: 'waterLabel', name: 'Mill Pond' },
    geometry: { coordinates: [lon, lat] },
  });
});
