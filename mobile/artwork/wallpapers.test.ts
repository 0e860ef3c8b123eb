import path from 'node:path';
import sharp from 'sharp';

import { WALLPAPER_SIZE, WALLPAPERS } from 'constants/wallpapers';
import {
  createWidgetModel,
  EMPTY_WIDGET_CONTENT,
  WIDGET_BUTTON_COLOURS,
} from 'services/homeWidget/widgetModel';
import { computeContrastRatio, parseHexColour } from 'test/contrast';

const MIN_CONTRAST_RATIO = 4.5;
const CHANNEL_COUNT = 3;

/** The pixels of the top half, one per point. Every widget size has its text there. */
async function readTextAreaPixels(wallpaperId: string) {
  const { width, height } = WALLPAPER_SIZE;
  const data = await sharp(
    path.join(__dirname, `../assets/wallpapers/${wallpaperId}.png`),
  )
    .resize(width, height, { kernel: 'linear' })
    .extract({ left: 0, top: 0, width, height: height / 2 })
    .raw()
    .toBuffer();
  return Array.from({ length: data.length / CHANNEL_COUNT }, (_, index) =>
    data.subarray(index * CHANNEL_COUNT, (index + 1) * CHANNEL_COUNT),
  );
}

it.each(WALLPAPERS)('keeps the widget text legible on $id', async ({ id }) => {
  const { textColour } = createWidgetModel({
    ...EMPTY_WIDGET_CONTENT,
    wallpaperId: id,
  });

  const pixels = await readTextAreaPixels(id);

  const ratios = pixels.map((pixel) =>
    computeContrastRatio(pixel, parseHexColour(textColour)),
  );
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

it('keeps the shortcut label legible on its button', () => {
  const { text, fill } = WIDGET_BUTTON_COLOURS;

  expect(
    computeContrastRatio(parseHexColour(text), parseHexColour(fill)),
  ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
