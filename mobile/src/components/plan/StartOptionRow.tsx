import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { IconTile } from 'components/ui/IconTile';
import { Touchable } from 'components/ui/Touchable';
import { SPACE, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';

interface Props {
  icon: GlyphName;
  colour?: ColourRole;
  name: string;
  detail: string;
  distance?: string;
  onPress: () => void;
}

export function StartOptionRow({
  icon,
  colour,
  name,
  detail,
  distance,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={icon} colour={colour} />
      <View style={styles.text}>
        <AppText variant='rowTitle' numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant='detail' colour='secondaryText' numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      <AppText variant='detail' colour='secondaryText'>
        {distance}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingVertical: SPACE.x3,
  },
  text: { flex: 1 },
});
