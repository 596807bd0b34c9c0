// Babel configuration for Metro and Jest. Metro's cache does not track this
// file: pass --reset-cache after changing it.

const {
  INLINED_SETTINGS,
  assertReleaseSettings,
} = require('./buildSettings.cjs');

module.exports = api => {
  // Metro selects this environment for every release bundle.
  if (api.env('production')) assertReleaseSettings(process.env);

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // Syntax that zod and the plural rules polyfill use.
      '@babel/plugin-transform-export-namespace-from',
      '@babel/plugin-transform-class-static-block',
      ['transform-inline-environment-variables', { include: INLINED_SETTINGS }],
      // Must be the last plugin.
      'react-native-worklets/plugin',
    ],
  };
};
