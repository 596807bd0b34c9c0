// Metro configuration. Dependencies and the shared package are outside this
// directory, so Metro watches the whole repository.

const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { INLINED_SETTINGS } = require('./buildSettings.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Without this, a cached module would keep the settings of an earlier build.
  cacheVersion: JSON.stringify(INLINED_SETTINGS.map(name => process.env[name])),
});
