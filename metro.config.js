const {join, sep} = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {escapeRegExp} = require('es-toolkit');
const {withNativeWind} = require('nativewind/metro');
const {settings} = require('./scripts/settings');

const inside = folder =>
  new RegExp(`^${escapeRegExp(join(__dirname, folder) + sep)}`);

// Under NativeWind, every checkout on a computer shares Metro's cache. React Native's
// default is a full path, which would lead one checkout into another's folder.
const transformer = {
  asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
};

const config = mergeConfig(getDefaultConfig(__dirname), {
  transformer,
  // Both are written into the code, so a change must empty the cache.
  cacheVersion: JSON.stringify({settings, transformer}),
  resolver: {blockList: ['android', 'ios', 'build', '.cache'].map(inside)},
});

module.exports = withNativeWind(config, {
  input: join(__dirname, 'global.css'),
  configPath: join(__dirname, 'tailwind.config.js'),
  // The text-size setting changes `rem` while the app runs.
  inlineRem: false,
  disableTypeScriptGeneration: true,
});
