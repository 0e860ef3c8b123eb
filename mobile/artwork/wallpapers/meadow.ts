import { drawCottage } from 'components/artwork/drawing/landmarks';
import {
  drawClouds,
  drawFlowers,
  drawHill,
  drawPines,
  drawPoplars,
  drawRoundTrees,
  drawSun,
} from 'components/artwork/drawing/nature';
import { drawGradient, type Markup } from 'components/artwork/drawing/svg';
import { drawDottedTrail } from 'components/artwork/drawing/trail';

export function drawMeadow(): Markup[] {
  return [
    drawGradient('M0 0H364V120H0Z', ['#BFE3E6', '#E4F2DC', '#FBF5D6']),
    drawSun([246, 52], 20, '#F9C74F', '#FFFBE6'),
    drawClouds(
      [
        [318, 40, 56],
        [168, 76, 40],
      ],
      '#FFFFFF',
      0.85,
    ),
    drawHill('M-10 98C40 84 100 98 160 96S280 74 374 90', '#B4D3A4'),
    drawPines(
      [
        [140, 102, 15],
        [150, 103, 19],
        [160, 102, 13],
      ],
      ['#7FB08C', '#6CA07E'],
    ),
    drawHill('M-10 112C60 100 130 116 200 108S310 96 374 106', '#8DBF7E'),
    drawCottage([248, 106], 17, {
      wall: ['#FFFBEE', '#EBDDBB'],
      roof: ['#E9703A', '#C9552A'],
      window: '#24483A',
    }),
    drawHill('M-10 128C70 116 140 122 210 130S320 126 374 120', '#5FA56B'),
    drawHill('M-10 148C60 138 150 152 230 152S330 138 374 142', '#378556'),
    drawDottedTrail(
      [
        [214, 174],
        [246, 154],
        [238, 138],
        [218, 126],
        [232, 116],
        [252, 110],
      ],
      2.6,
      1.1,
      '#FFF6DC',
    ),
    drawRoundTrees([[328, 150, 62]], ['#C3DD84', '#98C36B'], '#17493A'),
    drawPoplars([[292, 146, 38]], ['#2B7A50', '#1B613F'], '#17493A'),
    drawFlowers(
      [
        [150, 162, 11],
        [172, 166, 9],
        [274, 166, 10],
        [348, 166, 12],
      ],
      '#FFF6DC',
      '#17603F',
    ),
    drawFlowers(
      [
        [161, 165, 14],
        [286, 168, 13],
        [336, 168, 9],
      ],
      '#F9C74F',
      '#17603F',
    ),
  ];
}
