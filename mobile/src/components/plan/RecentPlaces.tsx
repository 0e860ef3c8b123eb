import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'components/ui/ActionButton';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import {
  recentPlacesCleared,
  selectRecentPlaces,
} from 'store/plan/recentPlacesSlice';
import type { RecentPlace } from 'types/plan';
import { PlaceList } from './PlaceList';
import { SearchHeading } from './SearchHeading';

export function RecentPlaces({
  onChoose,
}: {
  onChoose: (place: RecentPlace) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const places = useAppSelector(selectRecentPlaces);
  if (places.length === 0) return null;

  return (
    <>
      <SearchHeading title={t('startSearch.recent')}>
        <ActionButton
          variant='link'
          label={t('startSearch.clearRecent')}
          onPress={() => dispatch(recentPlacesCleared())}
        />
      </SearchHeading>
      <PlaceList places={places} onChoose={onChoose} />
    </>
  );
}
