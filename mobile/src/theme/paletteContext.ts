import { createContext, use, useMemo } from 'react';

import { LIGHT_PALETTE, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useStyles<Styles>(
  buildStyles: (palette: Palette) => Styles,
): Styles {
  const palette = usePalette();
  return useMemo(() => buildStyles(palette), [buildStyles, palette]);
}
