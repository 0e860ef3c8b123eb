import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';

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
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[colour]} />
  );
}
