import { createContext } from 'react';

export const MAX_FONT_SCALE = 2;

/** The limit for titles and figures, which are large already, and for text that cannot scroll. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** The limit for all text in a subtree. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
