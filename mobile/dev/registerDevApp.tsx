import { registerRootComponent } from 'expo';
import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';

import { createApp } from 'createApp';
import { ServicesContext } from 'services/servicesContext';
import type { DevServices } from './createDevServices';
import { createDevControls } from './devControls';
import { DevPanel } from './panel/DevPanel';

/** Launches the app with the dev panel over it. `entrySection` adds an entry's own controls. */
export function registerDevApp(
  devServices: DevServices,
  entrySection?: ReactNode,
): void {
  const { App, store } = createApp(devServices.services);
  const controls = createDevControls(devServices, store);
  globalThis.wendDev = controls;

  function DevApp(): ReactElement {
    return (
      <>
        <App />
        <ServicesContext value={devServices.services}>
          <Provider store={store}>
            <DevPanel controls={controls}>{entrySection}</DevPanel>
          </Provider>
        </ServicesContext>
      </>
    );
  }

  registerRootComponent(DevApp);
}
