import { drawSailboat } from 'components/artwork/drawing/landmarks';
import {
  drawClouds,
  drawMountains,
  drawPines,
  drawRipples,
  drawStars,
} from 'components/artwork/drawing/nature';
import {
  drawCircle,
  drawGradient,
  drawShape,
  type Markup,
} from 'components/artwork/drawing/svg';
import { drawDottedTrail } from 'components/artwork/drawing/trail';

export function drawDusk(): Markup[] {
  return [
    drawGradient('M0 0H364V88H0Z', ['#221D4D', '#4B3070', '#9A4C7C']),
    drawGradient('M0 87.5H364V122H0Z', ['#9A4C7C', '#E2766E', '#FBB476']),
    drawStars(
      [
        [176, 20, 6],
        [226, 36, 4],
        [262, 14, 5],
        [300, 40, 7],
        [342, 20, 5],
        [146, 42, 4],
      ],
      '#7868A8',
    ),
    drawClouds(
      [
        [322, 76, 60],
        [184, 68, 42],
      ],
      '#A5527F',
      0.7,
    ),
    drawCircle([226, 114], 19, '#FFDDA0'),
    drawMountains(
      [
        [330, 122, 34],
        [128, 122, 24],
        [30, 122, 30],
      ],
      ['#7A4178', '#63366E'],
    ),
    drawGradient('M0 120H364V170H0Z', ['#C96A78', '#5D3A78', '#32285E']),
    drawRipples(
      [
        [226, 124, 40],
        [229, 130, 28],
        [224, 136, 18],
        [227, 142, 8],
      ],
      '#FFD79A',
      2,
    ),
    drawSailboat([182, 136], 22, ['#2C2152', '#3B2A62'], '#1B163C'),
    drawShape(
      'M-10 122C40 116 110 126 160 148S200 166 214 172H-10Z',
      '#33265A',
    ),
    drawShape('M220 172C250 146 310 134 374 132V172Z', '#1B163C'),
    drawPines(
      [
        [340, 142, 62],
        [312, 144, 44],
        [290, 148, 28],
        [136, 142, 24],
      ],
      ['#261D4A', '#1B163C'],
    ),
    drawDottedTrail(
      [
        [268, 172],
        [292, 160],
        [326, 158],
        [362, 148],
      ],
      2.2,
      1.4,
      '#FFD79A',
    ),
  ];
}
