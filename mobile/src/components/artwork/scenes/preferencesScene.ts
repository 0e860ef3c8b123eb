import type { Palette } from 'theme';
import { drawCafe, drawCastle, drawSailboat } from '../drawing/landmarks';
import {
  drawFlowers,
  drawHill,
  drawMountains,
  drawPines,
  drawPoplars,
  drawRipples,
  drawRoundTrees,
} from '../drawing/nature';
import { drawGradient, type Markup } from '../drawing/svg';
import { drawDottedTrail } from '../drawing/trail';
import { drawPageEdge, drawSky } from './backdrop';
import { getSceneColours } from './sceneColours';

export function drawPreferencesScene(palette: Palette): Markup[] {
  const colours = getSceneColours(palette.isDark);
  const { hills, trunk } = colours;
  return [
    drawSky(palette, [250, 280], 30),
    drawMountains([[340, 340, 76]], colours.mountain),
    drawHill('M-10 330C70 320 150 318 220 324S330 314 400 322', hills[0]),
    drawGradient('M0 338H390V420H0Z', colours.water),
    drawRipples(
      [
        [250, 345, 44],
        [253, 352, 28],
        [249, 359, 12],
      ],
      colours.reflection,
      2.5,
    ),
    drawSailboat([212, 374], 32, colours.building.wall, colours.accent[1]),
    drawCastle([84, 314], 72, colours.building),
    drawHill(
      'M-10 330C30 308 90 304 130 322S170 352 186 356C160 366 160 380 190 400',
      hills[1],
    ),
    drawPines(
      [
        [22, 326, 30],
        [140, 336, 24],
        [153, 346, 18],
      ],
      colours.farTree,
    ),
    drawHill('M-10 368C60 352 130 378 200 388S310 360 400 356', hills[2]),
    drawPoplars([[376, 384, 74]], colours.leaf, trunk),
    drawCafe([300, 390], 48, colours.building),
    drawHill('M-10 410C60 392 130 416 210 420S330 400 400 408', hills[3]),
    drawDottedTrail(
      [
        [206, 452],
        [256, 428],
        [300, 414],
        [310, 398],
      ],
      3,
      2,
      colours.highlight,
    ),
    drawDottedTrail(
      [
        [268, 402],
        [210, 406],
        [146, 392],
        [112, 366],
        [116, 344],
        [88, 326],
      ],
      2.4,
      1.3,
      colours.highlight,
    ),
    drawRoundTrees([[30, 414, 68]], colours.leaf, trunk),
    drawRoundTrees([[72, 416, 44]], colours.blossom, trunk),
    drawFlowers(
      [
        [112, 428, 12],
        [124, 432, 9],
        [348, 424, 11],
      ],
      colours.blossom[0],
      hills[4],
    ),
    drawPageEdge(palette),
  ];
}
