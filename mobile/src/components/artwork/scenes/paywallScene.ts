import type { Palette } from 'theme';
import { drawFlag } from '../drawing/landmarks';
import {
  drawHill,
  drawMountains,
  drawPines,
  drawPoplars,
  drawRoundTrees,
} from '../drawing/nature';
import type { Markup } from '../drawing/svg';
import { drawDottedTrail } from '../drawing/trail';
import { drawSky } from './backdrop';
import { getSceneColours } from './sceneColours';

export function drawPaywallScene(palette: Palette): Markup[] {
  const colours = getSceneColours(palette.isDark);
  const { hills, trunk } = colours;
  return [
    drawSky(palette, [262, 296], 34),
    drawMountains(
      [
        [350, 366, 62],
        [24, 366, 66],
      ],
      colours.mountain,
    ),
    drawMountains([[132, 366, 104]], colours.peak, colours.snow),
    drawFlag([132, 263], 20, colours.accent[0], colours.highlight),
    drawHill('M-10 356C60 338 130 362 210 352S330 326 400 340', hills[1]),
    drawPines(
      [
        [296, 346, 22],
        [310, 344, 28],
        [324, 342, 19],
      ],
      colours.farTree,
    ),
    drawHill('M-10 372C60 356 140 366 210 378S330 372 400 364', hills[2]),
    drawHill('M-10 408C70 388 140 404 220 408S340 386 400 394', hills[3]),
    drawHill('M-10 432C80 420 160 432 230 434S340 420 400 424', hills[4]),
    drawDottedTrail(
      [
        [176, 462],
        [184, 430],
        [232, 406],
        [214, 384],
        [166, 368],
        [178, 348],
        [150, 332],
        [150, 314],
      ],
      3.4,
      1.2,
      colours.highlight,
    ),
    drawRoundTrees([[40, 412, 62]], colours.leaf, trunk),
    drawPoplars([[80, 410, 42]], colours.blossom, trunk),
    drawPines(
      [
        [362, 428, 92],
        [326, 422, 58],
      ],
      colours.pine,
    ),
  ];
}
