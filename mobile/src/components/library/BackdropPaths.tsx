import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { usePalette, type ColourRole } from 'theme';
import type { Backdrop, BackdropLayer } from 'types/history';
import { OUTLINE_SIZE, type ViewSize } from 'utils/routeOutline';

/** A layer without `lineWidth` is an area. */
const LAYER_STYLES: Record<
  BackdropLayer,
  { colour: ColourRole; lineWidth?: number }
> = {
  park: { colour: 'mapPark' },
  wood: { colour: 'mapWood' },
  water: { colour: 'mapWater' },
  waterway: { colour: 'mapWater', lineWidth: 1.6 },
  street: { colour: 'mapStreet', lineWidth: 1.2 },
};

export function buildViewBox({ width, height }: ViewSize): string {
  return `${(OUTLINE_SIZE - width) / 2} ${(OUTLINE_SIZE - height) / 2} ${width} ${height}`;
}

/** Parks, water and streets, as children of an `Svg` in outline units. */
export function BackdropPaths({
  backdrop,
}: {
  backdrop: Backdrop;
}): ReactElement[] {
  const palette = usePalette();
  return backdrop.map(({ layer, path }) => {
    const { colour, lineWidth } = LAYER_STYLES[layer];
    return (
      <Path
        key={layer}
        testID={`backdrop-${layer}`}
        d={path}
        fill={lineWidth ? 'none' : palette[colour]}
        stroke={lineWidth ? palette[colour] : 'none'}
        strokeWidth={lineWidth}
      />
    );
  });
}
