import {
  drawCottage,
  drawSailboat,
} from 'components/artwork/drawing/landmarks';
import {
  drawClouds,
  drawHill,
  drawRipples,
  drawSun,
} from 'components/artwork/drawing/nature';
import {
  drawGradient,
  drawGroup,
  drawShape,
  type Markup,
} from 'components/artwork/drawing/svg';
import { drawDottedTrail } from 'components/artwork/drawing/trail';

export function drawHarbour(): Markup[] {
  return [
    drawGradient('M0 0H364V110H0Z', ['#A9D5EE', '#D5EAF2', '#FCEBD3']),
    drawSun([186, 92], 19, '#F9B872', '#FFF6E2'),
    drawClouds(
      [
        [214, 38, 52],
        [338, 54, 44],
      ],
      '#FFFFFF',
      0.85,
    ),
    drawHill('M-10 92C30 86 80 94 130 104', '#9FC2C4'),
    drawGradient('M0 102H364V170H0Z', ['#8CC6DC', '#3E8FBC', '#1F6A9C']),
    drawRipples(
      [
        [186, 107, 36],
        [189, 113, 24],
        [185, 119, 11],
      ],
      '#FCE3BC',
      2,
    ),
    drawRipples(
      [
        [44, 110, 22],
        [132, 156, 26],
        [214, 160, 18],
        [100, 114, 12],
      ],
      '#BFE2EE',
      1.5,
    ),
    drawSailboat([152, 138], 40, ['#FFFFFF', '#F3E4CB'], '#E4581C'),
    drawSailboat([214, 118], 16, ['#FFFFFF', '#F3E4CB'], '#17435E'),
    drawShape(
      'M218 134C226 118 240 110 258 110S320 96 364 100V150C320 150 280 138 218 134Z',
      '#E9D5AE',
    ),
    drawShape(
      'M230 122C240 110 252 108 264 108S320 94 364 96V132C320 134 280 122 230 122Z',
      '#5FA07A',
    ),
    drawGroup([250, 116], 76, [
      drawShape('M-13 0L-8-70H8L13 0Z', '#FFFDF6'),
      drawShape('M-12-14L-11-28H11L12-14ZM-10-42L-9-56H9L10-42Z', '#EE7440'),
      drawShape('M-6-86H6V-72H-6Z', '#FFD98A'),
      drawShape('M-10-85L0-98L10-85ZM-12-73H12V-68H-12Z', '#EE7440'),
    ]),
    drawCottage([298, 116], 20, {
      wall: ['#FFFDF6', '#E6DAC2'],
      roof: ['#E9703A', '#C9552A'],
      window: '#17435E',
    }),
    drawCottage([338, 122], 24, {
      wall: ['#F9CF72', '#E5AF4E'],
      roof: ['#2C6788', '#17435E'],
      window: '#17435E',
    }),
    drawHill('M250 600V172C280 150 330 142 374 146', '#1D6B55'),
    drawDottedTrail(
      [
        [366, 162],
        [336, 158],
        [310, 164],
        [292, 172],
      ],
      2.2,
      2,
      '#FFF6DC',
    ),
  ];
}
