import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Touchable } from 'components/ui/Touchable';
import { useFormat } from 'hooks/common/useFormat';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';
import { joinQuantity } from 'utils/format';
import {
  formatOpeningStatus,
  formatPlaceKind,
  type RoutePlace,
} from 'utils/route/places';
import { computeArrivalMs, type Departure } from 'utils/route/warnings';
import { PlaceSummary } from './PlaceSummary';

interface Props {
  places: RoutePlace[];
  departure: Departure;
  selectedId: string | undefined;
  onToggle: (id: string) => void;
}

/** The route's places by category, each with its number on the map and its distance from the start. */
export function WaypointGroups({
  places,
  departure,
  selectedId,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(buildStyles);
  const groups = [...new Set(places.map(({ group }) => group))];

  function renderPlace(place: RoutePlace): ReactElement {
    const offsetM = place.offsetM ?? 0;
    const detail = [
      formatPlaceKind(place),
      formatOpeningStatus(place, computeArrivalMs(departure, offsetM)),
    ]
      .filter(Boolean)
      .join(' · ');
    const distance = joinQuantity(format.formatDistance(offsetM / 1000));
    const isSelected = place.id === selectedId;
    return (
      <Touchable
        key={place.id}
        aria-label={[
          t('routePlaces.marker', { number: place.number, name: place.name }),
          detail,
          distance,
        ].join(', ')}
        aria-selected={isSelected}
        onPress={() => onToggle(place.id)}
        style={[styles.row, isSelected && styles.selected]}
      >
        <PlaceSummary place={place} detail={detail} />
        <AppText variant='detail' colour='secondaryText'>
          {distance}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      {groups.map((group) => (
        <View key={group} testID={`waypoints-${group}`}>
          <AppText role='heading' variant='rowTitle'>
            {t(
              group === 'stop'
                ? 'routePlaces.stops'
                : `categories.plural.${group}`,
            )}
          </AppText>
          {places.filter((place) => place.group === group).map(renderPlace)}
        </View>
      ))}
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x3,
      marginHorizontal: -SPACE.x2,
      marginTop: 2,
      paddingHorizontal: SPACE.x2,
      paddingVertical: SPACE.x1,
      borderRadius: CORNER.tile,
    },
    selected: { backgroundColor: palette.selected },
  });
