import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';

/** A pediment on three columns, on Ionicons' 512-unit grid. */
const MONUMENT_PATH =
  'M256 36 472 150v42H40v-42ZM84 220h72v176H84ZM220 220h72v176h-72ZM356 220h72v176h-72ZM40 420h432v56H40Z';

interface Props {
  name: GlyphName;
  size?: number;
  colour?: ColourRole;
}

/** A decorative glyph; the control around it carries the screen-reader label. */
export function Icon({
  name,
  size = 20,
  colour = 'text',
}: Props): ReactElement {
  const palette = usePalette();
  if (name === 'monument') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox='0 0 512 512'>
        <Path d={MONUMENT_PATH} fill={palette[colour]} />
      </Svg>
    );
  }
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[colour]} />
  );
}
