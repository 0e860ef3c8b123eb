// Lets this file and the widget's target config import TypeScript modules.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { createPlugins } from './config/createPlugins';
import { findFirebaseFiles } from './config/findFirebaseFiles';
import { GPX_INFO_PLIST, GPX_INTENT_FILTERS } from './config/gpxFileType';
import { readBuildSettings } from './config/readBuildSettings';
import { withoutUnusedCapabilities } from './config/withoutUnusedCapabilities';
import { version } from './package.json';
import {
  APP_GROUP_ID,
  APPLICATION_ID,
  URL_SCHEME,
} from './src/constants/appIdentity';

export default function createAppConfig({
  projectRoot,
}: ConfigContext): ExpoConfig {
  const firebaseFiles = findFirebaseFiles(projectRoot, process.env);
  const hasFirebase = firebaseFiles !== undefined;

  return withoutUnusedCapabilities({
    name: 'Wend',
    slug: 'wend',
    version,
    scheme: URL_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      appleTeamId: process.env.APPLE_TEAM_ID || undefined,
      googleServicesFile: firebaseFiles?.ios,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [APP_GROUP_ID] },
      // The widget's storage. CocoaPods adds the reasons that the pods declare.
      privacyManifests: {
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType:
              'NSPrivacyAccessedAPICategoryUserDefaults',
            NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
          },
        ],
      },
      infoPlist: {
        ...GPX_INFO_PLIST,
        NSSupportsLiveActivities: true,
        // `audio` speaks directions while the phone is locked.
        UIBackgroundModes: ['audio', 'location'],
      },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: firebaseFiles?.android,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-foreground.png',
        backgroundImage: './assets/adaptive-background.png',
        monochromeImage: './assets/adaptive-monochrome.png',
      },
      intentFilters: GPX_INTENT_FILTERS,
      // expo-task-manager schedules persisted jobs to deliver location fixes.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    },
    plugins: createPlugins(hasFirebase),
    extra: {
      buildSettings: readBuildSettings(process.env),
      hasFirebase,
      eas: { projectId: process.env.EAS_PROJECT_ID || undefined },
    },
  });
}
