const {join, sep} = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {escapeRegExp} = require('es-toolkit');
const {withNativeWind} = require('nativewind/metro');
const {settings} = require('./scripts/settings');

const inside = folder =>
  new RegExp(`^${escapeRegExp(join(__dirname, folder) + sep)}`);

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the settings into the code, so a change must empty the cache.
  cacheVersion: JSON.stringify(settings),
  resolver: {blockList: ['android', 'ios', 'build', '.cache'].map(inside)},
});

module.exports = withNativeWind(config, {
  input: join(__dirname, 'global.css'),
  configPath: join(__dirname, 'tailwind.config.js'),
  // The text-size setting changes `rem` while the app runs.
  inlineRem: false,
  disableTypeScriptGeneration: true,
});
