import { getCasingRole, type ColourRole, type Palette } from 'theme/palettes';
import { drawCircle, drawDocument, drawStroke, type Markup } from './svg';

export const ARROW_SIZE = 18;

/** The direction arrow of a map line of colour `role`. It points right. */
export function drawArrow(palette: Palette, role: ColourRole): Markup {
  const radius = ARROW_SIZE / 2;
  return drawDocument(ARROW_SIZE, ARROW_SIZE, [
    drawCircle([radius, radius], radius - 0.5, palette[role]),
    drawStroke(
      'M7.5 5.2 11.3 9 7.5 12.8',
      palette[getCasingRole(palette)],
      2.2,
    ),
  ]);
}
