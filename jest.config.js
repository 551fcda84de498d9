const expoPreset = require('jest-expo/jest-preset');

const ASSET_PATTERN = '\\.(webp|png|jpg|wav|m4a|mp4|ttf)$';
const assetTransformer = '<rootDir>/test/setup/assetTransformer.js';

/** Packages that publish only ES modules or untranspiled source. */
const ESM_PACKAGES = ['fast-check', 'pure-rand', 'p-limit', 'yocto-queue'];
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@fortawesome/react-native-fontawesome',
  '@shopify/flash-list',
];

const matchPackagesExcept = names => `/node_modules/(?!${names.join('|')})`;

const sharedOptions = {
  roots: ['app', 'dev', 'test', 'tools'].map(name => `<rootDir>/${name}`),
};

/** Code without React Native: it starts in a fraction of the other project's time. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/test/**/*.test.ts', '!**/test/services/**'],
  transform: {
    [ASSET_PATTERN]: assetTransformer,
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: [matchPackagesExcept(ESM_PACKAGES)],
};

/** Screens, components, hooks and the phone adapters. */
const nativeProject = {
  ...sharedOptions,
  displayName: 'native',
  preset: 'jest-expo',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: [
    '<rootDir>/test/**/*.test.tsx',
    '<rootDir>/test/services/**/*.test.ts',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.js'],
  transform: {[ASSET_PATTERN]: assetTransformer, ...expoPreset.transform},
  transformIgnorePatterns: [
    matchPackagesExcept([...ESM_PACKAGES, ...NATIVE_PACKAGES]),
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  projects: [nodeProject, nativeProject],
  // The first screen test of a run also pays for transforming React Native.
  testTimeout: 60_000,
};
