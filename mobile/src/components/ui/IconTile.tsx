import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, usePalette, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';
import { Icon } from './Icon';

interface Props {
  icon: GlyphName;
  colour?: ColourRole;
  fill?: ColourRole;
}

/** The rounded square that leads a list row. */
export function IconTile({
  icon,
  colour = 'action',
  fill = 'control',
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[fill] }]}>
      <Icon name={icon} size={18} colour={colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: CORNER.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
