import type { Palette } from 'theme';
import {
  drawBirds,
  drawClouds,
  drawHill,
  drawMoon,
  drawStars,
  drawSun,
} from '../drawing/nature';
import { drawGradient, type Markup, type Point } from '../drawing/svg';
import { getSceneColours } from './sceneColours';

export const SCENE_WIDTH = 390;

export function drawSky(
  palette: Palette,
  [x, y]: Point,
  radius: number,
): Markup {
  const { sky, cloud, highlight, accent } = getSceneColours(palette.isDark);
  const backdrop = drawGradient(`M0 0H${SCENE_WIDTH}V${y + 90}H0Z`, sky);
  const clouds = drawClouds(
    [
      [64, y - 44, 96],
      [352, y - 74, 68],
    ],
    cloud,
    0.7,
  );
  if (palette.isDark) {
    return [
      backdrop,
      drawStars(
        [
          [38, 70, 7],
          [112, 38, 4],
          [168, 88, 9],
          [236, 52, 5],
          [304, 30, 7],
          [356, 66, 4],
          [128, 128, 4],
          [22, 176, 4],
          [196, 142, 5],
          [150, 186, 7],
          [318, 86, 4],
          [166, 228, 4],
        ],
        highlight,
      ),
      drawMoon([x, y - 22], radius * 0.72, highlight),
      clouds,
    ].join('');
  }
  return [
    backdrop,
    drawSun([x, y], radius, accent[0], highlight),
    clouds,
    drawBirds(
      [
        [x - 72, y - 66, 15],
        [x - 50, y - 80, 11],
        [x - 46, y - 60, 9],
      ],
      '#9A6238',
    ),
  ].join('');
}

export function drawPageEdge(palette: Palette): Markup {
  return drawHill(
    'M-10 436C70 420 130 452 220 448S340 426 400 432',
    palette.page,
  );
}
