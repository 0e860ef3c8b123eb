import type { ExpoConfig } from 'expo/config';

import { WIDGET_NAME } from '../src/constants/appIdentity';
import { homeWidget, permissions } from '../src/i18n/locales/en/native';
import { LIGHT_PALETTE } from '../src/theme/palettes';
import { SPLASH_OPTIONS } from './splashOptions';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const NOTIFICATION_ICON = './assets/notification-icon.png';

const PLUGINS: Plugins = [
  '@bacons/apple-targets',
  '@rnmapbox/maps',
  'expo-apple-authentication',
  [
    // Only the iOS audio session is used, for spoken directions.
    'expo-audio',
    {
      microphonePermission: false,
      recordAudioAndroid: false,
      enableBackgroundPlayback: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissions.locationWhenInUse,
      locationAlwaysAndWhenInUsePermission: permissions.locationAlways,
      locationAlwaysPermission: false,
      // Never shown. The module links CMMotionActivityManager, and App Store
      // Connect rejects such a binary without this string (ITMS-90683).
      motionUsagePermission: permissions.motion,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
  [
    'expo-notifications',
    { icon: NOTIFICATION_ICON, color: LIGHT_PALETTE.action },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-splash-screen', SPLASH_OPTIONS],
  [
    'react-native-android-widget',
    {
      fonts: [
        require.resolve('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf'),
        require.resolve('@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf'),
      ],
      widgets: [
        {
          name: WIDGET_NAME,
          label: homeWidget.lastWalk,
          description: homeWidget.description,
          previewImage: './assets/wallpapers/meadow.png',
          minWidth: '140dp',
          minHeight: '110dp',
          targetCellWidth: 4,
          targetCellHeight: 2,
          resizeMode: 'horizontal',
        },
      ],
    },
  ],
];

// Firebase through Swift Package Manager needs every pod linked dynamically.
const FIREBASE_PLUGINS: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const FIREBASE_IOS_PROPERTIES = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

/**
 * Two installed libraries have no entry. The plugin of expo-live-activity generates a
 * second widget target, and that of Google sign-in serves iOS, where Apple signs in.
 */
export function createPlugins(hasFirebase: boolean): Plugins {
  const iosProperties = {
    // An app built with the iOS 27 SDK stops at launch without a scene manifest.
    enableSceneSupport: true,
    ...(hasFirebase && FIREBASE_IOS_PROPERTIES),
  };
  return [
    ...PLUGINS,
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ['expo-build-properties', { ios: iosProperties }],
  ];
}
