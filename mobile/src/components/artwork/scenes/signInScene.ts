import type { Palette } from 'theme';
import { drawCottage, drawSailboat, drawWalker } from '../drawing/landmarks';
import {
  drawFlowers,
  drawGrass,
  drawHill,
  drawMountains,
  drawPines,
  drawPoplars,
  drawRipples,
  drawRoundTrees,
} from '../drawing/nature';
import { drawGradient, type Markup } from '../drawing/svg';
import { drawDottedTrail, drawRibbon } from '../drawing/trail';
import { drawPageEdge, drawSky } from './backdrop';
import { getSceneColours } from './sceneColours';

export function drawSignInScene(palette: Palette): Markup[] {
  const colours = getSceneColours(palette.isDark);
  const { hills, trunk } = colours;
  return [
    drawSky(palette, [268, 220], 39),
    drawMountains(
      [
        [372, 268, 76],
        [176, 268, 66],
        [70, 268, 100],
      ],
      colours.mountain,
    ),
    drawHill('M-10 250C50 228 110 240 170 250S300 232 400 246', hills[0]),
    drawPines(
      [
        [318, 250, 20],
        [332, 252, 26],
        [346, 251, 18],
      ],
      colours.farTree,
    ),
    drawGradient('M0 266H390V370H0Z', colours.water),
    drawRipples(
      [
        [268, 274, 62],
        [272, 283, 44],
        [266, 292, 28],
        [270, 301, 12],
      ],
      colours.reflection,
      3,
    ),
    drawRipples(
      [
        [346, 284, 26],
        [226, 318, 22],
        [318, 322, 30],
      ],
      colours.ripple,
      2,
    ),
    drawSailboat([314, 308], 28, colours.building.wall, colours.accent[1]),
    drawHill(
      'M-10 246C40 236 96 246 140 264S196 282 216 288C190 296 170 300 176 312S230 340 230 360',
      hills[1],
    ),
    drawPines(
      [
        [18, 254, 30],
        [36, 252, 38],
        [54, 254, 26],
        [168, 284, 20],
        [181, 287, 15],
      ],
      colours.farTree,
    ),
    drawCottage([104, 266], 22, colours.building),
    drawDottedTrail(
      [
        [104, 316],
        [136, 300],
        [140, 286],
        [118, 278],
        [112, 270],
      ],
      1.9,
      1.1,
      colours.highlight,
    ),
    drawHill('M-10 312C50 292 120 302 190 326S320 352 400 326', hills[2]),
    drawHill('M-10 372C60 350 130 372 210 378S330 346 400 350', hills[3]),
    drawRibbon(
      [
        [214, 480],
        [226, 424],
        [150, 388],
        [176, 354],
        [124, 328],
        [104, 304],
      ],
      92,
      colours.footpath,
    ),
    drawWalker([164, 392], 52, colours.walker),
    drawRoundTrees([[34, 350, 74]], colours.leaf, trunk),
    drawRoundTrees([[76, 352, 46]], colours.blossom, trunk),
    drawPoplars(
      [
        [262, 366, 44],
        [281, 364, 32],
      ],
      colours.leaf,
      trunk,
    ),
    drawHill('M-10 396C40 386 100 404 150 460', hills[4]),
    drawHill('M250 600V462C280 412 340 392 400 390', hills[4]),
    drawPines(
      [
        [372, 412, 132],
        [326, 420, 88],
      ],
      colours.pine,
    ),
    drawGrass(
      [
        [52, 398, 14],
        [98, 386, 9],
        [278, 398, 10],
      ],
      hills[4],
    ),
    drawFlowers(
      [
        [20, 416, 16],
        [34, 420, 12],
        [74, 424, 13],
      ],
      colours.blossom[0],
      hills[2],
    ),
    drawPageEdge(palette),
  ];
}
