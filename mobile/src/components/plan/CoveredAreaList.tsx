import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCoveredAreas } from 'hooks/plan/useCoveredAreas';
import type { ChosenPlace } from 'types/plan';
import { PlaceRow } from './PlaceRow';
import { PlaceRowGroup } from './PlaceRowGroup';
import { SearchHeading } from './SearchHeading';

export function CoveredAreaList({
  onChoose,
}: {
  onChoose: (start: ChosenPlace) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const regions = useCoveredAreas();
  if (regions.length === 0) return null;

  return (
    <>
      <SearchHeading title={t('startSearch.coveredAreas')} />
      <PlaceRowGroup>
        {regions.map(({ id, name, centre }) => (
          <PlaceRow
            key={id}
            icon='map'
            name={name}
            detail={t('startSearch.areaDetail')}
            coordinate={centre}
            onPress={() => onChoose({ ...centre, name })}
          />
        ))}
      </PlaceRowGroup>
    </>
  );
}
