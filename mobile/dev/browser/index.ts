import { createDevServices } from '../createDevServices';
import { registerDevApp } from '../registerDevApp';
import { MapLibreMap } from './map/MapLibreMap';
import { persistSimulatedLocation } from './persistSimulatedLocation';

// End-to-end tests pass the address of their own backend.
const apiUrl =
  new URLSearchParams(location.search).get('apiUrl') ??
  `http://${location.hostname}:${process.env.EXPO_PUBLIC_DEV_BACKEND_PORT}`;

const devServices = createDevServices(apiUrl, MapLibreMap);
persistSimulatedLocation(devServices.standIns.locationSimulator);
registerDevApp(devServices);
