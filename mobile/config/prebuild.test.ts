import plist from '@expo/plist';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  APP_GROUP_ID,
  APPLICATION_ID,
  URL_SCHEME,
  WIDGET_NAME,
} from 'constants/appIdentity';
import { WALLPAPERS } from 'constants/wallpapers';
import {
  createProjectCopy,
  MOBILE_DIRECTORY,
  type ProjectCopy,
} from 'test/projectCopy';
import { FONT } from 'theme/scales';

const PREBUILD_TIMEOUT_MS = 180_000;
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let project: ProjectCopy;
let androidPackages: string[];
let iosPackages: string[];

function readPlist(name: string) {
  return plist.parse(project.readFile(name));
}

function listPermissions(manifestPath: string) {
  const elements = project
    .readFile(manifestPath)
    .matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g);
  return [...elements].map(([element, name]) => ({
    name,
    isBlocked: element.includes('tools:node="remove"'),
  }));
}

/** The permissions of the app and its linked packages, as Gradle merges them. */
function listMergedPermissions() {
  const libraryManifests = androidPackages
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) =>
      existsSync(path.join(project.root, manifestPath)),
    );
  const permissions = [APP_MANIFEST, ...libraryManifests].flatMap(
    listPermissions,
  );
  const names = new Set(permissions.map(({ name }) => name));
  permissions
    .filter(({ isBlocked }) => isBlocked)
    .forEach(({ name }) => names.delete(name));
  return [...names]
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

beforeAll(() => {
  project = createProjectCopy();
  project.runPrebuild();
  androidPackages = project.listLinkedPackages('android');
  iosPackages = project.listLinkedPackages('ios');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => project.remove());

it.each(['package.json', 'targets/widget/Info.plist'])(
  'leaves %s unchanged',
  (name) => {
    expect(project.readFile(name)).toBe(
      readFileSync(path.join(MOBILE_DIRECTORY, name), 'utf8'),
    );
  },
);

it('links no Firebase package without the service files', () => {
  expect([...androidPackages, ...iosPackages].join()).not.toContain('firebase');
});

describe('opening a GPX file', () => {
  it('is offered on iOS', () => {
    expect(
      readPlist('ios/Wend/Info.plist').CFBundleDocumentTypes,
    ).toMatchObject([{ LSItemContentTypes: ['com.topografix.gpx'] }]);
  });

  it('is offered on Android', () => {
    expect(project.readFile(APP_MANIFEST)).toContain(
      'android:mimeType="application/gpx+xml"',
    );
  });
});

describe('iOS', () => {
  it('has the usage strings of the linked APIs and no others', () => {
    const usageKeys = Object.keys(readPlist('ios/Wend/Info.plist')).filter(
      (key) => key.endsWith('UsageDescription'),
    );

    expect(usageKeys.sort()).toEqual([
      // expo-dev-client finds Metro with this, and strips it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it.each(['ios/Wend', 'targets/widget'])(
    "declares the use of the app group's UserDefaults in %s",
    (directory) => {
      const manifest = readPlist(`${directory}/PrivacyInfo.xcprivacy`);

      expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
      });
    },
  );

  it('runs in the background for spoken directions and location only', () => {
    expect(readPlist('ios/Wend/Info.plist').UIBackgroundModes).toEqual([
      'audio',
      'location',
    ]);
  });

  it('declares the scene delegate that the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = readPlist(
      'ios/Wend/Info.plist',
    ).UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }]);
  });

  it('leaves the start of React Native to the scene delegate', () => {
    const appDelegate = project.readFile('ios/Wend/AppDelegate.swift');

    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  it('supports live activities', () => {
    expect(readPlist('ios/Wend/Info.plist').NSSupportsLiveActivities).toBe(
      true,
    );
  });

  it('opens the links of the widget', () => {
    const [urlType] = readPlist('ios/Wend/Info.plist').CFBundleURLTypes;

    expect(urlType.CFBundleURLSchemes).toContain(URL_SCHEME);
  });

  it('is entitled to Apple sign-in and the app group only', () => {
    expect(readPlist('ios/Wend/Wend.entitlements')).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      [APP_GROUPS_KEY]: [APP_GROUP_ID],
    });
  });

  it('puts the widget in the app group', () => {
    expect(readPlist('ios/.targets/WendWidget/generated.entitlements')).toEqual(
      { [APP_GROUPS_KEY]: [APP_GROUP_ID] },
    );
  });

  it('has one widget extension', () => {
    const xcodeProject = project.readFile('ios/Wend.xcodeproj/project.pbxproj');

    expect(xcodeProject.match(/product-type\.app-extension/g)).toHaveLength(1);
    expect(xcodeProject).toContain(
      `PRODUCT_BUNDLE_IDENTIFIER = ${APPLICATION_ID}.widget;`,
    );
  });

  it('gives the widget the deployment target of the app', () => {
    const settings = project
      .readFile('ios/Wend.xcodeproj/project.pbxproj')
      .match(/IPHONEOS_DEPLOYMENT_TARGET = .*/g);

    expect(new Set(settings).size).toBe(1);
  });

  it.each(WALLPAPERS)('bundles the wallpaper $id with the widget', ({ id }) => {
    const imageSet = path.join(
      project.root,
      `targets/widget/Assets.xcassets/${id}.imageset`,
    );

    expect(readdirSync(imageSet)).toContain('3x.png');
  });

  it.each([
    '@bacons/apple-targets',
    'expo-apple-authentication',
    'expo-audio',
    'expo-live-activity',
    'expo-speech',
  ])('links %s', (name) => {
    expect(iosPackages).toContain(name);
  });
});

describe('Android', () => {
  it('asks only for the permissions in use', () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('does not link expo-speech, whose engine ends with the activity', () => {
    expect(androidPackages).not.toContain('expo-speech');
  });

  it('declares the widget provider', () => {
    expect(project.readFile(APP_MANIFEST)).toContain(
      `<receiver android:name=".widget.${WIDGET_NAME}"`,
    );
  });

  it('bundles the fonts of the widget', () => {
    expect(
      readdirSync(path.join(project.root, 'android/app/src/main/assets/fonts')),
    ).toEqual([`${FONT.bold}.ttf`, `${FONT.extraBold}.ttf`]);
  });

  it('opens the links of the widget', () => {
    expect(project.readFile(APP_MANIFEST)).toContain(
      `<data android:scheme="${URL_SCHEME}"/>`,
    );
  });

  it.each([
    '@mhpdev/react-native-speech',
    '@react-native-google-signin/google-signin',
    'expo-notifications',
    'react-native-android-widget',
  ])('links %s', (name) => {
    expect(androidPackages).toContain(name);
  });
});
