/** Renders every PNG in `assets/` from its drawing. Run with `npm run artwork -w mobile`. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { ARROW_SIZE, drawArrow } from 'components/artwork/drawing/arrow';
import type { Markup } from 'components/artwork/drawing/svg';
import {
  ARROW_ROLES,
  getArrowImageName,
} from 'components/map/style/lineLayers';
import { WALLPAPER_SIZE, WALLPAPERS } from 'constants/wallpapers';
import { DARK_PALETTE, LIGHT_PALETTE } from 'theme/palettes';
import {
  ADAPTIVE_BACKGROUND,
  ADAPTIVE_FOREGROUND,
  ADAPTIVE_MONOCHROME,
  COLOUR_GLYPH,
  GLYPH,
  ICON,
} from './icons';
import { drawWallpaper } from './wallpapers';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const ICON_WIDTH_PX = 1024;
const GLYPH_WIDTH_PX = 96;
const WALLPAPER_WIDTH_PX = WALLPAPER_SIZE.width * 3;

function rasterise(markup: Markup, widthPx: number): Sharp {
  return sharp(Buffer.from(markup)).resize(widthPx);
}

async function renderAssets(): Promise<void> {
  const images: Record<string, Sharp> = {
    // The App Store rejects an icon with an alpha channel.
    icon: rasterise(ICON, ICON_WIDTH_PX).removeAlpha(),
    'adaptive-background': rasterise(ADAPTIVE_BACKGROUND, ICON_WIDTH_PX),
    'adaptive-foreground': rasterise(ADAPTIVE_FOREGROUND, ICON_WIDTH_PX),
    'adaptive-monochrome': rasterise(ADAPTIVE_MONOCHROME, ICON_WIDTH_PX),
    'notification-icon': rasterise(GLYPH, GLYPH_WIDTH_PX),
    'live-activity-icon': rasterise(COLOUR_GLYPH, GLYPH_WIDTH_PX),
    splash: rasterise(COLOUR_GLYPH, ICON_WIDTH_PX),
  };
  for (const { id } of WALLPAPERS) {
    images[`wallpapers/${id}`] = rasterise(
      drawWallpaper(id),
      WALLPAPER_WIDTH_PX,
    ).removeAlpha();
  }
  for (const palette of [LIGHT_PALETTE, DARK_PALETTE]) {
    for (const role of ARROW_ROLES) {
      const name = `arrows/${getArrowImageName(palette, role)}`;
      for (const scale of [1, 2, 3]) {
        images[scale === 1 ? name : `${name}@${scale}x`] = rasterise(
          drawArrow(palette, role),
          ARROW_SIZE * scale,
        );
      }
    }
  }

  for (const [name, image] of Object.entries(images)) {
    const imagePath = path.join(ASSET_DIRECTORY, `${name}.png`);
    await mkdir(path.dirname(imagePath), { recursive: true });
    await image.png({ compressionLevel: 9 }).toFile(imagePath);
  }
}

void renderAssets();
