require('tsx/cjs');

const { findFirebaseFiles } = require('./config/findFirebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

// The Crashlytics build phase fails on iOS without its service file.
module.exports = {
  dependencies: findFirebaseFiles(__dirname, process.env)
    ? {}
    : {
        '@react-native-firebase/app': UNLINKED,
        '@react-native-firebase/crashlytics': UNLINKED,
      },
};
