import type { Position } from 'geojson';

import type { MapLabel, MapShape, WayKind } from 'types/domain';
import type { Geometry } from 'types/geo';
import type { BasemapFeatures, BasemapKind } from 'types/map';
import { unpackLine } from 'utils/packedLine';
import {
  getOppositeNode,
  getWayGeometry,
  getWayName,
  type SavedMap,
} from './savedMap';

type BasemapFeature = BasemapFeatures['features'][number];

const BASEMAP_KINDS: Record<WayKind, BasemapKind> = {
  street: 'street',
  pedestrian_street: 'street',
  roundabout: 'street',
  service_road: 'service',
  pavement: 'pavement',
  crossing: 'pavement',
  path: 'path',
  cycleway: 'path',
  track: 'path',
  bridge: 'path',
  tunnel: 'path',
  steps: 'steps',
};
const AREA_KINDS: MapShape['kind'][] = ['park', 'wood', 'water'];

function convertToPositions(geometry: Geometry): Position[] {
  return geometry.map((point) => [point[1], point[0]]);
}

function getBasemapKind({ ways }: SavedMap, way: number): BasemapKind {
  return ways.isBusy[way] ? 'busyRoad' : BASEMAP_KINDS[ways.kinds[way]];
}

function convertShape({ kind, parts }: MapShape): BasemapFeature {
  return {
    type: 'Feature',
    properties: { kind },
    geometry: {
      type: AREA_KINDS.includes(kind) ? 'Polygon' : 'MultiLineString',
      coordinates: parts.map((part) => convertToPositions(unpackLine(part))),
    },
  };
}

function convertLabel({ name, category, lat, lon }: MapLabel): BasemapFeature {
  const kind = category === 'water' ? 'waterLabel' : 'parkLabel';
  return {
    type: 'Feature',
    properties: { kind, name },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  };
}

/** Joins consecutive ways of one kind and name, since a single way is too short to carry a label. */
function convertWays(map: SavedMap): BasemapFeature[] {
  const { startNodes, endNodes, nameIndices } = map.ways;
  const kinds = startNodes.map((_, way) => getBasemapKind(map, way));
  const waysByNode = map.nextWaysToLine.map((): number[] => []);
  startNodes.forEach((node, way) => waysByNode[node].push(way));
  endNodes.forEach((node, way) => waysByNode[node].push(way));
  const isConverted = new Uint8Array(kinds.length);

  /** Returns the points that continue `firstWay` beyond `firstNode`. */
  function extendWay(firstWay: number, firstNode: number): Geometry {
    const continuesWay = (way: number): boolean =>
      !isConverted[way] &&
      kinds[way] === kinds[firstWay] &&
      nameIndices[way] === nameIndices[firstWay];
    const points: Geometry = [];
    let node = firstNode;
    let way = waysByNode[node].find(continuesWay);
    while (way !== undefined) {
      isConverted[way] = 1;
      points.push(...getWayGeometry(map, way, node).slice(1));
      node = getOppositeNode(map, way, node);
      way = waysByNode[node].find(continuesWay);
    }
    return points;
  }

  return kinds.flatMap((kind, way): BasemapFeature[] => {
    if (isConverted[way]) return [];
    isConverted[way] = 1;
    const coordinates = convertToPositions(
      extendWay(way, startNodes[way])
        .reverse()
        .concat(getWayGeometry(map, way), extendWay(way, endNodes[way])),
    );
    return [
      {
        type: 'Feature',
        properties: { kind, name: getWayName(map, way) },
        geometry: { type: 'LineString', coordinates },
      },
    ];
  });
}

export function buildSavedBasemap(map: SavedMap): BasemapFeatures {
  return {
    type: 'FeatureCollection',
    features: [
      ...map.shapes.map(convertShape),
      ...convertWays(map),
      ...map.labels.map(convertLabel),
    ],
  };
}
