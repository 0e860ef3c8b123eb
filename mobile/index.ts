import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, type ReactElement } from 'react';

import { createApp } from 'createApp';
import { SanitisingBoundary } from 'services/crashReporter/SanitisingBoundary';
import { startCrashReporting } from 'services/crashReporter/startCrashReporting';
import { createDeviceServices } from 'services/createDeviceServices';
import type { AppConfigExtra } from 'types/buildSettings';

const { buildSettings, hasFirebase } = Constants.expoConfig
  ?.extra as AppConfigExtra;

const crashReporter = startCrashReporting(hasFirebase);
const { App } = createApp({
  ...createDeviceServices(buildSettings),
  crashReporter,
});

function Root(): ReactElement {
  return createElement(SanitisingBoundary, null, createElement(App));
}

registerRootComponent(Root);
