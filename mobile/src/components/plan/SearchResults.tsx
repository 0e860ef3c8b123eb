import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from 'constants/categories';
import { useFormat } from 'hooks/common/useFormat';
import { useAppSelector } from 'hooks/common/useStore';
import { selectStart } from 'store/plan/planSelectors';
import type { ManualStart } from 'store/plan/planSlice';
import type { GlyphName } from 'types/common';
import type { Place } from 'types/domain';
import { joinQuantity } from 'utils/format';
import { computeDistanceM } from 'utils/geo';
import { StartOptionList } from './StartOptionList';
import { StartOptionRow } from './StartOptionRow';

const KIND_ICONS: Record<Place['kind'], GlyphName> = {
  poi: 'location',
  street: 'trail-sign',
  address: 'home',
  locality: 'map',
};

// Beyond this the flat-earth distance is wrong, and no use to a walker.
const MAX_SHOWN_DISTANCE_M = 200_000;

interface Props {
  places: Place[];
  onChoose: (start: ManualStart) => void;
}

export function SearchResults({ places, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const start = useAppSelector(selectStart);

  function describePlace({ category, kind, detail }: Place): string {
    const type = category
      ? t(`categories.singular.${category}`)
      : t(`startSearch.kinds.${kind}`);
    return detail ? `${type} · ${detail}` : type;
  }

  function describeDistance(place: Place): string | undefined {
    const distanceM = start ? computeDistanceM(start, place) : Infinity;
    if (distanceM > MAX_SHOWN_DISTANCE_M) return undefined;
    return joinQuantity(format.formatShortDistance(distanceM));
  }

  return (
    <StartOptionList>
      {places.map((place) => {
        const { name, lat, lon, category, kind } = place;
        return (
          <StartOptionRow
            key={`${kind}/${name}/${lat}/${lon}`}
            icon={category ? CATEGORY_ICONS[category] : KIND_ICONS[kind]}
            colour={category ?? 'secondaryText'}
            name={name}
            detail={describePlace(place)}
            distance={describeDistance(place)}
            onPress={() => onChoose({ name, lat, lon })}
          />
        );
      })}
    </StartOptionList>
  );
}
