import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { IconTile } from 'components/ui/IconTile';
import { Touchable } from 'components/ui/Touchable';
import { useFormat } from 'hooks/common/useFormat';
import { useIsLargeText } from 'hooks/common/useIsLargeText';
import { useAppSelector } from 'hooks/common/useStore';
import { selectStart } from 'store/plan/planSelectors';
import { SPACE, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';
import type { Coordinate } from 'types/geo';
import { joinQuantity } from 'utils/format';
import { computeGreatCircleDistanceM } from 'utils/geo';

const MIN_WHOLE_DISTANCE_M = 100_000;

interface Props {
  icon: GlyphName;
  colour?: ColourRole;
  name: string;
  detail: string;
  /** Shows the distance from the start. */
  coordinate?: Coordinate;
  onPress: () => void;
}

export function PlaceRow({
  icon,
  colour,
  name,
  detail,
  coordinate,
  onPress,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const start = useAppSelector(selectStart);

  function formatRowDistance(distanceM: number): string {
    return joinQuantity(
      distanceM < MIN_WHOLE_DISTANCE_M
        ? format.formatShortDistance(distanceM)
        : format.formatDistance(distanceM / 1000, 0),
    );
  }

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
        <AppText variant='detail' colour='secondaryText' numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      {start && coordinate && (
        <AppText variant='detail' colour='secondaryText'>
          {formatRowDistance(computeGreatCircleDistanceM(start, coordinate))}
        </AppText>
      )}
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
