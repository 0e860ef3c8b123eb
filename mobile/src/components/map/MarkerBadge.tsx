import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { CATEGORY_ICONS } from 'constants/categories';
import { CORNER, getCasingRole, usePalette, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';
import type { MapMarker } from 'types/map';

const BADGE_SIZE = 32;
const SELECTED_BADGE_SIZE = 42;
const CURSOR_SIZE = 20;
const ICON_SIZE = 15;

const ICONS: Record<Exclude<MapMarker['kind'], 'cursor'>, GlyphName> = {
  ...CATEGORY_ICONS,
  start: 'walk',
  finish: 'flag',
  home: 'home',
  stop: 'location',
  note: 'chatbubble',
};

/** The fill of a marker, which the matching row of a list repeats. */
export function getMarkerColour(kind: MapMarker['kind']): ColourRole {
  return kind in CATEGORY_ICONS
    ? (kind as keyof typeof CATEGORY_ICONS)
    : 'text';
}

export function MarkerBadge({ marker }: { marker: MapMarker }): ReactElement {
  const { label, isSelected, onPress } = marker;
  return onPress ? (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.centred}
    >
      <BadgeDisc marker={marker} />
    </Touchable>
  ) : (
    <View accessible role='img' aria-label={label}>
      <BadgeDisc marker={marker} />
    </View>
  );
}

function BadgeDisc({
  marker: { kind, number, isSelected },
}: {
  marker: MapMarker;
}): ReactElement {
  const palette = usePalette();
  const casingRole = getCasingRole(palette);
  const badgeSize = isSelected ? SELECTED_BADGE_SIZE : BADGE_SIZE;
  const size = kind === 'cursor' ? CURSOR_SIZE : badgeSize;

  return (
    <View
      style={[
        styles.centred,
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: palette[getMarkerColour(kind)],
          borderColor: palette[casingRole],
        },
      ]}
    >
      {number !== undefined ? (
        <AppText
          variant='rowTitle'
          colour={casingRole}
          maxFontSizeMultiplier={1}
        >
          {number}
        </AppText>
      ) : (
        kind !== 'cursor' && (
          <Icon name={ICONS[kind]} size={ICON_SIZE} colour={casingRole} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: CORNER.round, borderWidth: 2.5 },
});
