import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMarkerColour } from 'components/map/MarkerBadge';
import { AppText } from 'components/ui/AppText';
import { CORNER, getCasingRole, usePalette } from 'theme';
import type { RoutePlace } from 'utils/route/places';

const BADGE_SIZE = 28;

interface Props {
  place: RoutePlace;
  detail: string;
}

/** The place's numbered badge, as on the map, and its name. Its parent lays them out in a row. */
export function PlaceSummary({ place, detail }: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = palette[getMarkerColour(place.group)];

  return (
    <>
      <View style={[styles.badge, { backgroundColor }]}>
        <AppText
          variant='detailBold'
          colour={getCasingRole(palette)}
          maxFontSizeMultiplier={1}
        >
          {place.number}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant='rowTitle' numberOfLines={2}>
          {place.name}
        </AppText>
        <AppText variant='detail' colour='secondaryText' numberOfLines={3}>
          {detail}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
  text: { flex: 1, minWidth: 0 },
});
