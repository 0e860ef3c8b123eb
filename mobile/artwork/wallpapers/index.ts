import { drawDocument, type Markup } from 'components/artwork/drawing/svg';
import { WALLPAPER_SIZE, type WallpaperId } from 'constants/wallpapers';
import { drawAutumn } from './autumn';
import { drawDusk } from './dusk';
import { drawHarbour } from './harbour';
import { drawMeadow } from './meadow';
import { drawSummit } from './summit';
import { drawWinter } from './winter';

// The widget's text lies on the top half, and a square widget shows the centre.
const LAYERS: Record<WallpaperId, () => Markup[]> = {
  meadow: drawMeadow,
  harbour: drawHarbour,
  autumn: drawAutumn,
  winter: drawWinter,
  dusk: drawDusk,
  summit: drawSummit,
};

export function drawWallpaper(wallpaperId: WallpaperId): Markup {
  const { width, height } = WALLPAPER_SIZE;
  return drawDocument(width, height, LAYERS[wallpaperId]());
}
