/** Renders every PNG in `assets/` from its drawing. Run with `npm run artwork -w mobile`. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import type { Markup } from 'components/artwork/drawing/svg';
import { WALLPAPER_SIZE, WALLPAPERS } from 'constants/wallpapers';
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
    // The App Store refuses an icon with an alpha channel.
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

  await mkdir(path.join(ASSET_DIRECTORY, 'wallpapers'), { recursive: true });
  for (const [name, image] of Object.entries(images)) {
    await image
      .png({ compressionLevel: 9 })
      .toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
  }
}

void renderAssets();
