const {join} = require('node:path');
const {haste} = require('@react-native/jest-preset');

/** Libraries that ship ES modules, JSX or Flow. */
const untranspiled = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@dr.pogodin',
  '@gluestack-ui',
  '@gorhom',
  '@shopify',
  '@?firebase',
  'nanoid',
  'standard-navigation',
  'uuid',
];

/** React Native's own preset, once for each platform. */
exports.projects = ['android', 'ios'].map(platform => ({
  displayName: `screens-${platform}`,
  preset: '@react-native/jest-preset',
  rootDir: join(__dirname, '../..'),
  roots: ['<rootDir>/test/screens'],
  haste: {...haste, defaultPlatform: platform},
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '\\.(mjs|jsx)$': 'babel-jest',
    '\\.css$': ['<rootDir>/test/screens/setup/tailwind.js', {platform}],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')})/)`],
  // Metro reads this library's source, and so do the tests.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/screens/setup/libraries.js',
  ],
}));
