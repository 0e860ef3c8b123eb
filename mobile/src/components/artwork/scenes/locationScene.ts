import type { Palette } from 'theme';
import { drawCottage, drawPin } from '../drawing/landmarks';
import {
  drawGrass,
  drawHill,
  drawMountains,
  drawPines,
  drawPoplars,
  drawRoundTrees,
} from '../drawing/nature';
import { drawStroke, type Markup } from '../drawing/svg';
import { drawDottedTrail } from '../drawing/trail';
import { drawPageEdge, drawSky } from './backdrop';
import { getSceneColours } from './sceneColours';

export function drawLocationScene(palette: Palette): Markup[] {
  const colours = getSceneColours(palette.isDark);
  const { hills, trunk } = colours;
  return [
    drawSky(palette, [306, 262], 30),
    drawMountains(
      [
        [366, 330, 58],
        [60, 330, 84],
      ],
      colours.mountain,
    ),
    drawHill('M-10 316C60 290 130 306 200 308S330 290 400 306', hills[0]),
    drawPines(
      [
        [96, 308, 22],
        [110, 310, 28],
        [124, 310, 19],
      ],
      colours.farTree,
    ),
    drawHill('M-10 336C70 340 150 330 240 324S350 316 400 328', hills[1]),
    drawCottage([296, 332], 20, colours.building),
    drawHill('M-10 384C60 372 120 332 195 332S330 372 400 378', hills[2]),
    drawStroke(
      'M165 352a30 8 0 1 0 60 0a30 8 0 1 0-60 0',
      colours.highlight,
      2,
      0.7,
    ),
    drawStroke(
      'M145 354a50 14 0 1 0 100 0a50 14 0 1 0-100 0',
      colours.highlight,
      1.5,
      0.3,
    ),
    drawPin([195, 352], 96, colours.accent, colours.highlight),
    drawHill('M-10 388C70 380 130 404 210 402S330 380 400 392', hills[3]),
    drawDottedTrail(
      [
        [150, 450],
        [170, 426],
        [232, 412],
        [240, 392],
        [204, 380],
        [195, 364],
      ],
      3.4,
      1.9,
      colours.highlight,
    ),
    drawRoundTrees([[44, 402, 80]], colours.leaf, trunk),
    drawPoplars([[92, 404, 50]], colours.blossom, trunk),
    drawPines(
      [
        [358, 416, 104],
        [318, 414, 66],
      ],
      colours.pine,
    ),
    drawGrass(
      [
        [124, 420, 10],
        [278, 424, 10],
      ],
      hills[4],
    ),
    drawPageEdge(palette),
  ];
}
