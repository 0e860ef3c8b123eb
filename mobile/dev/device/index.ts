// Gives the stand-ins the synchronous `localStorage` that they have in the browser.
import 'expo-sqlite/localStorage/install';

import Constants from 'expo-constants';
import { createElement } from 'react';

import { createDeviceServices } from 'services/createDeviceServices';
import { createDevServices } from '../createDevServices';
import { registerDevApp } from '../registerDevApp';
import {
  LocationSourceSection,
  isLocationSimulated,
} from './LocationSourceSection';
import { SvgMap } from './SvgMap';

// The dev backend runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_BACKEND_PORT}`;
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

const deviceServices = createDeviceServices({ apiUrl, mapboxToken });
const { services, standIns } = createDevServices(
  apiUrl,
  mapboxToken ? deviceServices.MapView : SvgMap,
);
// Fixes carry the time of their own source, so the clock goes with the location.
const { clock, compass, locationProvider } = isLocationSimulated()
  ? services
  : deviceServices;

registerDevApp(
  {
    standIns,
    services: {
      ...deviceServices,
      MapView: services.MapView,
      billing: services.billing,
      clock,
      compass,
      crashReporter: services.crashReporter,
      locationProvider,
      nativeSignIn: services.nativeSignIn,
      push: services.push,
    },
  },
  createElement(LocationSourceSection),
);
