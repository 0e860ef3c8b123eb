import { drawCottage } from 'components/artwork/drawing/landmarks';
import {
  drawHill,
  drawMountains,
  drawPines,
  drawStars,
  drawSun,
} from 'components/artwork/drawing/nature';
import { drawGradient, type Markup } from 'components/artwork/drawing/svg';
import { drawDottedTrail } from 'components/artwork/drawing/trail';

export function drawWinter(): Markup[] {
  return [
    drawGradient('M0 0H364V120H0Z', ['#BCD0EA', '#DCE3F3', '#F9E8E6']),
    drawSun([238, 50], 17, '#FFFDF6', '#FFFFFF'),
    drawMountains(
      [
        [320, 112, 58],
        [176, 112, 36],
        [40, 112, 28],
      ],
      ['#C3CFE8', '#ABBBDC'],
      ['#FFFFFF', '#E4EAF7'],
    ),
    drawHill('M-10 104C50 94 120 108 190 106S300 94 374 102', '#F4F7FC'),
    drawPines(
      [
        [130, 110, 18],
        [142, 112, 24],
        [154, 111, 16],
      ],
      ['#86A5BC', '#7091AC'],
    ),
    drawHill('M-10 122C60 108 140 116 210 122S320 116 374 112', '#D3DFF1'),
    drawCottage([238, 124], 26, {
      wall: ['#D9573B', '#B2412E'],
      roof: ['#5C7FA6', '#456A92'],
      window: '#FFD98A',
    }),
    drawHill('M-10 124C50 116 130 138 210 144S320 134 374 136', '#A9BFE0'),
    drawHill('M-10 156C70 148 150 160 230 162S330 150 374 152', '#8AA5D0'),
    drawDottedTrail(
      [
        [196, 174],
        [212, 158],
        [244, 148],
        [256, 138],
        [247, 129],
      ],
      2.4,
      1.3,
      '#FFFFFF',
    ),
    drawPines(
      [
        [338, 162, 76],
        [302, 156, 52],
        [172, 146, 32],
      ],
      ['#2F6670', '#1D4A58'],
    ),
    drawStars(
      [
        [190, 22, 5],
        [282, 18, 6],
        [344, 30, 5],
        [160, 56, 4],
        [274, 70, 5],
        [206, 74, 4],
        [330, 120, 5],
        [346, 140, 4],
        [298, 134, 4],
      ],
      '#FFFFFF',
    ),
  ];
}
