import { drawFlag, drawWalker } from 'components/artwork/drawing/landmarks';
import {
  drawClouds,
  drawHill,
  drawMountains,
  drawPines,
  drawSun,
} from 'components/artwork/drawing/nature';
import { drawGradient, type Markup } from 'components/artwork/drawing/svg';
import { drawDottedTrail } from 'components/artwork/drawing/trail';

export function drawSummit(): Markup[] {
  return [
    drawGradient('M0 0H364V130H0Z', ['#F7C5BE', '#FBDCC8', '#FDF0DC']),
    drawSun([300, 56], 18, '#FFF8E8', '#FFFFFF'),
    drawMountains(
      [
        [338, 140, 66],
        [140, 140, 58],
        [40, 140, 50],
      ],
      ['#DDBCC8', '#C4ABC6'],
      ['#FFF6F0', '#E9DAE6'],
    ),
    drawMountains(
      [[234, 146, 106]],
      ['#B4A8CE', '#8E90BE'],
      ['#FFFFFF', '#DCDDF0'],
    ),
    drawFlag([234, 41], 17, '#EE7440', '#8E90BE'),
    drawDottedTrail(
      [
        [262, 140],
        [276, 122],
        [248, 108],
        [262, 94],
        [242, 80],
      ],
      1.9,
      1.2,
      '#FFFFFF',
    ),
    drawClouds(
      [
        [170, 116, 64],
        [318, 114, 54],
      ],
      '#FFF6F0',
      0.9,
    ),
    drawHill('M-10 122C50 112 120 134 200 136S310 122 374 126', '#55779A'),
    drawPines(
      [
        [140, 136, 20],
        [153, 139, 26],
        [166, 140, 18],
      ],
      ['#3D6284', '#30527A'],
    ),
    drawHill('M-10 150C70 140 150 156 230 154S330 140 374 144', '#27496A'),
    drawWalker([246, 157], 30, {
      jacket: '#F2854A',
      backpack: '#F9CF72',
      trousers: '#12283F',
      skin: '#E9B48A',
    }),
    drawPines(
      [
        [346, 160, 62],
        [316, 158, 42],
      ],
      ['#1D3C58', '#12283F'],
    ),
  ];
}
