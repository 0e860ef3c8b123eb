import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { AppState } from 'react-native';

import type { Services } from 'services/services';
import { createAppStore, type AppStore } from 'store/createAppStore';
import { appForegrounded, connectivityChanged } from 'store/lifecycle';
import { launchApp } from 'store/session/sessionThunks';
import { AppProviders } from './AppProviders';
import { AppRoot } from './AppRoot';

function forwardDeviceEvents(
  store: AppStore,
  { connectivity }: Services,
): void {
  function reportConnectivity(isOnline: boolean): void {
    if (isOnline !== store.getState().device.isOnline) {
      store.dispatch(connectivityChanged({ isOnline }));
    }
  }

  void connectivity.isOnline().then(reportConnectivity);
  connectivity.onChange(reportConnectivity);
  AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    void connectivity.isOnline().then(reportConnectivity);
    store.dispatch(appForegrounded());
  });
}

/**
 * Builds the store and launches it before anything renders, since the system can
 * start the process for the location task alone, with no screen.
 */
export function createApp(services: Services): {
  store: AppStore;
  App: ComponentType;
} {
  void SplashScreen.preventAutoHideAsync();
  const store = createAppStore(services);
  forwardDeviceEvents(store, services);
  void store.dispatch(launchApp());

  function App(): ReactElement {
    return (
      <AppProviders services={services} store={store}>
        <AppRoot />
      </AppProviders>
    );
  }

  return { store, App };
}
