import {
  drawLogoBackground,
  drawLogoMark,
  LOGO_SIZE,
} from 'components/artwork/drawing/logo';
import {
  drawDocument,
  drawGroup,
  type Markup,
} from 'components/artwork/drawing/svg';

const WHITE = '#FFFFFF';
/** An Android launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_ICON_SCALE = 72 / 108;
/** A status bar icon has almost no margin. */
const GLYPH_SCALE = 1.3;

function drawScaled(scale: number, content: Markup): Markup {
  const margin = (LOGO_SIZE * (1 - scale)) / 2;
  return drawDocument(LOGO_SIZE, LOGO_SIZE, [
    drawGroup([margin, margin], LOGO_SIZE * scale, [content]),
  ]);
}

export const ICON = drawScaled(1, drawLogoBackground() + drawLogoMark());
export const ADAPTIVE_BACKGROUND = drawScaled(1, drawLogoBackground());
export const ADAPTIVE_FOREGROUND = drawScaled(
  ADAPTIVE_ICON_SCALE,
  drawLogoMark(),
);
export const ADAPTIVE_MONOCHROME = drawScaled(
  ADAPTIVE_ICON_SCALE,
  drawLogoMark(WHITE, WHITE),
);
export const GLYPH = drawScaled(GLYPH_SCALE, drawLogoMark(WHITE, WHITE));
export const COLOUR_GLYPH = drawScaled(GLYPH_SCALE, drawLogoMark());
