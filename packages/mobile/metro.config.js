// Metro configuration. Dependencies and the shared package are outside this
// directory, so Metro watches the whole repository.

const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
});
