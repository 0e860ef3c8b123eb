const expoPreset = require('jest-expo/jest-preset');

/** Packages beyond jest-expo's list that resolve to ES modules under React Native. */
const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@reduxjs',
  '@rnmapbox',
  'd3-path',
  'd3-shape',
  'immer',
  'p-timeout',
  'react-redux',
  'uuid',
];

const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  modulePaths: ['<rootDir>/src'],
  // Metro bundles this source. The CommonJS build lacks its worklets and logs an error per row.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  testTimeout: 30_000,
  // The preset transforms no .mjs file, which is the entry point of each d3 package.
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};
