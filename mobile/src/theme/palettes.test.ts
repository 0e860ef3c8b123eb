import { CATEGORIES } from 'constants/categories';
import { computeContrastRatio, parseHexColour } from 'test/contrast';
import { DARK_PALETTE, LIGHT_PALETTE, type ColourRole } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function pairRoles(
  foregrounds: readonly ColourRole[],
  backgrounds: ColourRole[],
) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

const TEXT_PAIRS = [
  ...pairRoles(
    ['text', 'secondaryText', 'action'],
    [
      'page',
      'card',
      'control',
      'selected',
      'cautionFill',
      'destructiveFill',
      'mapLand',
    ],
  ),
  ...pairRoles(['onAction'], ['action']),
  ...pairRoles(['destructive'], ['page', 'card', 'control', 'destructiveFill']),
  ...pairRoles(['caution'], ['page', 'card', 'cautionFill']),
  ...pairRoles(CATEGORIES, ['page', 'card']),
  ...pairRoles(['mapLabel', 'park', 'water'], ['mapLand']),
];

const GRAPHIC_PAIRS = [
  ...pairRoles(CATEGORIES, ['control', 'selected']),
  ...pairRoles(
    ['plannedLine', 'trace'],
    ['card', 'control', 'mapLand', 'mapPark', 'mapStreet'],
  ),
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  function computeRoleContrast(foreground: ColourRole, background: ColourRole) {
    return computeContrastRatio(
      parseHexColour(palette[foreground]),
      parseHexColour(palette[background]),
    );
  }

  it.each(TEXT_PAIRS)('meets WCAG AA for %s text on %s', (text, fill) => {
    expect(computeRoleContrast(text, fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(GRAPHIC_PAIRS)(
    'meets WCAG AA for %s graphics on %s',
    (graphic, fill) => {
      expect(computeRoleContrast(graphic, fill)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});
