import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from 'constants/categories';
import { usePalette, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';
import type { MapMarker } from 'types/map';
import { getLineColours } from './mapAppearance';

const BADGE_SIZE = 32;
const ICON_SIZE = 15;

const ICONS: Record<MapMarker['kind'], GlyphName> = {
  ...CATEGORY_ICONS,
  start: 'walk',
  finish: 'flag',
  note: 'chatbubble',
};

function getFillRole(kind: MapMarker['kind']): ColourRole {
  return kind === 'start' || kind === 'finish' || kind === 'note'
    ? 'text'
    : kind;
}

export function MarkerBadge({ marker }: { marker: MapMarker }): ReactElement {
  const palette = usePalette();
  const { casing } = getLineColours(palette);

  return (
    <View
      accessible
      role='img'
      aria-label={marker.label}
      style={[
        styles.badge,
        {
          backgroundColor: palette[getFillRole(marker.kind)],
          borderColor: casing,
        },
      ]}
    >
      <Ionicons
        aria-hidden
        name={ICONS[marker.kind]}
        size={ICON_SIZE}
        color={casing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
