// Babel configuration for Metro and Jest. Metro's cache does not track this
// file: pass --reset-cache after changing it.

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Syntax that zod and the plural rules polyfill use.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    [
      'transform-inline-environment-variables',
      { include: ['WAYOVER_API_URL'] },
    ],
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
