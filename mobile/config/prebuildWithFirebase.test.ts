import plist from '@expo/plist';

import { APPLICATION_ID } from 'constants/appIdentity';
import { createProjectCopy, type ProjectCopy } from 'test/projectCopy';

const PREBUILD_TIMEOUT_MS = 180_000;

let project: ProjectCopy;

beforeAll(() => {
  project = createProjectCopy({
    'google-services.json': '{}',
    'GoogleService-Info.plist': plist.build({ BUNDLE_ID: APPLICATION_ID }),
  });
  project.runPrebuild();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => project.remove());

it('starts Firebase on iOS', () => {
  expect(project.readFile('ios/Wend/AppDelegate.swift')).toContain(
    'FirebaseApp.configure()',
  );
});

it('keeps the scene life cycle on iOS', () => {
  expect(project.readFile('ios/Wend/AppDelegate.swift')).toContain(
    'ExpoReactNativeFactoryProvider',
  );
});

it('takes Firebase from CocoaPods, which can link it statically', () => {
  expect(project.readFile('ios/Podfile')).toContain(
    '$RNFirebaseDisableSPM = true',
  );
});

it('applies the Crashlytics Gradle plugin', () => {
  expect(project.readFile('android/app/build.gradle')).toContain(
    'com.google.firebase.crashlytics',
  );
});

it.each(['android', 'ios'] as const)('links Crashlytics on %s', (platform) => {
  expect(project.listLinkedPackages(platform)).toContain(
    '@react-native-firebase/crashlytics',
  );
});
