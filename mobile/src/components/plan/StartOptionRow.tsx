import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { IconTile } from 'components/ui/IconTile';
import { Touchable } from 'components/ui/Touchable';
import { useIsLargeText } from 'hooks/common/useIsLargeText';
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
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, isLargeText && styles.stackedRow]}
    >
      {!isLargeText && <IconTile icon={icon} colour={colour} />}
      <View style={!isLargeText && styles.text}>
        <AppText variant='rowTitle' numberOfLines={2}>
          {name}
        </AppText>
        <AppText
          variant='detail'
          colour='secondaryText'
          numberOfLines={isLargeText ? 2 : 1}
        >
          {detail}
        </AppText>
      </View>
      {distance ? (
        <AppText variant='detail' colour='secondaryText'>
          {distance}
        </AppText>
      ) : null}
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
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  text: { flex: 1 },
});
