import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { placeRemoved, selectItinerary } from 'store/plan/itinerarySlice';
import type { UnreachablePlace } from 'store/plan/planSlice';
import { isSameCoordinate } from 'utils/geo';

/** Names the stop or end that no path leads to. A favourite's stops cannot be removed. */
export function UnreachablePlaceNotice({
  place,
}: {
  place: UnreachablePlace;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { stops, end } = useAppSelector(selectItinerary);
  const isRemovable = [...stops, end].some(
    (chosenPlace) => chosenPlace && isSameCoordinate(chosenPlace, place),
  );
  const name = place.name ?? t('home.droppedPin');
  const removeAction = {
    label: t('generation.removePlace'),
    onPress: () => dispatch(placeRemoved(place)),
  };

  return (
    <Notice
      tone='caution'
      title={
        place.stopIndex === undefined
          ? t('generation.endUnreachable', { name })
          : t('generation.stopUnreachable', {
              number: place.stopIndex + 1,
              name,
            })
      }
      action={isRemovable ? removeAction : undefined}
    />
  );
}
