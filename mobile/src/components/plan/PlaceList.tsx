import type { ReactElement } from 'react';

import { CATEGORY_ICONS } from 'constants/categories';
import type { GlyphName } from 'types/common';
import type { Place } from 'types/domain';
import type { RecentPlace } from 'types/plan';
import { describePlace } from 'utils/placeText';
import { PlaceRow } from './PlaceRow';
import { PlaceRowGroup } from './PlaceRowGroup';

const KIND_ICONS: Record<Place['kind'], GlyphName> = {
  poi: 'location',
  street: 'trail-sign',
  address: 'home',
  locality: 'map',
};

const TYPE_ICONS: Record<NonNullable<Place['placeType']>, GlyphName> = {
  station: 'train',
  bus_stop: 'bus',
  tram_stop: 'subway',
  ferry: 'boat',
  toilets: 'body',
  drinking_water: 'water',
  playground: 'happy',
  park: 'leaf',
  beach: 'sunny',
  viewpoint: 'eye',
  castle: 'monument',
  museum: 'monument',
  church: 'monument',
  place_of_worship: 'monument',
  library: 'library',
  cafe: 'cafe',
  restaurant: 'restaurant',
  pub: 'beer',
  bakery: 'basket',
  supermarket: 'cart',
  pharmacy: 'medkit',
  hospital: 'medkit',
  school: 'school',
  hotel: 'bed',
  car_park: 'car',
};

function getIcon({ placeType, category, kind }: RecentPlace): GlyphName {
  if (placeType) return TYPE_ICONS[placeType];
  return category ? CATEGORY_ICONS[category] : KIND_ICONS[kind];
}

interface Props {
  places: RecentPlace[];
  onChoose: (place: RecentPlace) => void;
}

/** Search results or recent choices. */
export function PlaceList({ places, onChoose }: Props): ReactElement {
  return (
    <PlaceRowGroup>
      {places.map((place) => (
        <PlaceRow
          key={`${place.kind}/${place.name}/${place.lat}/${place.lon}`}
          icon={getIcon(place)}
          colour={place.category ?? 'secondaryText'}
          name={place.name}
          detail={describePlace(place)}
          coordinate={place}
          onPress={() => onChoose(place)}
        />
      ))}
    </PlaceRowGroup>
  );
}
