const {join} = require('node:path');
const {haste} = require('@react-native/jest-preset');

/** Libraries that ship JSX, Flow or worklets. */
const needBabel = [
  '@?react-native(?!-svg|-screens)[^/]*',
  '@bam.tech',
  '@dr.pogodin',
  '@gorhom',
].join('|');

/** Plain ES modules, on which SWC takes a moment and Babel a minute. */
const needSwc = [
  '@?firebase',
  '@gluestack-ui',
  '@react-navigation',
  '@shopify',
  'nanoid',
  'standard-navigation',
  'uuid',
].join('|');

/** React Native's own preset, once for each platform. */
exports.projects = ['android', 'ios'].map(platform => ({
  displayName: `screens-${platform}`,
  preset: '@react-native/jest-preset',
  rootDir: join(__dirname, '../..'),
  roots: ['<rootDir>/test/screens'],
  haste: {...haste, defaultPlatform: platform},
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    [`/node_modules/(${needSwc})/.+\\.m?js$`]: '@swc/jest',
    '\\.(mjs|jsx)$': 'babel-jest',
    '\\.css$': ['<rootDir>/test/screens/setup/tailwind.js', {platform}],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${needBabel}|${needSwc})/)`],
  // Metro reads this library's source, and so do the tests.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/screens/setup/libraries.js',
    '<rootDir>/test/screens/setup/url.js',
  ],
}));
