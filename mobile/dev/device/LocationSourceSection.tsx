import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';

import { PanelButton, PanelSection } from '../panel/PanelSection';

const LOCATION_SOURCE_KEY = 'dev.isLocationSimulated';

export function isLocationSimulated(): boolean {
  return localStorage.getItem(LOCATION_SOURCE_KEY) === 'true';
}

/** Services are fixed at launch, so a change reloads the app. */
function selectLocationSource(isSimulated: boolean): Promise<void> {
  localStorage.setItem(LOCATION_SOURCE_KEY, String(isSimulated));
  return reloadAppAsync();
}

export function LocationSourceSection(): ReactElement {
  const isSimulated = isLocationSimulated();
  return (
    <PanelSection title='Location source'>
      <PanelButton
        label='This phone'
        isSelected={!isSimulated}
        onPress={() => selectLocationSource(false)}
      />
      <PanelButton
        label='Simulator'
        isSelected={isSimulated}
        onPress={() => selectLocationSource(true)}
      />
    </PanelSection>
  );
}
