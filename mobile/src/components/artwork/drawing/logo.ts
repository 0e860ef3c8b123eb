import {
  drawCircle,
  drawClipped,
  drawDocument,
  drawElement,
  drawGradient,
  drawShape,
  drawStroke,
  type Markup,
} from './svg';

export const LOGO_SIZE = 100;

const SUN_COLOUR = '#F58A4B';
const TRAIL_COLOUR = '#FFF4DC';

/** A trail that winds into a "w" and ends at the sun. */
export function drawLogoMark(
  trailColour = TRAIL_COLOUR,
  sunColour = SUN_COLOUR,
): Markup {
  return (
    drawStroke(
      'M21 42C24 58 27 71 35 71S42 47 48.5 47S54 71 62 71S72 58 74 47',
      trailColour,
      9,
    ) + drawCircle([77, 29], 8, sunColour)
  );
}

export function drawLogoBackground(): Markup {
  return [
    drawGradient('M0 0H100V100H0Z', ['#2A8058', '#17603F']),
    drawShape('M0 66C20 52 38 56 56 62S86 60 100 52V100H0Z', '#17603F'),
    drawShape('M0 80C24 72 44 86 66 84S90 76 100 74V100H0Z', '#104E32'),
  ].join('');
}

export function drawLogo(): Markup {
  const outline = drawElement('rect', {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    rx: 24,
  });
  return drawDocument(LOGO_SIZE, LOGO_SIZE, [
    drawClipped('logoOutline', outline, [drawLogoBackground(), drawLogoMark()]),
  ]);
}
