import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentLocation } from 'hooks/plan/useCurrentLocation';
import { LocationDeniedDialog } from './LocationDeniedDialog';
import { PlaceRow } from './PlaceRow';
import { PlaceRowGroup } from './PlaceRowGroup';

/** Makes the device's position the start, then calls `onChosen`. */
export function CurrentLocationRow({
  onChosen,
}: {
  onChosen: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const currentLocation = useCurrentLocation();

  async function chooseCurrentLocation(): Promise<void> {
    if (await currentLocation.chooseCurrentLocation()) onChosen();
  }

  return (
    <>
      <PlaceRowGroup>
        <PlaceRow
          icon='locate'
          colour='trace'
          name={t('home.currentLocation')}
          detail={t('startSearch.currentLocationDetail')}
          onPress={chooseCurrentLocation}
        />
      </PlaceRowGroup>
      <LocationDeniedDialog choice={currentLocation} />
    </>
  );
}
