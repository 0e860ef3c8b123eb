import type { TextStyle, ViewStyle } from 'react-native';

/** The 4-point grid. `side` is the horizontal padding of every screen. */
export const SPACE = {
  x1: 4,
  x2: 8,
  x3: 12,
  x4: 16,
  side: 20,
  x6: 24,
  x8: 32,
} as const;

export const CORNER = {
  tile: 12,
  button: 16,
  card: 20,
  sheet: 28,
  round: 999,
} as const;

export const SIZE = { touchTarget: 44, button: 54 } as const;

/** On a narrower phone, dense rows take the next smaller text style. */
export const MIN_FULL_SIZE_WIDTH = 390;

export const FONT = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

const FIGURE_STYLE: TextStyle = {
  fontFamily: FONT.extraBold,
  fontVariant: ['tabular-nums'],
};

export const TEXT_STYLES = {
  figureHero: { ...FIGURE_STYLE, fontSize: 56, lineHeight: 66 },
  figureLarge: { ...FIGURE_STYLE, fontSize: 38, lineHeight: 46 },
  figure: { ...FIGURE_STYLE, fontSize: 30, lineHeight: 38 },
  figureSmall: { ...FIGURE_STYLE, fontSize: 22, lineHeight: 28 },
  hero: { fontFamily: FONT.extraBold, fontSize: 38, lineHeight: 44 },
  pageTitle: { fontFamily: FONT.extraBold, fontSize: 30, lineHeight: 38 },
  sheetTitle: { fontFamily: FONT.extraBold, fontSize: 22, lineHeight: 28 },
  button: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 22 },
  detailBold: { fontFamily: FONT.bold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  footnoteBold: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** For controls and sheets that float over the map. */
export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: '0 4px 18px rgba(10, 20, 14, 0.16)',
};
