import {
  drawClouds,
  drawGrass,
  drawHill,
  drawPoplars,
  drawRoundTrees,
  drawSun,
} from 'components/artwork/drawing/nature';
import { drawGradient, type Markup } from 'components/artwork/drawing/svg';
import { drawRibbon } from 'components/artwork/drawing/trail';

export function drawAutumn(): Markup[] {
  return [
    drawGradient('M0 0H364V120H0Z', ['#F8CF9A', '#FBE3BA', '#FDF1D8']),
    drawSun([240, 66], 23, '#F2854A', '#FFF6E2'),
    drawClouds(
      [
        [322, 36, 54],
        [166, 54, 38],
      ],
      '#FFF8EA',
      0.8,
    ),
    drawHill('M-10 94C50 82 110 98 170 94S290 78 374 88', '#EDC08A'),
    drawHill('M-10 112C60 98 120 104 190 110S310 100 374 106', '#DF9A58'),
    drawPoplars(
      [
        [132, 110, 22],
        [146, 112, 17],
        [272, 110, 20],
      ],
      ['#C96A34', '#B25628'],
      '#6B2E1A',
    ),
    drawHill('M-10 130C70 120 140 134 210 128S320 118 374 124', '#C46A36'),
    drawHill('M-10 150C60 140 150 150 230 154S330 142 374 144', '#8E3F24'),
    drawRibbon(
      [
        [226, 184],
        [236, 154],
        [198, 136],
        [214, 120],
        [196, 108],
      ],
      46,
      '#F8DFAE',
    ),
    drawRoundTrees([[334, 154, 68]], ['#F6B73C', '#E9952B'], '#4F2114'),
    drawRoundTrees([[290, 152, 48]], ['#E0522D', '#BC3C24'], '#4F2114'),
    drawPoplars(
      [
        [166, 140, 38],
        [256, 136, 30],
      ],
      ['#F9CB55', '#EDA832'],
      '#4F2114',
    ),
    drawGrass(
      [
        [140, 162, 9],
        [276, 166, 9],
        [352, 166, 10],
      ],
      '#E9952B',
    ),
  ];
}
