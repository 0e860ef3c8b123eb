import type { ReactElement } from 'react';

import { appForegrounded } from 'store/lifecycle';
import { selectActiveWalk } from 'store/walk/walkSlice';
import type { DevControls } from '../devControls';
import {
  SIMULATED_PERMISSIONS,
  SIMULATED_SIGNALS,
  type SimulatedPermission,
} from '../location/locationSimulator';
import { PanelButton, PanelSection } from './PanelSection';

const WALKING_SPEED_KMH = 5;
const OFF_ROUTE_DISTANCE_M = 60;
const COMPASS_HEADINGS = {
  north: 0,
  east: 90,
  south: 180,
  west: 270,
  uncalibrated: null,
};
const SKIPPED_MINUTES = [1, 5, 25];

export function LocationSection({
  controls,
}: {
  controls: DevControls;
}): ReactElement {
  const { compass, locationSimulator, store } = controls;
  const { walker } = locationSimulator;

  function startWalking(): void {
    const route = selectActiveWalk(store.getState())?.route;
    if (route) walker.followPath(route.geometry, WALKING_SPEED_KMH);
    else walker.walkStraight(WALKING_SPEED_KMH);
  }

  function changePermission(permission: SimulatedPermission): void {
    locationSimulator.setPermission(permission);
    store.dispatch(appForegrounded());
  }

  return (
    <>
      <PanelSection title='Walker'>
        <PanelButton label='Walk' onPress={startWalking} />
        <PanelButton
          label='Leave the route'
          onPress={() => walker.leavePath(OFF_ROUTE_DISTANCE_M)}
        />
        <PanelButton label='Stand still' onPress={walker.standStill} />
        {SKIPPED_MINUTES.map((minutes) => (
          <PanelButton
            key={minutes}
            label={`Skip ${minutes} min`}
            onPress={() => controls.advanceClock(minutes * 60_000)}
          />
        ))}
      </PanelSection>
      <PanelSection title='Compass'>
        {Object.entries(COMPASS_HEADINGS).map(([name, degrees]) => (
          <PanelButton
            key={name}
            label={name}
            onPress={() => compass.setHeading(degrees)}
          />
        ))}
      </PanelSection>
      <PanelSection title='GPS signal'>
        {SIMULATED_SIGNALS.map((signal) => (
          <PanelButton
            key={signal}
            label={signal}
            onPress={() => locationSimulator.setSignal(signal)}
          />
        ))}
      </PanelSection>
      <PanelSection title='Location permission'>
        {SIMULATED_PERMISSIONS.map((permission) => (
          <PanelButton
            key={permission}
            label={permission}
            onPress={() => changePermission(permission)}
          />
        ))}
      </PanelSection>
    </>
  );
}
