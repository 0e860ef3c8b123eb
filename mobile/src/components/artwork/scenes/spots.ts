import type { Palette } from 'theme';
import { drawPin, drawWalker } from '../drawing/landmarks';
import {
  drawClouds,
  drawGrass,
  drawHill,
  drawPines,
  drawPoplars,
  drawRoundTrees,
  drawStars,
} from '../drawing/nature';
import {
  drawCircle,
  drawClipped,
  drawDocument,
  drawGradient,
  drawShape,
  drawStroke,
  type Markup,
} from '../drawing/svg';
import { drawDottedTrail } from '../drawing/trail';
import { getSceneColours, type SceneColours } from './sceneColours';

export const SPOT_SIZE = 160;

function drawFavourites(colours: SceneColours): Markup[] {
  const star =
    'M80 30l7.6 16.2 17.7 2.2-13 12.2 3.4 17.5L80 69.5l-15.7 8.6 3.4-17.5-13-12.2 17.7-2.2Z';
  return [
    drawCircle([80, 57], 38, colours.highlight, 0.2),
    drawShape(star, colours.accent[0]),
    drawStroke(star, colours.accent[0], 5),
    drawStars(
      [
        [122, 42, 11],
        [46, 38, 7],
      ],
      colours.highlight,
    ),
    drawDottedTrail(
      [
        [70, 162],
        [74, 142],
        [96, 128],
        [78, 114],
        [80, 98],
      ],
      2.8,
      1.5,
      colours.highlight,
    ),
    drawRoundTrees([[34, 126, 38]], colours.leaf, colours.trunk),
    drawPines([[126, 128, 46]], colours.pine),
  ];
}

function drawRecordings(colours: SceneColours): Markup[] {
  return [
    drawCircle([116, 56], 13, colours.highlight),
    drawDottedTrail(
      [
        [22, 146],
        [40, 134],
        [58, 134],
        [68, 132],
      ],
      2.6,
      2.2,
      colours.highlight,
    ),
    drawPoplars([[30, 114, 40]], colours.leaf, colours.trunk),
    drawPines([[134, 122, 42]], colours.pine),
    drawWalker([82, 132], 78, colours.walker),
  ];
}

function drawSearch(colours: SceneColours): Markup[] {
  return [
    drawPines([[30, 124, 38]], colours.pine),
    drawStroke('M100 94L122 118', colours.accent[1], 11),
    drawCircle([76, 68], 35, colours.accent[0]),
    drawCircle([76, 68], 28, colours.highlight),
    drawRoundTrees([[76, 87, 38]], colours.leaf, colours.trunk),
    drawGrass([[78, 142, 9]], colours.hills[4]),
  ];
}

function drawLocation(colours: SceneColours): Markup[] {
  return [
    drawStroke(
      'M58 116a22 6 0 1 0 44 0a22 6 0 1 0-44 0',
      colours.highlight,
      2,
      0.7,
    ),
    drawPin([80, 116], 78, colours.accent, colours.highlight),
    drawPoplars([[30, 122, 40]], colours.leaf, colours.trunk),
    drawPines([[130, 126, 44]], colours.pine),
  ];
}

function drawError(colours: SceneColours): Markup[] {
  return [
    drawStroke('M80 134V46', colours.trunk, 6),
    drawShape('M62 52h44l11 10-11 10H62Z', colours.accent[0]),
    drawShape('M96 76l3 19-42 6-12-8 9-11Z', colours.highlight),
    drawStroke('M71 62h28', colours.highlight, 3),
    drawStroke('M62 91l26-4', colours.accent[1], 3),
    drawGrass(
      [
        [68, 136, 10],
        [93, 137, 8],
      ],
      colours.hills[4],
    ),
    drawPines([[130, 124, 40]], colours.pine),
  ];
}

const SUBJECTS = {
  favourites: drawFavourites,
  recordings: drawRecordings,
  search: drawSearch,
  location: drawLocation,
  error: drawError,
};

export type SpotSubject = keyof typeof SUBJECTS;

export function drawSpot(subject: SpotSubject, palette: Palette): Markup {
  const colours = getSceneColours(palette.isDark);
  const radius = SPOT_SIZE / 2;
  const outline = drawCircle([radius, radius], radius, palette.page);
  return drawDocument(SPOT_SIZE, SPOT_SIZE, [
    drawClipped(`spotOutline-${subject}`, outline, [
      drawGradient('M0 0H160V110H0Z', colours.sky.slice(1)),
      drawClouds(
        [
          [22, 66, 34],
          [146, 74, 30],
        ],
        colours.cloud,
        0.7,
      ),
      drawHill('M-10 102C30 84 60 92 90 98S140 90 170 94', colours.hills[0]),
      drawHill(
        'M-10 116C30 104 60 102 90 106S140 116 170 110',
        colours.hills[2],
      ),
      drawHill(
        'M-10 126C30 120 60 130 90 130S140 118 170 122',
        colours.hills[3],
      ),
      ...SUBJECTS[subject](colours),
    ]),
  ]);
}
