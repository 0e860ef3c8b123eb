import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuItem } from 'components/ui/MenuDialog';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import {
  endChosen,
  placeRemoved,
  selectCanAddStop,
  selectItinerary,
  stopAdded,
  stopMoved,
} from 'store/plan/itinerarySlice';
import { SPACE } from 'theme';
import type { ChosenPlace } from 'types/plan';
import { ItineraryCard } from './ItineraryCard';

/** The stops in walking order, then the end. */
export function ItineraryList(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { stops, end } = useAppSelector(selectItinerary);
  const canAddStop = useAppSelector(selectCanAddStop);
  if (stops.length === 0 && !end) return null;

  function buildRemoveItem(place: ChosenPlace): MenuItem {
    return {
      icon: 'trash',
      label: t('itinerary.remove'),
      isDestructive: true,
      onPress: () => dispatch(placeRemoved(place)),
    };
  }

  function buildStopMenu(stop: ChosenPlace, fromIndex: number): MenuItem[] {
    const moveStop = (toIndex: number): void =>
      void dispatch(stopMoved({ fromIndex, toIndex }));
    const items: MenuItem[] = [];
    if (fromIndex > 0) {
      items.push({
        icon: 'arrow-up',
        label: t('itinerary.moveEarlier'),
        onPress: () => moveStop(fromIndex - 1),
      });
    }
    if (fromIndex < stops.length - 1) {
      items.push({
        icon: 'arrow-down',
        label: t('itinerary.moveLater'),
        onPress: () => moveStop(fromIndex + 1),
      });
    }
    if (!end) {
      items.push({
        icon: 'flag',
        label: t('itinerary.roles.end'),
        onPress: () => dispatch(endChosen(stop)),
      });
    }
    return [...items, buildRemoveItem(stop)];
  }

  function buildEndMenu(place: ChosenPlace): MenuItem[] {
    const convertItem: MenuItem = {
      icon: 'location',
      label: t('itinerary.convertToStop'),
      onPress: () => dispatch(stopAdded(place)),
    };
    return [...(canAddStop ? [convertItem] : []), buildRemoveItem(place)];
  }

  return (
    <View style={styles.list}>
      {stops.map((stop, index) => (
        <ItineraryCard
          key={`${stop.lat}/${stop.lon}`}
          place={stop}
          number={index + 1}
          menuItems={buildStopMenu(stop, index)}
        />
      ))}
      {end && <ItineraryCard place={end} menuItems={buildEndMenu(end)} />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.x1 } });
