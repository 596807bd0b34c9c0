// Metro configuration of debug builds. Serving from the repository's root makes
// dev/phone/index reachable as an entry.

const path = require('node:path');

const { mergeConfig } = require('@react-native/metro-config');

const releaseConfig = require('../../packages/mobile/metro.config');

module.exports = mergeConfig(releaseConfig, {
  server: { unstable_serverRoot: path.resolve(__dirname, '../..') },
});
